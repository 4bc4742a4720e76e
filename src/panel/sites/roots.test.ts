import { expect, test } from 'vitest';

import { addSite } from '../../../dev/panel/sites/state';
import { openShop, SHOP } from '../../../test/support/shopFolder';
import { listedSite, siteForm } from '../../../test/support/sites';
import { createSite } from './create';
import { planRemoval } from './removalPlan';

test('only a root that holds files needs a question', async () => {
  const { panel, disk, job } = await openShop();
  disk.makeFolder('/www/wwwroot/empty.test');
  for (const domain of ['new.test', 'empty.test']) await createSite(panel, siteForm(domain), job);
  expect(job.confirm).not.toHaveBeenCalled();

  disk.write('/data/app/public/.user.ini', 'x');
  const create = () => createSite(panel, siteForm('app.test', { path: '/data/app' }), job);
  job.confirm.mockResolvedValueOnce(false);
  await expect(create()).rejects.toMatchObject({ code: 'cancelled' });
  expect(disk.exists('/data/app/public/.user.ini')).toBe(true);
  expect(await create()).toMatchObject({ verified: true });
});

test.each([
  ['/data/link/new', 'system'],
  [`${SHOP}/index.php`, 'is a file'],
])('%s cannot be a root', async (path, reason) => {
  const { panel, disk, job } = await openShop();
  disk.link('/data/link', '/etc');
  await expect(createSite(panel, siteForm('app.test', { path }), job)).rejects.toThrow(reason);
});

test('a root that another site reaches through a link stays, whichever is deleted', async () => {
  const { panel, machine, disk } = await openShop();
  disk.link('/data/current', SHOP);
  addSite(machine, { name: 'cdn.test', path: '/data/current/assets' });
  const reasonFor = async (name) => (await planRemoval(panel, await listedSite(panel, name))).rootStays?.text;
  expect(await reasonFor('shop.example.test')).toMatch('cdn.test');
  expect(await reasonFor('cdn.test')).toMatch('shop.example.test');
  expect(await reasonFor('blog.example.test')).toBeUndefined();
});
