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
import { queryKeys } from '../../state/queryKeys';
import { SiteBackupsRow } from '../backups/SiteBackupsRow';
import { useServerNavigation, type ServerScreenProps } from '../routes';
import { AboutRows } from './AboutRows';
import { AddressRows } from './AddressRows';
import { DataRows } from './DataRows';
import { DeleteSiteDialog } from './DeleteSiteDialog';
import { ServingRows } from './ServingRows';
import { SiteCheckCard } from './SiteCheckCard';
import { StatusRow } from './StatusRow';
import { useSiteActions } from './useSiteActions';

export function SiteDetailScreen({ route }: ServerScreenProps<'SiteDetail'>) {
  const t = useText();
  const navigation = useServerNavigation();
  const actions = useSiteActions();
  const refresh = useRefresh(queryKeys.sites);
  const dialog = useDialog();
  const query = useSite(route.params.site);
  const site = query.data ?? route.params.site;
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
              <DataRows site={site} />
              <AboutRows site={site} />
              <Row
                destructive
                writes
                icon="trash-can-outline"
                title={t('sites.remove.action')}
                onPress={() => dialog.open(<DeleteSiteDialog site={site} onDeleted={leave} />)}
              />
            </ScrollBody>
          ) : (
            <EmptyState icon="web-off" tone="muted" title={t('sites.gone')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
