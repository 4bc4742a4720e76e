import { describe, expect, test, vi } from 'vitest';

import { fullEditionNames } from '../../dev/panel/editions';
import type { StandIn } from '../../dev/panel/standIn';
import { addTask, logPathOf, tasksOf } from '../../dev/panel/tasks/state';
import { taskCreation, taskDeletion, taskEdit, taskRun, taskSwitch } from '../../src/state/tasks/changes';
import { listTasks, type Task } from '../../src/panel/tasks/list';
import { readTask } from '../../src/panel/tasks/stored';
import { listBackupTargets } from '../../src/panel/tasks/targets';
import type { Change } from '../../src/runtime/change';
import { readsSurviveFaults, writesSurviveFaults } from '../support/faultTable';
import { runtimeForTest } from '../support/runtimeForTest';
import { standInForTest } from '../support/standInForTest';

const input = {
  name: 'Job',
  type: 'script',
  script: 'true',
  schedule: { kind: 'minutes', every: 5 },
} as const;

const job = ({ machine }: StandIn) => tasksOf(machine).all.find(({ name }) => name === 'Job');

const onJob =
  (change: (task: Task) => Change, status: 0 | 1 = 1) =>
  async ({ standIn, panel }) => {
    addTask(standIn.machine, { name: 'Job', status });
    return change((await listTasks(panel))[0]);
  };

writesSurviveFaults([
  {
    name: 'add a task',
    call: 'AddCrontab',
    change: () => taskCreation(input),
    tookEffect: (on) => !!job(on),
  },
  {
    name: 'edit a task',
    call: 'modify_crond',
    change: onJob((task) => taskEdit(task, input)),
    tookEffect: (on) => job(on)!.sBody === 'true',
  },
  ...fullEditionNames.map((edition) => ({
    name: `disable a task on ${edition}`,
    edition,
    call: 'set_cron_status',
    change: onJob((task) => taskSwitch(task, false)),
    tookEffect: (on) => job(on)!.status === 0,
  })),
  {
    name: 'enable a task',
    call: 'set_cron_status',
    change: onJob((task) => taskSwitch(task, true), 0),
    tookEffect: (on) => job(on)!.status === 1,
  },
  {
    name: 'run a task',
    call: 'StartTask',
    change: onJob(taskRun),
    tookEffect: (on) => on.machine.disk.exists(logPathOf(job(on)!)),
  },
  { name: 'delete a task', call: 'DelCrontab', change: onJob(taskDeletion), tookEffect: (on) => !job(on) },
]);

readsSurviveFaults({
  listTasks,
  readTask: (panel) => readTask(panel, 1),
  listBackupTargets: (panel) => listBackupTargets(panel, 'site'),
});

describe.each(fullEditionNames)('an edit on %s', (edition) => {
  const fromList = async (panel, id) => (await listTasks(panel)).find((task) => task.id === id);

  test.each([
    [{ sBody: 'date' }, readTask],
    [{ where_hour: 5 }, fromList],
  ])('overwrites the later change %j only if the user agrees', async (change, open) => {
    const standIn = await standInForTest(edition);
    const { changes, connections, questions } = await runtimeForTest([standIn]);
    const { id } = addTask(standIn.machine, { name: 'Job' });
    const openForm = () => open(connections.panelOf('server-1'), id);
    const save = async (opened) => (await changes.start('server-1', taskEdit(opened, input))).kind;
    const confirm = vi.spyOn(questions, 'confirm').mockResolvedValueOnce(false);

    const opened = await openForm();
    Object.assign(job(standIn), change);
    expect(await save(opened)).toBe('skipped');
    expect(job(standIn)).toMatchObject(change);

    expect([await save(opened), await save(await openForm())]).toEqual(['done', 'done']);
    expect(confirm).toHaveBeenCalledTimes(2);
  });
});
