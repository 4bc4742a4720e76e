import { table, type Area, type Handler } from '../area';
import { PanelCrash, type Call } from '../core/call';
import { failure, success, v2 } from '../core/replies';
import { perEdition } from '../editions';
import type { Machine } from '../machine/machine';
import { escapeAngles } from '../tables/escaping';
import { isModern, listedRow, storedRow } from './rows';
import { runNow } from './running';
import { add, edit } from './saving';
import { seedTasks } from './seed';
import { logPathOf, tasksOf, type TaskRow } from './state';

const onTask =
  (handle: (task: TaskRow, machine: Machine) => unknown): Handler =>
  (call, machine) => {
    const task = tasksOf(machine).get(call.need('id'));
    if (task) return handle(task, machine);
    if (!isModern(call, machine)) throw new PanelCrash();
    return failure(
      machine.say(
        'No data was found for the corresponding scheduled task.',
        '未找到对应计划任务的数据，请刷新页面查看该计划任务是否存在！',
      ),
    );
  };

const readLog = onTask((task, machine) => {
  const log = machine.disk.read(logPathOf(task));
  if (!log) return failure(machine.say('log is empty', '当前日志为空!'));
  if (machine.isBaota) return success(escapeAngles(log.subarray(-8196).toString()));
  return success(log.toString().trimEnd().split('\n').slice(-2000).join('\n'));
});

const onBothFamilies: Record<string, Handler> = {
  GetCrontab: (call, machine) =>
    tasksOf(machine)
      .all.map((task) => listedRow(task, machine, isModern(call, machine)))
      .reverse(),
  get_crond_find(call, machine) {
    const task = tasksOf(machine).get(call.need('id'));
    return task ? storedRow(task, isModern(call, machine)) : [];
  },
  modify_crond: edit,
  // It flips the state, whatever it is sent.
  set_cron_status: onTask((task, machine) => {
    task.status = task.status ? 0 : 1;
    return success(machine.say('Setup successfully!', '设置成功'));
  }),
  StartTask: onTask((task, machine) => {
    runNow(machine, task);
    return success(machine.say('Task has been executed!', '任务已执行!'));
  }),
  DelCrontab(call, machine) {
    const task = tasksOf(machine).get(call.need('id'));
    if (!task) return failure(machine.say('The specified task does not exist!', '指定任务不存在!'));
    tasksOf(machine).remove(task.id);
    machine.disk.remove(logPathOf(task));
    return success(machine.say('Successfully deleted', '删除成功'));
  },
};

const listTargets = (call: Call, machine: Machine) => ({
  data: machine.rows(call.need('type')).map(({ name, ps }) => ({ name, ps })),
});

export const tasks: Area = {
  routes: {
    '/crontab?action=AddCrontab': add,
    '/crontab?action=GetLogs': readLog,
    '/crontab?action=GetDataList': listTargets,
    ...Object.fromEntries(
      Object.entries(onBothFamilies).flatMap(([action, handler]) => [
        [`/crontab?action=${action}`, handler],
        [`/v2/crontab?action=${action}`, v2(handler)],
      ]),
    ),
  },
  answerMs: {
    GetCrontab: perEdition(195, 118, 11),
    AddCrontab: perEdition(246, 547, 260),
    modify_crond: perEdition(414, 555, 316),
    set_cron_status: perEdition(212, 416, 290),
    StartTask: perEdition(81, 174, 40),
    DelCrontab: perEdition(282, 317, 171),
    get_crond_find: perEdition(46, 120, 11),
    GetDataList: perEdition(29, 90, 9),
    '/crontab?action=GetLogs': perEdition(27, 123, 9),
  },
  tables: {
    crontab: table({ rows: (machine) => tasksOf(machine).all, present: (task) => storedRow(task, false) }),
  },
  seed: seedTasks,
};
