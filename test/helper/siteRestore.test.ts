import { spawn } from 'node:child_process';
import { existsSync, mkdirSync, truncateSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';

import { watchedJob } from '../support/panel';
import { panelRecords } from '../support/panelRecords';
import { realServer } from '../support/realServer';
import { realSiteOn, ROOT } from '../support/siteServer';

const ARCHIVE = '/www/backup/site.tar.gz';
const BY_TASK = 'tar -czhf $BACKUPS/site.tar.gz -C .. shop.example.test';

/** On BaoTa, whose records are in several files. The other suites of site backups use aaPanel's one. */
async function openSite(script = '') {
  const site = realSiteOn(await realServer('baota-11.8'));
  site.write({ 'index.php': 'old', 'app/config.php': 'old' });
  site.shell(script);
  return site;
}

test.each([
  ['with a changed byte', 'tar -czf $F .; printf X | dd of=$F bs=1 seek=90 conv=notrunc status=none'],
  ['that stops between two entries', 'tar -c . | head -c 512 | gzip > $F'],
  ['that stops inside a file', 'seq 9999 > $TOP/long; tar -cC $TOP long | head -c 9000 | gzip > $F'],
  ['that is empty', ': > $F'],
  ['that is a database’s', 'seq 9999 | gzip > $F'],
  ['of only a link to the root', 'ln -s $ROOT $TOP/link; tar -czf $F -C $TOP link'],
  ['with a path that leads outside', 'tar -czPf $F . --transform s,index.php,../../../../escaped,'],
  [
    'that writes through a link of its own',
    'mkdir $TOP/made; cd $TOP/made; ln -s $TOP out; touch ../x; tar -czf $F . -C .. x --transform s,^x,./out/escaped,',
  ],
  [
    'with a hard link to a file outside',
    'touch $TOP/secret; ln index.php twin; tar -czPf $F . --transform "s,.*,$TOP/secret,RS"; rm twin',
  ],
])('an archive %s changes nothing', async (_kind, script) => {
  const site = await openSite(`F=$BACKUPS/site.tar.gz; ${script}`);
  const live = site.tree();
  await expect(site.restore(ARCHIVE)).rejects.toThrow(/damaged|does not contain a site/);
  expect(site.tree()).toEqual(live);
  expect(site.shell('find $TOP -name escaped')).toBe('');
  await site.expectNoStagedFiles();
});

test('an entry with an absolute path lands inside the root', async () => {
  const site = await openSite(
    'touch $TOP/outside; tar -czPf $BACKUPS/site.tar.gz . $TOP/outside; rm $TOP/outside',
  );
  await site.restore(ARCHIVE);
  expect(site.shell('find $TOP -name outside')).toBe(`${site.path(ROOT)}${site.root}/outside\n`);
});

test('a program that runs in the replaced folder is named, and OpenLiteSpeed is asked to restart PHP', async () => {
  const site = await openSite('tar -czf $BACKUPS/site.tar.gz .');
  const markers = site.path('/usr/local/lsws/admin/tmp');
  mkdirSync(markers, { recursive: true });
  const worker = spawn('cat', { cwd: site.path(`${ROOT}/app`) });
  onTestFinished(() => void worker.kill());
  expect((await site.restore(ARCHIVE)).warnings.at(-1).text).toMatch(/Restart them: cat$/);
  expect(existsSync(`${markers}/.lsphp_restart.txt`)).toBe(true);
});

test('of the links that an archive flattened, only those that it had come back', async () => {
  const site = await openSite(`
    mkdir -p releases/1 storage $TOP/home/media; touch releases/1/one storage/upload $TOP/home/media/film $TOP/home/evil
    ln -s releases/1 current; ln -s storage public; ln -s $TOP/home/media media; ln -s index.php alias.php
    touch -h -d yesterday current public media alias.php; ${BY_TASK}; touch -d '1 hour ago' $BACKUPS/site.tar.gz
    mkdir releases/2; ln -sfn releases/2 current; ln -sfn storage public; ln -s $TOP/home/evil added
    ln -sf ../storage/upload app/config.php`);
  const { warnings } = await site.restore(ARCHIVE);
  expect(site.shell('find . -type l | sort; ls current; cat app/config.php')).toBe(
    './alias.php\n./media\n./public\none\nold',
  );
  expect(warnings.at(-1).text).toMatch(/were links.*: (current, app\/config.php|app\/config.php, current)$/);
});

test('a site whose only entry is a folder is not taken for a wrapped one', async () => {
  const site = await openSite('rm index.php; tar -czf $BACKUPS/site.tar.gz ./; touch added');
  await site.restore(ARCHIVE);
  expect(site.files()).toEqual({ 'app/config.php': 'old' });
});

test('what a task was told to leave out stays, through Undo too', async () => {
  const site = await openSite();
  panelRecords(site)(
    `insert into crontab values ('site', 'ALL', 'uploads/\r\n*.log\n${site.path(ROOT)}/media/')`,
  );
  const excluded = { 'app/uploads/photo.jpg': 'live', 'app/error.log': 'live', 'media/film': 'live' };
  site.write(excluded);
  site.shell(BY_TASK.replace('tar', "tar --exclude=uploads --exclude='*.log'"));
  const backedUp = site.files();
  site.write({ 'app/config.php': 'new', 'app/uploads.php': 'new' });
  const changed = site.files();

  const restored = await site.restore(ARCHIVE);
  expect(site.files()).toEqual(backedUp);
  await restored.undo();
  expect(site.files()).toEqual(changed);
});

test('a reboot while the site has no root is put right at the next contact', async () => {
  const site = await openSite('tar -czf $BACKUPS/site.tar.gz .');
  const backedUp = site.tree();
  site.write({ 'index.php': 'new' });
  const params = { source: { path: ARCHIVE }, files: true, database: null };
  const frozen = site.runKilled('backups.restore_site', params, 4, 'SIGSTOP').catch(() => undefined);
  await expect.poll(() => site.disk.exists(ROOT)).toBe(false);
  await site.reboot();
  await expect.poll(site.copies).toHaveLength(1);
  expect(site.tree()).toEqual(backedUp);
  await frozen;
});

test('Cancel while the files are unpacked changes nothing', async () => {
  const site = await openSite('truncate -s 200M large; tar -c . | gzip -1 > $BACKUPS/site.tar.gz; rm large');
  const canceller = new AbortController();
  const job = { ...watchedJob(canceller.signal), step: () => canceller.abort() };
  await expect(site.restore(ARCHIVE, {}, job)).rejects.toMatchObject({ code: 'cancelled' });
  expect(site.disk.exists(`${ROOT}/large`)).toBe(false);
  await site.expectNoStagedFiles();
});

test.each([
  ['as a whole', false],
  ['entry by entry', true],
])(
  'a root that is swapped %s survives a kill at each rename',
  { timeout: 120_000 },
  async (_way, hasInnerSite) => {
    const site = await openSite('mkdir app/blog; tar -czf $BACKUPS/site.tar.gz .');
    if (hasInnerSite) site.addSite('blog.test', `${ROOT}/app/blog`);
    const backedUp = site.tree();
    site.write({ 'index.php': 'new', 'app/added.php': 'new' });
    const changed = site.tree();
    const params = { source: { path: ARCHIVE }, files: true, database: null };

    const ends = [];
    while (ends.at(-1) !== 'survived') {
      ends.push(await site.runKilled('backups.restore_site', params, ends.length + 1));
      if (ends.at(-1) === 'finished') {
        expect(site.tree()).toEqual(backedUp);
        await site.restore({ key: (await site.copies())[0].copyKey, moves: true });
      }
      expect(site.tree()).toEqual(ends.at(-1) === 'survived' ? backedUp : changed);
    }
    expect(ends.join()).toMatch(/^interrupted,rolledBack,(finished,){3,}survived$/);
    await site.expectNoStagedFiles();
  },
);

test('a log that is emptied while it is packed does not fail the backup', async () => {
  const site = await openSite('truncate -s 20G error.log');
  const made = site.backUp();
  await expect
    .poll(() => site.shell('find $TOP/root -name "*.tar.gz" -size +0'), { timeout: 10_000 })
    .not.toBe('');
  truncateSync(site.path(`${ROOT}/error.log`));
  expect(site.shell(`tar -tvf $TOP${(await made).details[0].text}`)).toMatch(/ 0 .*error\.log\n.*index\.php/);
});

test('a backup that is killed leaves no row and no file', async () => {
  const site = await openSite();
  expect(await site.runKilled('backups.back_up_site', {}, 3)).toBe('rolledBack');
  expect([panelRecords(site)('select * from backup'), site.disk.list('/www/backup/site')]).toEqual([[], []]);
  await site.expectNoStagedFiles();
});

test('a backup folder inside the root is neither packed nor replaced', async () => {
  const site = await openSite();
  panelRecords(site)(`update config set backup_path = '${site.path(ROOT)}/app/backups'`);
  const [first, second] = [await site.backUp(), await site.backUp()].map(({ details }) => details[0].text);
  expect(site.shell(`tar -tf $TOP${second}`)).not.toContain('backups');
  await site.restore(first);
  expect(site.disk.exists(second)).toBe(true);
});

test('safety copies beyond the newest five go after seven days', async () => {
  const site = await openSite('tar -czf $BACKUPS/site.tar.gz .');
  const made = [];
  while (made.length < 7) made.push((await site.restore(ARCHIVE)).copy);
  expect((await site.copies()).map(({ expiresAt }) => expiresAt !== null)).toEqual([
    ...Array(5).fill(false),
    true,
    true,
  ]);

  site.shell(
    `sed -i -E 's/"madeAt":[0-9]/"madeAt":1/; s/"madeAt":1[0-9]/"madeAt":10/' $TOP/root/.pilotlight/site-copies/*`,
  );
  expect(await site.copies()).toHaveLength(5);
  expect(made.map(({ filesPath }) => existsSync(site.path(filesPath)))).toEqual([
    false,
    false,
    ...Array(5).fill(true),
  ]);
});
