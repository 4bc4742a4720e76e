import { useEffect } from 'react';

import { EmptyState } from '../../components/list/EmptyState';
import { Loaded } from '../../components/list/Loaded';
import { Skeleton } from '../../components/list/Skeleton';
import { Screen } from '../../components/screen/Screen';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import { readableName } from '../../panel/sites/domainNames';
import { siteQuery } from '../../state/sites/queries';
import { useServerNavigation, type ServerScreenProps } from '../routes';

/** Alerts and search keep only a site's name, and its screens need its whole row. */
export function SiteLookupScreen({ route }: ServerScreenProps<'SiteLookup'>) {
  const { id, name, next } = route.params;
  const t = useText();
  const navigation = useServerNavigation();
  const query = usePanelQuery(siteQuery({ id, name }));
  const { data: site } = query;

  useEffect(() => {
    if (site) navigation.replace(site.projectType ? 'SiteDetail' : next, { site });
  }, [site, next, navigation]);

  const content = () =>
    site ? <Skeleton /> : <EmptyState icon="web-off" title={t('servers.found.siteGone')} />;

  return (
    <Screen title={readableName(name)}>
      <Loaded query={query}>{content}</Loaded>
    </Screen>
  );
}
