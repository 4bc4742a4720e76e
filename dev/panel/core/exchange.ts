import type { Machine } from '../machine/machine';
import type { Call } from './call';
import type { Mishap } from './faults';
import { judge } from './gatekeeper';
import { crashPage } from './pages';
import { invalidParameters, json, plainSuccess, RawReply } from './replies';
import { dispatch, needsSignature } from './router';

/** Takes a call through its fault, the gate and its handler. */
export async function outcomeOf(
  call: Call,
  machine: Machine,
  fault: Mishap,
): Promise<RawReply | 'drop' | 'hang'> {
  if (fault.name === 'hang') return 'hang';
  if (fault.name === 'drop-before') return 'drop';
  if (fault.reply) {
    const headers = Object.entries(fault.reply.headers ?? {}).map(([name, value]) => [
      name.toLowerCase(),
      value,
    ]);
    return new RawReply(fault.reply.status ?? 200, Object.fromEntries(headers), fault.reply.body);
  }

  const refusal = judge(call, machine, { needsSignature: needsSignature(call) });
  call.refused = refusal !== null;
  if (refusal) return refusal.reply;
  if (fault.name === 'false-success') return json(plainSuccess(machine));
  if (fault.name === 'refuse') return json(invalidParameters(machine));

  const reply = await dispatch(call, machine);
  if (fault.name === 'drop-after') return 'drop';
  if (fault.name === 'crash-after') return crashPage(machine.edition);
  if (fault.name === 'cut')
    return new RawReply(reply.status, reply.headers, reply.body.subarray(0, reply.body.length / 2));
  return reply;
}
