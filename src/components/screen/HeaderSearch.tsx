import { useEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useText } from '../../locales/useText';
import { usePalette } from '../../styles/theme';
import { radius, space, TOUCH_TARGET } from '../../styles/tokens';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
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
    <View style={[styles.box, { backgroundColor: palette.card }]}>
      <Icon name="magnify" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        selectionColor={palette.fill}
        value={text}
        onChangeText={setText}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: palette.text }]}
      />
      {serverName !== undefined && (
        <Text variant="caption" tone="muted" oneLine style={styles.server}>
          {serverName}
        </Text>
      )}
      <IconButton icon="close" label={t('common.closeSearch')} onPress={close} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: 10,
    paddingLeft: space.md,
    borderRadius: radius.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  server: { maxWidth: '30%' },
});
