import { screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { goTo, renderServer } from '../../../test/support/renderApp';

test('a pull fetches the newest entries', async () => {
  const { standIn } = await renderServer();
  await goTo('More', 'Logs');
  await screen.findByText(/robots\.txt/);

  standIn.machine.log('File manager', 'Saved [index.php]');
  screen.UNSAFE_getAllByType(RefreshControl).at(-1)!.props.onRefresh();
  await waitFor(() => expect(screen.getByText('Saved [index.php]')).toBeOnTheScreen());
});
