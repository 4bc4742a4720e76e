import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { addTask } from '../../dev/panel/tasks/state';
import { goTo, renderServer } from '../support/renderApp';

it('shows a new task after a pull, and asks before a typed script is lost', async () => {
  const { standIn } = await renderServer();
  await goTo('More', 'Scheduled Tasks');
  await screen.findByText('Blog cron');
  addTask(standIn.machine, { name: 'Made elsewhere' });
  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1)!.props.onRefresh());

  await goTo('Made elsewhere', 'Edit');
  fireEvent.changeText(await screen.findByLabelText('Script'), 'echo kept');
  await goTo('Time, 03:00', 'Done', 'Close', 'Keep editing');
  expect(screen.getByDisplayValue('echo kept')).toBeOnTheScreen();
});
