import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogHost';
import { Notice } from '../../components/Notice';
import { useHasHelper } from '../../hooks/panel/useHelperSocket';
import { useText } from '../../locales/useText';
import type { TextFault } from '../../panel/editor/saveErrors';
import type { Editing } from '../../state/editor/editing';
import { layout } from '../../styles/layout';
import { errorMessage } from '../../utils/errorMessage';
import { OldDraftDialog } from './OldDraftDialog';

interface Props {
  editing: Editing;
  /** Why the last save was refused. It stays in view while the text is being fixed. */
  fault: TextFault | undefined;
  onGoToLine: (line: number) => void;
  onDismiss: () => void;
  onDiscard: () => void;
}

/** The one thing that the user most needs to know about this text, if there is any. */
export function EditorNotice({ editing, fault, onGoToLine, onDismiss, onDiscard }: Props) {
  const t = useText();
  const dialog = useDialog();
  const hasHelper = useHasHelper();
  const isLocked = useStore(editing.state, (work) => work?.file.isLocked);
  const isRestored = useStore(editing.state, (work) => work?.isRestored);
  const hasOffer = useStore(editing.state, (work) => Boolean(work?.offered && !work.isDirty));

  if (fault) {
    const { line } = fault;
    return (
      <ScrollView keyboardShouldPersistTaps="always" style={[layout.aboveContent, styles.failure]}>
        <Notice tone="bad" text={errorMessage(fault)}>
          {line !== null && (
            <Button variant="text" label={t('editor.line.goTo', { line })} onPress={() => onGoToLine(line)} />
          )}
          <Button variant="text" label={t('common.close')} onPress={onDismiss} />
        </Notice>
      </ScrollView>
    );
  }
  if (isLocked || !hasHelper) {
    const text = t(isLocked ? 'editor.locked' : 'editor.oldPanel');
    return <Notice icon="lock-outline" text={text} style={layout.aboveContent} />;
  }
  if (hasOffer) {
    return (
      <Notice icon="history" text={t('editor.oldDraft.notice')} style={layout.aboveContent}>
        <Button
          variant="text"
          label={t('editor.oldDraft.review')}
          onPress={() => dialog.open(<OldDraftDialog editing={editing} />)}
        />
      </Notice>
    );
  }
  if (!isRestored) return null;
  return (
    <Notice icon="history" text={t('editor.restored')} style={layout.aboveContent}>
      <Button variant="text" label={t('common.discard')} onPress={onDiscard} />
    </Notice>
  );
}

const styles = StyleSheet.create({ failure: { flexGrow: 0, maxHeight: '40%' } });
