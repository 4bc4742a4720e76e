import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { goTo, renderServer } from '../../../test/support/renderApp';

test('a pull shows that a backup’s file has gone, and takes its Restore away', async () => {
  const { machine } = (await renderServer('baota-11.7')).standIn;
  await goTo('More', 'Databases', 'analytics');
  await screen.findByText('Restore');

  machine.disk.remove('/www/backup/database');
  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  await screen.findByText('The file is missing');
  expect(screen.queryByText('Restore')).toBeNull();
});
