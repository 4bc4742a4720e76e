import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { useText } from '../../locales/useText';

interface Props {
  url: string;
  onAccept: () => void;
  onTryHttps: () => void;
  onDismiss: () => void;
}

export function PlainHttpDialog({ url, onAccept, onTryHttps, onDismiss }: Props) {
  const t = useText();
  return (
    <Dialog
      title={t('servers.http.title')}
      onDismiss={onDismiss}
      buttons={
        <>
          <Button variant="text" destructive label={t('servers.http.proceed')} onPress={onAccept} />
          <Button label={t('problems.tryHttps')} onPress={onTryHttps} />
        </>
      }
    >
      <Text mono>{url}</Text>
      <Text>{t('servers.http.message')}</Text>
    </Dialog>
  );
}
