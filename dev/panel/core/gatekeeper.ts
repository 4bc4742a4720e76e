import { createHash } from 'node:crypto';

import { perEdition } from '../editions';
import type { Machine } from '../machine/machine';
import type { Call } from './call';
import { forbiddenPage, nginxPage, notFoundPage } from './pages';
import { failure, HTML, json, RawReply, redirect } from './replies';
import { checkWhitelist } from './whitelist';

export interface Refusal {
  /** `unsigned` is also an API that is off, and `barred` whatever stops a caller before the signature is read. */
  reason: 'barred' | 'unsigned' | 'locked-out' | 'not-listed' | 'wrong-key';
  reply: RawReply;
}

/** A socket opens whatever the key, and gets this as its first frame. */
export const refusalFrame = ({ reply: { status, body } }: Refusal) =>
  status === 200 ? body.toString() : `<Response ${body.length} bytes [404 NOT FOUND]>`;

const LONGEST_URL = 1024;
const LOCKED_OUT = '20 consecutive verification failures, prohibited for 1 hour';
const NOT_LISTED = perEdition(
  'IP validation failed, your access IP is',
  'IP校验失败,您的访问IP为',
  LOCKED_OUT,
  'IP verification failed, your access IP is',
);

const md5 = (text: string) => createHash('md5').update(text).digest('hex');

export function sign(key: string, time = String(Math.floor(Date.now() / 1000))) {
  return { request_time: time, request_token: md5(time + md5(key)) };
}

/** Null lets the call in. A refused key or address counts towards the lock-out. */
export function judge(call: Call, machine: Machine, { needsSignature = true } = {}): Refusal | null {
  const reply = barrier(call, machine);
  if (reply) return { reason: 'barred', reply };
  const refusal = needsSignature ? checkSignature(call, machine) : null;
  return refusal && { reason: refusal.reason, reply: disguise(call, machine) ?? refusal.reply };
}

function barrier({ headers, url }: Call, { gate, edition }: Machine): RawReply | null {
  if (gate.restarting) return nginxPage(502);
  if (/bot|spider/i.test(headers['user-agent'] ?? '')) {
    // The real 6.3 names a search engine; a client that wrongly follows must not leave this machine.
    return edition === 'aapanel-6.3' ? redirect('https://search.invalid') : notFoundPage(edition);
  }
  if ((url.pathname + url.search).length > LONGEST_URL) return notFoundPage(edition);
  if (gate.boundDomain && headers.host?.replace(/:\d+$/, '') !== gate.boundDomain)
    return forbiddenPage(edition);
  if (gate.panelWideAddresses?.includes(gate.seenAddress) === false) return forbiddenPage(edition);
  return gate.closed ? redirect('/close') : null;
}

function checkSignature({ signature }: Call, machine: Machine): Refusal | null {
  const { gate, edition } = machine;
  const refuse = (reason: Refusal['reason'], text: string) => ({ reason, reply: json(failure(text), HTML) });

  if (!gate.apiOn || !signature) {
    return {
      reason: 'unsigned',
      reply: edition === 'aapanel-6.3' ? redirect('/login') : notFoundPage(edition),
    };
  }
  if (gate.lockedOut && edition !== 'aapanel-6.3') {
    return refuse('locked-out', machine.say(LOCKED_OUT, '连续20次验证失败,禁止1小时'));
  }
  const listing = checkWhitelist(edition, gate.whitelist, gate.seenAddress);
  if (listing === 'broken') {
    return { reason: 'not-listed', reply: redirect(machine.isBaota ? '/login' : '/login?id=2') };
  }
  if (listing === 'listed' && signature.token === sign(gate.key, signature.time).request_token) {
    gate.failures = 0;
    return null;
  }
  gate.failures += 1;
  return listing === 'listed'
    ? refuse('wrong-key', machine.say('Secret key verification failed', '密钥校验失败'))
    : refuse('not-listed', `${NOT_LISTED[edition]}[${gate.seenAddress}]`);
}

/** Two of the owner's settings hide why a call was refused. */
function disguise({ headers }: Call, { gate, edition, profile }: Machine): RawReply | null {
  if (gate.basicAuth && !headers.authorization) {
    return new RawReply(401, {
      'content-type': 'text/plain; charset=utf-8',
      'www-authenticate': `Basic realm="${profile.address}"`,
    });
  }
  return edition === 'aapanel-6.8' && !gate.entrance ? redirect('/login?err=1') : null;
}
