import { z } from 'zod';

import type { BackupOwner } from './owner';

const ref = z.object({ id: z.number(), name: z.string() });
const request = z.object({
  params: z.object({ site: ref.optional(), database: ref.optional(), copies: z.number() }),
});

export type OwnBackup = BackupOwner & { copies: number };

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
