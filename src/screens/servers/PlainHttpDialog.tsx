import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useDialog } from '../../components/DialogHost';
import { Text } from '../../components/Text';
import type { PlainHttpQuestion } from '../../hooks/servers/useServerForm';
import { useText } from '../../locales/useText';

export function PlainHttpDialog({ url, onAccept, onTryHttps }: PlainHttpQuestion) {
  const t = useText();
  const { closing } = useDialog();
  return (
    <Dialog
      title={t('servers.http.title')}
      buttons={
        <>
          <Button variant="text" destructive label={t('servers.http.proceed')} onPress={closing(onAccept)} />
          <Button label={t('problems.tryHttps')} onPress={closing(onTryHttps)} />
        </>
      }
    >
      <Text mono>{url}</Text>
      <Text>{t('servers.http.message')}</Text>
    </Dialog>
  );
}
