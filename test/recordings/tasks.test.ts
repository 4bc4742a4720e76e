import { describe, expect, test } from 'vitest';

import { fullEditionNames, type EditionName } from '../../dev/panel/editions';
import { tasksOf } from '../../dev/panel/tasks/state';
import edits765 from '../../dev/recordings/aapanel-7.65/tasks.json';
import { listTasks } from '../../src/panel/tasks/list';
import { cronPattern } from '../../src/panel/tasks/nextRuns';
import { addTask, editTask } from '../../src/panel/tasks/save';
import { parseSchedule } from '../../src/panel/tasks/schedule';
import { readTask } from '../../src/panel/tasks/stored';
import { clientFor, replaying } from '../support/panel';
import { expectRecordedShape, recordedRequest, recording, recordings } from '../support/recordings';
import { standInForTest } from '../support/standInForTest';

async function listed(edition: EditionName, ...names: string[]) {
  // With no /etc/timezone, the clock is a bare offset.
  const clock = [
    ...recordings('system', `${edition}/system.config`),
    recording('editor', 'baota-11.7', 'files.read.missing'),
  ];
  const { panel } = replaying([...names.map((name) => recording('tasks', edition, name)), ...clock]);
  return Object.fromEntries((await listTasks(panel)).map((task) => [task.id, task]));
}

test('aaPanel 8.10 lists names, schedules and last runs', async () => {
  expect(await listed('aapanel-8.10', 'cron.list.v2-name-escaped')).toMatchObject({
    49: { name: 'a & "b" <c>', type: 'script', lastRunAt: null },
    40: {
      type: 'database',
      target: 'shop_db',
      copies: 3,
      lastRunAt: Date.parse('2027-01-07T19:30:00+01:00'),
    },
    26: { name: 'renamed', schedule: { kind: 'weekly', weekday: 3, hour: 5, minute: 6 } },
  });
});

test('BaoTa lists names, schedules and last runs', async () => {
  expect(await listed('baota-11.7', 'cron.list.all')).toMatchObject({
    23: { name: 'fewest-parameters', target: '', schedule: { kind: 'daily', hour: 13, minute: 30 } },
    22: { name: 'a & <b> "c"', lastRunAt: null },
    21: { schedule: { kind: 'weekly', weekday: 0 } },
    1: { name: 'renamed', lastRunAt: Date.parse('2027-01-08T02:25:46+08:00') },
  });
});

test('aaPanel 6.8 gives no creation time as a last run', async () => {
  expect(await listed('aapanel-6.8', 'cron.list.after-run', 'cron.list.raw-after-run')).toMatchObject({
    16: { type: 'url', schedule: { kind: 'daily' }, lastRunAt: Date.parse('2027-01-07T13:21:31-05:00') },
    4: { schedule: { kind: 'weekly', weekday: 0, hour: 2, minute: 5 }, lastRunAt: null },
  });
});

test.each([
  ['aapanel-8.10', 'cron.get.v2-disabled', { body: "echo 'edited'", sudoUser: 'root', enabled: false }],
  ['baota-11.7', 'cron.get.script-with-sudo', { body: "sudo -u www echo 'hi'", sudoUser: '' }],
  ['aapanel-6.8', 'cron.find.ok', { body: `echo "hello <b> & 'x'"`, sudoUser: '' }],
] as const)('%s gives a script as it was written', async (edition, name, expected) => {
  const task = await readTask(replaying([recording('tasks', edition, name)]).panel, 1);
  expect(task).toMatchObject(expected);
  expect(task.options).toEqual({});
});

test('an edit sends what 7.65 needs to store it, and 8.29 to rename it, and keeps the notices', async () => {
  const standIn = await standInForTest('aapanel-8.29');
  const panel = clientFor(standIn);
  const task = tasksOf(standIn.machine).all.find(({ name }) => name === 'Clear old sessions');
  const lastEdit = () => standIn.calls.findLast(({ action }) => action === 'modify_crond').params;

  for (const { request } of [
    edits765.find(({ name }) => name.endsWith('with-save-local')),
    recording('tasks', 'aapanel-8.29', 'cron.edit.v2-with-rname'),
  ]) {
    const { name, type, week, hour, minute, sBody } = request.form;
    const schedule = parseSchedule({ type, where1: week, where_hour: hour, where_minute: minute });
    expect(await editTask(panel, task.id, { name, type: 'script', script: sBody, schedule })).toEqual({
      verified: true,
    });
    expect(lastEdit()).toMatchObject(
      Object.fromEntries(new URLSearchParams({ ...request.form, id: task.id })),
    );
  }

  task.options = { notice: 1, notice_channel: 'mail' };
  await editTask(panel, task.id, {
    name: 'Job',
    type: 'script',
    script: 'true',
    schedule: { kind: 'minutes', every: 5 },
  });
  expect(lastEdit()).toMatchObject({ notice: '1', notice_channel: 'mail' });
});

describe.each(fullEditionNames)('%s', (edition) => {
  test('the 20 pairs are sent as recorded, and previewed by the line that reached the crontab', async () => {
    const standIn = await standInForTest(edition);
    const panel = clientFor(standIn);
    const pairs = recordings('tasks', `${edition}/cron.add.(shell|site|database|url)-`);
    expect(pairs).toHaveLength(20);

    for (const pair of pairs) {
      const { route, params } = recordedRequest(pair);
      const { name, type, where1, week, hour, minute, sType, sBody, sName, save, urladdress } = params;
      const schedule = parseSchedule({
        type,
        where1: where1 || week,
        where_hour: hour,
        where_minute: minute,
      })!;
      const work = { script: sBody, target: sName, copies: Number(save), url: urladdress };
      const ourType = { toShell: 'script', toUrl: 'url' }[sType] ?? sType;
      await addTask(panel, { name, schedule, type: ourType as 'script', ...work });

      const sent = standIn.calls.findLast(({ action }) => action === 'AddCrontab')!;
      expect([sent.route, sent.params]).toEqual([route, { ...params, backupTo: 'localhost' }]);
      if (pair.note) expect(pair.note.split(': ')[1]).toBe(cronPattern(schedule));
    }
  });

  test('the stand-in answers as the panel did', async () => {
    const standIn = await standInForTest(edition);
    tasksOf(standIn.machine).all = [];
    const steps = [
      'add.(shell-daily|empty-name|fields-left-out)',
      'log.never-run',
      'targets',
      'run',
      'log.shell',
      'edit.(v2-)?ok',
      'toggle',
      '(get|find|edit.while-disabled)',
      'list',
      'delete',
    ];
    let id;
    for (const one of steps.flatMap((step) => recordings('tasks', `${edition}/cron.${step}`))) {
      const reply = await expectRecordedShape(standIn, one, id && { id });
      id ??= reply.id;
    }
    expect(tasksOf(standIn.machine).all).toEqual([]);
  });
});
