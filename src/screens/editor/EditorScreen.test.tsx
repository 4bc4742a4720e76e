import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import { createMemoryServices } from '../../../test/support/memoryServices';
import { goTo, renderServer } from '../../../test/support/renderApp';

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
