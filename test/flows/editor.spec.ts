import { fullEditionNames } from '../../dev/panel/editions';
import { editorFrame, editorText, openInEditor, SHOP, typeAtEnd } from '../support/editorPage';
import { card, control, expect, goTo, test } from '../support/flow';

const ENV = `${SHOP}/.env`;
const keptFiles = (page) => page.evaluate(async () => (await (await caches.open('server-1')).keys()).length);

for (const edition of fullEditionNames) {
  test(`a file changed on the server offers Overwrite and Reload on ${edition}`, async ({
    page,
    openServer,
  }) => {
    const { disk } = (await openServer(edition)).machine;
    disk.write(ENV, 'A=1\n');
    await openInEditor(page, '.env');
    await typeAtEnd(page, 'MINE=1');
    disk.write(ENV, 'A=1\nTHEIRS=1\n');
    await goTo(page, 'Save');

    const choice = page.getByRole('dialog', { name: 'File changed on server' });
    await expect(choice).toContainText(/THEIRS=1.*MINE=1/);
    expect(disk.readText(ENV)).toBe('A=1\nTHEIRS=1\n');
    await goTo(page, 'Overwrite');
    await expect(page.getByText('Saved .env')).toBeVisible();
    expect(disk.readText(ENV)).toBe('A=1\nMINE=1');

    await typeAtEnd(page, '0');
    disk.write(ENV, 'LATER=1');
    await goTo(page, 'Save', 'Reload');
    await expect(editorText(page)).toHaveText('LATER=1');
    await expect(control(page, 'Save')).toBeDisabled();
  });
}

test('keys, undo, replace and go to line leave the other bytes alone', async ({ page, openServer }) => {
  const { disk } = (await openServer()).machine;
  const path = `${SHOP}/index.php`;
  disk.write(path, '\ufeff<?php\r\n$old = 1;\n$Old = $old;\r\n');
  await openInEditor(page, 'index.php');
  await expect(control(page, 'Save')).toBeDisabled();

  await goTo(page, 'Find and replace', 'Match case');
  await page.getByLabel('Find', { exact: true }).fill('$old');
  await expect(page.getByText('1/2')).toBeVisible();
  await page.getByLabel('Replace with').fill('$1\\n');
  await goTo(page, 'Replace all', 'Close search', 'More actions', 'Go to line');
  await page.getByLabel('Line number').fill('99');
  await goTo(page, 'Go', '#', ';');
  await expect(editorText(page)).toContainText('#;');
  await typeAtEnd(page, '\n');
  await goTo(page, 'Undo', 'Redo', 'Save');

  await expect(page.getByText('Saved index.php')).toBeVisible();
  expect(disk.readText(path)).toBe('\ufeff<?php\r\n$1\\n = 1;\n$Old = $1\\n;\r\n#;\r\n');
});

test('a draft outlasts a dropped link and a restart, and goes on Save', async ({ page, openServer }) => {
  const standIn = await openServer();
  await openInEditor(page, '.env');
  await typeAtEnd(page, 'X');
  standIn.faults.on('SaveFileBody', 'drop-before');
  await goTo(page, 'Save');
  await expect(page.getByText('No clear answer came').first()).toBeVisible();
  await expect.poll(() => keptFiles(page)).toBe(2);

  await page.reload();
  await card(page, 'Shop').click();
  await openInEditor(page, '.env');
  await expect(page.getByText('Your unsaved edits were restored.')).toBeVisible();
  await goTo(page, 'Save');
  await expect.poll(() => keptFiles(page)).toBe(0);
  expect(standIn.machine.disk.readText(ENV)).toMatch(/=0\nX$/);
});

test('edits outlast a visit to another tab, and leaving with them asks first', async ({
  page,
  openServer,
}) => {
  const standIn = await openServer();
  await openInEditor(page, '.env');
  await typeAtEnd(page, 'TYPED');
  await goTo(page, 'More', 'Files', 'Back', 'Keep editing');
  await expect(editorText(page)).toContainText('TYPED');

  await goTo(page, 'Back', 'Discard');
  await expect(page.locator('iframe')).toHaveCount(0);
  await goTo(page, '.env');
  await expect(editorText(page)).toContainText(/MAINTENANCE=0$/);
  expect(standIn.calls.map(({ action }) => action)).not.toContain('SaveFileBody');
});

test('a failed read leaves nothing to type into or save', async ({ page, openServer }) => {
  const standIn = await openServer();
  standIn.faults.on(({ params }) => params.path === ENV, 'cut');
  await goTo(page, 'Files', 'shop.example.test', '.env');
  await expect(page.getByText('This could not be loaded')).toBeVisible();
  await expect(editorFrame(page).getByRole('textbox')).toHaveCount(0);
  await expect(control(page, 'Save')).toHaveCount(0);

  await goTo(page, 'Retry');
  await expect(editorText(page)).toContainText('APP_ENV');
});

test('a file that turns out not to be text can be downloaded', async ({ page, openServer }) => {
  (await openServer()).machine.disk.write(ENV, 'a\0b');
  await goTo(page, 'Files', 'shop.example.test', '.env');
  await expect(page.getByText('This file is not text.')).toBeVisible();
  const download = page.waitForEvent('download');
  await goTo(page, 'Download');
  expect((await download).suggestedFilename()).toContain('env');
});
