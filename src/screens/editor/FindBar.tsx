import { useEffect, useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Button } from '../../components/Button';
import { asTyped } from '../../components/form/asTyped';
import { IconButton } from '../../components/IconButton';
import { useHardwareBack } from '../../components/screen/useHardwareBack';
import { useIsLow } from '../../components/screen/useIsLow';
import { Text } from '../../components/Text';
import type { PostToEditor } from '../../hooks/editor/useEditorPage';
import { useText } from '../../locales/useText';
import type { Command, Matches, Query } from '../../pages/editor/messages';
import { usePalette } from '../../styles/theme';
import { monoText, radius, space, TOUCH_TARGET } from '../../styles/tokens';

interface Props {
  post: PostToEditor;
  matches: Matches | undefined;
  canReplace: boolean;
  onClose: () => void;
}

function Field({ label, children, ...input }: TextInputProps & { label: string }) {
  const palette = usePalette();
  return (
    <View style={[styles.field, { backgroundColor: palette.well }]}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        selectionColor={palette.fill}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        submitBehavior="submit"
        maxFontSizeMultiplier={1.5}
        style={[styles.input, { color: palette.text }]}
        {...input}
        onChangeText={asTyped(input)}
      />
      {children}
    </View>
  );
}

export function FindBar({ post, matches, canReplace, onClose }: Props) {
  const t = useText();
  const palette = usePalette();
  const [query, setQuery] = useState<Query>({ search: '', replace: '', caseSensitive: false });
  // On its side, a phone has height for only one row above its keyboard.
  const isLow = useIsLow();
  const row = [styles.row, isLow && styles.half];
  const update = (news: Partial<Query>) => setQuery({ ...query, ...news });
  const run = (command: Command) => () => post({ kind: 'run', command });
  const counted = query.search === '' ? undefined : matches;
  const hasNone = !counted?.total;
  const onMatch = (command: Command) => ({ disabled: hasNone, onPress: run(command) });

  useEffect(() => post({ kind: 'find', query }), [post, query]);
  useEffect(() => () => post({ kind: 'find', query: null }), [post]);
  useHardwareBack(onClose);

  return (
    <View
      style={[styles.bar, isLow && styles.row, { backgroundColor: palette.card, borderColor: palette.line }]}
    >
      <View style={row}>
        <Field
          label={t('editor.find.search')}
          autoFocus
          returnKeyType="search"
          value={query.search}
          onChangeText={(text) => update({ search: text })}
          onSubmitEditing={run('findNext')}
        >
          {counted && (
            <Text
              aria-live="polite"
              variant="caption"
              tone={hasNone ? 'bad' : 'muted'}
              maxFontSizeMultiplier={1.3}
            >
              {`${counted.current}/${counted.total}${counted.hasMore ? '+' : ''}`}
            </Text>
          )}
          <IconButton
            icon="format-letter-case"
            tone={query.caseSensitive ? 'icon' : 'muted'}
            label={t(query.caseSensitive ? 'editor.find.ignoreCase' : 'editor.find.matchCase')}
            onPress={() => update({ caseSensitive: !query.caseSensitive })}
          />
        </Field>
        <IconButton icon="chevron-up" label={t('editor.find.previous')} {...onMatch('findPrevious')} />
        <IconButton icon="chevron-down" label={t('editor.find.next')} {...onMatch('findNext')} />
        <IconButton icon="close" label={t('common.closeSearch')} onPress={onClose} />
      </View>
      {canReplace && (
        <View style={row}>
          <Field
            label={t('editor.find.replaceWith')}
            value={query.replace}
            onChangeText={(text) => update({ replace: text })}
          />
          <View style={styles.replacers}>
            <Button variant="text" label={t('editor.find.replace')} {...onMatch('replaceNext')} />
            <Button
              variant="text"
              label={t('editor.find.all')}
              spokenLabel={t('editor.find.replaceAll')}
              {...onMatch('replaceAll')}
            />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 6, paddingVertical: 6, paddingLeft: space.sm, paddingRight: space.xs, borderTopWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
  field: { flex: 1, flexDirection: 'row', alignItems: 'center', borderRadius: radius.field },
  input: {
    ...monoText,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    fontSize: 14,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  replacers: { flexDirection: 'row', justifyContent: 'space-evenly', minWidth: 3 * TOUCH_TARGET },
});
