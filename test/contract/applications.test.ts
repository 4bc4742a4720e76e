import { expect } from 'vitest';

import { fullEditionNames } from '../../dev/panel/editions';
import { controlApplication } from '../../src/panel/applications/control';
import { readApplicationLog } from '../../src/panel/applications/errorLog';
import { listApplications } from '../../src/panel/applications/list';
import { hasMysqlProcess } from '../../src/panel/applications/mysqlProcess';
import { contract } from '../support/contract';

const nginx = { id: 'nginx', name: 'nginx' };
const mysql = { id: 'mysqld', name: 'MariaDB' };

contract(
  'applications',
  ({ reads, onStandIn }) => {
    reads('each has a name and a known state', async (panel) => {
      const applications = await listApplications(panel);
      expect(applications.map(({ kind }) => kind)).toContain('web');
      for (const { name, state } of applications) {
        expect(name).not.toBe('');
        expect(state).toMatch(/running|stopped/);
      }
    });

    reads('a running PHP has a pid and a log', async (panel) => {
      const php = (await listApplications(panel)).find(
        ({ kind, state }) => kind === 'php' && state === 'running',
      );
      expect(php.pid).toBeGreaterThan(1);
      expect((await readApplicationLog(panel, php.id)).join('\n')).toMatch(/NOTICE|WARNING/);
      expect(await readApplicationLog(panel, 'php-fpm-11')).toBeNull();
    });

    reads('a running MySQL is found by its data folder', async (panel) => {
      const { state } = (await listApplications(panel)).find(({ id }) => id === mysql.id);
      expect(await hasMysqlProcess(panel)).toBe(state === 'running');
    });

    reads('every log is lines, or absent', async (panel) => {
      for (const { id } of await listApplications(panel)) {
        expect((await readApplicationLog(panel, id)) ?? []).not.toContainEqual(
          expect.stringMatching(/\n|&quot;/),
        );
      }
    });

    onStandIn('each stops, starts and restarts, read back', async (panel, { machine }) => {
      for (const application of await listApplications(panel)) {
        for (const command of ['stop', 'start', 'restart']) {
          expect(await controlApplication(panel, application, command)).toEqual({ verified: true });
          expect(machine.services[application.id].running).toBe(command !== 'stop');
        }
      }
    });

    onStandIn('one that crashed is stopped, whatever the panel lists', async (panel, { machine }) => {
      await listApplications(panel);
      for (const id of ['mysqld', 'php-fpm-82', 'pure-ftpd', 'redis']) machine.services[id].crash();
      const stopped = (await listApplications(panel)).filter(({ state }) => state === 'stopped');
      expect(stopped.map(({ name }) => name)).toEqual(['MariaDB', 'PHP 8.2', 'Pure-FTPd', 'Redis']);
    });

    onStandIn(
      'listing again takes one call for each, and none to the software store',
      async (panel, { calls }) => {
        const { length } = await listApplications(panel);
        const before = calls.length;
        await listApplications(panel);
        expect(calls.length - before).toBe(2 + length);
        expect(new Set(calls.map(({ action }) => action))).toEqual(new Set(['GetConcifInfo', 'GetFileBody']));
      },
    );

    onStandIn(
      'Start is not sent to one that is running, which the panel would kill',
      async (panel, { machine }) => {
        const { pid } = machine.services.nginx;
        expect(await controlApplication(panel, nginx, 'start')).toEqual({ verified: true });
        expect(machine.services.nginx.pid).toBe(pid);
      },
    );

    onStandIn(
      'a restart is proved by a new pid, and without a pid file only accepted',
      async (panel, { faults, machine }) => {
        faults.on('ServiceAdmin', 'false-success');
        await expect(controlApplication(panel, nginx, 'restart')).rejects.toThrow('nginx did not restart');
        faults.on('ServiceAdmin', 'drop-before');
        await expect(controlApplication(panel, nginx, 'restart')).rejects.toMatchObject({ code: 'unknown' });
        faults.on('ServiceAdmin', 'drop-after');
        expect(await controlApplication(panel, nginx, 'restart')).toEqual({ verified: true });

        machine.disk.write('/etc/my.cnf', '[mysqld]\npid-file = /run/elsewhere.pid\n');
        expect(await controlApplication(panel, mysql, 'restart')).toEqual({ verified: false });
      },
    );

    onStandIn("a start that fails shows the log's last lines", async (panel, { machine }) => {
      Object.assign(machine.services.mysqld, { running: false, brokenConfig: true });
      await expect(controlApplication(panel, mysql, 'start')).rejects.toThrow(
        /^mysqld.*\[ERROR\] failed to load/s,
      );
    });

    onStandIn(
      "a broken configuration gives the panel's message as plain text",
      async (panel, { machine }) => {
        machine.services.nginx.brokenConfig = true;
        const error = await controlApplication(panel, nginx, 'reload').catch((thrown) => thrown);
        expect(error).toMatchObject({ code: 'rejected', message: expect.stringContaining('nginx') });
        expect(error.message).not.toMatch(/<br|<a /);
      },
    );
  },
  [...fullEditionNames, 'aapanel-8.29'],
);
