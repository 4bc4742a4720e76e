import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';

import { useText } from '../locales/useText';
import { layout } from '../styles/layout';
import { usePalette } from '../styles/theme';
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
  /** Scrolls to the end of its content, as for an error that has appeared there. */
  showsEnd?: boolean;
}

/** Open it with `useDialog`. It names its server, scrolls, and stays clear of the keyboard. */
export function Dialog({ title, onDismiss, children, buttons, serverName, showsEnd }: DialogProps) {
  const t = useText();
  const theme = useTheme();
  const { close } = useDialog();
  const frame = useFrame();
  const server = serverName ?? frame.serverName;
  const { line } = usePalette();
  const scroll = useRef<ScrollView>(null);
  const heights = useRef({ shown: Infinity, whole: 0 });
  const [overflows, setOverflows] = useState(false);
  const isLow = useIsLow();
  const widest = isLow ? READABLE_WIDTH : 480;
  // An outlined field paints the theme's background behind its label.
  const onCard = { ...theme, colors: { ...theme.colors, background: theme.colors.surface } };

  function measure(part: 'shown' | 'whole', height: number) {
    heights.current[part] = height;
    setOverflows(heights.current.whole > heights.current.shown + 1);
    if (showsEnd) scroll.current?.scrollToEnd();
  }

  return (
    <ModalSheet label={title} widest={widest} margin={20} onDismiss={onDismiss ?? close}>
      <ScrollView
        ref={scroll}
        tabIndex={0}
        onLayout={({ nativeEvent }) => measure('shown', nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => measure('whole', height)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        style={styles.scroll}
      >
        <View style={isLow && layout.spread}>
          <Text role="heading" variant="headline" strong maxFontSizeMultiplier={1.5} style={layout.shrink}>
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
      <View style={[styles.buttons, { borderColor: overflows ? line : 'transparent' }]}>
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
    borderTopWidth: 1,
  },
});
