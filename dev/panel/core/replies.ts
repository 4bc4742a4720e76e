import type { Handler } from '../area';
import type { Machine } from '../machine/machine';

export const HTML = 'text/html; charset=utf-8';

/** A reply sent as it is: a download, a page, a redirect. */
export class RawReply {
  readonly body: Buffer;

  constructor(
    readonly status: number,
    /** Names are in lower case. */
    readonly headers: Record<string, string> = {},
    body: string | Buffer = '',
  ) {
    this.body = typeof body === 'string' ? Buffer.from(body) : body;
  }
}

/** JSON as Python writes it, with everything beyond ASCII escaped. */
export function json(value: unknown, contentType = 'application/json; charset=utf-8'): RawReply {
  const escape = (character: string) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return new RawReply(
    200,
    { 'content-type': contentType },
    JSON.stringify(value).replace(/[\u0080-\uffff]/g, escape),
  );
}

export function redirect(location: string, headers: Record<string, string> = {}): RawReply {
  const body = `<!doctype html>\n<title>Redirecting...</title>\n<a href="${location}">${location}</a>`;
  return new RawReply(302, { 'content-type': HTML, location, ...headers }, body);
}

export const success = (msg: string) => ({ status: true, msg });
export const failure = (msg: string) => ({ status: false, msg });

export const plainSuccess = (machine: Machine) => success(machine.say('Executed successfully!', '执行成功!'));
export const invalidParameters = (machine: Machine) =>
  failure(machine.say('Specific parameters are invalid!', '指定参数无效!'));

/** The wrapping of `/v2`, where 0 is success. */
export const envelope = (machine: Machine, message: unknown, succeeded = true) => ({
  status: succeeded ? 0 : -1,
  timestamp: machine.now().toUnixInteger(),
  message,
});

/** A classic handler as its `/v2` twin: data goes into the envelope, and a result's text into `message.result`. */
export const v2 =
  (classic: Handler): Handler =>
  async (call, machine) => {
    const answer = await classic(call, machine);
    if (answer === undefined || answer instanceof RawReply) return answer;
    return isResult(answer)
      ? envelope(machine, { result: answer.msg }, answer.status)
      : envelope(machine, answer);
  };

const isResult = (answer: unknown): answer is ReturnType<typeof success> =>
  typeof answer === 'object' && answer !== null && 'status' in answer && 'msg' in answer;
