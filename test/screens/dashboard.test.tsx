import { screen } from '@testing-library/react-native';

import { goTo, renderServer } from '../support/renderApp';

it('goes from a server’s card to its applications', async () => {
  await renderServer();
  expect(await screen.findByText(/up 41 days/)).toBeOnTheScreen();
  await goTo('More', 'Applications');
  expect(await screen.findByText(/^nginx/i)).toBeOnTheScreen();
});
