import { Button } from '../../components/Button';
import { ConflictDialog } from '../../components/ConflictDialog';
import { useDialog } from '../../components/DialogHost';
import { Notice } from '../../components/Notice';
import type { FileConflict } from '../../hooks/editor/useSaving';
import { useText } from '../../locales/useText';
import { Difference } from './Difference';

export function FileConflictDialog({ theirs, mine, onKeepBoth, ...choices }: FileConflict) {
  const t = useText();
  const { closing } = useDialog();
  return (
    <ConflictDialog title={t('editor.conflict.title')} message={t('editor.conflict.message')} {...choices}>
      {onKeepBoth && (
        <Notice icon="call-merge" text={t('editor.conflict.otherLines')}>
          <Button writes variant="text" label={t('editor.conflict.keepBoth')} onPress={closing(onKeepBoth)} />
        </Notice>
      )}
      <Difference of="conflict" before={theirs} after={mine} />
    </ConflictDialog>
  );
}
