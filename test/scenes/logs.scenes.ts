import { segment } from '../support/pickers';
import { expect, goTo, scenes } from '../support/scenes';

scenes('logs', async ({ page, openServer, capture }) => {
  const show = async (choice: string, text: string | RegExp, scene: string) => {
    await segment(page, choice).click();
    await expect(page.getByText(text).first()).toBeVisible();
    await capture(scene);
  };

  await openServer();
  await goTo(page, 'More', 'Logs');
  await show('Panel operation', 'robots.txt', 'panel-operation');
  await show('Panel running', 'database is locked', 'panel-running');
  await show('Scheduled task', 'database: shop_db', 'task');
  await show('Website operation', 'PHP Version', 'site-operation');
  await show('Website running', 'Top addresses', 'site-access');
  await page.getByText('POST /login').first().click();
  await capture('request');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Block/ })
    .click();
  await capture('block');
  await goTo(page, 'Cancel', 'Show its requests');
  await capture('filtered');
  await goTo(page, 'Remove the filter 203.0.113.99');
  await goTo(page, 'Follow new lines');
  await show('5xx', '502', 'following-5xx');
  await goTo(page, 'Stop following');
  await show('Website error', 'PHP Fatal error', 'site-error');

  await page.getByText('PHP Fatal error').first().click();
  await capture('entry');
  await goTo(page, 'Close');

  await goTo(page, 'Site: shop.example.test');
  await capture('sites');
  await goTo(page, 'old.example.test');
  await expect(page.getByText('This log is empty')).toBeVisible();
  await capture('empty');
});
