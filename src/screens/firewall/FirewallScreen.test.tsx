import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { firewallOf } from '../../../dev/panel/firewall/state';
import { goTo, renderServer } from '../../../test/support/renderApp';

test("a pull shows a port that was opened in a shell, despite BaoTa's cache", async () => {
  const { standIn } = await renderServer('baota-11.8');
  await goTo('More', 'Firewall');
  await screen.findByText('8888 · Panel');

  const rule = { Port: '25', Protocol: 'tcp', Address: 'all', Strategy: 'accept', brief: '' };
  firewallOf(standIn.machine).rules.push(rule);
  screen.UNSAFE_getAllByType(RefreshControl).at(-1)!.props.onRefresh();
  expect(await screen.findByText('25 · SMTP')).toBeOnTheScreen();
});
