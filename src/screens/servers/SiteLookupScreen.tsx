import { useState } from 'react';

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

/** Alerts and search keep only a site's name, and its screens need its whole row. */
export function SiteLookupScreen({ route }: ServerScreenProps<'SiteLookup'>) {
  const { id, name, next } = route.params;
  const t = useText();
  const query = usePanelQuery(siteQuery({ id, name }));
  // Kept, so that the site's own screen stays when the site is deleted on it.
  const [site, setSite] = useState<Site>();
  if (query.data && !site) setSite(query.data);

  if (site) {
    const found = { key: route.key, params: { site } };
    if (next === 'SiteBackups' && !site.projectType)
      return <SiteBackupsScreen route={{ ...found, name: next }} />;
    return <SiteDetailScreen route={{ ...found, name: 'SiteDetail' }} />;
  }
  return (
    <Screen title={readableName(name)}>
      <Loaded query={query}>{() => <EmptyState icon="web-off" title={t('servers.found.siteGone')} />}</Loaded>
    </Screen>
  );
}
