import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { goTo, renderServer } from '../support/renderApp';

it('says after a pull that the FTP server has stopped, and shows a password when asked', async () => {
  const { standIn } = await renderServer();
  await goTo('More', 'FTP');
  await screen.findByText('old_ftp');
  const pull = () => act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1)!.props.onRefresh());
  standIn.machine.services['pure-ftpd'].running = false;
  // A pull during the first read of the services only joins that read.
  await waitFor(
    async () => {
      await pull();
      expect(screen.getByText(/FTP server is stopped/)).toBeOnTheScreen();
    },
    { interval: 2000 },
  );

  await goTo('old_ftp', 'Show Password');
  expect(screen.getByText('StandInoldftp')).toBeOnTheScreen();
});
