import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { AppState, View } from 'react-native';

import { sshdOf } from '../../../dev/panel/terminal/sshd';
import { createMemoryServices } from '../../../test/support/memoryServices';
import { goTo, renderServer } from '../../../test/support/renderApp';

const blank = {
  line: '',
  lineAbove: '',
  isFullScreen: false,
  hasApplicationKeys: false,
  bracketsPastes: false,
};
const drawn: string[] = [];

function PageHost({ ref, onMessage, onGone }) {
  useImperativeHandle(ref, () => ({
    post(message: string) {
      const { type, text } = JSON.parse(message);
      if (type !== 'write') return;
      drawn.push(text);
      queueMicrotask(() => onMessage(JSON.stringify({ type: 'written', screen: blank })));
    },
  }));
  useEffect(() => onMessage('ready'), [onMessage]);
  return <View testID="page" onGone={onGone} />;
}

function moveAppTo(state: string) {
  for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls)
    if (event === 'change') listener(state);
}

test('the background closes the shell, and its output outlasts even the web view', async () => {
  const { standIn } = await renderServer('baota-11.7', createMemoryServices({ PageHost }));
  const { shells } = sshdOf(standIn.machine);
  await goTo('Terminal');
  await screen.findByText('connected');

  moveAppTo('inactive');
  fireEvent.changeText(screen.getByLabelText('Command'), 'uptime');
  fireEvent(screen.getByLabelText('Command'), 'submitEditing');
  await waitFor(() => expect(drawn.join('')).toContain('load average'));

  moveAppTo('background');
  await waitFor(() => expect(shells[0].isOpen).toBe(false));
  drawn.length = 0;
  fireEvent(screen.getByTestId('page'), 'gone');
  moveAppTo('active');
  await waitFor(() => expect(drawn.join('')).toContain('load average'));
  expect(shells).toHaveLength(1);

  await goTo('Disconnected – Reconnect');
  await screen.findByText('connected');
  expect(shells).toHaveLength(2);
});
