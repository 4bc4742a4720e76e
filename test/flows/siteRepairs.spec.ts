import { breakWiki } from '../../dev/demo/siteStories';
import { addNodeProject } from '../../dev/panel/sites/nodeProjects';
import { addSite, redirectsOfSite, siteNamed } from '../../dev/panel/sites/state';
import { configPath, rewritePath, servedPath } from '../../dev/panel/sites/vhost';
import { editorFrame, editorText, typeAtEnd } from '../support/editorPage';
import { confirm, control, expect, field, goTo, test } from '../support/flow';
import { lockedOnApache } from '../support/lockedOnApache';

const WIKI = 'wiki.example.test';
const INDEX = `/www/wwwroot/${WIKI}/index.php`;

const shown = (page, text) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

test('a site whose PHP has crashed is listed as down, and Start brings it back', async ({
  page,
  openServer,
}) => {
  (await openServer('aapanel-8.29')).machine.services['php-fpm-82'].crash();
  await goTo(page, 'Sites');
  await expect(control(page, WIKI)).toContainText(/down.*PHP 8.2 is stopped/);
  await expect(control(page, 'status.example.test')).toContainText('running');
  await goTo(page, WIKI);
  await shown(page, 'Down · 502');
  await goTo(page, 'Start PHP 8.2');
  await confirm(page, 'Start');
  await shown(page, 'Answers 200 · 40 ms');
});

test('the demo’s broken site opens at the failing line, and answers once that is fixed', async ({
  page,
  openServer,
}) => {
  breakWiki((await openServer('baota-11.8')).machine);
  await goTo(page, 'Sites', WIKI, 'Open file');
  const line = editorFrame(page).locator('.cm-activeLine');
  await expect(line).toContainText('Debug stop');
  await line.click({ clickCount: 3 });
  await page.keyboard.press('Backspace');
  await goTo(page, 'Save');
  await shown(page, 'Saved');
  await goTo(page, 'Back');
  await shown(page, 'Answers 200');
});

test('a project that a search or an alert leads to has none of a site’s controls', async ({
  page,
  startPanel,
  openApp,
}) => {
  const standIn = await startPanel('baota-11.8');
  addSite(standIn.machine, { name: 'gateway.test', project_type: 'proxy' });
  await openApp([standIn]);
  await goTo(page, 'Search');
  await page.keyboard.type('gateway');
  await goTo(page, 'gateway.test');
  await shown(page, 'Managed in the panel');
  await expect(control(page, 'Stop')).toBeHidden();
});

test('a file that www cannot read leads to its permissions', async ({ page, openServer }) => {
  Object.assign((await openServer()).machine.disk.stat(INDEX), { owner: 'root', mode: 0o600 });
  await goTo(page, 'Sites', WIKI, 'Permissions');
  await field(page, 'Owner').fill('www');
  await goTo(page, 'Save');
  await shown(page, 'Answers 200');
});

test('a broken config refuses Stop, and opens at its file', async ({ page, openServer }) => {
  const { machine } = await openServer('aapanel-8.29');
  machine.disk.write(rewritePath('blog.example.test'), '# Blog\nnosuch on;\n');
  await goTo(page, 'Sites', WIKI, 'Stop');
  await confirm(page, 'Stop');
  await shown(page, 'Nothing was changed');
  expect(siteNamed(machine, WIKI).status).toBe('1');
  await goTo(page, 'Open file');
  await expect(editorText(page)).toContainText('nosuch on;');
});

test('rules that pass the test and take the site down can be put back', async ({ page, openServer }) => {
  const { disk } = (await openServer()).machine;
  await goTo(page, 'Sites', WIKI, 'Rewrite rules');
  await typeAtEnd(page, 'try_files $uri /broken.php;');
  // The stand-in runs no rules, so the page is broken by hand.
  disk.write(INDEX, "<?php\nthrow new Error('No route');");
  await goTo(page, 'Save');
  await shown(page, 'Down · 500');
  await goTo(page, 'Put back');
  await expect.poll(() => disk.readText(rewritePath(WIKI))).toBe('');
});

