import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { mockHardwareBack } from '../support/hardwareBack';
import { goTo, renderServer } from '../support/renderApp';

test('Disk usage goes down a level, and on Android Back goes up again', async () => {
  const { pressBack } = mockHardwareBack();
  await renderServer();
  await goTo('More', 'Disk usage', 'www');
  expect(await screen.findByText('wwwlogs')).toBeOnTheScreen();
  if (Platform.OS !== 'android') return;

  await pressBack();
  expect(await screen.findByText(/^Recycle bin · /)).toBeOnTheScreen();
});
