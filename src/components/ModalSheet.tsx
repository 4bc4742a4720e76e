import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';

import { useText } from '../locales/useText';
import { layout } from '../styles/layout';
import { usePalette } from '../styles/theme';
import { space } from '../styles/tokens';
import { Portal } from './Portal';
import { ToastSlot } from './screen/ToastSlot';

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
  const backgroundColor = usePalette().card;
  // On iOS Paper splits a style over two views, where a share of the width and a maximum do not combine.
  const width = Math.min(widest, useWindowDimensions().width - 2 * margin);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View role="dialog" aria-label={label} style={layout.fill}>
          <Modal
            visible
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
        </View>
        <ToastSlot inDialog />
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  room: { paddingVertical: space.sm },
  // On iOS `maxHeight` reaches only the inner of Paper's two views, so the outer one must shrink.
  sheet: {
    flexShrink: 1,
    maxHeight: '100%',
    alignSelf: 'center',
    borderRadius: space.xl,
    overflow: 'hidden',
  },
});
