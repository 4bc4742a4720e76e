import { control, expect, goTo, test } from '../support/flow';
import { holdCalls } from '../support/heldCalls';

for (const [screen, taps] of [
  ['Sites', ['Refresh']],
  ['Files', ['More actions', 'Refresh']],
] as const) {
  test(`Refresh in ${screen} spins until a slow panel has answered`, async ({ page, openServer }) => {
    const standIn = await openServer();
    const spinner = control(page, taps[0]).getByRole('progressbar', { includeHidden: true });
    await goTo(page, screen);
    await expect(control(page, 'shop.example.test')).toBeVisible();
    const held = holdCalls(standIn);
    await goTo(page, ...taps);
    await expect(spinner).toBeVisible();
    await held.release();
    await expect(spinner).toBeHidden();
  });
}

test('a header’s actions stay in reach while its search is open', async ({ page, openServer }) => {
  await openServer();
  await goTo(page, 'Files', 'Search');
  await page.keyboard.type('shop');
  await expect(control(page, 'docs.example.test')).toBeHidden();
  await goTo(page, 'More actions', 'Refresh');
  await expect(page.getByRole('textbox')).toHaveValue('shop');
  await goTo(page, 'Close search');
  await expect(control(page, 'docs.example.test')).toBeVisible();
});
