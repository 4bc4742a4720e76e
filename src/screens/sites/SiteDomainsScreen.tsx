import { useDialog } from '../../components/DialogHost';
import { OverflowMenu } from '../../components/OverflowMenu';
import { Fab } from '../../components/Fab';
import { List } from '../../components/list/List';
import { Row } from '../../components/Row';
import { Screen } from '../../components/screen/Screen';
import { usePending } from '../../components/usePending';
import { useStartChange } from '../../hooks/panel/useChanges';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { domainsQuery } from '../../state/sites/queries';
import { domainChange } from '../../state/sites/routingChanges';
import { useText } from '../../locales/useText';
import { formatDomain, readableName, type Domain } from '../../panel/sites/domainNames';
import { isCovered } from '../../panel/sites/domains';
import { isWildcard } from '../../panel/sites/rules';
import type { Site } from '../../panel/sites/sites';
import { joinFacts } from '../../utils/joinFacts';
import type { ServerScreenProps } from '../routes';
import { AddDomainsDialog } from './AddDomainsDialog';
import { useSiteActions } from './useSiteActions';

function DomainRow({ site, domain, isLast }: { site: Site; domain: Domain; isLast: boolean }) {
  const t = useText();
  const start = useStartChange();
  const actions = useSiteActions();
  const { isPending, track } = usePending();
  const title = readableName(domain.name);
  const isSecured = isCovered(site, domain);
  const facts = [
    title !== domain.name && domain.name,
    t('sites.domains.port', { port: domain.port }),
    site.certificate && t(isSecured ? 'sites.domains.covered' : 'sites.domains.uncovered'),
    isLast && t('sites.domains.last'),
  ];
  return (
    <Row
      icon={isSecured ? 'lock-outline' : 'earth'}
      title={title}
      wraps
      busy={isPending}
      detail={joinFacts(facts)}
      controls={
        <OverflowMenu
          name={title}
          actions={[
            !isWildcard(domain) && actions.browser(site, domain),
            {
              label: t('common.remove'),
              icon: 'link-off',
              destructive: true,
              writes: true,
              disabled: isLast,
              onPress: () => track(start(domainChange({ site, domain }, false))),
            },
          ]}
        />
      }
    />
  );
}

export function SiteDomainsScreen({ route }: ServerScreenProps<'SiteDomains'>) {
  const { site } = route.params;
  const t = useText();
  const dialog = useDialog();
  const domains = usePanelQuery(domainsQuery(site));
  const isLast = domains.data?.length === 1;

  return (
    <Screen
      title={t('sites.domains.title')}
      subtitle={site.label}
      onRefresh={domains.refetch}
      fab={
        <Fab
          writes
          label={t('sites.domains.add')}
          onPress={() => dialog.open(<AddDomainsDialog site={site} />)}
        />
      }
    >
      <List
        query={domains}
        keyOf={formatDomain}
        renderRow={(domain) => (
          <DomainRow key={formatDomain(domain)} site={site} domain={domain} isLast={isLast} />
        )}
        empty={{ icon: 'earth', title: t('sites.domains.empty'), message: t('sites.domains.emptyHint') }}
      />
    </Screen>
  );
}
