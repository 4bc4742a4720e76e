import { msg } from '../../locales';
import type { Edition } from '../client/edition';
import { PanelError } from '../client/errors';
import type { Panel } from '../client/panel';
import { parseOrThrow } from '../client/rules';
import { unescapeText } from '../client/text';
import { writeAndVerify } from '../client/writeAndVerify';
import { listTasks, panelTaskTypes, taskRoute } from './list';
import { cronPattern } from './nextRuns';
import { taskRule, type TaskInput } from './rules';
import { scheduleParams } from './schedule';
import { endsWrapping, readTask, type StoredTask } from './stored';

const taskParams = (task: TaskInput) => ({
  name: task.name,
  ...scheduleParams(task.schedule),
  sType: panelTaskTypes[task.type],
  sBody: 'script' in task ? task.script : '',
  sName: 'target' in task ? task.target : '',
  save: 'copies' in task ? task.copies : '',
  urladdress: 'url' in task ? task.url : '',
  backupTo: 'localhost',
});

function isStoredAs(task: TaskInput, stored: StoredTask) {
  const doesTheSame =
    task.type === 'script'
      ? task.script === stored.body
      : task.type === 'url'
        ? task.url === stored.url
        : task.target === stored.target && task.copies === stored.copies;
  return (
    doesTheSame &&
    unescapeText(task.name) === unescapeText(stored.name) &&
    cronPattern(task.schedule) === (stored.schedule && cronPattern(stored.schedule))
  );
}

export async function addTask(panel: Panel, input: TaskInput) {
  const task = parseOrThrow(taskRule, input);
  // Names need not differ, so only a new id shows that a task was added.
  const knownIds = new Set((await listTasks(panel)).map(({ id }) => id));

  return writeAndVerify({
    // Classic on every edition: `/v2` would run the script through sudo, which a server may lack.
    send: () => panel.write('/crontab?action=AddCrontab', taskParams(task)),
    async readBack() {
      const added = (await listTasks(panel)).filter(({ id }) => !knownIds.has(id));
      const stored = await Promise.all(added.map(({ id }) => readTask(panel, id)));
      return stored.some((one) => isStoredAs(task, one));
    },
  });
}

/** Why a task cannot be edited here, if so. */
export function whyNotEditable({ type, schedule, enabled }: StoredTask, { family }: Edition) {
  if (type === 'other' || !schedule) return 'foreign';
  // aaPanel refuses, or on `/v2` stores the edit while Run now goes on running the old script.
  return !enabled && family === 'aapanel' ? 'disabled' : null;
}

/** Keeps all that the form does not show, such as a cloud store, excluded files or the user it runs as. */
export async function editTask(panel: Panel, id: number, input: TaskInput) {
  const task = parseOrThrow(taskRule, input);
  const stored = await readTask(panel, id);
  const reason = whyNotEditable(stored, panel.edition);
  if (reason) throw new PanelError('invalid', msg(`tasks.notEditable.${reason}`));
  // The panel would keep both, and say that it had changed them.
  if (task.type !== stored.type || ('target' in task && task.target !== stored.target)) {
    throw new PanelError('invalid', msg('tasks.rules.fixed'));
  }
  if (task.type === 'script' && stored.sudoUser && endsWrapping(task.script)) {
    throw new PanelError('invalid', msg('tasks.rules.endsWrapping'));
  }

  const params = {
    id,
    // aaPanel 8.29 reads the name only from `rname`. Without the other three, 7.65 changes what runs but not its row.
    ...(panel.edition.hasV2 && { rname: task.name, save_local: 0, notice: 0, notice_channel: '' }),
    ...stored.options,
    ...taskParams(task),
    ...(stored.backupTo && { backupTo: stored.backupTo }),
    ...(task.type !== 'script' && { sBody: stored.body }),
    ...(task.type === 'script' && panel.edition.hasV2 && { user: stored.sudoUser }),
  };
  return writeAndVerify({
    send: () => panel.write(taskRoute(panel, 'modify_crond'), params),
    readBack: async () => isStoredAs(task, await readTask(panel, id)),
  });
}
