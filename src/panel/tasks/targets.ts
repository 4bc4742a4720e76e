import { z } from 'zod';

import { text } from '../client/fields';
import type { Panel } from '../client/panel';

export type BackupType = 'site' | 'database';

const targetNames = z
  .object({ data: z.array(z.object({ name: text })) })
  .transform(({ data }) => [...new Set(data.map(({ name }) => name))].sort());

/** The names of the sites, or the databases, that a task can back up. */
export const listBackupTargets = (panel: Panel, type: BackupType) =>
  panel.read('/crontab?action=GetDataList', { type: `${type}s` }, targetNames);
