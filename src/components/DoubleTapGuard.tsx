import { useLayoutEffect, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { layout } from '../styles/layout';
import { TOUCH_TARGET } from '../styles/tokens';

const DOUBLE_TAP_MS = 400;

let lastTap = { pageX: 0, pageY: 0, timestamp: -Infinity };
let hasLayerChanged = false;

function markLayerChange() {
  hasLayerChanged = true;
}

function isStrayTap({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent) {
  const isRepeat =
    timestamp - lastTap.timestamp < DOUBLE_TAP_MS &&
    Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < TOUCH_TARGET;
  if (isRepeat && hasLayerChanged) return true;
  lastTap = { pageX, pageY, timestamp };
  hasLayerChanged = false;
  return false;
}

/** Drops the second half of a double tap when the first has put something else under the finger. */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  return (
    <View
      style={layout.fill}
      onStartShouldSetResponderCapture={isStrayTap}
      // A browser would still follow the touch with a click.
      onResponderRelease={(event) => event.preventDefault()}
    >
      {children}
    </View>
  );
}

/** Guards a screen as it opens. Not as it closes, since Back is tapped twice on purpose. */
export function useScreenTapGuard() {
  useLayoutEffect(() => markLayerChange(), []);
}

/** Guards a dialog or menu as it opens, and what lies under it as it closes. */
export function useOverlayTapGuard(isOpen = true) {
  useLayoutEffect(() => {
    if (!isOpen) return;
    markLayerChange();
    return markLayerChange;
  }, [isOpen]);
}
