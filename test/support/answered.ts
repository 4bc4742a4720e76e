import type { StandIn } from '../../dev/panel/standIn';
import { expect } from './flow';

/** Takes a step, then waits for the read that the app sends ahead after it, named by its action or its file. */
export async function andAwaitRead(standIn: StandIn, wanted: string, step: () => Promise<unknown>) {
  const before = standIn.calls.length;
  await step();
  const isAnswered = ({ action, params, replyBytes }) =>
    [action, params.path].includes(wanted) && replyBytes > 0;
  await expect.poll(() => standIn.calls.slice(before).some(isAnswered), { intervals: [50] }).toBe(true);
}
