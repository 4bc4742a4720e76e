import { z } from 'zod';

import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { defineJob, helperRead } from '../helper';
import { readConfigs, writeConfigs, type ConfigEdit } from './configEdits';

const BASEDIR = 'open_basedir';

const linesOf = (text: string | null) => text?.split('\n').filter((line) => line.trim()) ?? [];
const keyOf = (line: string) => /^\s*([\w.]+)\s*=/.exec(line)?.[1];

/** The file's own settings win. */
function withSettings(file: ConfigEdit, lines: string[]): ConfigEdit {
  const own = linesOf(file.before).map(keyOf);
  const added = lines.filter((line) => keyOf(line) && !own.includes(keyOf(line)));
  if (added.length === 0) return file;
  return { ...file, after: `${[file.before?.trimEnd(), ...added].filter(Boolean).join('\n')}\n` };
}

/** PHP reads `.user.ini` from the served folder, so its lines follow. */
export function moveUserIni(from: ConfigEdit, to: ConfigEdit): ConfigEdit[] {
  // Through a link, both paths can lead to the same file.
  if (from.before === to.before) return [];
  const lines = linesOf(from.before);
  const isPanelsOwn = lines.length > 0 && lines.every((line) => keyOf(line) === BASEDIR);
  return [withSettings(to, lines), isPanelsOwn ? { ...from, after: null } : from];
}

const finding = defineJob({
  name: 'sites.find_user_inis',
  result: z.array(
    z.object({
      path: z.string(),
      text: z.string(),
      like: z.object({ owner: z.string(), perms: z.string() }),
    }),
  ),
});

type UserIni = z.infer<typeof finding.result>[number];

/** Those that the panel deletes when it makes a site on this folder, another site's among them. */
export const findUserInis = (panel: Panel, path: string) => helperRead(panel, finding, { path });

/** One that was copied from another site would shut PHP out of this one. */
const isForeignBasedir = (line: string, path: string) =>
  keyOf(line) === BASEDIR && !line.match(/\/[^:"'\s]*/g)?.some((allowed) => path.startsWith(allowed));

export async function returnUserInis(panel: Panel, found: UserIni[], job: Job) {
  if (found.length === 0) return;
  const files = await readConfigs(panel, Object.fromEntries(found.map(({ path }) => [path, path])));
  const edits = found.flatMap(({ path, text, like }) => {
    const file = files[path];
    const kept = text.split('\n').filter((line) => !isForeignBasedir(line, path));
    if (!file || !kept.some(keyOf)) return [];
    return file.before === null ? { ...file, after: kept.join('\n'), like } : withSettings(file, kept);
  });
  await writeConfigs(panel, { edits }, job);
}
