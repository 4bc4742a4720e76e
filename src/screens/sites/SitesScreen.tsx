import { useState } from 'react';

import { Fab } from '../../components/Fab';
import { List } from '../../components/list/List';
import { Screen } from '../../components/screen/Screen';
import { useFetchAhead } from '../../hooks/panel/useFetchAhead';
import { useWarmHelper } from '../../hooks/panel/useHelperSocket';
import { phpVersionsQuery } from '../../state/sites/queries';
import { useSiteList } from '../../hooks/sites/useSiteList';
import { useSiteStates } from '../../hooks/sites/useSiteStates';
import { useText } from '../../locales/useText';
import { useServerNavigation } from '../routes';
import { SiteRow } from './SiteRow';

export function SitesScreen() {
  const t = useText();
  const navigation = useServerNavigation();
  const fetchAhead = useFetchAhead();
  const [search, setSearch] = useState('');
  const sites = useSiteList(search);
  const states = useSiteStates(sites.data);
  const refresh = () => Promise.all([sites.refetch(), states.refetch()]);
  useWarmHelper(sites.data !== undefined);

  const create = {
    label: t('sites.create.title'),
    writes: true,
    onPress: () => fetchAhead.thenOpen([phpVersionsQuery], () => navigation.navigate('CreateSite')),
  };
  const hasNoSites = sites.total === 0 && !search;

  return (
    <Screen
      title={t('navigation.sites')}
      subtitle={sites.total ? t('sites.count', { count: sites.total }) : undefined}
      search={{ label: t('sites.search'), onSearch: setSearch }}
      onRefresh={refresh}
      fab={!hasNoSites && <Fab {...create} />}
    >
      <List
        query={{ ...sites, refetch: refresh }}
        search={search}
        keyOf={({ id }) => id}
        renderRow={(site) => <SiteRow site={site} {...states.stateOf(site)} />}
        empty={{ icon: 'web', title: t('sites.empty'), message: t('sites.emptyHint'), action: create }}
      />
    </Screen>
  );
}
