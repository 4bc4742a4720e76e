import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';

import { useText } from '../locales/useText';
import { layout } from '../styles/layout';
import { READABLE_WIDTH, space } from '../styles/tokens';
import { Button } from './Button';
import { useDialog } from './DialogHost';
import { Icon } from './Icon';
import { ModalSheet } from './ModalSheet';
import { useFrame } from './screen/frame';
import { useIsLow } from './screen/useIsLow';
import { Text } from './Text';

export interface DialogProps {
  title: string;
  children: ReactNode;
  /** A Close button unless given. */
  buttons?: ReactNode;
  /** Takes over Android's Back and a tap outside, which otherwise close it. */
  onDismiss?: () => void;
  /** Inside a server it is that server unless given. */
  serverName?: string;
}

/** Open it with `useDialog`. It names its server, scrolls, and stays clear of the keyboard. */
export function Dialog({ title, onDismiss, children, buttons, serverName }: DialogProps) {
  const t = useText();
  const theme = useTheme();
  const { close } = useDialog();
  const frame = useFrame();
  const server = serverName ?? frame.serverName;
  const widest = useIsLow() ? READABLE_WIDTH : 480;
  // An outlined field paints the theme's background behind its label.
  const onCard = { ...theme, colors: { ...theme.colors, background: theme.colors.surface } };

  return (
    <ModalSheet label={title} widest={widest} margin={20} onDismiss={onDismiss ?? close}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        style={styles.scroll}
      >
        <View>
          <Text role="heading" variant="headline" strong maxFontSizeMultiplier={1.5}>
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
      <View style={styles.buttons}>
        {buttons ?? <Button variant="text" label={t('common.close')} onPress={close} />}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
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
