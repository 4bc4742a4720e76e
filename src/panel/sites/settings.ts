import { z } from 'zod';

import type { Panel } from '../client/panel';
import { parseOrThrow, noteRule } from '../client/rules';
import { sendNote } from '../client/table';
import { writeAndVerify } from '../client/writeAndVerify';
import { documentsRule, expiryRule } from './rules';
import { readSite, writeSite, type Site } from './sites';

const NEVER = '0000-00-00';

export const setStatus = (panel: Panel, site: Site, status: Site['status']) =>
  writeAndVerify({
    send: () =>
      writeSite(panel, status === 'running' ? 'SiteStart' : 'SiteStop', { id: site.id, name: site.name }),
    readBack: async () => (await readSite(panel, site))?.status === status,
  });

export async function setExpiry(panel: Panel, site: Site, day: string | null) {
  const expiry = parseOrThrow(expiryRule, day);
  return writeAndVerify({
    send: () => writeSite(panel, 'SetEdate', { id: site.id, edate: expiry ?? NEVER }),
    readBack: async () => (await readSite(panel, site))?.expiry === expiry,
  });
}

export async function setSiteNote(panel: Panel, site: Site, typed: string) {
  const note = parseOrThrow(noteRule, typed);
  return writeAndVerify({
    send: () => sendNote(panel, 'sites', site.id, note),
    readBack: async () => (await readSite(panel, site))?.note === note,
  });
}

const documentsReply = z.string().transform((list) => [...new Set(list.match(/[^\s,]+/g))]);

/** The files that the web server looks for in a folder, in the order in which it tries them. */
export const readDocuments = (panel: Panel, { id }: Site) =>
  panel.read('/site?action=GetIndex', { id }, documentsReply);

export async function setDocuments(panel: Panel, site: Site, names: string[]) {
  const list = parseOrThrow(documentsRule, names).join(',');
  return writeAndVerify({
    send: () => writeSite(panel, 'SetIndex', { id: site.id, Index: list }),
    readBack: async () => (await readDocuments(panel, site)).join(',') === list,
  });
}
