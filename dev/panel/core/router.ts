import type { Handler, SocketHandler } from '../area';
import { areas } from '../areas';
import { perEdition } from '../editions';
import type { Machine } from '../machine/machine';
import { type Call, PanelCrash } from './call';
import { crashPage, notFoundPage } from './pages';
import { failure, invalidParameters, json, RawReply } from './replies';

/** What the lightest calls take. */
const USUAL_ANSWER_MS = perEdition(28, 28, 16, 14);

const isServed = (call: Call, machine: Machine) => !call.isV2 || machine.edition === 'aapanel-8.10';

export const needsSignature = (call: Call) => !areas.some((area) => area.unsignedRoutes?.[call.route]);

export function socketHandlerFor(call: Call, machine: Machine): SocketHandler | undefined {
  return isServed(call, machine) ? areas.map((area) => area.sockets?.[call.path]).find(Boolean) : undefined;
}

export function answerMsFor(call: Call, machine: Machine): number {
  const listMs = call.action === 'getData' ? machine.tables[call.get('table') ?? '']?.answerMs : undefined;
  const listed = (key: string) => areas.map((area) => area.answerMs?.[key]).find(Boolean);
  const ms = listMs ?? listed(call.route) ?? listed(call.action) ?? USUAL_ANSWER_MS;
  if (typeof ms === 'function') return ms(call, machine);
  return typeof ms === 'number' ? ms : ms[machine.edition];
}

/** Runs the handler of a call that the gate has let in. */
export async function dispatch(call: Call, machine: Machine): Promise<RawReply> {
  if (!isServed(call, machine)) return notFoundPage(machine.edition);
  try {
    for (const handler of handlersFor(call)) {
      const answer = await handler(call, machine);
      if (answer !== undefined) return answer instanceof RawReply ? answer : json(answer);
    }
    return unknownRoute(call, machine);
  } catch (error) {
    if (!(error instanceof PanelCrash)) console.error(`The stand-in's ${call.route} threw`, error);
    return crashPage(machine.edition);
  }
}

const handlersFor = ({ route }: Call): Handler[] =>
  areas.flatMap((area) => area.routes?.[route] ?? area.unsignedRoutes?.[route] ?? []);

function unknownRoute({ path, route }: Call, machine: Machine): RawReply {
  if (machine.edition === 'aapanel-8.10' && /^\/[^/]+\/v2\//.test(path))
    return json(failure('module not found'));
  const routes = areas.flatMap((area) => Object.keys(area.routes ?? {}));
  const takesActions = routes.some((known) => known.startsWith(`${path}?`));
  const namesAction = route !== path;
  return takesActions && (namesAction || machine.isBaota)
    ? json(invalidParameters(machine))
    : notFoundPage(machine.edition);
}
