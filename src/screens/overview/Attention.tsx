import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { useToggle } from '../../components/useToggle';
import { useAlerts } from '../../hooks/overview/useAlerts';
import { useText } from '../../locales/useText';
import type { Alert } from '../../state/alerts/alert';
import { StartButton } from '../applications/StartButton';
import { useServerNavigation } from '../routes';

const icons = {
  disk: 'harddisk',
  service: 'alert-circle-outline',
  certificate: 'lock-clock',
  backup: 'database-alert-outline',
} as const;

/** More would push the gauges off the screen. */
const SHOWN_AT_FIRST = 3;

export function Attention({ isDue }: { isDue: boolean }) {
  const t = useText();
  const showsAll = useToggle();
  const navigation = useServerNavigation();
  const alerts = useAlerts(isDue);

  function open(alert: Alert) {
    if (alert.kind === 'disk') navigation.navigate('Files', { path: alert.path });
    else if (alert.kind === 'service') navigation.navigate('Applications');
    else if (alert.kind === 'certificate') navigation.navigate('SiteDetail', { site: alert.site });
    else if (alert.database) navigation.navigate('DatabaseDetail', alert.database);
    else navigation.navigate('Databases');
  }

  if (alerts.length === 0) return null;
  const shown = showsAll.isOn ? alerts : alerts.slice(0, SHOWN_AT_FIRST);

  return (
    <Card flush>
      <SectionTitle>{t('overview.attention.title')}</SectionTitle>
      {shown.map((alert) => (
        <Row
          key={`${alert.kind}:${alert.subject}`}
          icon={icons[alert.kind]}
          iconTone={alert.severity}
          title={alert.title}
          detail={alert.detail}
          onPress={() => open(alert)}
          wraps
          controls={
            <>
              {alert.kind === 'service' && <StartButton application={alert.application} />}
              <IconButton
                icon="close"
                label={t('overview.attention.dismiss', { title: alert.title })}
                onPress={alert.dismiss}
              />
            </>
          }
        />
      ))}
      {shown.length < alerts.length && (
        <Button
          variant="text"
          label={t('overview.attention.more', { count: alerts.length - shown.length })}
          onPress={showsAll.turnOn}
        />
      )}
    </Card>
  );
}
