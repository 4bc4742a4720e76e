import { describe, expect, test } from 'vitest';

import { latestEditionNames } from '../../dev/panel/editions';
import { addNodeProject } from '../../dev/panel/sites/nodeProjects';
import { controlNodeProject, listNodeProjects, readNodeLog } from '../../src/panel/sites/nodeProjects';
import { readPhpLimits } from '../../src/panel/sites/phpLimits';
import { readableSource } from '../../src/panel/sites/redirectRules';
import { listRedirects, redirectSetting } from '../../src/panel/sites/redirects';
import { addSite } from '../../dev/panel/sites/state';
import { clientFor, replaying, watchedJob } from '../support/panel';
import { expectRecordedShape, recordings } from '../support/recordings';
import { listedSite, set, typedRedirect } from '../support/sites';
import { standInForTest } from '../support/standInForTest';

const recorded = (pattern: string) => recordings('siteSettings', `${pattern}$`);

describe.each([...latestEditionNames, 'aapanel-6.8'] as const)('%s', (edition) => {
  const from = (pattern: string) => replaying(recorded(`${edition}/.*${pattern}`)).panel;

  test('redirects and Node projects are read', async () => {
    expect((await listRedirects(from('redirect.list'), { name: 'go.test' })).map(readableSource)).toEqual([
      'www.go.test',
      '/old…',
    ]);
    const [running] = await listNodeProjects(from('node.list(-running)?'));
    expect(running).toMatchObject({ name: 'api', status: 'running', user: 'www', startsItself: true });
    expect([running.ports.length, running.pids.length]).toEqual([1, 1]);
    expect((await listNodeProjects(from('node.list-stopped')))[0].status).toBe('stopped');
    expect(await readNodeLog(from('node.log'), 'api')).toMatch(/<(b|\/a)>/);
  });

  test.each([
    ['path-exact', '/blog', '/blog-new'],
    ['domain-exact', 'hop.test', 'http://hop.test.au/'],
  ])('a redirect is sent as %s was', async (name, source, target) => {
    const standIn = await standInForTest(edition);
    const panel = clientFor(standIn);
    const site = await listedSite(panel, addSite(standIn.machine, { name: 'hop.test' }).name);
    await set(panel, redirectSetting, await typedRedirect(panel, site, source, target), true);
    const [{ request }] = recorded(`${edition}/.*${name}`);
    const { params } = standIn.calls.find(({ action }) => action === 'CreateRedirect');
    expect(params).toEqual({ ...request.form, redirectname: expect.stringMatching(/^\d{3,15}$/) });
  });
});

test.each(recorded('php.read(-unlimited)?'))(
  'PHP’s limits are read from $edition/$name',
  async ({ edition, name, response }) => {
    const standIn = await standInForTest(edition);
    standIn.faults.on('GetPHPConf', { reply: { body: JSON.stringify(response.json) } });
    expect(await readPhpLimits(clientFor(standIn), '82')).toMatchObject({
      uploadMB: 50,
      memoryMB: name.endsWith('unlimited') ? 0 : 128,
    });
  },
);

test('a Node project that cannot start gives the program’s own error', async () => {
  const { panel } = replaying(recorded('8.29.*node.(list-stopped|start-crashes)'));
  await expect(controlNodeProject(panel, 'api', 'start', watchedJob())).rejects.toThrow('throw new Error(1)');
});

test.each(recordings('siteSettings', /(?<!start-crashes|list|list-running|list-stopped)$/))(
  'the stand-in answers like $edition/$name',
  async (call) => {
    const standIn = await standInForTest(call.edition);
    addNodeProject(standIn.machine, 'api', 3100);
    await expectRecordedShape(standIn, call, 'id' in call.request.form ? { id: '1' } : {});
  },
);
