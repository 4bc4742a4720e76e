import { expect } from 'vitest';

import { addTask as seedTask, tasksOf } from '../../dev/panel/tasks/state';
import type { Panel } from '../../src/panel/client/panel';
import { deleteTask, runTask, setTaskEnabled } from '../../src/panel/tasks/control';
import { listTasks } from '../../src/panel/tasks/list';
import { addTask, editTask } from '../../src/panel/tasks/save';
import { readTask } from '../../src/panel/tasks/stored';
import { listBackupTargets } from '../../src/panel/tasks/targets';
import { contract } from '../support/contract';

const schedules = [
  { kind: 'daily', hour: 0, minute: 0 },
  { kind: 'hours', every: 23, minute: 15 },
  { kind: 'minutes', every: 59 },
  { kind: 'weekly', weekday: 0, hour: 23, minute: 59 },
  { kind: 'monthly', monthday: 31, hour: 4, minute: 5 },
] as const;

const works = [
  { type: 'script', script: "sudo -u www echo 'a <b> & 中文'" },
  { type: 'site', target: 'blog.example.test', copies: 3 },
  { type: 'database', target: 'blog_db', copies: 14 },
  { type: 'url', url: 'https://blog.example.test/?a=1&b=2' },
] as const;

const script = { name: 'Job', type: 'script', script: 'true', schedule: schedules[0] } as const;

const named = async (panel: Panel, name: string) =>
  (await listTasks(panel)).find((task) => task.name === name)!;

contract('tasks', ({ reads, writes, onStandIn }) => {
  reads('each listed task can be read alone, with the same schedule', async (panel) => {
    for (const { id, name, type, schedule, enabled } of await listTasks(panel)) {
      expect(await readTask(panel, id)).toMatchObject({ name, type, schedule, enabled });
    }
  });

  reads('targets are names', async (panel) => {
    for (const type of ['site', 'database'] as const)
      expect(await listBackupTargets(panel, type)).not.toContain('');
  });

  writes('a task is added, edited, disabled and deleted', async (panel, name) => {
    const added = await addTask(panel, { ...script, name: `${name} & "co"` });
    const { id, lastRunAt } = await named(panel, `${name} & "co"`);
    try {
      expect([added, lastRunAt]).toEqual([{ verified: true }, null]);
      expect(await editTask(panel, id, { ...script, name, schedule: schedules[3] })).toEqual({
        verified: true,
      });
      expect(await setTaskEnabled(panel, id, false)).toEqual({ verified: true });
      expect(await named(panel, name)).toMatchObject({ id, enabled: false, schedule: schedules[3] });
    } finally {
      expect(await deleteTask(panel, id)).toEqual({ verified: true });
    }
  });

  onStandIn('all 20 pairs of type and schedule are added and read back', async (panel) => {
    for (const work of works) {
      for (const schedule of schedules) {
        const name = `${work.type} ${schedule.kind}`;
        expect(await addTask(panel, { name, schedule, ...work })).toEqual({ verified: true });
        const listed = await named(panel, name);
        const { body, url } = await readTask(panel, listed.id);
        expect({ ...listed, script: body, url }).toMatchObject({ ...work, schedule, enabled: true });
      }
    }
  });

  onStandIn('a task has no last run until it runs, and a run is no verdict', async (panel, { machine }) => {
    const { id } = seedTask(machine, { name: 'Job', addtime: '2026-12-30 10:00:00' });
    expect((await named(panel, 'Job')).lastRunAt).toBeNull();
    const startedAt = Date.now() - 1000;
    expect(await runTask(panel, id)).toEqual({ verified: false });
    expect((await named(panel, 'Job')).lastRunAt).toSatisfy((at) => at >= startedAt && at <= Date.now());
  });

  onStandIn('Disable ends disabled when someone else was first', async (panel, { machine }) => {
    const { id } = await named(panel, 'Blog cron');
    tasksOf(machine).get(id)!.status = 0;
    expect(await setTaskEnabled(panel, id, false)).toEqual({ verified: true });
    expect(tasksOf(machine).get(id)!.status).toBe(0);
  });

  onStandIn('a task that someone deleted is said to be gone', async (panel) => {
    await expect(setTaskEnabled(panel, 999, false)).rejects.toThrow('no longer exists');
    await expect(editTask(panel, 999, script)).rejects.toThrow('no longer exists');
  });

  onStandIn('an older task just like it does not pass for a lost one', async (panel, { faults }) => {
    await addTask(panel, script);
    faults.on('AddCrontab', 'drop-before');
    await expect(addTask(panel, script)).rejects.toMatchObject({ code: 'unknown' });
  });

  onStandIn('kinds that we do not create list and toggle, but are not edited', async (panel, { machine }) => {
    const { id } = seedTask(machine, { name: 'Job', sType: 'rememory', type: 'hour', where_minute: 7 });
    seedTask(machine, { name: 'Broken', where_hour: 99 });
    await expect(editTask(panel, id, script)).rejects.toThrow('only in the panel');
    await setTaskEnabled(panel, id, false);
    const schedule = { kind: 'hours', every: 1, minute: 7 };
    expect(await named(panel, 'Job')).toMatchObject({ type: 'other', enabled: false, schedule });
    expect(await named(panel, 'Broken')).toMatchObject({ schedule: null, breaksCron: true });
  });

  onStandIn(
    "an edit keeps a backup's store and exclusions, and refuses a new target",
    async (panel, { machine }) => {
      const kept = { sType: 'site', sName: 'blog.example.test', backupTo: 'aws_s3', sBody: 'cache/*' };
      const row = seedTask(machine, { name: 'Job', save: 30, ...kept });
      const edited = { ...script, ...works[1] };
      await expect(editTask(panel, row.id, { ...edited, target: 'ALL' })).rejects.toThrow(
        'cannot be changed',
      );
      await editTask(panel, row.id, edited);
      expect(row).toMatchObject({ ...kept, save: 3 });
    },
  );

  onStandIn('only BaoTa edits a disabled task, which stays disabled', async (panel, { machine }) => {
    const row = seedTask(machine, { name: 'Job', sBody: 'false', status: 0 });
    const outcome = await editTask(panel, row.id, script).catch((error) => error.code);
    expect([outcome, row.sBody, row.status]).toEqual(
      machine.isBaota ? [{ verified: true }, 'true', 0] : ['invalid', 'false', 0],
    );
  });
});

