import { screen } from '@testing-library/react-native';

import { goTo, renderServer } from '../support/renderApp';

jest.mock('../../src/screens/processes/ProcessesScreen', () => ({
  ProcessesScreen() {
    throw new Error('A fault in one screen');
  },
}));

test('a broken screen can be left, and the others still work', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderServer();
  await goTo('More', 'Processes');
  await screen.findByText('This screen ran into a problem');
  await goTo('Back', 'Applications');
  expect(await screen.findByText('nginx')).toBeOnTheScreen();
});
