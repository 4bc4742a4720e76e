import type { Handler } from '../area';
import { orCrash, type Call } from '../core/call';
import { failure, success } from '../core/replies';
import { escapeHtml } from '../tables/escaping';
import { isModern } from './rows';
import { addTask, defaultOptions, tasksOf } from './state';

const numberOrBlank = (text: string) => (text === '' ? ('' as const) : Number(text));

/** None of them is checked. */
function editableFields(call: Call) {
  const [type, week] = [call.need('type'), call.need('week')];
  return {
    type,
    where1: type === 'week' ? week : call.need('where1'),
    where_hour: numberOrBlank(call.need('hour')),
    where_minute: numberOrBlank(call.need('minute')),
    save: numberOrBlank(call.need('save')),
    backupTo: call.need('backupTo'),
    sBody: call.need('sBody'),
    urladdress: call.need('urladdress'),
  };
}

export const add: Handler = (call, machine) => {
  const name = call.need('name');
  if (!name) return failure(machine.say('Name of task cannot be empty!', '任务名称不能为空!'));
  const { id } = addTask(machine, {
    name: escapeHtml(name),
    rname: machine.isBaota ? name : '',
    sType: call.need('sType'),
    sName: call.need('sName'),
    ...editableFields(call),
  });
  return { ...success(machine.say('Setup successfully!', '添加成功')), id };
};

/** It passes over a new type or target. */
export const edit: Handler = (call, machine) => {
  const task = orCrash(tasksOf(machine).get(call.need('id')));
  if (!isModern(call, machine)) {
    if (!task.status)
      return failure('The current task is Disable status, please open the task before modifying!');
    Object.assign(task, editableFields(call), { name: call.need('name') });
    return success('Setup successfully!');
  }

  const sent = Object.entries(call.params).filter(([name]) => name in defaultOptions);
  const options = { ...Object.fromEntries(sent), flock: Number(call.get('flock') ?? 0) };
  const rname = machine.release === 'aapanel-8.29' ? (call.get('rname') ?? task.rname) : call.need('name');
  Object.assign(task, editableFields(call), { rname, options });
  const user = call.isV2 && task.sType === 'toShell' && (call.get('user') ?? 'root');
  if (user) task.sBody = `sudo -u ${user} bash <<'EOF'\n${task.sBody}\nEOF`;
  return success(machine.say('Modified successfully', '修改成功'));
};
