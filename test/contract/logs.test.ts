import { expect } from 'vitest';

import { RUNNING_LOG_PATH } from '../../dev/panel/logs/seed';
import { trafficOf } from '../../dev/panel/logs/traffic';
import { accessLogPath } from '../../dev/panel/logs/visits';
import { readProxySetup } from '../../src/panel/logs/accessFormat';
import { readLogPage } from '../../src/panel/logs/logs';
import { searchEntries } from '../../src/panel/logs/search';
import { listAllSites } from '../../src/panel/sites/sites';
import { listTasks } from '../../src/panel/tasks/list';
import { contract } from '../support/contract';

const siteName = 'shop.example.test';

contract('logs', ({ reads, onStandIn }) => {
  reads('each of the six is newest first', async (panel) => {
    const [site] = (await listAllSites(panel)).slice(-1);
    const [task] = await listTasks(panel);
    const sources = [
      { kind: 'panelOperation' },
      { kind: 'panelRunning' },
      task && { kind: 'task', taskId: task.id },
      ...['siteOperation', 'siteAccess', 'siteError'].map((kind) => site && { kind, siteName: site.name }),
    ];
    for (const source of sources.filter(Boolean)) {
      const times = (await readLogPage(panel, source)).rows.flatMap(({ time }) => time ?? []);
      expect(times.at(0) ?? 0, source.kind).toBeGreaterThanOrEqual(times.at(-1) ?? 0);
    }
  });

  reads(
    "the web server's config can be read, without which no address is blocked from a log",
    async (panel) => {
      expect(await readProxySetup(panel, 'absent.example.test')).toBeNull();
    },
  );

  onStandIn(
    "a site's operations are found in any language, without its subdomain's",
    async (panel, { machine }) => {
      machine.log('Website-Verwaltung', `Website [${siteName}] gestoppt`);
      machine.log(machine.say('Site manager', '网站管理'), `Site [eu.${siteName}] stopped!`);
      const { rows } = await readLogPage(panel, { kind: 'siteOperation', siteName });
      expect(rows[0].label).toBe('Website-Verwaltung');
      for (const { text } of rows) expect(text).toContain(`[${siteName}]`);
    },
  );

  onStandIn('a search of several words finds a row far beyond the first page', async (panel, { machine }) => {
    machine.log('File manager', 'Deleted [notes.txt]');
    for (let count = 0; count < 60; count += 1) machine.log('File manager', 'Saved [notes.txt]');
    const search = 'deleted notes.txt';
    const { rows } = await readLogPage(panel, { kind: 'panelOperation' }, 1, search);
    expect(searchEntries(rows, search)).toMatchObject([{ text: 'Deleted [notes.txt]' }]);
  });

  onStandIn('a dead PHP shows as 502, with its cause in the error log', async (panel, { machine }) => {
    machine.services['php-fpm-83'].crash();
    const newest = async (kind) => (await readLogPage(panel, { kind, siteName })).rows[0];
    expect((await newest('siteAccess')).request.status).toBe(502);
    expect((await newest('siteError')).summary).toMatch(/^connect\(\) to unix:\/tmp\/php-cgi-83.sock failed/);
  });

  onStandIn('a signature that a log quotes is masked', async (panel, { machine }) => {
    const token = '0123456789abcdef'.repeat(2);
    trafficOf(machine).clear();
    machine.disk.write(RUNNING_LOG_PATH, `REQUEST_FORM: {'request_token': '${token}'}`);
    machine.disk.write(accessLogPath(siteName), `GET /download?request_time=1&request_token=${token}`);
    for (const kind of ['panelRunning', 'siteAccess']) {
      const entries = JSON.stringify((await readLogPage(panel, { kind, siteName })).rows);
      expect(entries).toContain('•••');
      expect(entries).not.toContain(token);
    }
  });

  onStandIn('a name that would leave the folder of logs is not sent', async (panel, { calls }) => {
    const reading = readLogPage(panel, { kind: 'siteAccess', siteName: '../other' });
    await expect(reading).rejects.toMatchObject({ code: 'invalid' });
    expect(calls.map(({ action }) => action)).not.toContain('GetSiteLogs');
  });
});
