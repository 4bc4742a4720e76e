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
  disk.write(
    `${SHOP}/composer.json`,
    Buffer.from(`\ufeff${disk.readText(`${SHOP}/composer.json`)}`, 'utf16le'),
  );
  disk.write(`${SHOP}/cache`, Buffer.alloc(48_000));
  await openInEditor(page, 'composer.json');
  await expect(editorText(page)).toHaveAttribute('contenteditable', 'false');
  await capture('read-only');

  await goTo(page, 'Back', 'cache');
  await expect(page.getByText('This file is not text.')).toBeVisible();
  await capture('binary');
});

scenes('editor-rewrite', async ({ page, openServer, capture }) => {
  await openServer();
  await goTo(page, 'Sites', 'blog.example.test', 'Rewrite rules', 'Templates');
  await capture('templates');

  await goTo(page, 'wordpress');
  await expect(editorText(page)).toContainText('try_files');
  await typeAtEnd(page, 'rewrit ^/old$ /new permanent;');
  await goTo(page, 'Save', 'Go to line 4');
  await expect(editorText(page).locator('.cm-activeLine')).toContainText('rewrit');
  await capture('refused');
});
