import { memo, useState } from 'react';

import { EmptyState } from '../../components/list/EmptyState';
import { Loaded } from '../../components/list/Loaded';
import { Screen } from '../../components/screen/Screen';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import { readableName } from '../../panel/sites/domainNames';
import type { Site } from '../../panel/sites/sites';
import { siteQuery } from '../../state/sites/queries';
import { SiteBackupsScreen } from '../backups/SiteBackupsScreen';
import type { ServerScreenProps } from '../routes';
import { SiteDetailScreen } from '../sites/SiteDetailScreen';

type Props = ServerScreenProps<'SiteLookup'>;

const FoundSite = memo(function FoundSite({ route: { key, params }, site }: Props & { site: Site }) {
  return params.next === 'SiteBackups' && !site.projectType ? (
    <SiteBackupsScreen route={{ key, name: 'SiteBackups', params: { site } }} />
  ) : (
    <SiteDetailScreen route={{ key, name: 'SiteDetail', params: { site } }} />
  );
});

/** Alerts and search keep only a site's name, and its screens need its whole row. */
export function SiteLookupScreen({ route }: Props) {
  const { id, name } = route.params;
  const t = useText();
  const query = usePanelQuery(siteQuery({ id, name }));
  // Kept, so that the site's own screen stays when the site is deleted on it.
  const [site, setSite] = useState<Site>();
  if (query.data && !site) setSite(query.data);

  if (site) return <FoundSite route={route} site={site} />;
  return (
    <Screen title={readableName(name)}>
      <Loaded query={query}>{() => <EmptyState icon="web-off" title={t('servers.found.siteGone')} />}</Loaded>
    </Screen>
  );
}
