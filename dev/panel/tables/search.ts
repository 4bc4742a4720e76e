import type { Call } from '../core/call';

/** The panels look only for the first word of `search`, in any case. */
export function matchesSearch(call: Call, ...texts: (string | undefined)[]): boolean {
  const word = /[\p{L}\p{N}._-]+/u.exec(call.get('search') ?? '')?.[0].toLowerCase();
  return !word || texts.some((text) => text?.toLowerCase().includes(word));
}
