import { AfterFirstFrame } from '../../components/AfterFirstFrame';
import { useDialog } from '../../components/DialogHost';
import { OverflowMenu } from '../../components/OverflowMenu';
import { EmptyState } from '../../components/list/EmptyState';
import { Loaded } from '../../components/list/Loaded';
import { Row } from '../../components/Row';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { useRefresh } from '../../hooks/panel/useRefresh';
import { useSite } from '../../hooks/sites/useSite';
import { useText } from '../../locales/useText';
import { NODE } from '../../panel/sites/nodeProjects';
import type { Site } from '../../panel/sites/sites';
import { queryKeys } from '../../state/queryKeys';
import { SiteBackupsRow } from '../backups/SiteBackupsRow';
import { useServerNavigation, type ServerScreenProps } from '../routes';
import { AboutRows } from './AboutRows';
import { AddressRows } from './AddressRows';
import { DataRows } from './DataRows';
import { DeleteSiteDialog } from './DeleteSiteDialog';
import { NodeProjectDetail } from './NodeProjectDetail';
import { ServingRows } from './ServingRows';
import { SiteCheckCard } from './SiteCheckCard';
import { StatusRow } from './StatusRow';
import { useSiteActions } from './useSiteActions';
import { useWebPanelButton } from './useWebPanelButton';

function SiteDetail({ row }: { row: Site }) {
  const t = useText();
  const navigation = useServerNavigation();
  const actions = useSiteActions();
  const refresh = useRefresh(queryKeys.sites);
  const dialog = useDialog();
  const query = useSite(row);
  const site = query.data ?? row;
  const leave = () => navigation.isFocused() && navigation.goBack();

  const menu = (
    <OverflowMenu
      actions={[
        actions.browser(site),
        actions.terminal(site),
        { label: t('common.refresh'), icon: 'refresh', showsProgress: true, onPress: refresh },
      ]}
    />
  );

  return (
    <Screen title={site.label} actions={query.data && menu}>
      <Loaded query={query}>
        {(exists) =>
          exists ? (
            <ScrollBody onRefresh={refresh}>
              <SiteCheckCard site={site} />
              <StatusRow site={site} />
              <SiteBackupsRow site={site} />
              <AddressRows site={site} />
              <ServingRows site={site} />
              {/* These start below the fold. */}
              <AfterFirstFrame>
                <DataRows site={site} />
                <AboutRows site={site} />
                <Row
                  destructive
                  writes
                  icon="trash-can-outline"
                  title={t('sites.remove.action')}
                  onPress={() => dialog.open(<DeleteSiteDialog site={site} onDeleted={leave} />)}
                />
              </AfterFirstFrame>
            </ScrollBody>
          ) : (
            <EmptyState icon="web-off" tone="muted" title={t('sites.gone')} />
          )
        }
      </Loaded>
    </Screen>
  );
}

/** The site calls report success on such a project and do nothing, so it gets none of a site's controls. */
function OtherProjectDetail({ label, type }: { label: string; type: string }) {
  const t = useText();
  const openPanel = useWebPanelButton();
  return (
    <Screen title={label}>
      <EmptyState icon="cube-outline" tone="muted" title={t('sites.project', { type })} action={openPanel} />
    </Screen>
  );
}

export function SiteDetailScreen({ route }: ServerScreenProps<'SiteDetail'>) {
  const { site } = route.params;
  if (site.projectType === null) return <SiteDetail row={site} />;
  if (site.projectType === NODE) return <NodeProjectDetail site={site} />;
  return <OtherProjectDetail label={site.label} type={site.projectType} />;
}
