import { ConflictDialog } from '../../components/ConflictDialog';
import type { FileConflict } from '../../hooks/editor/useSaving';
import { useText } from '../../locales/useText';
import { Difference } from './Difference';

export function FileConflictDialog({ theirs, mine, ...choices }: FileConflict) {
  const t = useText();
  return (
    <ConflictDialog title={t('editor.conflict.title')} message={t('editor.conflict.message')} {...choices}>
      <Difference of="conflict" before={theirs} after={mine} />
    </ConflictDialog>
  );
}
