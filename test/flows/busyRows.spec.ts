import { control, expect, goTo, test } from '../support/flow';
import { holdCalls } from '../support/heldCalls';

test('a row spins for as long as its change runs', async ({ page, openServer }) => {
  const spinnerOf = (name) => control(page, name).getByRole('progressbar', { includeHidden: true });
  const held = holdCalls(await openServer(), 'SetStatus');
  await goTo(page, 'More', 'FTP', 'Actions for shop_ftp', 'Disable');
  await expect(spinnerOf('shop_ftp')).toBeVisible();
  await expect(spinnerOf('old_ftp')).toBeHidden();
  await held.release();
  await expect(spinnerOf('shop_ftp')).toBeHidden();
});
