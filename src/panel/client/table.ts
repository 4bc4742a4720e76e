import { z } from 'zod';

import type { Params } from './http';
import type { Panel } from './panel';

export const PAGE_SIZE = 20;
const WHOLE_TABLE_PAGE = 1000;

export interface Page<Row> {
  rows: Row[];
  total: number;
  hasMore: boolean;
}

/** The total is only in the pager's HTML. */
export function totalInPager(html: string) {
  const total = /Pcount['"]>\D*(\d+)/.exec(html)?.[1];
  return total === undefined ? null : Number(total);
}

export const pageOf = <Row>(row: z.ZodType<Row>, page: number, size = PAGE_SIZE) =>
  z.object({ data: z.array(row), page: z.string().catch('') }).transform((reply): Page<Row> => {
    const seen = (page - 1) * size + reply.data.length;
    const total = totalInPager(reply.page);
    const hasMore = total === null ? reply.data.length === size : reply.data.length > 0 && seen < total;
    return { rows: reply.data, total: total ?? seen, hasMore };
  });

type TableParams = Params & { table: string };

/** One page, from 1, of one of the panel's own tables. Its `search` uses only the first word. */
export const readTablePage = <Row>(
  panel: Panel,
  params: TableParams,
  row: z.ZodType<Row>,
  page: number,
  size = PAGE_SIZE,
) => panel.read('/data?action=getData', { ...params, p: page, limit: size }, pageOf(row, page, size));

export async function readWholeTable<Row>(panel: Panel, params: TableParams, row: z.ZodType<Row>) {
  const rows: Row[] = [];
  for (let page = 1; ; page += 1) {
    const next = await readTablePage(panel, params, row, page, WHOLE_TABLE_PAGE);
    rows.push(...next.rows);
    if (!next.hasMore) return rows;
  }
}

export const sendNote = (
  panel: Panel,
  table: 'sites' | 'databases' | 'ftps' | 'backup',
  id: number,
  note: string,
) => panel.write('/data?action=setPs', { table, id, ps: note });
