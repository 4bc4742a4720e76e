import { OverflowMenu, type MenuAction } from '../../components/OverflowMenu';
import { useEditorSettings } from '../../hooks/editor/useEditorSettings';
import { useText } from '../../locales/useText';
import { textSizes } from '../../storage/editorSettings';

interface Props {
  /** What the header has no room for. */
  overflow: MenuAction | false;
  canDiscard: boolean;
  onDiscard: () => void;
  onGoToLine: () => void;
}

export function EditorMenu({ overflow, canDiscard, onDiscard, onGoToLine }: Props) {
  const t = useText();
  const { wraps, textSize, change } = useEditorSettings();
  return (
    <OverflowMenu
      actions={[
        overflow,
        { label: t('editor.line.title'), icon: 'format-list-numbered', onPress: onGoToLine },
        {
          label: t(wraps ? 'editor.unwrap' : 'editor.wrap'),
          icon: wraps ? 'wrap-disabled' : 'wrap',
          onPress: () => change({ wraps: !wraps }),
        },
        {
          label: t('editor.larger'),
          icon: 'format-font-size-increase',
          disabled: textSize >= textSizes.most,
          onPress: () => change({ textSize: textSize + textSizes.step }),
        },
        {
          label: t('editor.smaller'),
          icon: 'format-font-size-decrease',
          disabled: textSize <= textSizes.least,
          onPress: () => change({ textSize: textSize - textSizes.step }),
        },
        {
          label: t('common.discard'),
          icon: 'file-undo-outline',
          destructive: true,
          disabled: !canDiscard,
          onPress: onDiscard,
        },
      ]}
    />
  );
}
