import { describe, expect, test } from 'vitest';

import { configPath } from '../../dev/panel/sites/vhost';
import { panelRecords } from '../support/panelRecords';
import { realServer } from '../support/realServer';
import { realSiteOn, ROOT, shopSite } from '../support/siteServer';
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
const archives = [
  ['aaPanel’s zip', 'a.zip', 'zip -q $F -x .user.ini -r ./'],
  ['a task’s archive', 'web_a.tar.gz', 'cd ..; tar zchf $F shop.example.test'],
  ['an older task’s archive', 'web_a.tar.gz', 'cd ..; tar zcf $F shop.example.test'],
  ['BaoTa’s archive', 'shop/a.tar.gz', 'tar -zcf $F --exclude=.user.ini ./'],
  [
    'aaPanel’s full backup',
    'full_a.tar.gz',
    'mkdir -p $TOP/full/configs; cd $TOP/full; tar -zcf files.tar.gz -C $ROOT .; echo {} > meta.json; tar -zcf $F .',
  ],
  ['our own', null, ''],
];

async function archived(site, name: string | null, command: string) {
  site.shell(`mkdir -p $BACKUPS/site/shop; F=$BACKUPS/site/${name}; ${command}`);
  return name ? `/www/backup/site/${name}` : (await site.backUp()).details[0].text;
}

test.each(archives)(
  '%s restores with the right owners, modes, links, ACLs and locks',
  async (_kind, name, command) => {
    const site = await openSite();
    const path = await archived(site, name, command);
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
  },
);

describe('a deleted root', () => {
  const DELETE = 'find . -name .user.ini -exec chattr -i {} +; rm -r $ROOT';
  const [zip, task, , baotas, , own] = archives;
  const serve = (site, path: string) =>
    site.disk.write(configPath(shopSite.name), `server { root ${site.path(path)}; }`);
  const userIniIn = (site, folder: string) =>
    site.shell(`cd ./${folder}; stat -c '%U:%G %a' .user.ini; lsattr .user.ini | cut -c5; cat .user.ini`);
  const panelsLine = (site) => `open_basedir=${site.path(ROOT)}/:/tmp/`;

  test.each(archives)(
    'gets its locked .user.ini back from %s, wherever it is served from',
    async (_kind, name, command) => {
      const site = await openSite();
      site.shell(
        `F='.user.ini public/.user.ini'; chattr -i $F; printf ${panelsLine(site)} | tee $F; chattr +i $F`,
      );
      const path = await archived(site, name, command);
      for (const folder of ['', '/public']) {
        serve(site, ROOT + folder);
        site.shell(DELETE);
        await site.restore(path);
        expect(userIniIn(site, folder)).toBe(`root:root 644\ni\n${panelsLine(site)}`);
      }
    },
  );

  test.each([
    ['stopped on aaPanel', zip, '/www/server/stop/public', {}],
    ['stopped on BaoTa', baotas, '/www/server/stop', { php_run_path: '/public' }],
    ['served through a link', baotas, `${ROOT}/current`, {}],
  ])(
    'gets it when it is %s, and the panel has made it again empty',
    async (_how, [, name, command], served, notes) => {
      const site = await openSite();
      site.shell('ln -s $ROOT/public current');
      const path = await archived(site, name, command);
      serve(site, served);
      panelRecords(site)(`update sites set project_config = '${JSON.stringify(notes)}'`);
      site.shell(`${DELETE}; mkdir $ROOT`);
      await site.restore(path);
      expect(userIniIn(site, 'public')).toMatch(/^root:root 644\ni\nopen_basedir=/);
      expect(site.shell('stat -c %U .')).toBe('www-data\n');
    },
  );

  test.each([task, own, zip])(
    'that had the setting off does not get it from %s',
    async (_kind, name, command) => {
      const site = await openSite();
      serve(site, ROOT);
      site.shell('chattr -i .user.ini public/.user.ini; rm .user.ini');
      const path = await archived(site, name, command);
      // Only the live folder can show that for a zip.
      if (name !== 'a.zip') site.shell('rm -r $ROOT');
      await site.restore(path);
      expect(site.disk.exists(`${ROOT}/.user.ini`)).toBe(false);
    },
  );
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
