import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DEMO_KEY } from '../../dev/demoKey';
import { TransportError } from '../../src/panel/client/transport';
import { createMemoryServices } from '../support/memoryServices';
import { goTo, renderApp } from '../support/renderApp';

/** The transport only fails, so that these addresses are never called. */
async function testConnection(url: string, failure, canPin = true) {
  const request = jest.fn(() => Promise.reject(new TransportError(failure)));
  await renderApp([], createMemoryServices({ transport: { canPin, request } }));
  await goTo('Add Server');
  fireEvent.changeText(await screen.findByLabelText('Display name'), 'Shop');
  fireEvent.changeText(screen.getByLabelText('Panel URL'), url);
  fireEvent.changeText(screen.getByLabelText('API key'), DEMO_KEY);
  await goTo('Test Connection');
  return () => request.mock.calls.map(([sent]) => sent.url.replace(/\/system.*/, ''));
}

test('nothing goes over plain http until the user agrees, and https never falls back to it', async () => {
  const called = await testConnection('http://203.0.113.10:7800', 'not-tls');
  await screen.findByText('Connect without encryption?');
  expect(called()).toEqual([]);

  await goTo('Try https', 'Use http');
  await screen.findByText('Connect without encryption?');
  expect(called()).toEqual(['https://203.0.113.10:7800']);

  await goTo('Use http anyway');
  await screen.findByText('This port doesn’t use https');
  expect(called()).toEqual(['https://203.0.113.10:7800', 'http://203.0.113.10:7800']);
});

test.each([
  ['name-not-found', 'The host name was not found'],
  ['connection-refused', 'The server refused the connection'],
  ['timeout', 'The server did not answer in time'],
])('%s has a message of its own', async (failure, message) => {
  await testConnection('panel.example.test', failure);
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('only an iPhone is pointed to its Local Network setting', async () => {
  await testConnection('panel.example.test', 'timeout');
  await screen.findByText('The server did not answer in time');
  expect(screen.queryByText(/Local Network/) !== null).toBe(Platform.OS === 'ios');
});

test('Expo Go says that pinning needs a development build', async () => {
  await testConnection('panel.example.test', 'dropped', false);
  expect(await screen.findByText(/needs a development build/)).toBeOnTheScreen();
});