test('a Laravel site beside its namesake gets a root of its own, and its settings can be undone', async ({
  page,
  openServer,
}) => {
  test.slow();
  const { machine } = await openServer('baota-11.8');
  const name = `${WIKI}_8081`;
  await goTo(page, 'Sites', 'Create Site');
  await field(page, 'Domains').fill(`${WIKI}:8081`);
  await expect(field(page, 'Root path')).toHaveValue(`/www/wwwroot/${name}`);
  await page.getByRole('combobox', { name: 'Preset' }).selectOption('laravel');
  await goTo(page, 'Create', 'Open site');
  await shown(page, 'The served folder has no default document');
  expect(machine.disk.readText(rewritePath(name))).toContain('/index.php');

  await goTo(page, 'Served folder');
  await page.getByRole('radio', { name: '/', exact: true }).click();
  await goTo(page, 'Save');
  await shown(page, 'Answers 200');
  await goTo(page, 'Undo');
  await expect(control(page, 'Served folder')).toContainText('/public');
  expect(servedPath(machine, name)).toBe(`/www/wwwroot/${name}/public`);

  await goTo(page, 'PHP limits');
  await shown(page, 'All sites on PHP 8.3 share');
  await field(page, 'Largest upload (MB)').fill('256M');
  await goTo(page, 'Save');
  await expect(control(page, 'PHP limits')).toContainText('Uploads 256 MB');

  await goTo(page, 'Site password');
  await field(page, 'Username').fill('client');
  await goTo(page, 'Generate', 'Save');
  await shown(page, 'Behind a password');
  expect(machine.disk.readText(configPath(WIKI))).not.toContain('auth_basic');
  await goTo(page, 'Site password', 'Remove password');
  await shown(page, 'Anyone can then visit');
  await confirm(page, 'Remove password');
  await expect(control(page, 'Site password')).toContainText('None');
});

test('sets www and a redirect, and refuses a loop beside its field', async ({ page, openServer }) => {
  const { machine } = await openServer('aapanel-8.29');
  await goTo(page, 'Sites', WIKI, 'Redirects', 'With or without www');
  await page.getByRole('radio', { name: 'With www' }).click();
  await goTo(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('under Domains first');
  await page.getByRole('radio', { name: 'Without' }).click();
  await goTo(page, 'Save', 'Add redirect');

  await field(page, 'From').fill('/help');
  await field(page, 'To').fill(`www.${WIKI}/help`);
  await goTo(page, 'Add');
  await expect(page.getByRole('dialog')).toContainText('loop');
  await field(page, 'To').fill('/help-center');
  await goTo(page, 'Add', 'Remove the redirect of /help', 'Remove');
  await shown(page, 'Removed the redirect');
  await goTo(page, 'Undo', 'Back');
  await expect(control(page, 'Redirects')).toContainText(`www → ${WIKI} and 1 more`);
  expect(redirectsOfSite(machine, WIKI)).toMatchObject([
    { redirectdomain: [`www.${WIKI}$`] },
    { redirectpath: '/help$' },
  ]);
});

test('a proxy to a stopped Node project is down until that is started', async ({
  page,
  startPanel,
  openServer,
}) => {
  test.slow();
  const standIn = await startPanel('baota-11.8');
  addNodeProject(standIn.machine, 'worker', 3100);
  await openServer(standIn);
  await goTo(page, 'Sites', 'worker', 'Stop');
  await confirm(page, 'Stop');
  await shown(page, 'Stopped worker');

  await goTo(page, 'Back', WIKI, 'Reverse proxies', 'Add proxy');
  await field(page, 'Target URL').fill('3100');
  await goTo(page, 'Add', 'Proxy the site');
  await shown(page, 'Whole site');
  await goTo(page, 'Back');
  await shown(page, 'Nothing is listening on 127.0.0.1:3100');
  await goTo(page, 'Back');
  await expect(control(page, WIKI)).toContainText('Proxy ·');

  await goTo(page, 'Actions for worker', 'Start');
  await confirm(page, 'Start');
  await goTo(page, WIKI);
  await shown(page, 'Answers 200');
});

test('on Apache, a password from the panel can be fixed, and proxies have no Host header', async ({
  page,
  startPanel,
  openServer,
}) => {
  const standIn = await startPanel();
  lockedOnApache(standIn.machine, 'api.example.test');
  await openServer(standIn);
  await goTo(page, 'Sites', 'api.example.test');
  await shown(page, 'The password does not cover the whole site');
  await goTo(page, 'Fix');
  await shown(page, 'Fixed the password');
  await expect(control(page, 'Fix')).toHaveCount(0);

  await goTo(page, 'Reverse proxies', 'Add proxy');
  await expect(field(page, 'Path')).toBeVisible();
  await expect(page.getByText(/Host( header|:)/)).toHaveCount(0);
});
