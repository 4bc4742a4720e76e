import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { goTo, renderServer } from '../support/renderApp';

it('says after a pull that the FTP server has stopped, and shows a password when asked', async () => {
  const { standIn } = await renderServer();
  await goTo('More', 'FTP');
  await screen.findByText('old_ftp');
  standIn.machine.services['pure-ftpd'].running = false;
  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1)!.props.onRefresh());
  expect(await screen.findByText(/FTP server is stopped/)).toBeOnTheScreen();

  await goTo('old_ftp', 'Show Password');
  expect(screen.getByText('StandInoldftp')).toBeOnTheScreen();
});
