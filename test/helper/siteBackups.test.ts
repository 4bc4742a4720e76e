import { expect } from 'vitest';

import { inspectSite, removeSiteCopy } from '../../src/panel/backups/siteJobs';
import { watchedJob } from '../support/panel';
import { onBothHelpers } from '../support/realServer';
import { ROOT, shopSite, siteOn } from '../support/siteServer';

const before = { 'index.php': 'old', '.env': 'secret', "uploads/John's 图.txt": 'kept' };

async function backedUpAndChanged(server) {
  const site = siteOn(server);
  site.write(before);
  const backup = await site.backUp();
  site.write({ 'index.php': 'broken', 'plugins/new.php': 'added' });
  site.disk.remove(`${ROOT}/.env`);
  return { site, path: backup.details[0].text, changed: site.files() };
}

onBothHelpers('site backups', {
  async 'a restore gives the backup’s files, and Undo those from before it'(server) {
    const { site, path, changed } = await backedUpAndChanged(server);
    expect(path).toMatch(/^\/www\/backup\/site\/shop\.example\.test_\d{8}_\d{6}\.tar\.gz$/);
    const restored = await site.restore(path);
    expect(site.files()).toEqual(before);
    const undone = await restored.undo();
    expect(site.files()).toEqual(changed);
    expect(await site.copies()).toMatchObject([{ copyKey: undone.copy.key, sizeBytes: 13, expiresAt: null }]);
  },

  async 'a safety copy stays when it is restored from the list, until it is deleted'(server) {
    const { site, path, changed } = await backedUpAndChanged(server);
    const { key, filesPath } = (await site.restore(path)).copy;
    await site.restore({ key, moves: false });
    expect(site.files()).toEqual(changed);
    expect(await site.copies()).toHaveLength(2);

    await removeSiteCopy(site.panel, watchedJob(), shopSite, key);
    expect(site.disk.exists(filesPath)).toBe(false);
    await expect(site.restore({ key, moves: false })).rejects.toThrow('safety copy is no longer');
  },

  async 'a root that was deleted comes back, and cannot be backed up meanwhile'(server) {
    const { site, path } = await backedUpAndChanged(server);
    site.disk.remove(ROOT);
    await expect(site.backUp()).rejects.toMatchObject({ failure: { code: 'notFound' } });
    expect(await site.restore(path)).toMatchObject({ copy: null });
    expect(site.files()).toEqual(before);
  },

  async 'another site’s root inside this one is left as it is, by Undo too'(server) {
    const { site, path, changed } = await backedUpAndChanged(server);
    const inner = { "uploads/John's 图.txt": 'theirs', 'apps/blog/index.php': 'blog' };
    site.write({ ...inner, 'apps/notes.txt': 'ours' });
    site.addSite('blog.test', `${ROOT}/apps/blog`);
    site.addSite('cdn.test', `${ROOT}/uploads`);
    site.addSite('twin.test', ROOT);
    expect(await inspectSite(site.panel, shopSite, false)).toMatchObject({
      sharedWith: ['twin.test'],
      leftAlone: ['apps/blog', 'uploads'],
    });

    const restored = await site.restore(path);
    expect(site.files()).toEqual({ ...before, ...inner });
    expect(restored.details.at(-1).text).toContain('apps/blog, uploads');
    await restored.undo();
    expect(site.files()).toEqual({ ...changed, ...inner, 'apps/notes.txt': 'ours' });
  },

  async 'a root that is a link stays one, and the live .user.ini stays'(server) {
    const { site, path } = await backedUpAndChanged(server);
    site.disk.remove(ROOT);
    site.disk.write('/www/wwwroot/release/.user.ini', 'open_basedir=/www/wwwroot/release/');
    site.disk.link(ROOT, '/www/wwwroot/release');
    await site.restore(path);
    expect(site.disk.lstat(ROOT).kind).toBe('link');
    expect(site.files()).toEqual({ ...before, '.user.ini': 'open_basedir=/www/wwwroot/release/' });
  },

  async 'a damaged or missing archive changes nothing'(server) {
    const { site, path, changed } = await backedUpAndChanged(server);
    site.disk.write(path, site.disk.read(path).subarray(0, -9));
    await expect(site.restore(path)).rejects.toMatchObject({ failure: { code: 'damagedArchive' } });
    site.disk.remove(path);
    await expect(site.restore(path)).rejects.toMatchObject({ failure: { code: 'notFound' } });
    expect([site.files(), await site.copies()]).toEqual([changed, []]);
  },
});
