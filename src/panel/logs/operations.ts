import { z } from 'zod';

import { escapedText, numeric, optionalText } from '../client/fields';
import type { Params } from '../client/http';
import type { Panel } from '../client/panel';
import { pageOf, readTablePage } from '../client/table';

const operationRow = z.object({ id: numeric, type: escapedText, log: escapedText, addtime: optionalText });

export type Operation = z.infer<typeof operationRow>;

export const readPanelOperations = (panel: Panel, word: string, page: number, size: number) =>
  readTablePage(panel, { table: 'logs', ...(word && { search: word }) }, operationRow, page, size);

/** Brackets keep a subdomain's rows out. aaPanel adds them itself. */
export function readSiteOperations(panel: Panel, siteName: string, page: number, size: number) {
  const paging = { p: page, limit: size };
  const params: Params =
    panel.edition.family === 'baota'
      ? { search: `[${siteName}]`, ...paging }
      : { data: JSON.stringify({ stype: 'Site manager', search: siteName, ...paging }) };
  return panel.read('/logs/panel/get_logs_bytype', params, pageOf(operationRow, page, size));
}
