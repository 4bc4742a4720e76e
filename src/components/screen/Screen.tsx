import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { useScreenTapGuard } from '../DoubleTapGuard';
import { useFrame } from './frame';
import { Header, type HeaderProps } from './Header';
import { ToastSlot } from './ToastSlot';
import { WIDEST_COLUMN } from './useScreenWidth';

interface Props extends HeaderProps {
  children: ReactNode;
  /** Floats at the bottom right, above any toast. */
  fab?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Uses a tablet's whole width, as a grid, an editor or a terminal does. */
  wide?: boolean;
}

function WhileInFront({ children }: { children: ReactNode }) {
  return useIsFocused() ? children : null;
}

/** A header, the connection banner and toasts, around content kept clear of the keyboard and safe areas. */
export function Screen({ children, fab, footer, wide, ...header }: Props) {
  useScreenTapGuard();
  const { banner } = useFrame();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: isAboveTabs ? 0 : bottom,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-safeArea.paddingBottom}
      style={layout.fill}
    >
      <View style={[layout.fill, safeArea]}>
        <View style={[layout.fill, !wide && styles.column]}>
          <Header {...header} />
          <WhileInFront>{banner}</WhileInFront>
          <View style={layout.fill}>
            {children}
            {fab ? <View style={styles.fab}>{fab}</View> : null}
          </View>
          <WhileInFront>
            <ToastSlot />
          </WhileInFront>
          {footer}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  column: { ...layout.readable, maxWidth: WIDEST_COLUMN },
  fab: { position: 'absolute', right: space.lg, bottom: space.lg, pointerEvents: 'box-none' },
});
