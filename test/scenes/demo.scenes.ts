import { card, expect, scenes } from '../support/scenes';

scenes('demo', async ({ page, capture }) => {
  await page.goto('/');
  await expect(page.getByText('4 online')).toBeVisible();
  await expect(page.getByText(/\+\d more/)).toBeVisible();
  await page.waitForTimeout(1000);
  await capture('fleet');

  await card(page, 'Shop').click();
  await expect(page.getByText('41 days')).toBeVisible();
  await capture('overview');
});
