import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '../../components/IconButton';
import { isMasked } from '../../state/terminal/typing';
import { useCanType } from '../../hooks/terminal/useCanType';
import { useText } from '../../locales/useText';
import { cursorKey } from '../../panel/terminal/keys';
import { useIsDark, usePalette } from '../../styles/theme';
import { monoText, radius, space, TOUCH_TARGET } from '../../styles/tokens';
import type { TerminalProps } from './props';

const LINE_HEIGHT = 20;
const MOST_ROWS = 4;
/** These keyboards compose nothing, so each key is final as it is typed. */
const plainKeyboard = Platform.select({ android: 'visible-password', default: 'ascii-capable' } as const);

export function CommandLine({ terminal: { session, typing } }: TerminalProps) {
  const t = useText();
  const palette = usePalette();
  const isDark = useIsDark();
  const canType = useCanType(session);
  const state = useStore(typing.state);
  const wantsSecret = useStore(session.state, (now) => now.wantsSecret);
  const [isFocused, setFocused] = useState(false);
  const { text, isDirect } = state;
  const masked = isMasked(state, wantsSecret);
  const kind = masked ? 'hidden' : isDirect ? 'direct' : 'line';

  const arrow = (way: 'up' | 'down') =>
    isDirect ? (
      <IconButton
        icon={`arrow-${way}`}
        label={t(`terminal.direct.${way}`)}
        disabled={!canType}
        onPress={() => typing.press(cursorKey(way, session.state.getState().screen.hasApplicationKeys))}
      />
    ) : (
      <IconButton
        icon={`chevron-${way}`}
        label={t(`terminal.history.${way}`)}
        disabled={masked}
        onPress={() => typing.recall(way === 'up' ? 1 : -1)}
      />
    );

  return (
    <View style={styles.line}>
      {arrow('up')}
      {arrow('down')}
      <View style={[styles.field, { borderColor: isFocused ? palette.accent : palette.outline }]}>
        <TextInput
          // A phone cannot change a field's kind under an open keyboard.
          key={kind}
          autoFocus={canType && (isFocused || isDirect)}
          aria-label={t('terminal.command')}
          placeholder={t(`terminal.placeholders.${kind}`)}
          value={text}
          onChangeText={typing.change}
          onSubmitEditing={() => void typing.submit()}
          onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Backspace' && typing.onBackspace()}
          onSelectionChange={({ nativeEvent }) => typing.onCursorMove(nativeEvent.selection.end)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          secureTextEntry={masked}
          // A one-line field would silently join the lines of a paste into one command.
          multiline={!masked}
          numberOfLines={Platform.OS === 'web' ? Math.min(MOST_ROWS, text.split('\n').length) : undefined}
          submitBehavior="submit"
          enterKeyHint={isDirect ? 'enter' : 'send'}
          keyboardType={kind === 'direct' ? plainKeyboard : 'default'}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          spellCheck={false}
          smartInsertDelete={false}
          disableFullscreenUI
          maxFontSizeMultiplier={1.5}
          placeholderTextColor={palette.muted}
          selectionColor={palette.fill}
          style={[styles.input, { color: palette.text }]}
        />
        <IconButton
          icon={masked ? 'eye-outline' : 'eye-off-outline'}
          tone={masked ? 'icon' : 'muted'}
          label={t(masked ? 'terminal.showInput' : 'terminal.hideInput')}
          onPress={() => typing.setMasked(!masked)}
        />
      </View>
      <IconButton
        icon={isDirect ? 'keyboard-return' : 'send'}
        tone="icon"
        label={t(isDirect ? 'terminal.keys.enter' : 'terminal.send')}
        disabled={!canType}
        onPress={() => void typing.submit()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: space.xs,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  input: {
    ...monoText,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    maxHeight: MOST_ROWS * LINE_HEIGHT + 2 * space.md,
    paddingVertical: space.md,
    paddingLeft: space.md,
    paddingRight: 0,
    fontSize: 14,
    lineHeight: LINE_HEIGHT,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
