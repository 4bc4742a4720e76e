import { decodeHTML } from 'entities';

import type { Handler } from '../area';
import type { Call } from '../core/call';
import { failure } from '../core/replies';
import type { Machine } from '../machine/machine';

/** Applied to `filename`, and a second time to `path` by the listings and by `GetFileBody`. */
export const decodeEntities = (text: string) =>
  decodeHTML(text.replaceAll('&quot', '"').replaceAll('&#x27', "'"));

const withPlainSlashes = (sent: string) => sent.replaceAll('//', '/').replaceAll('\\', '/');

export const noSuchFile = (machine: Machine) =>
  failure(machine.say('Configuration file not exist', '指定文件不存在!'));

/** A handler that gets the `path` parameter as every edition rewrites it. */
export const withPath =
  (handler: (path: string, call: Call, machine: Machine) => unknown): Handler =>
  (call, machine) => {
    const path = withPlainSlashes(call.need('path'));
    if (path.includes('./')) return failure(machine.say('Unsafe path', '不安全的路径'));
    const arrow = path.indexOf('->');
    return handler(decodeEntities(arrow < 0 ? path : path.slice(0, arrow).trim()), call, machine);
  };
