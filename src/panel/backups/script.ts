import { z } from 'zod';

import { requestOf } from '../helper/jobs';
import type { BackupOwner } from './owner';

const ref = z.object({ id: z.number(), name: z.string() });
const request = z.object({
  params: z.object({ site: ref.optional(), database: ref.optional(), copies: z.number() }),
});

export type OwnBackup = BackupOwner & { copies: number };

const jobNames = { site: 'backups.back_up_site', database: 'databases.backup' };

/** The request is in base64, so that no name reaches the shell. */
export function backupScript(
  copy: { python: string; program: string },
  { kind, id, name, copies }: OwnBackup,
) {
  const { text } = requestOf({ name: jobNames[kind] }, 'write', { [kind]: { id, name }, copies });
  return `# Made by Pilotlight: change it with Back up daily.\n${copy.python} -I -S -X utf8 ${copy.program} task ${btoa(text)}`;
}

/** What a task's script backs up, if it is one that runs our helper. */
export function parseBackupScript(script: string): OwnBackup | null {
  const encoded = /\/\.pilotlight\/\S+ task ([\w+/=]+)/.exec(script)?.[1];
  try {
    const { site, database, copies } = request.parse(JSON.parse(atob(encoded ?? ''))).params;
    if (site) return { kind: 'site', ...site, copies };
    return database ? { kind: 'database', ...database, copies } : null;
  } catch {
    return null;
  }
}
