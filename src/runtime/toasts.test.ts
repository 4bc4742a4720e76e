import { beforeEach, expect, test, vi } from 'vitest';

import { createToasts } from './toasts';

beforeEach(() => void vi.useFakeTimers());

function showing(...shown) {
  const toasts = createToasts();
  shown.forEach(toasts.show);
  return { ...toasts, onScreen: () => toasts.queue.getState()[0]?.text };
}

test('a result replaces the one before it', () => {
  expect(showing({ text: 'First' }, { text: 'Second' }).queue.getState()).toMatchObject([{ text: 'Second' }]);
});

test('a failure is given time to be read, and then makes way', () => {
  const { onScreen } = showing({ text: 'Refused', isError: true }, { text: 'Saved' });
  expect(onScreen()).toBe('Refused');
  vi.advanceTimersByTime(4000);
  expect(onScreen()).toBe('Saved');
  vi.advanceTimersByTime(4000);
  expect(onScreen()).toBeUndefined();
});

test.each([0, 3000])('a failure left after %i ms does not stay on the next screen', (ms) => {
  const { onScreen, leaveScreen } = showing({ text: 'Refused', isError: true });
  vi.advanceTimersByTime(ms);
  leaveScreen();
  vi.advanceTimersByTime(3000 - ms);
  expect(onScreen()).toBeUndefined();
});
