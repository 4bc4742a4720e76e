import { siteNamed } from '../../dev/panel/sites/state';
import { holdCalls } from '../support/heldCalls';
import { control, expect, goTo, scenes } from '../support/scenes';
import { SHOP } from '../support/sites';

scenes('forms', async ({ page, openServer, capture }) => {
  const standIn = await openServer();
  await goTo(page, 'Sites', SHOP);
  const reading = holdCalls(standIn);
  await goTo(page, 'Note');
  await capture('opening');
  await reading.release();

  await page.getByRole('textbox', { name: 'Note' }).fill('Moves to the new server in May');
  siteNamed(standIn.machine, SHOP)!.ps = 'Do not touch until the sale ends';
  await goTo(page, 'Save');
  await expect(control(page, 'Overwrite')).toBeVisible();
  await capture('conflict');

  standIn.faults.on('setPs', 'refuse');
  await goTo(page, 'Overwrite');
  await expect(control(page, 'Dismiss')).toBeVisible();
  await capture('refused');

  const writing = holdCalls(standIn, 'setPs');
  await goTo(page, 'Save');
  await writing.arrived;
  await capture('sent');
  await goTo(page, 'Close');
  await capture('goes-on');
  await writing.release();

  await goTo(page, 'Back', 'Files', 'Search');
  await page.keyboard.type('shop');
  await capture('search');
});