contract(
  "tasks made in the panel's own form",
  ({ onStandIn }) => {
    onStandIn('an edit keeps their options', async (panel, { machine }) => {
      const options = { flock: 1, db_type: 'mysql', table_list: 'posts', db_backup_path: '/data/backup' };
      const row = seedTask(machine, { name: 'Job', sType: 'database', sName: 'blog_db', save: 1, options });
      await editTask(panel, row.id, { ...script, ...works[2] });
      expect(row).toMatchObject({ options, save: 14 });
    });

    onStandIn('a backup of another engine does not pass for MySQL’s', async (panel, { machine }) => {
      for (const task of tasksOf(machine).all) task.status = 0;
      const backupOf = (db_type) =>
        seedTask(machine, { name: db_type, sType: 'database', sName: 'ALL', options: { db_type } });
      ['mongodb', 'redis', 'pgsql', 'mysql'].forEach(backupOf);
      const backups = (await listTasks(panel)).filter(({ enabled, type }) => enabled && type === 'database');
      expect(backups).toMatchObject([{ name: 'mysql' }]);
    });

    onStandIn('one that runs every few seconds is not taken for every minute', async (panel, { machine }) => {
      const { id } = seedTask(machine, {
        name: 'Job',
        type: 'minute-n',
        where1: '1',
        options: { second: '10' },
      });
      expect(await named(panel, 'Job')).toMatchObject({
        schedule: null,
        panelSchedule: expect.stringContaining('10'),
      });
      await expect(editTask(panel, id, script)).rejects.toThrow('only in the panel');
    });
  },
  ['aapanel-8.10', 'baota-11.7'],
);

contract(
  'scripts run through sudo',
  ({ onStandIn }) => {
    onStandIn('an edit keeps the user, and lets no line out to root', async (panel, { machine }) => {
      const row = seedTask(machine, { name: 'Job', sBody: "sudo -u www bash <<'EOF'\nfalse\nEOF" });
      expect(await readTask(panel, row.id)).toMatchObject({ body: 'false', sudoUser: 'www' });
      await expect(editTask(panel, row.id, { ...script, script: 'cat <<EOF\nEOF\nid' })).rejects.toThrow(
        'EOF',
      );
      await editTask(panel, row.id, script);
      expect(row.sBody).toBe("sudo -u www bash <<'EOF'\ntrue\nEOF");
    });

    onStandIn('an edit adds no sudo to a script without it', async (panel, { machine }) => {
      const row = seedTask(machine, { name: 'Job', sBody: 'false' });
      await editTask(panel, row.id, script);
      expect(row.sBody).toBe('true');
    });
  },
  ['aapanel-8.10'],
);
