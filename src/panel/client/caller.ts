import { isCancel } from 'axios';

import { msg } from '../../locales';
import { isUnawaited, type Admission, type CallGate } from './callGate';
import { decodeBody, type Decoded } from './decode';
import { diagnoseFailure, diagnoseMessage, diagnosePage, diagnoseRedirect } from './diagnose';
import { noAccess, PanelError } from './errors';
import type { Params } from './http';
import { isBlocking, type Problem } from './problem';
import { TransportError, type Reply, type TransportFailure } from './transport';

export interface Call extends Admission {
  send: (signature: Params) => Promise<Reply>;
  /** The panel answers nothing else while it works on this. */
  stallsPanel?: boolean;
}

export type Answer = Extract<Decoded, { kind: 'data' | 'refusal' }>;

const mayHaveArrived: TransportFailure[] = ['timeout', 'dropped', 'too-large'];

/** BaoTa's status call can crash once, and a panel that no one has opened redirects its first visitor. */
const mayPassNextTime = ({ status, headers }: Reply, { isStatus, isWrite }: Call) =>
  (isStatus && status === 404) || (!isWrite && /\/bind\b/.test(headers.location ?? ''));

interface CallerParts {
  gate: CallGate;
  sign: () => Promise<Params>;
  sendStatus: Call['send'];
  isHttps: boolean;
}

/** Sends calls through the gate, and tells the gate what each one shows about access to the panel. */
export function createCaller({ gate, sign, sendStatus, isHttps }: CallerParts) {
  let stallingCalls = 0;
  let accessCheck: Promise<unknown> | null = null;

  function shutOut(problem: Problem) {
    gate.failed(problem);
    return noAccess(problem);
  }

  function explain(error: unknown, { isWrite, lane }: Call) {
    if (error instanceof PanelError && error.problem) return shutOut(error.problem);
    if (isCancel(error)) return new PanelError('cancelled');
    if (!(error instanceof TransportError)) return error;
    if (error.failure === 'local-file') return new PanelError('failed', msg('errors.localFile'));

    const problem = diagnoseFailure(error, isHttps);
    // A check can fail on a long list of sites while the panel answers everything else.
    const isSlowCheck = isUnawaited(lane) && mayHaveArrived.includes(error.failure);
    const isBusy = lane === 'long' || isSlowCheck || (error.failure === 'timeout' && stallingCalls > 0);
    if (problem && (!isBusy || isBlocking(problem))) gate.failed(problem);

    if (isWrite && mayHaveArrived.includes(error.failure)) return new PanelError('unknown');
    if (problem) return noAccess(problem);
    return new PanelError(error.failure === 'cancelled' ? 'cancelled' : 'too-large');
  }

  /** A page can be the gate's or a crashed handler's. One status call, shared by all who ask, tells which. */
  async function explainPage(reply: Reply, { isWrite, isStatus }: Call) {
    const problem = diagnoseRedirect(reply, isHttps) ?? (isStatus ? diagnosePage(reply) : null);
    if (problem) return shutOut(problem);

    gate.doubt();
    accessCheck ??= exchange({ send: sendStatus, isStatus: true }).finally(() => (accessCheck = null));
    try {
      await accessCheck;
    } catch (error) {
      if (!isWrite) return error;
    }
    if (isWrite) return new PanelError('unknown');
    return new PanelError(reply.status === 200 ? 'bad-reply' : 'unsupported');
  }

  async function exchange(call: Call): Promise<Answer> {
    let reply: Reply;
    const answered = gate.sent(call);
    if (call.stallsPanel) stallingCalls += 1;
    try {
      reply = await call.send(await sign());
      if (mayPassNextTime(reply, call) && !gate.isBlocked()) reply = await call.send(await sign());
    } catch (error) {
      throw explain(error, call);
    } finally {
      if (call.stallsPanel) stallingCalls -= 1;
    }

    const decoded: Decoded = reply.status === 200 ? decodeBody(reply.body) : { kind: 'not-json' };
    if (decoded.kind === 'not-json') throw await explainPage(reply, call);
    const problem = decoded.kind === 'refusal' && diagnoseMessage(decoded.message, reply.headers.date);
    if (problem) throw shutOut(problem);
    if (call.isStatus && decoded.kind !== 'data') throw shutOut({ cause: 'not-a-panel' });

    answered();
    if (decoded.kind === 'traceback') throw new PanelError(call.isWrite ? 'unknown' : 'unsupported');
    return decoded;
  }

  return (call: Call) => gate.admit(() => exchange(call), call);
}
