import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { addTask } from '../../dev/panel/tasks/state';
import { goTo, renderApp, renderServer, startPanel } from '../support/renderApp';

const password = () => screen.getByLabelText('New password');

async function typePassword(text: string) {
  await renderServer();
  await goTo('More', 'FTP', 'Actions for shop_ftp', 'Change password');
  fireEvent.changeText(password(), text);
}

if (Platform.OS === 'ios') {
  test('a password gets the quote that was typed, on a keyboard without accents', async () => {
    await typePassword('‘');
    expect(password()).toHaveDisplayValue("'");
    expect(password()).toHaveProp('keyboardType', 'ascii-capable');
  });

  test('the outer of a dialog’s two views shrinks to a low screen', async () => {
    await typePassword('');
    expect(screen.getByTestId('modal-surface-outer-layer')).toHaveStyle({ flexShrink: 1 });
  });
}

test('a typed script outlasts the time picker, and Close asks before it is lost', async () => {
  const standIn = await startPanel();
  addTask(standIn.machine, { name: 'Nightly' });
  await renderServer(standIn);
  await goTo('More', 'Scheduled Tasks', 'Nightly', 'Edit');
  fireEvent.changeText(await screen.findByLabelText('Script'), 'echo kept');
  await goTo('Time, 03:00', 'Done', 'Close', 'Keep editing');
  expect(screen.getByDisplayValue('echo kept')).toBeOnTheScreen();
});

test('Test Connection works while the phone claims to have no network', async () => {
  await renderApp();
  await goTo('Add Server');
  act(() => onlineManager.setOnline(false));
  expect(await screen.findByRole('button', { name: 'Test Connection' })).toBeEnabled();
  act(() => onlineManager.setOnline(true));
});

test('the tab bar gives its room to the keyboard', async () => {
  await jest.mocked(useKeyboardState).withImplementation(
    (select) => select({ isVisible: true }),
    async () => {
      await renderServer();
      await screen.findByText('Network');
      expect(screen.queryByRole('tab')).toBeNull();
    },
  );
});
