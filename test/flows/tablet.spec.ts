import { control, expect, goTo, test } from '../support/flow';

test.use({ viewport: { width: 1180, height: 820 } });

test('a menu opens at its button beside the fixed drawer', async ({ page, openServer }) => {
  await openServer();
  await goTo(page, 'More', 'FTP', 'Actions for shop_ftp');
  await expect(page.getByRole('menu')).toBeInViewport({ ratio: 1 });
  await expect(async () => {
    const button = (await control(page, 'Actions for shop_ftp').boundingBox())!;
    const menu = (await page.getByRole('menu').boundingBox())!;
    expect(Math.abs(menu.x + menu.width - button.x - button.width)).toBeLessThan(button.width);
  }).toPass({ timeout: 5000 });
});

test('a dialog covers the fixed drawer too', async ({ page, openServer }) => {
  await openServer();
  await goTo(page, 'More', 'FTP', 'shop_ftp');
  expect(await control(page, 'Leave this dialog').boundingBox()).toMatchObject({ x: 0, width: 1180 });
});
