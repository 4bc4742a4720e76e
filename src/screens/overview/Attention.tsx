import { CommonActions } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { useToggle } from '../../components/useToggle';
import { useFetchAhead } from '../../hooks/panel/useFetchAhead';
import { useServer } from '../../hooks/panel/useServer';
import { useAlertActions, useAlerts, useRecheckAfterChanges } from '../../hooks/servers/useAlerts';
import { useReach } from '../../hooks/servers/useServers';
import { translate } from '../../locales';
import { useText } from '../../locales/useText';
import { keyOf, type Alert } from '../../state/alerts/alert';
import { space } from '../../styles/tokens';
import { AlertRow } from '../alerts/AlertRow';
import { firstReadsOf } from '../alerts/destinations';
import { useServerNavigation, type Destination } from '../routes';

/** More would push the gauges off the screen. */
const SHOWN_AT_FIRST = 3;

function NoAlerts({ isChecked, hasDismissed }: { isChecked: boolean; hasDismissed: boolean }) {
  const t = useText();
  const detail = t('alerts.scope');
  if (!isChecked)
    return <Row wraps icon="progress-clock" iconTone="muted" title={t('alerts.checking')} detail={detail} />;
  const title = t(hasDismissed ? 'alerts.noneNew' : 'alerts.none');
  return (
    <Row
      wraps
      icon="check-circle-outline"
      iconTone={hasDismissed ? 'muted' : 'good'}
      title={title}
      detail={detail}
    />
  );
}

export function Attention() {
  const t = useText();
  const { id } = useServer();
  const navigation = useServerNavigation();
  const { thenOpen } = useFetchAhead();
  const reach = useReach(id);
  const { active, dismissed, isChecked } = useAlerts(id);
  const actions = useAlertActions(id);
  const showsAll = useToggle();
  const showsDismissed = useToggle();
  useRecheckAfterChanges(id);

  if (active.length === 0 && (reach === 'offline' || reach === 'auth_error')) return null;
  const shown = showsAll.isOn ? active : active.slice(0, SHOWN_AT_FIRST);
  const open = (to: Destination) =>
    thenOpen(firstReadsOf(to), () => navigation.dispatch(CommonActions.navigate(to.screen, to.params)));

  const rowsWith = (action: 'dismiss' | 'restore', alerts: Alert[]) =>
    alerts.map((alert) => (
      <AlertRow key={keyOf(alert)} alert={alert} onOpen={open}>
        <IconButton
          icon={action === 'dismiss' ? 'close' : 'bell-outline'}
          label={t(`alerts.${action}`, { title: translate(alert.title) })}
          onPress={() => actions[action](alert)}
        />
      </AlertRow>
    ));

  return (
    <Card flush style={active.length > 0 && styles.withAlerts}>
      {active.length > 0 ? (
        <SectionTitle>{t('alerts.title')}</SectionTitle>
      ) : (
        <NoAlerts isChecked={isChecked && reach === 'online'} hasDismissed={dismissed.length > 0} />
      )}
      {rowsWith('dismiss', shown)}
      <View style={styles.toggles}>
        {shown.length < active.length && (
          <Button
            variant="text"
            label={t('alerts.showMore', { count: active.length - shown.length })}
            onPress={showsAll.turnOn}
          />
        )}
        {dismissed.length > 0 && (
          <Button
            variant="text"
            icon={showsDismissed.isOn ? 'chevron-up' : 'chevron-down'}
            label={t('alerts.dismissed', { count: dismissed.length })}
            onPress={showsDismissed.isOn ? showsDismissed.turnOff : showsDismissed.turnOn}
          />
        )}
      </View>
      {showsDismissed.isOn && rowsWith('restore', dismissed)}
    </Card>
  );
}

const styles = StyleSheet.create({
  withAlerts: { paddingBottom: space.xs },
  toggles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
