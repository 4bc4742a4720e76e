import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, RefreshControl } from 'react-native';

import { mockHardwareBack } from '../../../test/support/hardwareBack';
import { goTo, renderServer } from '../../../test/support/renderApp';

const press = async (title: string) => fireEvent.press(await screen.findByText(title));

test('a pull lists the folder again, and a shared download leaves the cache', async () => {
  const { standIn, services } = await renderServer('aapanel-6.8');
  await goTo('Files');
  await screen.findByText('docs.example.test');
  standIn.machine.disk.write('/www/wwwroot/a.png', 'picture');
  screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh();

  await press('a.png');
  await press('Download');
  await waitFor(() => expect(services.files.shared).toHaveLength(1));
  expect(services.files.cached.size).toBe(0);
});

if (Platform.OS === 'android') {
  test('Back ends a selection, and then goes up a folder', async () => {
    const { listeners, pressBack } = mockHardwareBack();

    await renderServer();
    await goTo('Files');
    await press('shop.example.test');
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
}
