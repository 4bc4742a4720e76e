import { control, expect, goTo, test } from '../support/flow';

/** The second tap waits for `opened`, yet is stamped 150 ms after the first, as on a busy phone. */
async function doubleTap(page, target, opened) {
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const device = await page.context().newCDPSession(page);
  const send = (type, timestamp, ...touchPoints) =>
    device.send('Input.dispatchTouchEvent', { type, timestamp, touchPoints });
  async function tap(seconds) {
    await send('touchStart', seconds, { x: x + width / 2, y: y + height / 2 });
    await send('touchEnd', seconds + 0.05);
  }

  // Well after the test's own last click.
  await page.waitForTimeout(500);
  const now = Date.now() / 1000;
  await tap(now);
  await opened.click({ trial: true });
  await tap(now + 0.15);
  await page.waitForTimeout(500);
}

test('a double tap on Stop neither confirms nor dismisses its question', async ({ page, openServer }) => {
  const { calls } = await openServer();
  await goTo(page, 'More', 'Applications');
  for (const name of ['nginx', 'Pure-FTPd']) {
    await doubleTap(page, control(page, `Actions for ${name}`), control(page, 'Stop'));
    await doubleTap(page, control(page, 'Stop'), control(page, 'Cancel'));
    await expect(page.getByRole('dialog', { name: `Stop ${name}?` })).toBeVisible();
    await goTo(page, 'Cancel');
  }
  expect(calls.map(({ action }) => action)).not.toContain('ServiceAdmin');
});

test('a double tap on + does not submit the form that it opens', async ({ page, openServer }) => {
  await openServer();
  await goTo(page, 'Sites');
  await doubleTap(page, control(page, 'Create Site'), control(page, 'Create'));
  await expect(page.getByRole('alert')).toHaveCount(0);
  await control(page, 'Create').tap();
  await expect(page.getByText('Enter a domain')).toBeVisible();
});
