import { control, expect, goTo, test } from '../support/flow';

test('the app lock covers the app until the phone lets its owner in', async ({ page, openApp }) => {
  let isOwner = true;
  page.on('dialog', (prompt) => (isOwner ? prompt.accept() : prompt.dismiss()));
  await openApp();
  await goTo(page, 'Open menu', 'Settings');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();

  isOwner = false;
  await Promise.all([page.waitForEvent('dialog'), page.reload()]);
  await expect(page.getByText('Pilotlight is locked')).toBeVisible();
  await expect(control(page, 'Add Server')).toBeHidden();
  isOwner = true;
  await goTo(page, 'Unlock');
  await expect(control(page, 'Add Server')).toBeVisible();
});

test.describe('on a Chinese phone', () => {
  test.use({ locale: 'zh-CN' });

  test('the language follows the phone until one is chosen', async ({ page, openApp }) => {
    await openApp();
    await expect(page.getByText('还没有服务器')).toBeVisible();
    await goTo(page, '打开菜单', '设置');
    await page.getByRole('radio', { name: 'English' }).click();
    await expect(page.getByText('Installation ID')).toBeVisible();
    await page.reload();
    await expect(page.getByText('No servers yet')).toBeVisible();
  });
});
