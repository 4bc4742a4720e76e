import { Badge } from '../../components/Badge';
import { useDialog } from '../../components/DialogHost';
import { Fab } from '../../components/Fab';
import { List } from '../../components/list/List';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/screen/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useStartChange } from '../../hooks/panel/useChanges';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useRefresh } from '../../hooks/panel/useRefresh';
import { useSite } from '../../hooks/sites/useSite';
import { useWhenRead } from '../../hooks/sites/useWhenRead';
import { useText } from '../../locales/useText';
import { readableSource, type Redirect } from '../../panel/sites/redirectRules';
import type { Site } from '../../panel/sites/sites';
import { wwwChoiceIn, wwwChoiceOf, wwwPairOf } from '../../panel/sites/www';
import { queryKeys } from '../../state/queryKeys';
import { describeWww } from '../../state/sites/edits';
import { domainsQuery, redirectsQuery, vhostQuery } from '../../state/sites/queries';
import { redirectChange } from '../../state/sites/routingChanges';
import { layout } from '../../styles/layout';
import { joinFacts } from '../../utils/joinFacts';
import type { ServerScreenProps } from '../routes';
import { AddRedirectDialog } from './AddRedirectDialog';
import { RemoveButton } from './RemoveButton';
import { WwwDialog } from './WwwDialog';

function RedirectRow({ site, redirect }: { site: Site; redirect: Redirect }) {
  const t = useText();
  const start = useStartChange();
  const from = readableSource(redirect);
  const kind = t(
    [301, 308].includes(redirect.status) ? 'sites.redirects.permanent' : 'sites.redirects.temporary',
  );
  const facts = [`${kind} (${redirect.status})`, redirect.keepsPath && t('sites.redirects.keepsPath')];
  return (
    <Row
      wraps
      icon={redirect.path ? 'file-move-outline' : 'earth-arrow-right'}
      title={from}
      titleBadge={!redirect.isOn && <Badge label={t('sites.proxies.paused')} tone="muted" />}
      detail={
        <>
          <Text mono variant="caption" tone="muted">
            {`→\u00a0${redirect.target}`}
          </Text>
          <Text variant="caption" tone="muted">
            {joinFacts(facts)}
          </Text>
        </>
      }
      controls={
        <RemoveButton
          key={redirect.name}
          label={t('sites.redirects.removeNamed', { from })}
          onRemove={() => start(redirectChange({ site, redirect }, false))}
        />
      }
    />
  );
}

export function SiteRedirectsScreen({ route }: ServerScreenProps<'SiteRedirects'>) {
  const site = useSite(route.params.site).data ?? route.params.site;
  const t = useText();
  const dialog = useDialog();
  const whenRead = useWhenRead();
  const refresh = useRefresh(queryKeys.siteParts(site.id));
  const redirects = usePanelQuery(redirectsQuery(site));
  const domains = usePanelQuery(domainsQuery(site)).data ?? [];
  const vhost = usePanelQuery(vhostQuery(site));

  const pair = wwwPairOf(site, domains);
  const others = redirects.data?.filter((redirect) => !pair || !wwwChoiceIn(redirect, pair));
  const isStopped = site.status === 'stopped';
  const isSettled = !redirects.isFetching && !vhost.isFetching;
  const areIdle = isSettled && !!redirects.data?.length && vhost.data?.appliesRedirects === false;
  const add = () =>
    whenRead(domainsQuery(site), (all) => dialog.open(<AddRedirectDialog site={site} domains={all} />));

  const header = (
    <>
      {(isStopped || areIdle) && (
        <Notice
          tone="warning"
          text={t(isStopped ? 'sites.redirects.stopped' : 'sites.redirects.notApplied')}
          style={layout.aboveContent}
        />
      )}
      {pair && redirects.data && (
        <Row
          writes
          wraps
          disabled={isStopped}
          icon="web"
          title={t('sites.www.title')}
          detail={describeWww(wwwChoiceOf(redirects.data, pair), pair)}
          onPress={() => dialog.open(<WwwDialog site={site} pair={pair} domains={domains} />)}
        />
      )}
      {!!others?.length && <SectionTitle>{t('sites.redirects.others')}</SectionTitle>}
    </>
  );

  return (
    <Screen
      title={t('sites.redirects.title')}
      subtitle={site.label}
      onRefresh={refresh}
      fab={!isStopped && <Fab writes label={t('sites.redirects.new')} onPress={add} />}
    >
      <List
        query={{ ...redirects, data: others, refetch: refresh }}
        header={header}
        keyOf={({ name }) => name}
        renderRow={(redirect) => <RedirectRow site={site} redirect={redirect} />}
        empty={{
          icon: 'call-split',
          title: t('sites.redirects.empty'),
          message: t('sites.redirects.emptyHint'),
        }}
      />
    </Screen>
  );
}
