import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useText } from '../locales/useText';
import { layout } from '../styles/layout';
import { usePalette } from '../styles/theme';
import { space } from '../styles/tokens';
import { AfterFirstFrame } from './AfterFirstFrame';
import { useOverlayTapGuard } from './DoubleTapGuard';
import { Portal } from './Portal';
import { ToastSlot } from './screen/ToastSlot';

/** Paper's own backdrop would end above a toast. */
const clearBackdrop = { colors: { backdrop: 'transparent' } };

interface Props {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
  widest: number;
  /** The least room to leave on each side. */
  margin: number;
  /** For content that fills what it is given; otherwise the sheet fits its content. */
  height?: number;
}

/** A card over a backdrop, clear of the keyboard. Unlike a native modal, it stays under the app lock. */
export function ModalSheet({ label, onDismiss, children, widest, margin, height }: Props) {
  const t = useText();
  const { card: backgroundColor, backdrop } = usePalette();
  const { bottom } = useSafeAreaInsets();
  useOverlayTapGuard();
  // On iOS Paper splits a style over two views, where a share of the width and a maximum do not combine.
  const width = Math.min(widest, useWindowDimensions().width - 2 * margin);

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[StyleSheet.absoluteFill, { backgroundColor: backdrop }]}
      >
        <View role="dialog" aria-label={label} style={layout.fill}>
          {/* The dialog's reads leave first, and it is built while they are on the wire. */}
          <AfterFirstFrame>
            <Modal
              visible
              theme={clearBackdrop}
              onDismiss={onDismiss}
              overlayAccessibilityLabel={t('common.closeDialog')}
              style={styles.room}
              contentContainerStyle={[
                styles.sheet,
                { width, backgroundColor },
                height !== undefined && { height },
              ]}
            >
              {children}
            </Modal>
          </AfterFirstFrame>
        </View>
        <View style={{ paddingBottom: bottom }}>
          <ToastSlot inDialog />
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  room: { marginBottom: 0, paddingVertical: space.sm },
  // On iOS `maxHeight` reaches only the inner of Paper's two views, so the outer one must shrink.
  sheet: {
    flexShrink: 1,
    maxHeight: '100%',
    alignSelf: 'center',
    borderRadius: space.xl,
    overflow: 'hidden',
  },
});
