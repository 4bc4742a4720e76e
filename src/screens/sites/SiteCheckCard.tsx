import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useNow } from '../../components/useNow';
import { useSiteCheck } from '../../hooks/sites/useSiteCheck';
import { t, translate } from '../../locales';
import { useText } from '../../locales/useText';
import { answerText } from '../../panel/sites/check';
import type { Site } from '../../panel/sites/sites';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { MINUTE_MS } from '../../utils/durations';
import { errorMessage } from '../../utils/errorMessage';
import { formatAgo } from '../../utils/times';
import { CauseRow } from './CauseRow';
import { useSiteActions } from './useSiteActions';

const icons = {
  up: { name: 'check-circle-outline', tone: 'good' },
  refusing: { name: 'alert-outline', tone: 'warning' },
  locked: { name: 'lock-outline', tone: 'second' },
  stopped: { name: 'pause-circle-outline', tone: 'muted' },
  down: { name: 'alert-circle-outline', tone: 'bad' },
  unknown: { name: 'help-circle-outline', tone: 'muted' },
} as const;

function describe(
  { result, error, isPaused, isChecking, checkedAt }: ReturnType<typeof useSiteCheck>,
  now: number,
) {
  if (result?.state === 'stopped') return [translate(answerText(result)), t('sites.check.stoppedHint')];
  if (result) {
    const age = t('sites.check.checked', { ago: formatAgo(checkedAt, now) });
    return [translate(answerText(result)), isChecking ? t('sites.check.checking') : age];
  }
  if (isPaused) return [t('sites.check.failed'), t('common.noConnection')];
  return error
    ? [t('sites.check.failed'), errorMessage(error)]
    : [t('sites.check.checking'), t('sites.check.asking')];
}

export function SiteCheckCard({ site }: { site: Site }) {
  useText();
  const actions = useSiteActions();
  const check = useSiteCheck(site);
  const [headline, caption] = describe(check, useNow(MINUTE_MS / 2));
  const shape = { variant: 'outlined', style: styles.button } as const;

  return (
    <Card style={[layout.margins, styles.card]}>
      <View style={styles.head}>
        <Icon size={32} {...icons[check.result?.state ?? 'unknown']} />
        <View accessible aria-live="polite" style={layout.fill}>
          <Text variant="title" strong>
            {headline}
          </Text>
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        </View>
        <IconButton
          icon="refresh"
          label={t('sites.check.again')}
          loading={check.isChecking}
          onPress={check.again}
        />
      </View>
      {check.causes.map((cause) => (
        <CauseRow key={cause.kind} site={site} cause={cause} />
      ))}
      <View style={layout.wrap}>
        <Button
          {...shape}
          {...actions.browser(site)}
          label={t('sites.open')}
          spokenLabel={t('sites.openBrowser')}
        />
        <Button {...shape} {...actions.files(site)} spokenLabel={t('sites.filesOfSite')} />
        <Button {...shape} {...actions.logs(site)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.xs, marginBottom: space.sm },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginRight: -space.sm },
  button: { flexGrow: 1 },
});
