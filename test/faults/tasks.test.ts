import { fullEditionNames } from '../../dev/panel/editions';
import type { StandIn } from '../../dev/panel/standIn';
import { addTask, logPathOf, tasksOf } from '../../dev/panel/tasks/state';
import { taskCreation, taskDeletion, taskRun, taskSwitch } from '../../src/state/tasks/changes';
import { listTasks, type Task } from '../../src/panel/tasks/list';
import { readTask } from '../../src/panel/tasks/stored';
import { listBackupTargets } from '../../src/panel/tasks/targets';
import type { Change } from '../../src/runtime/change';
import { taskEdit } from '../../src/state/tasks/edits';
import { editsSurviveFaults, readsSurviveFaults, writesSurviveFaults } from '../support/faultTable';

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

editsSurviveFaults(
  fullEditionNames.map((edition) => ({
    name: `edit a task on ${edition}`,
    edition,
    call: 'modify_crond',
    edit: ({ standIn }) => taskEdit(addTask(standIn.machine, { name: 'Job' }).id),
    input: { script: 'true' },
    meanwhile: { script: 'date' },
    tookEffect: (on) => job(on)!.sBody === 'true',
  })),
);

readsSurviveFaults({
  listTasks,
  readTask: (panel) => readTask(panel, 1),
  listBackupTargets: (panel) => listBackupTargets(panel, 'site'),
});
