import { expect, test } from 'vitest';

import { configInfo } from '../../../dev/panel/system/configInfo';
import { clientFor, watchedJob } from '../../../test/support/panel';
import { standInForTest } from '../../../test/support/standInForTest';
import { listApplications, listUnchecked } from '../../panel/applications/list';
import { applicationCommand } from './changes';

const PHP = { id: 'php-fpm-82', name: 'PHP 8.2' };
const MYSQL = { id: 'mysqld', name: 'MariaDB' };

test.each([
  ['reload', PHP, '/www/server/php/82/etc/php-fpm.conf'],
  ['restart', MYSQL, '/etc/my.cnf'],
])('a %s asks first if the config was broken elsewhere', async (command, application, config) => {
  const standIn = await standInForTest();
  standIn.machine.disk.write(config, 'nosuch = 1\n');
  const asked = [];
  const job = { ...watchedJob(), confirm: async (question) => !asked.push(question) };

  await expect(applicationCommand(application, command).run(clientFor(standIn), job)).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(asked).toMatchObject([{ code: expect.stringContaining("unknown entry 'nosuch'") }]);
  expect(standIn.calls.map(({ action }) => action)).not.toContain('ServiceAdmin');
});

test.each(['start', 'restart'])('no %s is sent to a MySQL that is recovering its tables', async (command) => {
  const standIn = await standInForTest();
  standIn.machine.services.mysqld.crash();
  standIn.machine.processes.spawn({ name: 'mysqld' });
  await expect(applicationCommand(MYSQL, command).run(clientFor(standIn), watchedJob())).rejects.toThrow(
    'MariaDB is still starting',
  );
  expect(standIn.calls.map(({ action }) => action)).not.toContain('ServiceAdmin');
});

test('a panel too old for the config test still restarts PHP', async () => {
  const panel = clientFor(await standInForTest('aapanel-6.3'));
  expect(await applicationCommand(PHP, 'restart').run(panel, watchedJob())).toEqual({ verified: true });
});

test('the names come from a check that is under way, with no call of their own', async () => {
  const standIn = await standInForTest();
  const panel = clientFor(standIn);
  const [checked, names] = await Promise.all([listApplications(panel.background), listUnchecked(panel)]);
  expect(names).toMatchObject(checked.map(({ id }) => ({ id, state: 'unknown' })));
  expect(standIn.calls.filter(({ action }) => action === 'GetConcifInfo')).toHaveLength(1);
});

test('OpenLiteSpeed runs though aaPanel lists it as stopped, and has no PHP-FPM to miss', async () => {
  const standIn = await standInForTest();
  const { machine, faults } = standIn;
  const web = { setup: true, version: '1.7', status: false };
  const body = JSON.stringify({ ...configInfo(machine), webserver: 'openlitespeed', web });
  faults.on('GetConcifInfo', { reply: { body } });
  const { pid } = machine.processes.spawn({ name: 'litespeed' });
  machine.disk.write('/tmp/lshttpd/lshttpd.pid', `${pid}\n`);

  const applications = await listApplications(clientFor(standIn));
  expect(applications[0]).toMatchObject({ name: 'OpenLiteSpeed', state: 'running', pid });
  expect(applications.map(({ kind }) => kind)).not.toContain('php');
});
