import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Warning } from '../../components/Warning';
import { useIsChanging } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import type { Site } from '../../panel/sites/sites';
import { siteTarget } from '../../state/targets';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import type { SiteActions } from './useSiteActions';
import { describeExpiry, isExpired, statusBadge } from './wording';

export function SiteSummary({ site, actions }: { site: Site; actions: SiteActions }) {
  const t = useText();
  const isChanging = useIsChanging(siteTarget(site));
  const shape = { variant: 'outlined', style: styles.button } as const;

  return (
    <Card style={[layout.margins, styles.card]}>
      <View style={layout.wrap}>
        <Badge {...statusBadge(site)} />
        <Text variant="caption" tone="muted">
          {describeExpiry(site)}
        </Text>
      </View>
      <Text mono selectable variant="caption" tone="muted">
        {site.path}
      </Text>
      {isExpired(site) && <Warning text={t('sites.expiry.keepsStopping')} />}
      <View style={layout.wrap}>
        <Button {...shape} {...actions.startOrStop(site)} loading={isChanging} />
        <Button {...shape} {...actions.files(site)} spokenLabel={t('sites.filesOfSite')} />
        <Button {...shape} {...actions.logs(site)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: space.xs }, button: { flexGrow: 1 } });
