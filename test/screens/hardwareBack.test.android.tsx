import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockHardwareBack } from '../support/phoneEvents';
import { goTo, renderServer } from '../support/renderApp';

test('Back ends a selection, and then goes up a folder', async () => {
  const { listeners, pressBack } = mockHardwareBack();
  await renderServer();
  await goTo('Files');
  fireEvent.press(await screen.findByText('shop.example.test'));
  const row = await screen.findByText('index.php');
  const listening = listeners.size;
  fireEvent(row, 'longPress');
  await screen.findByText('1 selected');
  await waitFor(() => expect(listeners.size).toBeGreaterThan(listening));

  pressBack();
  await screen.findByLabelText('Actions for index.php');
  await waitFor(() => expect(listeners.size).toBe(listening));
  pressBack();
  expect(await screen.findByText('docs.example.test')).toBeOnTheScreen();
});

test('Back goes up a level in Disk usage', async () => {
  const { pressBack } = mockHardwareBack();
  await renderServer();
  await goTo('More', 'Disk usage', 'www');
  await screen.findByText('wwwlogs');
  pressBack();
  expect(await screen.findByText(/^Recycle bin · /)).toBeOnTheScreen();
});

test('Back asks before it discards a dialog’s input', async () => {
  const { pressBack } = mockHardwareBack();
  await renderServer();
  await goTo('More', 'FTP', 'Actions for shop_ftp', 'Change password');
  fireEvent.changeText(screen.getByLabelText('New password'), 'typed');
  pressBack();
  await goTo('Keep editing');
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('typed');
  pressBack();
  await goTo('Discard');
  expect(screen.queryByLabelText('New password')).toBeNull();
  expect(screen.getByText('shop_ftp')).toBeOnTheScreen();
});
