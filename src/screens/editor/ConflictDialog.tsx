import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useDialog } from '../../components/DialogHost';
import { Text } from '../../components/Text';
import type { FileConflict } from '../../hooks/editor/useSaving';
import { useText } from '../../locales/useText';
import { Difference } from './Difference';

export function ConflictDialog({ theirs, mine, onOverwrite, onReload }: FileConflict) {
  const t = useText();
  const dialog = useDialog();
  return (
    <Dialog
      title={t('editor.conflict.title')}
      buttons={
        <>
          <Button variant="text" label={t('common.cancel')} onPress={dialog.close} />
          <Button variant="outlined" label={t('editor.conflict.reload')} onPress={dialog.closing(onReload)} />
          <Button
            destructive
            writes
            label={t('editor.conflict.overwrite')}
            onPress={dialog.closing(onOverwrite)}
          />
        </>
      }
    >
      <Text>{t('editor.conflict.message')}</Text>
      <Difference theirs={theirs} mine={mine} />
    </Dialog>
  );
}
