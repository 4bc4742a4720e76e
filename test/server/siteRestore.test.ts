import { expect, test } from 'vitest';

import { panelRecords } from '../support/panelRecords';
import { realServer } from '../support/realServer';
import { realSiteOn, ROOT } from '../support/siteServer';
import { mountSmallDisk } from '../support/smallDisk';

const SITE = `
  mkdir -p $ROOT; cd $ROOT; mkdir empty sub public storage
  echo old | tee index.php .env run.sh 说明.txt $'caf\\xe9.txt' sub/.user.ini storage/log > /dev/null
  ln -s index.php link.php; ln -s sub linkdir
  chown -hR www-data: .; chown daemon run.sh; chmod 600 .env; chmod 750 run.sh .; chmod 2775 storage
  setfacl -Rm u:daemon:rX,d:u:daemon:rwX storage
  echo open_basedir=old | tee .user.ini > public/.user.ini
  find . -exec touch -h -d yesterday {} +; chattr +i .user.ini public/.user.ini`;

const DAMAGE = 'echo new | tee index.php run.sh > added.php; rm -r .env empty; chmod 777 sub';
const LOCKS_AND_ACLS = 'lsattr .user.ini public/.user.ini | cut -c5; getfacl storage storage/log';

async function openSite(prepare = (_server) => {}) {
  const server = await realServer();
  prepare(server);
  const site = realSiteOn(server);
  site.shell(SITE);
  return site;
}

// Each is the command that the panel itself runs.
test.each([
  ['aaPanel’s zip', 'a.zip', 'zip -q $F -x .user.ini -r ./'],
  ['a task’s archive', 'web_a.tar.gz', 'cd ..; tar zchf $F shop.example.test'],
  ['an older task’s archive', 'web_a.tar.gz', 'cd ..; tar zcf $F shop.example.test'],
  ['BaoTa’s archive', 'a.tar.gz', 'tar -zcf $F --exclude=.user.ini ./'],
  [
    'aaPanel’s full backup',
    'full_a.tar.gz',
    'mkdir -p $TOP/full/configs; cd $TOP/full; tar -zcf files.tar.gz -C $ROOT .; echo {} > meta.json; tar -zcf $F .',
  ],
  ['our own', null, ''],
])('%s restores with the right owners, modes, links, ACLs and locks', async (_kind, name, command) => {
  const site = await openSite();
  site.shell(`F=$BACKUPS/${name}; ${command}`);
  const path = name ? `/www/backup/${name}` : (await site.backUp()).details[0].text;
  site.shell('chattr -i .user.ini; echo open_basedir=new > .user.ini; chattr +i .user.ini');
  const whole = () => [site.tree(), site.shell(LOCKS_AND_ACLS)];
  const backedUp = whole();
  expect(backedUp[1]).toMatch(/^i\ni\n.*default:user:daemon/s);
  site.shell(DAMAGE);
  const damaged = whole();

  const restored = await site.restore(path);
  expect(whole()).toEqual(backedUp);
  await restored.undo();
  expect(whole()).toEqual(damaged);
  await site.expectNoStagedFiles();
});

test('a root that is a mount point has its children swapped, and its safety copy stays private', async () => {
  const site = await openSite((server) => mountSmallDisk(server, ROOT));
  const backedUp = site.tree();
  const path = (await site.backUp()).details[0].text;
  site.shell(`${DAMAGE}; chmod 755 .`);
  const damaged = site.tree();

  const restored = await site.restore(path);
  expect(site.tree()).toEqual(backedUp);
  expect(site.shell('stat -c "%a %U" .pilotlight-site-*; lsattr .user.ini | cut -c5')).toBe('700 root\ni\n');
  expect(site.shell(`tar -tf $TOP${(await site.backUp()).details[0].text}`)).not.toContain('pilotlight');
  await restored.undo();
  expect(site.tree()).toEqual(damaged);
});

test('a disk that is mounted inside the root stays where it is', async () => {
  const site = await openSite();
  const path = (await site.backUp()).details[0].text;
  mountSmallDisk(site, `${ROOT}/storage/media`);
  site.write({ 'storage/media/film': 'newer', 'storage/log': 'newer' });
  await site.restore(path);
  expect(site.shell('mountpoint -q storage/media; cat storage/log storage/media/film')).toBe('old\nnewer');
});

test.each([
  ['space', { sizeKB: 1024 }, 'head -c 600000 /dev/urandom > film', 'tar -czf $BACKUPS/a .'],
  ['space for a zip', { sizeKB: 1024 }, 'head -c 600000 /dev/urandom > film', 'zip -qr - . > $BACKUPS/a'],
  ['inodes', { inodes: 100 }, 'touch {1..60}', 'tar -czf $BACKUPS/a .'],
])('a disk without %s changes nothing', async (_what, disk, fill, pack) => {
  const site = await openSite((server) => mountSmallDisk(server, '/www/wwwroot', disk));
  site.shell(`${fill}; ${pack}; ${DAMAGE}`);
  const live = site.tree();
  await expect(site.restore('/www/backup/a')).rejects.toMatchObject({
    failure: { code: expect.stringMatching(/diskFull|noSpace/) },
  });
  expect(site.tree()).toEqual(live);
  expect(site.shell('ls -A ..')).toBe('shop.example.test\n');
});

test('Undo works on a full disk', async () => {
  let disk;
  const site = await openSite((server) => (disk = mountSmallDisk(server, '/www/wwwroot')));
  const path = (await site.backUp()).details[0].text;
  site.shell(DAMAGE);
  const damaged = site.tree();
  const restored = await site.restore(path);
  disk.fill();
  await restored.undo();
  expect(site.tree()).toEqual(damaged);
});

test('a backup on a full disk fails, and leaves no row', async () => {
  const site = await openSite((server) => mountSmallDisk(server, '/www/backup').fill());
  await expect(site.backUp()).rejects.toThrow('disk is full');
  expect(panelRecords(site)('select * from backup')).toEqual([]);
});

test('a root that the administrator has locked is refused before anything changes', async () => {
  const site = await openSite();
  const path = (await site.backUp()).details[0].text;
  site.shell(`${DAMAGE}; chattr +i .`);
  const live = site.tree();
  await expect(site.restore(path)).rejects.toMatchObject({ failure: { code: 'fileLocked' } });
  site.shell('chattr -i .; chattr +i ..');
  await expect(site.restore(path)).rejects.toMatchObject({ code: 'failed', failure: { code: 'denied' } });
  expect([site.tree(), await site.copies()]).toEqual([live, []]);
  await site.expectNoStagedFiles();
});
