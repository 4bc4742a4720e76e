import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { goTo, renderServer } from '../../../test/support/renderApp';

test("a screen reader's swipe steps through the readings of every chart", async () => {
  await renderServer('baota-11.7');
  await goTo('Monitoring');
  const yesterday = await screen.findByRole('radio', { name: 'Yesterday' });
  await userEvent.press(yesterday);

  const load = await screen.findByLabelText('Load reading');
  fireEvent(load, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await waitFor(() =>
    expect(screen.getByLabelText('CPU reading')).toHaveAccessibilityValue({ text: /^01:00 · \d+% · \w/ }),
  );
});
