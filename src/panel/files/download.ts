import { z } from 'zod';

import type { Panel, TransferOptions } from '../client/panel';
import { helperWrite } from '../helper';
import { defineFileJob, unwatchedJob } from './jobs';
import { isAlteredByPanel } from './paths';

const linkJob = defineFileJob({ name: 'files.link_download', result: z.object({ path: z.string() }) });

/** The path itself, or that of a link to it where `/download` would reach another file or none. */
async function pathForDownload(panel: Panel, path: string) {
  if (!path.includes('|') && !isAlteredByPanel(path)) return path;
  return (await helperWrite(panel, linkJob, { path }, unwatchedJob())).path;
}

export const downloadFile = async (panel: Panel, path: string, fileUri: string, options?: TransferOptions) =>
  panel.download(await pathForDownload(panel, path), fileUri, options);
