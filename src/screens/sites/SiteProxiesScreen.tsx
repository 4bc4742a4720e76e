import { Badge } from '../../components/Badge';
import { useDialog } from '../../components/DialogHost';
import { Fab } from '../../components/Fab';
import { List } from '../../components/list/List';
import { Row } from '../../components/Row';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { useStartChange } from '../../hooks/panel/useChanges';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { phpVersionsQuery, proxiesQuery, setupQuery } from '../../state/sites/queries';
import { proxyRemoval } from '../../state/sites/routingChanges';
import { useSite } from '../../hooks/sites/useSite';
import { useWhenRead } from '../../hooks/sites/useWhenRead';
import { useText } from '../../locales/useText';
import { coversSite, sendsHostHeader, type SiteProxy } from '../../panel/sites/proxies';
import type { ServerScreenProps } from '../routes';
import { AddProxyDialog } from './AddProxyDialog';
import { RemoveButton } from './RemoveButton';
import { RemoveSiteProxyDialog } from './RemoveSiteProxyDialog';

const ICON = 'transit-connection-variant';

export function SiteProxiesScreen({ route }: ServerScreenProps<'SiteProxies'>) {
  const site = useSite(route.params.site).data ?? route.params.site;
  const t = useText();
  const start = useStartChange();
  const whenRead = useWhenRead();
  const dialog = useDialog();
  const proxies = usePanelQuery(proxiesQuery(site));
  const sendsHost = sendsHostHeader(usePanelQuery(setupQuery).data);

  const add = {
    label: t('sites.proxies.new'),
    writes: true,
    onPress: () => dialog.open(<AddProxyDialog site={site} />),
  };
  const remove = (proxy: SiteProxy) =>
    coversSite(proxy)
      ? whenRead(phpVersionsQuery, () => dialog.open(<RemoveSiteProxyDialog site={site} proxy={proxy} />))
      : start(proxyRemoval(site, proxy));

  const renderRow = (proxy: SiteProxy) => (
    <Row
      icon={ICON}
      title={coversSite(proxy) ? t('sites.proxies.wholeSite') : proxy.path}
      detail={
        <Text mono variant="caption" tone="muted">
          {sendsHost ? `${proxy.target}\nHost: ${proxy.sentHost}` : proxy.target}
        </Text>
      }
      titleBadge={!proxy.isOn && <Badge label={t('sites.proxies.paused')} tone="muted" />}
      controls={
        <RemoveButton
          key={proxy.name}
          label={t('sites.proxies.removeNamed', { path: proxy.path })}
          onRemove={() => remove(proxy)}
        />
      }
    />
  );

  return (
    <Screen
      title={t('sites.proxies.title')}
      subtitle={site.label}
      onRefresh={proxies.refetch}
      fab={!!proxies.data?.length && <Fab {...add} />}
    >
      <List
        query={proxies}
        keyOf={({ name }) => name}
        renderRow={renderRow}
        empty={{
          icon: ICON,
          title: t('sites.proxies.empty'),
          message: t('sites.proxies.emptyHint'),
          action: add,
        }}
      />
    </Screen>
  );
}
