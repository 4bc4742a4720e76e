import { act, fireEvent, render, screen } from '@testing-library/react-native';

import type { EditionName } from '../../dev/panel/editions';
import type { StandIn } from '../../dev/panel/standIn';
import { createApp } from '../../src/App';
import { createPanelPool, saveStandIns, type TestServer } from './fleet';
import { createMemoryServices } from './memoryServices';

const panels = createPanelPool();
afterEach(panels.closeAll);

export const startPanel = panels.start;

/** Mounts the whole app with these servers saved. */
export async function renderApp(servers: TestServer[] = [], services = createMemoryServices()) {
  await saveStandIns(services, servers);
  const App = createApp(services);
  render(<App />);
  return services;
}

/** Presses the tab, row or button with each name in turn: `goTo('More', 'Databases')`. */
export async function goTo(...names: string[]) {
  for (const name of names) {
    // userEvent holds the finger down, which a busy machine stretches into a long press.
    fireEvent.press(await screen.findByRole(/^(tab|button|menuitem)$/, { name, disabled: false }));
    // A screen or dialog opens a moment after its tap.
    await act(() => new Promise(requestAnimationFrame));
  }
}

/** Ends on the Overview of one server, "Shop": a new stand-in of an edition, or one that is ready. */
export async function renderServer(panel?: EditionName | StandIn, services = createMemoryServices()) {
  const standIn = typeof panel === 'object' ? panel : await startPanel(panel);
  await renderApp([standIn], services);
  fireEvent.press(await screen.findByTestId('card Shop'));
  return { standIn, services };
}
