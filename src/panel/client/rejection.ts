import { verbatim } from '../../locales';
import { PanelError } from './errors';
import type { Params } from './http';
import { plainText } from './text';

const unknownAction =
  /^(Specific parameters are invalid|指定参数无效|module not found|The specified module was not found|没有在模型中找到|在\[\w+\]模块中找不到)/;

/** The error for a panel's "no". Some quote the command that failed, with the password that we sent in it. */
export function rejection(message: string, sent: Params) {
  if (unknownAction.test(message)) return new PanelError('unsupported');
  const text = Object.entries(sent)
    .filter(([name, value]) => /password/.test(name) && value !== '')
    .reduce((shown, [, secret]) => shown.split(String(secret)).join('•••'), plainText(message));
  return new PanelError('rejected', text ? verbatim(text) : undefined);
}
