import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import '../../index';

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const panelLink = { addListener: () => ({ remove() {} }) };
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireNativeModule: (name) => (name === 'PanelLink' ? panelLink : expo.requireNativeModule(name)),
  };
});

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));

test("the production entry opens as a new install, on the phone's own services", async () => {
  const [App] = registerRootComponent.mock.calls[0];
  render(<App />);
  expect(await screen.findByText('No servers yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add Server' })).toBeEnabled();
});
