import { editorText, openInEditor, SHOP, typeAtEnd } from '../support/editorPage';
import { card } from '../support/flow';
import { control, expect, goTo, scenes } from '../support/scenes';

scenes('editor', async ({ page, openServer, capture }) => {
  const { disk } = (await openServer()).machine;
  await openInEditor(page, 'index.php');
  await capture('open');

  if (await control(page, 'Find and replace').isHidden()) await goTo(page, 'More actions');
  await goTo(page, 'Find and replace');
  await page.getByLabel('Find', { exact: true }).fill('a few minutes');
  await page.getByLabel('Replace with').fill('an hour');
  await expect(page.getByText('1/1')).toBeVisible();
  await capture('find');

  await goTo(page, 'Replace', 'Close search', 'More actions');
  await capture('menu');
  await goTo(page, 'Go to line');
  await capture('line');

  await page.reload();
  await card(page, 'Shop').click();
  await openInEditor(page, 'index.php');
  await capture('restored');

  disk.write(`${SHOP}/index.php`, disk.readText(`${SHOP}/index.php`)!.replace('/.env', '/.env.live'));
  await goTo(page, 'Save');
  await expect(page.getByText('File changed on server')).toBeVisible();
  await capture('conflict');
});

scenes('editor-limits', async ({ page, openServer, capture }) => {
  const { disk } = (await openServer('baota-11.7')).machine;
  const authors = '{\n  "authors": ["Jörg Müller", "Zoë Ångström"],\n  "city": "Orl';
  disk.write(
    `${SHOP}/composer.json`,
    Buffer.concat([Buffer.from(authors), Buffer.from('éans"\n}\n', 'latin1')]),
  );
  disk.write(`${SHOP}/cache`, Buffer.alloc(48_000));
  await goTo(page, 'Files', 'shop.example.test', 'composer.json');
  const utf8 = page.getByText('Unicode · UTF-8');
  await expect(utf8).toBeVisible();
  await capture('encoding');
  await utf8.click();
  await expect(editorText(page)).toContainText('Orl\\xE9ans');
  await capture('stray-byte');

  await goTo(page, 'Back', 'cache');
  await expect(page.getByText('This file is not text.')).toBeVisible();
  await capture('binary');
});

scenes('editor-rewrite', async ({ page, openServer, capture }) => {
  await openServer();
  await goTo(page, 'Sites', 'blog.example.test', 'Rewrite rules', 'Templates');
  await capture('templates');

  await goTo(page, 'WordPress');
  await expect(editorText(page)).toContainText('try_files');
  await typeAtEnd(page, 'rewrit ^/old$ /new permanent;');
  await goTo(page, 'Save', 'Go to line 4');
  await expect(editorText(page).locator('.cm-activeLine')).toContainText('rewrit');
  await capture('refused');
});

scenes('editor-history', async ({ page, openServer, capture }) => {
  const { disk } = (await openServer()).machine;
  const path = `${SHOP}/index.php`;
  for (const hours of [2, 30, 200]) {
    const text = disk.readText(path).replace('a few minutes', `${hours} hours`);
    disk.write(`/www/backup/file_history${path}/${Math.floor(Date.now() / 1000) - hours * 3600}`, text);
  }
  await openInEditor(page, 'index.php');
  await typeAtEnd(page, '// Draft');
  await goTo(page, 'More actions', 'Earlier versions');
  const newest = page
    .getByRole('dialog')
    .getByText(/\d K?B$/)
    .first();
  await expect(newest).toBeVisible();
  await capture('list');
  await newest.click();
  await expect(page.getByText('Only in this version')).toBeVisible();
  await capture('version');

  await page.reload();
  disk.write(path, disk.readText(path).replace('/.env', '/.env.live'));
  await card(page, 'Shop').click();
  await openInEditor(page, 'index.php');
  await goTo(page, 'Review');
  await capture('old-draft');

  disk.remove(path);
  await goTo(page, 'Open', 'Save');
  await expect(page.getByText('File no longer on server')).toBeVisible();
  await capture('gone');
  await goTo(page, 'Save as');
  await capture('save-as');
});

scenes('old-panel', async ({ page, openServer, capture }) => {
  await openServer('aapanel-6.3');
  await openInEditor(page, 'index.php');
  await capture('editor');
  await goTo(page, 'Back', 'New or upload');
  await capture('files');
  await goTo(page, 'More', 'Databases', 'shop_db', 'More actions', 'Delete database');
  await expect(page.getByText('with no last backup')).toBeVisible();
  await capture('delete-database');
});
