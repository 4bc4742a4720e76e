import { screen, waitFor } from '@testing-library/react-native';

import { SETTINGS_ID, defaultSettings, settingsRecords } from '../../src/storage/settings';
import { createStorage } from '../../src/storage/storage';
import { sleep } from '../../src/utils/sleep';
import { createMemoryServices } from '../support/memoryServices';
import { moveAppTo } from '../support/phoneEvents';
import { renderApp, renderServer } from '../support/renderApp';

test('Overview sends nothing in the background, and polls again on return', async () => {
  const { standIn } = await renderServer();
  const polls = () => standIn.calls.filter(({ action }) => action === 'GetNetWork').length;
  await screen.findByText(/up 41 days/);

  moveAppTo('background');
  await sleep(1000);
  const before = polls();
  await sleep(4000);
  expect(polls()).toBe(before);

  moveAppTo('active');
  await waitFor(() => expect(polls()).toBeGreaterThan(before + 1));
});

test('the app locks in the background, and stays mounted behind its cover', async () => {
  const unlock = {
    isAvailable: async () => true,
    authenticate: async () => true,
    hideFromTaskSwitcher: jest.fn(),
  };
  const services = createMemoryServices({ unlock });
  await createStorage(services.textStore)
    .open(settingsRecords)
    .put(SETTINGS_ID, { ...defaultSettings, appLock: true });
  await renderApp([], services);
  await screen.findByText('No servers yet');
  expect(unlock.hideFromTaskSwitcher).toHaveBeenLastCalledWith(true);

  moveAppTo('background');
  await screen.findByText('Pilotlight is locked');
  expect(screen.queryByText('No servers yet')).toBeNull();
  expect(screen.getByText('No servers yet', { includeHiddenElements: true })).toBeTruthy();

  moveAppTo('active');
  expect(await screen.findByText('No servers yet')).toBeOnTheScreen();
});
