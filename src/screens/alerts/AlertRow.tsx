import { useTransition, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../components/useNow';
import { useServer } from '../../hooks/panel/useServer';
import { useAlertActions } from '../../hooks/servers/useAlerts';
import { translate } from '../../locales';
import { useText } from '../../locales/useText';
import type { Alert } from '../../state/alerts/alert';
import { layout } from '../../styles/layout';
import { space, TOUCH_TARGET } from '../../styles/tokens';
import { MINUTE_MS } from '../../utils/durations';
import { joinFacts } from '../../utils/joinFacts';
import { formatAgo } from '../../utils/times';
import { StartButton } from '../applications/StartButton';
import type { Destination } from '../routes';
import { destinationOf } from './destinations';

const OLD_MS = 5 * MINUTE_MS;

const icons = {
  service: 'alert-circle-outline',
  disk: 'harddisk',
  inodes: 'harddisk',
  certificate: 'lock-clock',
  backup: 'archive-alert-outline',
  unchecked: 'help-circle-outline',
} as const;

function RetryButton({ title }: { title: string }) {
  const t = useText();
  const { checkNow } = useAlertActions(useServer().id);
  const [isChecking, startChecking] = useTransition();
  const label = t('common.retry');
  const retry = () => startChecking(async () => void (await checkNow()));
  return (
    <Button
      writes
      variant="text"
      label={label}
      spokenLabel={`${label}: ${title}`}
      loading={isChecking}
      onPress={retry}
    />
  );
}

interface Props {
  alert: Alert;
  onOpen: (destination: Destination) => void;
  /** Ends the second line. */
  note?: string;
  /** After the remedy. */
  children?: ReactNode;
}

/** An alert with its remedy, on a server's card and on Overview. */
export function AlertRow({ alert, onOpen, note, children }: Props) {
  const { kind, severity, detail, checkedAt } = alert;
  const t = useText();
  const now = useNow(MINUTE_MS);
  const title = translate(alert.title);
  const destination = destinationOf(alert);
  const open = () => destination && onOpen(destination);
  const age =
    checkedAt && now - checkedAt > OLD_MS && t('alerts.checked', { ago: formatAgo(checkedAt, now) });
  const caption = joinFacts([detail, age, note]);
  const label = t('path' in alert ? 'alerts.freeSpace' : 'alerts.review');
  const Main = destination ? Touchable : View;

  function remedy() {
    if (alert.kind === 'service') return <StartButton application={alert.application} />;
    if (!destination) return <RetryButton title={title} />;
    return <Button variant="text" label={label} spokenLabel={`${label}: ${title}`} onPress={open} />;
  }

  return (
    <View style={styles.row}>
      <Main accessible {...(destination && { onPress: open })} style={styles.main}>
        <Icon name={icons[kind]} tone={severity} size={20} />
        <View style={layout.fill}>
          <Text>{title}</Text>
          {caption !== '' && (
            <Text variant="caption" tone="muted">
              {caption}
            </Text>
          )}
        </View>
      </Main>
      <View style={styles.buttons}>
        {remedy()}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 170,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingLeft: space.lg,
    paddingVertical: space.xs,
  },
  buttons: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
});
