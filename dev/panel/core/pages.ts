import { STATUS_CODES } from 'node:http';

import type { BaseEdition } from '../editions';
import { HTML, RawReply } from './replies';

/** The panels imitate nginx's error pages. */
export function nginxPage(status: number, headers: Record<string, string> = {}): RawReply {
  const title = `${status} ${STATUS_CODES[status]}`;
  const body = `<html>\n<head><title>${title}</title></head>\n<body>\n<center><h1>${title}</h1></center>\n<hr><center>nginx</center>\n</body>\n</html>`;
  return new RawReply(status, { 'content-type': 'text/html', ...headers }, body);
}

/** 6.3 has pages of its own. */
function titledPage(status: number, title = `${status} ${STATUS_CODES[status]}`): RawReply {
  const body = `<!doctype html>\n<html lang="zh">\n<head><title>${title}</title></head>\n<body><h1>${title}</h1></body>\n</html>`;
  return new RawReply(status, { 'content-type': HTML }, body);
}

export const notFoundPage = (edition: BaseEdition) =>
  edition === 'aapanel-6.3' ? titledPage(404) : nginxPage(404);
export const crashPage = (edition: BaseEdition) =>
  edition === 'aapanel-6.3' ? titledPage(500) : nginxPage(404);
export const forbiddenPage = (edition: BaseEdition) =>
  edition === 'aapanel-6.3' ? titledPage(200, 'Access Denied') : nginxPage(403);
