import { memo } from 'react';

import type { IconName } from '../../components/Icon';
import { KeyRow, type Key } from '../../components/KeyRow';
import type { PostToEditor } from '../../hooks/editor/useEditorPage';
import { useText } from '../../locales/useText';

const symbols = [...';/$={}()\'"#_-:<>[]|&*\\~^!`'];

export const EditorKeys = memo(function EditorKeys({ post }: { post: PostToEditor }) {
  const t = useText();
  const runs = (
    command: 'undo' | 'redo' | 'indent' | 'left' | 'right' | 'hideKeyboard',
    icon: IconName,
  ): Key => ({
    label: t(`editor.keys.${command}`),
    icon,
    onPress: () => post({ kind: 'run', command }),
  });
  return (
    <KeyRow
      keys={[
        runs('undo', 'undo'),
        runs('redo', 'redo'),
        runs('indent', 'keyboard-tab'),
        ...symbols.map((text) => ({ label: text, onPress: () => post({ kind: 'type', text }) })),
        runs('left', 'arrow-left'),
        runs('right', 'arrow-right'),
        runs('hideKeyboard', 'keyboard-close'),
      ]}
    />
  );
});
