import { databaseNamed } from '../../dev/panel/databases/state';
import { siteNamed } from '../../dev/panel/sites/state';
import { control, expect, goTo, test } from '../support/flow';
import { SHOP } from '../support/sites';

const note = (page) => page.getByRole('textbox', { name: 'Note' });

test('an edit starts from the server’s value, not the one on screen', async ({ page, openServer }) => {
  const { machine } = await openServer();
  const shop = databaseNamed(machine, 'shop_db')!;
  await goTo(page, 'More', 'Databases', 'shop_db');
  await expect(page.getByText('localhost', { exact: true })).toBeVisible();
  shop.login.hosts.push('192.0.2.7');
  await goTo(page, 'More actions', 'Change access');
  await expect(page.getByLabel('Access host')).toHaveValue(/192\.0\.2\.7/);
});

test('a value changed meanwhile is shown, with Overwrite and Reload', async ({ page, openServer }) => {
  const site = siteNamed((await openServer()).machine, SHOP)!;
  await goTo(page, 'Sites', SHOP, 'Note');
  await note(page).fill('Mine');
  site.ps = 'Theirs';
  await goTo(page, 'Save');
  await expect(page.getByRole('dialog', { name: 'Changed on server' })).toContainText('Theirs');
  await expect(page.getByRole('alert')).toBeHidden();
  await goTo(page, 'Reload');
  await expect(note(page)).toHaveValue('Theirs');

  await note(page).fill('Mine');
  site.ps = 'Theirs again';
  await goTo(page, 'Save', 'Overwrite');
  await expect(control(page, 'Note')).toContainText('Mine');
  expect(site.ps).toBe('Mine');
});

test('a refusal shows once, clear of its dialog, and goes when a retry works', async ({
  page,
  openServer,
}) => {
  const standIn = await openServer();
  await goTo(page, 'Sites', SHOP, 'Note');
  await note(page).fill('Mine');
  standIn.faults.on('setPs', 'refuse');
  await goTo(page, 'Save');
  const toast = page.getByRole('alert');
  await toast.click({ trial: true });
  await expect(toast).toHaveCount(1);
  await expect(page.getByRole('dialog').getByRole('alert')).toBeHidden();
  await expect(note(page)).toHaveValue('Mine');

  await goTo(page, 'Save');
  await expect(control(page, 'Note')).toContainText('Mine');
  await expect(toast).toBeHidden();
});
