import type { Match } from '../../dev/panel/core/faults';
import type { StandIn } from '../../dev/panel/standIn';

/** Keeps matching calls unanswered. `release` resolves once the panel has been quiet for a moment. */
export function holdCalls(standIn: StandIn, match: Match = ({ action }) => action !== 'GetNetWork') {
  let arrive: () => void, letGo: () => void;
  let isReleased = false;
  const arrived = new Promise<void>((resolve) => (arrive = resolve));
  const heldUntil = new Promise<void>((resolve) => (letGo = resolve));

  function isHeld(call) {
    if (isReleased) return false;
    const matches = typeof match === 'string' ? call.action === match : match(call);
    if (matches) arrive();
    return matches;
  }
  standIn.faults.on(isHeld, { heldUntil }, { times: Infinity });

  async function release() {
    isReleased = true;
    letGo();
    for (let seen = -1; seen < standIn.calls.length;) {
      seen = standIn.calls.length;
      await new Promise((resolve) => setTimeout(resolve, 400));
    }
  }
  return { arrived, release };
}
