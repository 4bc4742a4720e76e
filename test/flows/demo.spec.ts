import { card, control, expect, goTo, test } from '../support/flow';

test('the demo fleet has four live servers, a crashed PHP, a full disk, and one offline', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByText('4 online · 1 offline')).toBeVisible();
  await expect(control(page, 'Start PHP 8.2')).toBeVisible();
  await expect(control(page, 'Disk / is 93% full')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Needs attention 3' })).toBeVisible();
  await expect(page.getByText('Last updated:')).toBeVisible();
});

test('a deleted demo server stays deleted', async ({ page }) => {
  await page.goto('/');
  await goTo(page, 'Actions for Mail', 'Delete');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('Deleted Mail')).toBeVisible();
  await page.reload();
  await expect(card(page, 'Legacy')).toBeVisible();
  await expect(card(page, 'Mail')).toHaveCount(0);
});

test('a new install is empty, outlasts a reload, and stores no real key', async ({
  page,
  context,
  startPanel,
}) => {
  const standIn = await startPanel();
  const realKey = (standIn.machine.gate.key = 'aRealKey'.repeat(4));
  await page.goto('/');
  await expect(card(page, 'Shop')).toBeVisible();

  await page.goto('/?fresh');
  await expect(page.getByText('No servers yet')).toBeVisible();
  await control(page, 'Add Server').first().click();
  await page.getByLabel('Display name').fill('Own');
  await page.getByLabel('Panel URL').fill(standIn.url);
  await page.getByLabel('API key', { exact: true }).fill(realKey);
  await goTo(page, 'Test Connection');
  await expect(page.getByText('Saved Own')).toBeVisible();

  await page.reload();
  await expect(page.getByText('1 auth error')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))).not.toContain(realKey);

  const otherTab = await context.newPage();
  await otherTab.goto('/?fresh');
  await expect(otherTab.getByText('No servers yet')).toBeVisible();
});
