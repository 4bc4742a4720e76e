import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { useDialog } from '../../components/DialogHost';
import { OverflowMenu } from '../../components/OverflowMenu';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Warning } from '../../components/Warning';
import { useIsChanging } from '../../hooks/panel/useChanges';
import { useFetchAhead } from '../../hooks/panel/useFetchAhead';
import type { SiteState } from '../../hooks/sites/useSiteStates';
import { useText } from '../../locales/useText';
import { NODE } from '../../panel/sites/nodeProjects';
import { phpName } from '../../panel/sites/php';
import type { Site } from '../../panel/sites/sites';
import type { AnyQuery } from '../../state/queries';
import { certificateWarning } from '../../state/sites/certificateWarning';
import { nodeLogQuery, nodeProjectsQuery, siteCheckQuery } from '../../state/sites/queries';
import { siteTarget } from '../../state/targets';
import { space } from '../../styles/tokens';
import { useServerNavigation } from '../routes';
import { DeleteSiteDialog } from './DeleteSiteDialog';
import { useSiteActions } from './useSiteActions';
import { describeExpiry, statusBadge } from './wording';

function Facts({ site, text, stoppedService }: { site: Site; text: string; stoppedService?: string }) {
  const t = useText();
  const warning = certificateWarning(site.certificate);
  return (
    <>
      <Text mono oneLine variant="caption" tone="muted">
        {site.path}
      </Text>
      <View style={styles.facts}>
        <Text variant="caption" tone="muted">
          {text}
        </Text>
        {stoppedService !== undefined && (
          <Warning tone="bad" text={t('sites.causes.service', { name: stoppedService })} />
        )}
        {warning && <Warning {...warning} />}
      </View>
    </>
  );
}

export const SiteRow = memo(function SiteRow({
  site,
  status,
  stoppedService,
  isProxied,
}: SiteState & { site: Site }) {
  const t = useText();
  const navigation = useServerNavigation();
  const dialog = useDialog();
  const actions = useSiteActions();
  const fetchAhead = useFetchAhead();
  const open = (reads: AnyQuery[]) =>
    fetchAhead.thenOpen(reads, () => navigation.navigate('SiteDetail', { site }));
  const common = {
    title: site.label,
    wraps: true,
    titleBadge: status && <Badge {...statusBadge(status)} />,
    busy: useIsChanging(siteTarget(site)),
  };

  if (site.projectType === NODE) {
    const commands = status === 'running' || status === 'stopped' ? actions.ofNodeProject(site, status) : [];
    return (
      <Row
        {...common}
        icon="nodejs"
        detail={<Facts site={site} text={t('sites.node.kind')} />}
        onPress={() => open([nodeProjectsQuery, nodeLogQuery(site)])}
        controls={
          <OverflowMenu key={site.id} name={site.label} actions={[...commands, actions.files(site)]} />
        }
      />
    );
  }
  if (site.projectType !== null) {
    const facts = <Facts site={site} text={t('sites.project', { type: site.projectType })} />;
    return <Row {...common} icon="cube-outline" iconTone="muted" detail={facts} />;
  }

  const kind = isProxied ? t('sites.proxies.kind') : phpName(site.phpVersion);
  return (
    <Row
      {...common}
      icon="web"
      detail={
        <Facts site={site} text={`${kind} · ${describeExpiry(site)}`} stoppedService={stoppedService} />
      }
      onPress={() => open([siteCheckQuery(site)])}
      controls={
        <OverflowMenu
          key={site.id}
          name={site.label}
          actions={[
            actions.startOrStop(site),
            actions.files(site),
            actions.logs(site),
            actions.browser(site),
            {
              label: t('sites.remove.action'),
              icon: 'trash-can-outline',
              destructive: true,
              writes: true,
              onPress: () => dialog.open(<DeleteSiteDialog site={site} />),
            },
          ]}
        />
      }
    />
  );
});

const styles = StyleSheet.create({ facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm } });
