import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { expect, test, vi } from 'vitest';

import { phoneNetwork } from './phoneNetwork';

const subscribe = vi.hoisted(() => () => vi.fn(() => ({ remove: vi.fn() })));
vi.mock('expo-network', () => ({ addNetworkStateListener: subscribe(), getNetworkStateAsync: vi.fn() }));
vi.mock('react-native', () => ({ AppState: { addEventListener: subscribe() } }));

const wifi = { type: 'WIFI', isConnected: true, isInternetReachable: false };
const cellular = { type: 'CELLULAR', isConnected: true };
const none = { type: 'NONE', isConnected: false };
const settle = () => new Promise(setImmediate);

function watch(state) {
  const heard = [];
  getNetworkStateAsync.mockResolvedValue(state);
  const stop = phoneNetwork.watch((connected) => heard.push(connected));
  return { heard, stop, emit: addNetworkStateListener.mock.lastCall[0] };
}

test('reports the first state and each change of network, but no repeat', async () => {
  const { heard, emit } = watch(wifi);
  await settle();
  for (const state of [{ ...wifi, isInternetReachable: true }, cellular, cellular, none]) emit(state);
  expect(heard).toEqual([true, true, false]);
});

test('a late answer does not undo a newer event, or outlive the watch', async () => {
  const overtaken = watch(none);
  overtaken.emit(wifi);
  const stopped = watch(wifi);
  stopped.stop();
  await settle();
  expect([overtaken.heard, stopped.heard]).toEqual([[true], []]);
});

test('catches up when the app returns', async () => {
  const { heard } = watch(none);
  await settle();
  getNetworkStateAsync.mockResolvedValue(cellular);
  AppState.addEventListener.mock.lastCall[1]('active');
  await settle();
  expect(heard).toEqual([false, true]);
});
