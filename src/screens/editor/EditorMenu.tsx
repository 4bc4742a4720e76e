import { useDialog } from '../../components/DialogHost';
import { OverflowMenu, type MenuAction } from '../../components/OverflowMenu';
import { useEditorSettings } from '../../hooks/editor/useEditorSettings';
import { useText } from '../../locales/useText';
import { hasChosenEncoding, type TextFile } from '../../panel/editor/open';
import type { Editing } from '../../state/editor/editing';
import { textSizes } from '../../storage/editorSettings';
import { EncodingDialog } from './EncodingDialog';
import { GoToLineDialog } from './GoToLineDialog';
import { HistoryDialog } from './HistoryDialog';
import { SaveAsDialog } from './SaveAsDialog';
import type { VersionChoice } from './VersionDialog';

interface Props extends VersionChoice {
  editing: Editing;
  /** What the header has no room for. */
  overflow: MenuAction | false;
  isSaving: boolean;
  onDiscard: () => void;
  onGoToLine: (line: number) => void;
}

export function EditorMenu({ editing, overflow, isSaving, onDiscard, onGoToLine, ...current }: Props) {
  const t = useText();
  const { open } = useDialog();
  const { wraps, textSize, change } = useEditorSettings();
  const { file, isDirty } = current;
  const reopen = (decoded: TextFile) => editing.start(decoded);
  return (
    <OverflowMenu
      actions={[
        overflow,
        {
          label: t('editor.line.title'),
          icon: 'format-list-numbered',
          onPress: () => open(<GoToLineDialog onGo={onGoToLine} />),
        },
        {
          label: t('editor.history.title'),
          icon: 'history',
          needsHelper: true,
          disabled: isSaving,
          onPress: () => open(<HistoryDialog {...current} />),
        },
        {
          label: t('editor.saveAs.title'),
          icon: 'content-save-edit-outline',
          writes: true,
          needsHelper: true,
          disabled: isSaving,
          onPress: () => open(<SaveAsDialog editing={editing} />),
        },
        hasChosenEncoding(file) && {
          label: t('editor.encoding.title'),
          icon: 'translate',
          disabled: isDirty,
          onPress: () => open(<EncodingDialog file={file} onDecoded={reopen} />),
        },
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
          disabled: !isDirty || isSaving,
          onPress: onDiscard,
        },
      ]}
    />
  );
}
