import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Modal, Portal, ThemeProvider, useTheme } from 'react-native-paper';

import { useText } from '../locales/useText';
import { layout } from '../styles/layout';
import { space } from '../styles/tokens';
import { Icon } from './Icon';
import { useFrame } from './screen/frame';
import { Text } from './Text';

export interface DialogProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
  buttons: ReactNode;
  /** Inside a server it is that server unless given. */
  serverName?: string;
  holdsInput?: boolean;
}

/** Shown for as long as it is mounted. It names its server, scrolls, and stays clear of the keyboard. */
export function Dialog({ title, onDismiss, children, buttons, serverName, holdsInput }: DialogProps) {
  const t = useText();
  const theme = useTheme();
  const frame = useFrame();
  const server = serverName ?? frame.serverName;
  const backgroundColor = theme.colors.surface;
  // An outlined field paints the theme's background behind its label.
  const onCard = { ...theme, colors: { ...theme.colors, background: backgroundColor } };

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View role="dialog" aria-label={title} style={layout.fill}>
          <Modal
            visible
            dismissable={!holdsInput}
            dismissableBackButton
            onDismiss={onDismiss}
            overlayAccessibilityLabel={t('common.closeDialog')}
            contentContainerStyle={[styles.dialog, { backgroundColor }]}
          >
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
              style={styles.scroll}
            >
              <View>
                <Text role="heading" variant="headline" strong>
                  {title}
                </Text>
                {server !== undefined && (
                  <View style={[layout.row, styles.server]}>
                    <Icon name="server" size={16} />
                    <Text strong tone="muted" style={layout.shrink}>
                      {t('common.onServer', { server })}
                    </Text>
                  </View>
                )}
              </View>
              <ThemeProvider theme={onCard}>{children}</ThemeProvider>
            </ScrollView>
            <View style={styles.buttons}>{buttons}</View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '90%', maxWidth: 480, maxHeight: '92%', alignSelf: 'center', borderRadius: space.xl },
  scroll: { flexGrow: 0 },
  content: { padding: space.xl, paddingBottom: space.sm, gap: space.md },
  server: { marginTop: space.xs },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.lg,
    paddingTop: space.sm,
  },
});
