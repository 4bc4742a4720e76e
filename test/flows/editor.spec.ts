import iconv from 'iconv-lite';

import { fullEditionNames } from '../../dev/panel/editions';
import { editorFrame, editorText, openInEditor, SHOP, SHOWN_EDITOR, typeAtEnd } from '../support/editorPage';
import { card, control, dialogButton, expect, goTo, repeatedOn, test } from '../support/flow';

const ENV = `${SHOP}/.env`;
const keptFiles = (page) => page.evaluate(async () => (await (await caches.open('server-1')).keys()).length);

for (const edition of repeatedOn(fullEditionNames)) {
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

test('changes to different lines can both be saved', async ({ page, openServer }) => {
  const { disk } = (await openServer()).machine;
  const theirs = `# Added on the server\n${disk.readText(ENV)}`;
  await openInEditor(page, '.env');
  await typeAtEnd(page, 'X');
  disk.write(ENV, theirs);
  await goTo(page, 'Save', 'Save both');
  await expect(page.getByText('Saved .env')).toBeVisible();
  await typeAtEnd(page, 'Y');
  await goTo(page, 'Save');
  await expect.poll(() => disk.readText(ENV)).toBe(`${theirs}XY`);
});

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
  standIn.faults.on('editor.save', 'drop-before');
  await goTo(page, 'Save');
  await expect(page.getByText('did not reach the server').first()).toBeVisible();
  await expect.poll(() => keptFiles(page)).toBe(3);

  await page.reload();
  await card(page, 'Shop').click();
  await openInEditor(page, '.env');
  await expect(page.getByText('Your unsaved edits were restored.')).toBeVisible();
  await goTo(page, 'Save');
  await expect.poll(() => keptFiles(page)).toBe(0);
  expect(standIn.machine.disk.readText(ENV)).toMatch(/=0\nX$/);
});

test('the editor takes the tab bar’s room, and leaving with edits asks first', async ({
  page,
  openServer,
}) => {
  const standIn = await openServer();
  await openInEditor(page, '.env');
  await typeAtEnd(page, 'TYPED');
  await expect(page.getByRole('tablist')).toBeHidden();
  await goTo(page, 'Back', 'Keep editing');
  await expect(editorText(page)).toContainText('TYPED');

  await goTo(page, 'Back', 'Discard');
  await expect(page.locator(SHOWN_EDITOR)).toHaveCount(0);
  await goTo(page, '.env');
  await expect(editorText(page)).toContainText(/MAINTENANCE=0$/);
  expect(standIn.calls.map(({ action }) => action)).not.toContain('editor.save');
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

test('an encoding is chosen from its sample, can be corrected, and is kept', async ({ page, openServer }) => {
  const { disk } = (await openServer()).machine;
  disk.write(ENV, iconv.encode('NAME=Müller\r\n', 'win1252'));
  await goTo(page, 'Files', 'shop.example.test', '.env');
  await page.getByText('Simplified Chinese · GBK').click();
  await expect(editorText(page)).toContainText('M黮ler');
  await goTo(page, 'More actions', 'Encoding');
  await page.getByText('Western · Windows-1252').click();
  await expect(editorText(page)).toContainText('Müller');

  await typeAtEnd(page, '€中');
  await goTo(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('cannot store 中 (line 2)');
  await editorText(page).press('Control+End');
  await editorText(page).press('Backspace');
  await goTo(page, 'Save');
  await expect.poll(() => disk.read(ENV)).toEqual(iconv.encode('NAME=Müller\r\n€', 'win1252'));
});

test('a save can be undone, and an earlier version brought back', async ({ page, openServer }) => {
  const { disk } = (await openServer()).machine;
  disk.write(ENV, 'A=1\r\n');
  await openInEditor(page, '.env');
  await typeAtEnd(page, 'B=2');
  await goTo(page, 'Save');
  await page.getByText('Undo', { exact: true }).click();
  await expect(editorText(page)).toHaveText('A=1');

  await goTo(page, 'More actions', 'Earlier versions');
  await page.getByText('8 B', { exact: true }).click();
  await expect(page.getByRole('dialog').last()).toContainText(/Only in this version.*B=2/);
  await goTo(page, 'Restore');
  await expect(editorText(page)).toContainText('B=2');
  expect(disk.readText(ENV)).toBe('A=1\r\nB=2');
});

test('a file that is gone can be created again, or saved under another name', async ({
  page,
  openServer,
}) => {
  const { disk } = (await openServer()).machine;
  disk.write(ENV, 'A=1', { mode: 0o600 });
  await openInEditor(page, '.env');
  await typeAtEnd(page, '2');
  disk.remove(ENV);
  await goTo(page, 'Save', 'Create');
  await expect(page.getByText('Saved .env')).toBeVisible();
  expect(disk.readText(ENV)).toBe('A=12');

  await typeAtEnd(page, '3');
  disk.remove(ENV);
  await goTo(page, 'Save', 'Save as');
  const path = page.getByLabel('Path of the new file');
  const save = dialogButton(page, 'Save');
  await path.fill(`${SHOP}/index.php`);
  await save.click();
  await expect(page.getByText('This name is already taken.')).toBeVisible();
  await path.fill(`${SHOP}/my .env`);
  await save.click();
  await expect(page.getByText('Saved my .env')).toBeVisible();
  await expect(control(page, 'Save')).toBeDisabled();
  expect([disk.readText(`${SHOP}/my .env`), disk.stat(`${SHOP}/my .env`).mode]).toEqual(['A=123', 0o600]);
});

test('Files keeps a page ready, which opens the next file and guards its edits', async ({
  page,
  openServer,
}) => {
  await openServer();
  await goTo(page, 'Files', 'shop.example.test');
  for (const [name, text] of [
    ['.env', 'APP_ENV'],
    ['index.php', 'strict_types'],
  ]) {
    await expect(page.locator(SHOWN_EDITOR)).toHaveCount(0);
    await page.locator('iframe:not([data-was-ready])').evaluate((frame) => (frame.dataset.wasReady = 'yes'));
    await goTo(page, name);
    await expect(editorText(page)).toContainText(text);
    await expect(page.locator(SHOWN_EDITOR)).toHaveAttribute('data-was-ready');
    await typeAtEnd(page, 'X');
    await goTo(page, 'Back', 'Discard');
  }
});
