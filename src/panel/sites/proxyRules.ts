import { z } from 'zod';

import { t } from '../../locales';
import { typedText } from '../client/rules';
import { parsePanelUrl } from '../servers/address';

/** nginx's variable for the domain that the visitor asked for. */
export const VISITORS_HOST = '$host';

// Each of these values is written into the web server's configuration unquoted.
const plainPath = /^(\/(?!\.\.?(\/|$))[\w.-]+)*\/?$/;
const plainOrigin = /^https?:\/\/[\w.-]+(:\d+)?$/;

/** Null unless it is a plain http or https address. A bare port means a program on the server itself. */
function parseTarget(typed: string) {
  const address = typed.replace(/^:?(\d+)$/, '127.0.0.1:$1');
  const [, scheme = 'http://', host = '', path = ''] = /^(\w+:\/\/)?([^/?#@\s]+)(\S*)$/.exec(address) ?? [];
  const origin = parsePanelUrl(scheme + host);
  const isPlain = 'baseUrl' in origin && plainOrigin.test(origin.baseUrl) && plainPath.test(path);
  // The rest of a request's path is appended as it is, so a target's own path must end in a slash.
  return isPlain ? origin.baseUrl + (path.length > 1 ? path.replace(/\/?$/, '/') : '') : null;
}

export const newProxyRule = z.object({
  target: typedText
    .overwrite((typed) => parseTarget(typed) ?? typed)
    .refine((target) => parseTarget(target) !== null, { error: () => t('sites.rules.proxyTarget') }),
  path: typedText
    .overwrite((path) => `/${path}/`.replace(/\/+/g, '/'))
    .regex(plainPath, { error: () => t('sites.rules.proxyPath') }),
  sentHost: typedText
    .toLowerCase()
    .overwrite((host) => host || VISITORS_HOST)
    .regex(/^(\$(http_|proxy_)?host|[\w.-]{1,253}(:\d{1,5})?)$/, { error: () => t('sites.rules.proxyHost') }),
});

export type NewProxy = z.infer<typeof newProxyRule>;
