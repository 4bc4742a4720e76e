import { screen, waitFor, within } from '@testing-library/react-native';
import { Linking, RefreshControl } from 'react-native';

import { addSite } from '../../../dev/panel/sites/state';
import { goTo, renderServer } from '../../../test/support/renderApp';
import { SitesScreen } from './SitesScreen';

test("a pull brings in a new site, which opens in the phone's browser", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { standIn } = await renderServer();
  await goTo('Sites');
  await screen.findByText('status.example.test');

  addSite(standIn.machine, { name: 'new.example.test', port: 8081 });
  within(screen.UNSAFE_getByType(SitesScreen)).UNSAFE_getByType(RefreshControl).props.onRefresh();
  await goTo('Actions for new.example.test', 'Open in browser');
  await waitFor(() => expect(openURL).toHaveBeenCalledWith('http://new.example.test:8081/'));
});
