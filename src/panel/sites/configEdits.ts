import { z } from 'zod';

import { msg } from '../../locales';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { defineJob, helperRead, helperWrite } from '../helper';
import { configErrors, configFaultSchema, describeFault } from '../webServer/config';

/** A file's whole text, or null for no file. */
export interface ConfigEdit {
  path: string;
  before: string | null;
  after: string | null;
  /** For a file that is not there yet. */
  like?: { owner: string; perms: string };
}

const reading = defineJob({
  name: 'sites.read_configs',
  result: z.object({ texts: z.array(z.string().nullable()) }),
});

const writing = defineJob({
  name: 'sites.write_configs',
  result: z.object({}),
  secret: true,
  errors: {
    ...configErrors,
    configFault: (data) =>
      msg('sites.live.takenBack', { harm: describeFault(configFaultSchema.parse(data)) }),
    changed: () => msg('sites.live.changedMeanwhile'),
    immutable: () => msg('helper.errors.denied'),
  },
});

/** Each file as an edit that changes nothing yet. */
export async function readConfigs<Name extends string>(panel: Panel, paths: Record<Name, string>) {
  const entries = Object.entries<string>(paths);
  const { texts } = await helperRead(panel, reading, { paths: entries.map(([, path]) => path) });
  const files = entries.map(([name, path], index) => {
    const text = texts[index] ?? null;
    return [name, { path, before: text, after: text }];
  });
  return Object.fromEntries(files) as Record<Name, ConfigEdit>;
}

export type TextEdit = (text: string) => string;

/** A file that does not exist stays so. */
export const edited = (file: ConfigEdit, edit: TextEdit): ConfigEdit => ({
  ...file,
  after: file.after && edit(file.after),
});

interface ConfigChange {
  edits?: ConfigEdit[];
  /** Made where they are missing, each with its parent's owner. */
  folders?: string[];
  /** Tests the web server's config and reloads it, or puts every file back. */
  reload?: boolean;
}

export async function writeConfigs(panel: Panel, change: ConfigChange, job: Job) {
  const { folders = [], reload = false } = change;
  const edits = change.edits?.filter(({ before, after }) => before !== after) ?? [];
  if (edits.length + folders.length > 0) await helperWrite(panel, writing, { edits, folders, reload }, job);
}

export async function editConfig(
  panel: Panel,
  path: string,
  edit: TextEdit,
  job: Job,
  { reload = true } = {},
) {
  const { file } = await readConfigs(panel, { file: path });
  await writeConfigs(panel, { edits: [edited(file, edit)], reload }, job);
}
