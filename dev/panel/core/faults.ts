import type { Call } from './call';

export type NamedFault =
  /** The link drops, and the handler does not run. */
  | 'drop-before'
  /** The handler runs, then the link drops. */
  | 'drop-after'
  /** The handler runs, then the edition's crash page is sent. */
  | 'crash-after'
  /** A plain success, though the handler does not run. */
  | 'false-success'
  /** `status: false` with a message; the handler does not run. */
  | 'refuse'
  /** No reply ever comes, and the handler does not run. */
  | 'hang'
  /** A valid HTTP reply that holds half of the real body. */
  | 'cut';

export interface FaultSettings {
  /** A wait before the handler runs. */
  delayMs?: number;
  /** The same, for as long as a test likes. */
  heldUntil?: Promise<void>;
  /** Sent in place of anything the gate or the handler would say. */
  reply?: { status?: number; headers?: Record<string, string>; body?: string | Buffer };
  /** The body arrives steadily over this time. */
  trickleMs?: number;
}

type Fault = NamedFault | FaultSettings;
export type Mishap = FaultSettings & { name?: NamedFault };

/** An action's name, or a test of the call. */
export type Match = string | ((call: Call) => boolean);

export class Faults {
  private rules: { match: Match; fault: Fault; times: number; skip: number }[] = [];

  /** Lets `skip` matching calls by, then spoils the next `times`. The oldest rule that is due wins. */
  on(match: Match, fault: Fault, { times = 1, skip = 0 } = {}): void {
    this.rules.push({ match, fault, times, skip });
  }

  clear(): void {
    this.rules = [];
  }

  /** Uses up the fault that is due for this call; empty when there is none. */
  take(call: Call): Mishap {
    const matching = this.rules.filter(
      ({ match, times }) => times > 0 && (typeof match === 'string' ? match === call.action : match(call)),
    );
    const due = matching.find((rule) => rule.skip === 0);
    for (const rule of matching) rule.skip = Math.max(0, rule.skip - 1);
    if (!due) return {};
    due.times -= 1;
    return typeof due.fault === 'string' ? { name: due.fault } : due.fault;
  }
}
