import { z } from 'zod';

import { hasCode } from '../client/errors';
import type { Panel } from '../client/panel';

const fileBody = z.object({ data: z.string() });

/** A small file at a path that we chose, such as a pid file; null if it is not there. */
export async function readSystemFile(panel: Panel, path: string) {
  try {
    return (await panel.read('/files?action=GetFileBody', { path }, fileBody)).data;
  } catch (error) {
    if (hasCode(error, 'rejected')) return null;
    throw error;
  }
}

export async function readPidFile(panel: Panel, path: string) {
  const pid = (await readSystemFile(panel, path))?.trim() ?? '';
  return /^\d+$/.test(pid) ? Number(pid) : null;
}
