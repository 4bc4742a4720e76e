import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { useText } from '../../locales/useText';
import { Difference } from './Difference';

interface Props {
  theirs: string;
  mine: string;
  onOverwrite: () => void;
  onReload: () => void;
  onDismiss: () => void;
}

export function ConflictDialog({ theirs, mine, onOverwrite, onReload, onDismiss }: Props) {
  const t = useText();
  function reload() {
    onReload();
    onDismiss();
  }
  return (
    <Dialog
      title={t('editor.conflict.title')}
      onDismiss={onDismiss}
      buttons={
        <>
          <Button variant="text" label={t('common.cancel')} onPress={onDismiss} />
          <Button variant="outlined" label={t('editor.conflict.reload')} onPress={reload} />
          <Button destructive writes label={t('editor.conflict.overwrite')} onPress={onOverwrite} />
        </>
      }
    >
      <Text>{t('editor.conflict.message')}</Text>
      <Difference theirs={theirs} mine={mine} />
    </Dialog>
  );
}
