import { Card } from '../../components/Card';
import { useDialog } from '../../components/DialogHost';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import { setupQuery } from '../../state/sites/queries';
import { FolderPicker } from '../files/FolderPicker';

interface Props {
  onPhone: () => void;
  onServerFile: (path: string) => void;
}

export function ImportSources({ onPhone, onServerFile }: Props) {
  const t = useText();
  const dialog = useDialog();
  const start = usePanelQuery(setupQuery).data?.backupPath ?? '/www';
  const browse = () =>
    dialog.open(<FolderPicker title={t('databases.import.pickTitle')} start={start} onPick={onServerFile} />);

  return (
    <>
      <Card flush>
        <Row
          icon="cellphone-arrow-down"
          title={t('databases.import.fromPhone')}
          wraps
          writes
          onPress={onPhone}
        />
        <Row icon="server" title={t('databases.import.fromServer')} wraps writes onPress={browse} />
      </Card>
      <Text tone="muted">{t('databases.import.formats')}</Text>
    </>
  );
}
