import { useMemo } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useDialog } from '../../components/DialogHost';
import { Text } from '../../components/Text';
import { useText } from '../../locales/useText';
import { openedDraft, type Editing } from '../../state/editor/editing';
import { Difference } from './Difference';

/** For unsaved edits to a text that the file no longer has. */
export function OldDraftDialog({ editing }: { editing: Editing }) {
  const t = useText();
  const { close, closing } = useDialog();
  const { file, offered } = editing.state.getState() ?? {};
  const draft = useMemo(() => file && offered && openedDraft(file, offered), [file, offered]);
  if (!file || !draft) return null;
  return (
    <Dialog
      title={t('editor.oldDraft.title')}
      buttons={
        <>
          <Button variant="text" label={t('common.cancel')} onPress={close} />
          <Button
            variant="outlined"
            destructive
            label={t('common.discard')}
            onPress={closing(() => editing.answerOffer(false))}
          />
          <Button label={t('editor.oldDraft.open')} onPress={closing(() => editing.answerOffer(true))} />
        </>
      }
    >
      <Text>{t(draft.merged ? 'editor.oldDraft.merges' : 'editor.oldDraft.replaces')}</Text>
      <Difference of="conflict" before={file.text} after={draft.text} />
    </Dialog>
  );
}
