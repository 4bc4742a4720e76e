import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { sshdOf } from '../../dev/panel/terminal/sshd';
import { createMemoryServices } from '../support/memoryServices';
import { moveAppTo } from '../support/phoneEvents';
import { goTo, renderServer } from '../support/renderApp';

describe('the editor', () => {
  const ENV = '/www/wwwroot/shop.example.test/.env';
  const posted = [];

  function PageHost({ ref, onMessage, onGone }) {
    useImperativeHandle(ref, () => ({ post: (text: string) => posted.push(JSON.parse(text)) }));
    return <View testID="page" onMessage={onMessage} onGone={onGone} />;
  }

  const pageSays = (text: string) => fireEvent(screen.getByTestId('page'), 'message', text);
  const lastOpening = () => posted.findLast(({ kind }) => kind === 'open');

  test('when the web view dies, nothing is sent, and its successor gets the text with the edits', async () => {
    const { standIn } = await renderServer('aapanel-8.10', createMemoryServices({ PageHost }));
    standIn.machine.disk.write(ENV, 'A=1\n');
    await goTo('Files', 'shop.example.test');
    await screen.findByTestId('page', { includeHiddenElements: true });
    await goTo('.env');
    await screen.findByRole('button', { name: 'Save' });
    pageSays('ready');
    const edits = [{ from: 2, to: 3, insert: '2' }];
    pageSays(JSON.stringify({ kind: 'edited', revision: lastOpening().revision, edits }));
    expect(JSON.stringify(posted)).not.toContain(standIn.key);

    posted.length = 0;
    fireEvent(screen.getByTestId('page'), 'gone');
    pageSays('ready');
    await waitFor(() => expect(lastOpening()).toMatchObject({ text: 'A=1\n', edits }));
    expect(standIn.calls.map(({ action }) => action)).not.toContain('editor.save');

    fireEvent(screen.getByTestId('page'), 'gone');
    await goTo('Save');
    await screen.findByText('Saved .env');
    expect(standIn.machine.disk.readText(ENV)).toBe('A=2\n');
  });
});

describe('the terminal', () => {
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
});
