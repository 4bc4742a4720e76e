import { z } from 'zod';

import { optionalText } from '../client/fields';
import type { Panel } from '../client/panel';
import { taskIsGone, taskRoute, taskRow, toTask } from './list';

/** Set in the panel's own form. An edit clears each one that it does not send again. */
const optionNames = [
  'backup_mode',
  'db_backup_path',
  'db_type',
  'flock',
  'notice',
  'notice_channel',
  'params',
  'post_param',
  'save_local',
  'split_type',
  'split_value',
  'stop_site',
  'table_list',
  'user_agent',
  'version',
];

const storedRow = taskRow.extend({ urladdress: optionalText, backupTo: optionalText }).catchall(optionalText);

const noRow = z.union([z.null(), z.tuple([])]).transform(() => null);

/** How aaPanel's `/v2` stores a script. */
const sudoWrapping = /^sudo -u ([\w.-]+) bash <<'EOF'\n([^]*)\nEOF$/;

export const endsWrapping = (script: string) => /^EOF$/m.test(script);

/** One task as it is stored. The list cannot stand in for this: it alters scripts that use sudo. */
export async function readTask(panel: Panel, id: number) {
  const row = await panel.read(taskRoute(panel, 'get_crond_find'), { id }, storedRow.or(noRow));
  if (!row) throw taskIsGone();

  const [, user = '', inner = ''] = (panel.edition.hasV2 && sudoWrapping.exec(row.sBody)) || [];
  const isWrapped = row.sType === 'toShell' && user !== '' && !endsWrapping(inner);
  const options = optionNames.map((name) => [name, row[name] ?? ''] as const);
  return {
    ...toTask(row),
    /** The script, or what a site's backup leaves out. */
    body: isWrapped ? inner : row.sBody,
    /** The user that the panel runs the script as through sudo; empty where cron runs it directly. */
    sudoUser: isWrapped ? user : '',
    url: row.urladdress,
    /** `localhost`, or the plugin of a cloud store. */
    backupTo: row.backupTo,
    options: Object.fromEntries(options.filter(([, value]) => !['', '0', '{}'].includes(value))),
  };
}

export type StoredTask = Awaited<ReturnType<typeof readTask>>;
