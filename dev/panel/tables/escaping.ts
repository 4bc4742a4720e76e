import type { Machine } from '../machine/machine';

export const escapeAngles = (text: string) => text.replaceAll('<', '&lt;').replaceAll('>', '&gt;');

/** As Python's `html.escape` spells it. */
export const escapeHtml = (text: string) =>
  escapeAngles(text.replaceAll('&', '&amp;')).replaceAll('"', '&quot;').replaceAll("'", '&#x27;');

/** Every edition escapes a note. BaoTa also escapes `<` and `>` in all other text, passwords included. */
export function escapeRow(row: object, machine: Machine): object {
  const escapeField = (name: string, text: string) => {
    if (name === 'ps') return escapeHtml(text);
    return machine.isBaota ? escapeAngles(text) : text;
  };
  return Object.fromEntries(
    Object.entries(row).map(([name, value]) => [
      name,
      typeof value === 'string' ? escapeField(name, value) : value,
    ]),
  );
}
