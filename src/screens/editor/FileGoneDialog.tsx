import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useDialog } from '../../components/DialogHost';
import { Text } from '../../components/Text';
import { useText } from '../../locales/useText';
import type { Editing } from '../../state/editor/editing';
import { SaveAsDialog } from './SaveAsDialog';

export function FileGoneDialog({ editing, onCreateAgain }: { editing: Editing; onCreateAgain: () => void }) {
  const t = useText();
  const { close, closing, replace } = useDialog();
  return (
    <Dialog
      title={t('editor.gone.title')}
      buttons={
        <>
          <Button variant="text" label={t('common.cancel')} onPress={close} />
          <Button
            variant="outlined"
            writes
            label={t('editor.saveAs.title')}
            onPress={() => replace(<SaveAsDialog editing={editing} />)}
          />
          <Button writes label={t('editor.gone.create')} onPress={closing(onCreateAgain)} />
        </>
      }
    >
      <Text>{t('editor.gone.message')}</Text>
    </Dialog>
  );
}
