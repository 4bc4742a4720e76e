import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { useText } from '../../locales/useText';
import { usePalette } from '../../styles/theme';
import { space, TOUCH_TARGET } from '../../styles/tokens';
import { Text } from '../Text';
import { useFrame } from './frame';
import { useHardwareBack } from './useHardwareBack';

const TYPING_PAUSE_MS = 250;

export interface Search {
  label: string;
  /** Gets the trimmed text when typing pauses, and "" when the search is closed. Pass a state setter. */
  onSearch: (text: string) => void;
  /** What is searched, such as a folder. The field closes when this changes. */
  subject?: string;
}

export function HeaderSearch({ label, onSearch, onClose }: Search & { onClose: () => void }) {
  const t = useText();
  const palette = usePalette();
  const { serverName } = useFrame();
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  function close() {
    onSearch('');
    onClose();
  }
  useHardwareBack(close);

  return (
    <Searchbar
      aria-label={label}
      placeholder={label}
      placeholderTextColor={palette.muted}
      value={text}
      onChangeText={setText}
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      // Paper's "search" is a landmark's role in a browser, not a field's.
      accessibilityRole={undefined}
      icon="arrow-left"
      iconColor={palette.icon}
      searchAccessibilityLabel={t('common.closeSearch')}
      onIconPress={close}
      right={() =>
        serverName !== undefined && (
          <Text variant="caption" tone="muted" oneLine maxFontSizeMultiplier={1.3} style={styles.server}>
            {serverName}
          </Text>
        )
      }
      maxFontSizeMultiplier={1.3}
      style={styles.bar}
      inputStyle={[styles.input, { color: palette.text }]}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, marginHorizontal: space.xs },
  input: { minHeight: TOUCH_TARGET },
  server: { maxWidth: '25%', marginLeft: space.xs, marginRight: space.md },
});
