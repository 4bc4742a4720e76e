import { z } from 'zod';

import type { Panel } from '../client/panel';
import { noteRule } from '../client/rules';
import { sendNote } from '../client/table';
import { documentsRule, expiryRule } from './rules';
import { forgetServedFolder, servedFolderIn } from './servedFolder';
import type { Setting } from './setting';
import { requireSite, writeSite, type Site, type SiteRef } from './sites';
import { readVhost } from './vhost';

const NEVER = '0000-00-00';

export const statusSetting: Setting<SiteRef, Site['status']> = {
  rule: z.enum(['running', 'stopped']),
  read: async (panel, site) => (await requireSite(panel, site)).status,
  async prepare(panel, site, status) {
    const params = { id: site.id, name: site.name };
    if (status === 'running') return () => writeSite(panel, 'SiteStart', params);
    const isBaota = panel.edition.family === 'baota';
    const servesRoot = isBaota && servedFolderIn(await readVhost(panel, site), site) === '/';
    return (job) =>
      Promise.all([writeSite(panel, 'SiteStop', params), servesRoot && forgetServedFolder(panel, site, job)]);
  },
};

export const expirySetting: Setting<SiteRef, string | null> = {
  rule: expiryRule,
  isRecord: true,
  read: async (panel, site) => (await requireSite(panel, site)).expiry,
  prepare: (panel, site, day) => () => writeSite(panel, 'SetEdate', { id: site.id, edate: day ?? NEVER }),
};

export const noteSetting: Setting<SiteRef, string> = {
  rule: noteRule,
  isRecord: true,
  read: async (panel, site) => (await requireSite(panel, site)).note,
  prepare: (panel, site, note) => () => sendNote(panel, 'sites', site.id, note),
};

const documentsReply = z.string().transform((list) => [...new Set(list.match(/[^\s,]+/g))]);

/** The files that the web server looks for in a folder, in the order in which it tries them. */
export const readDocuments = (panel: Panel, { id }: SiteRef) =>
  panel.read('/site?action=GetIndex', { id }, documentsReply);

export const documentsSetting: Setting<SiteRef, string[]> = {
  rule: documentsRule,
  read: readDocuments,
  prepare: (panel, site, names) => () =>
    writeSite(panel, 'SetIndex', { id: site.id, Index: names.join(',') }),
};
