import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { addSite } from '../../dev/panel/sites/state';
import { goTo, renderServer, startPanel } from '../support/renderApp';

test('a server’s card leads to its applications, FTP accounts and disk usage', async () => {
  await renderServer();
  expect(await screen.findByText(/up 41 days/)).toBeOnTheScreen();
  await goTo('More', 'Applications');
  expect(await screen.findByText(/^nginx/i)).toBeOnTheScreen();
  await goTo('Back', 'FTP', 'old_ftp', 'Show Password');
  expect(screen.getByText('StandInoldftp')).toBeOnTheScreen();
  await goTo('Done', 'Back', 'Disk usage', 'www');
  expect(await screen.findByText('wwwlogs')).toBeOnTheScreen();
});

test("a site opens in the phone's browser", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const standIn = await startPanel();
  addSite(standIn.machine, { name: 'new.example.test', port: 8081 });
  await renderServer(standIn);
  await goTo('Sites', 'Actions for new.example.test', 'Open in browser');
  await waitFor(() => expect(openURL).toHaveBeenCalledWith('http://new.example.test:8081/'));
});

test('a shared download leaves the cache', async () => {
  const standIn = await startPanel('aapanel-6.8');
  standIn.machine.disk.write('/www/wwwroot/a.png', 'picture');
  const { files } = (await renderServer(standIn)).services;
  await goTo('Files', 'a.png', 'Download');
  await waitFor(() => expect(files.shared).toHaveLength(1));
  expect(files.cached.size).toBe(0);
});

test("a screen reader's swipe steps through the readings of every chart", async () => {
  await renderServer('baota-11.7');
  await goTo('Monitoring');
  const yesterday = await screen.findByRole('radio', { name: 'Yesterday' });
  await userEvent.press(yesterday);

  const load = await screen.findByLabelText('Load reading');
  fireEvent(load, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await waitFor(() =>
    expect(screen.getByLabelText('CPU reading')).toHaveAccessibilityValue({ text: /^01:00 · \d+% · \w/ }),
  );
});
