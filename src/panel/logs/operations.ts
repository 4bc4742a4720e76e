import { z } from 'zod';

import { escapedText, numeric, optionalText } from '../client/fields';
import type { Panel } from '../client/panel';
import { readTablePage } from '../client/table';
import { wordForPanel } from './search';

const operationRow = z.object({ id: numeric, type: escapedText, log: escapedText, addtime: optionalText });

export type Operation = z.infer<typeof operationRow>;

/** A search ends on the phone, which needs more than 20 rows to look through. */
const SEARCH_PAGE_SIZE = 1000;

export function readOperations(panel: Panel, search: string, page: number) {
  const word = wordForPanel(search);
  const params = { table: 'logs', ...(word && { search: word }) };
  return readTablePage(panel, params, operationRow, page, search ? SEARCH_PAGE_SIZE : undefined);
}

/** The panels write brackets around a site's name, which keep a subdomain's rows out. */
export async function readSiteOperations(panel: Panel, siteName: string, page: number) {
  const found = await readOperations(panel, siteName, page);
  return { ...found, rows: found.rows.filter(({ log }) => log.includes(`[${siteName}]`)) };
}
