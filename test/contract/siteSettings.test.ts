import { expect } from 'vitest';

import { latestEditionNames } from '../../dev/panel/editions';
import { addNodeProject } from '../../dev/panel/sites/nodeProjects';
import { testPasswords } from '../../dev/testLogins';
import { statPath } from '../../src/panel/files/listing';
import { checkSite } from '../../src/panel/sites/check';
import { listDomains } from '../../src/panel/sites/domains';
import { controlNodeProject, listNodeProjects, readNodeLog } from '../../src/panel/sites/nodeProjects';
import { readSitePassword, removeSitePassword, setSitePassword } from '../../src/panel/sites/password';
import { isPanelPhp, listPhpVersions } from '../../src/panel/sites/php';
import { phpLimitsSetting, readPhpLimits } from '../../src/panel/sites/phpLimits';
import { listRedirects, redirectSetting } from '../../src/panel/sites/redirects';
import { servedFolderSetting } from '../../src/panel/sites/servedFolder';
import { statusSetting } from '../../src/panel/sites/settings';
import { wwwPairOf, wwwSetting } from '../../src/panel/sites/www';
import { readSystemFile } from '../../src/panel/system/systemFile';
import { proxyAddition } from '../../src/state/sites/routingChanges';
import { contract } from '../support/contract';
import { watchedJob } from '../support/panel';
import { set, typedRedirect, withSite } from '../support/sites';

const done = async (work) => expect(await work).toMatchObject({ verified: true });
const stateOf = async (panel, site) => (await checkSite(panel, site)).state;

function addWorker({ machine }) {
  addNodeProject(machine, 'worker', 3100);
  return 'worker';
}

contract(
  'site settings',
  ({ reads, writes, writesOn, onStandIn }) => {
    reads('each PHP has limits, and each running Node project a log', async (panel) => {
      for (const version of (await listPhpVersions(panel)).filter(isPanelPhp)) {
        expect((await readPhpLimits(panel, version)).seconds).toBeGreaterThan(0);
      }
      for (const { name, status } of await listNodeProjects(panel)) {
        if (status === 'running') expect(await readNodeLog(panel, name)).toBeTypeOf('string');
      }
    });

    writes('a new site answers from a root that www owns, and takes a proxy', (panel, name) =>
      withSite(panel, name, { domains: `${name}.example.test my_${name}.example.test` }, async ({ site }) => {
        expect((await statPath(panel, site.path))?.owner).toBe('www');
        expect(await stateOf(panel, site)).toBe('up');
        await done(proxyAddition(site, { target: '3999', path: '/', sentHost: '' }).run(panel, watchedJob()));
        expect((await checkSite(panel, site)).clue).toEqual({ kind: 'proxy', target: '127.0.0.1:3999' });
      }),
    );

    writes('the served folder keeps open_basedir, and stays as set across a stop', (panel, name) =>
      withSite(panel, name, { preset: 'laravel' }, async ({ site }) => {
        for (const folder of ['/public', '/']) {
          await done(set(panel, servedFolderSetting, site, folder));
          await done(set(panel, statusSetting, site, 'stopped'));
          expect(await stateOf(panel, site)).toBe('stopped');
          await done(set(panel, statusSetting, site, 'running'));
          expect(await servedFolderSetting.read(panel, site)).toBe(folder);
          const userIni = `${site.path}${folder}/.user.ini`.replace('//', '/');
          expect(await readSystemFile(panel, userIni)).toContain(`open_basedir=${site.path}/`);
        }
      }),
    );

    writes('a password locks the site until it is removed', (panel, name) =>
      withSite(panel, name, {}, async ({ site }) => {
        await done(
          setSitePassword(panel, site, { username: 'client', password: testPasswords.visitor }, watchedJob()),
        );
        expect(await readSitePassword(panel, site)).toMatchObject({ protection: 'on', username: 'client' });
        expect(await stateOf(panel, site)).toBe('locked');
        await done(removeSitePassword(panel, site, watchedJob()));
        expect(await stateOf(panel, site)).toBe('up');
      }),
    );

    writes('a redirect is stored as it was sent, and www can change direction', (panel, name) =>
      withSite(panel, name, {}, async ({ site }) => {
        const subject = await typedRedirect(panel, site, '/old page (1)', '/new/');
        await done(set(panel, redirectSetting, subject, true));
        expect(await listRedirects(panel, site)).toEqual([subject.redirect]);
        await done(set(panel, redirectSetting, subject, false));

        const pair = wwwPairOf(site, await listDomains(panel, site));
        for (const choice of ['bare', 'www', 'both'])
          await done(set(panel, wwwSetting, { site, pair }, choice));
        expect(await listRedirects(panel, site)).toEqual([]);
      }),
    );

    writesOn(
      'PANEL_PHP',
      () => '83',
      'PHP’s memory limit is raised by 1 MB and put back',
      async (panel, version) => {
        const limits = await readPhpLimits(panel, version);
        try {
          await done(
            set(panel, phpLimitsSetting, version, {
              ...limits,
              memoryMB: limits.memoryMB && limits.memoryMB + 1,
            }),
          );
        } finally {
          await done(set(panel, phpLimitsSetting, version, limits));
        }
      },
    );

    writesOn(
      'PANEL_NODE_PROJECT',
      addWorker,
      'a Node project restarts, stops and starts as it was',
      async (panel, name) => {
        const read = async () => (await listNodeProjects(panel)).find((project) => project.name === name);
        const run = (command) => done(controlNodeProject(panel, name, command, watchedJob()));
        const { status, startsItself } = (await read()) ?? {};
        expect(status, `${name} must be a running Node project`).toBe('running');
        try {
          await run('restart');
          expect(await readNodeLog(panel, name)).toBeTypeOf('string');
          await run('stop');
          expect(await read()).toMatchObject({
            status: 'stopped',
            startsItself: startsItself && !panel.edition.hasV2,
          });
        } finally {
          await run('start');
        }
        expect(await read()).toMatchObject({ status, startsItself });
      },
    );

    onStandIn(
      'a running Node project is not started twice, nor called started if it dies',
      async (panel, { machine }) => {
        const program = addNodeProject(machine, 'worker', 3100);
        const run = (command) => controlNodeProject(panel, 'worker', command, watchedJob());
        const { pid } = program;
        await done(run('start'));
        expect(program.pid).toBe(pid);
        for (const command of ['stop', 'restart']) await done(run(command));
        program.crashes = true;
        await expect(run('restart')).rejects.toThrow('stopped by itself');
        expect(await readNodeLog(panel, 'worker')).toMatch(/^> node[^]*Cannot find module/);
      },
    );
  },
  [...latestEditionNames, 'aapanel-6.8'],
);
