import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { KeyRow } from '../../components/KeyRow';
import type { PostToEditor } from '../../hooks/editor/useEditorPage';
import { useText } from '../../locales/useText';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';

type KeyCommand = 'undo' | 'redo' | 'indent' | 'left' | 'right' | 'hideKeyboard';

export const EditorKeys = memo(function EditorKeys({ post }: { post: PostToEditor }) {
  const t = useText();
  const borderColor = usePalette().line;
  const runs = (command: KeyCommand, icon: IconName) => ({
    label: t(`editor.keys.${command}`),
    icon,
    onPress: () => post({ kind: 'run', command }),
  });
  const types = (symbols: string) =>
    [...symbols].map((text) => ({ label: text, onPress: () => post({ kind: 'type', text }) }));

  return (
    <View style={[styles.bar, { borderColor }]}>
      <View style={layout.fill}>
        <KeyRow
          keys={[
            runs('undo', 'undo'),
            runs('redo', 'redo'),
            runs('indent', 'keyboard-tab'),
            ...types(';/$=#'),
            runs('left', 'arrow-left'),
            runs('right', 'arrow-right'),
            ...types('{}()\'"_-:<>[]|&*\\~^!`'),
          ]}
        />
      </View>
      <View style={[styles.pinned, { borderColor }]}>
        <IconButton {...runs('hideKeyboard', 'keyboard-close')} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  pinned: { justifyContent: 'center', paddingHorizontal: 6, borderLeftWidth: 1 },
});
