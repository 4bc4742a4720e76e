import { useEffect } from 'react';

import { EmptyState } from '../../components/list/EmptyState';
import { Loaded } from '../../components/list/Loaded';
import { Skeleton } from '../../components/list/Skeleton';
import { Screen } from '../../components/screen/Screen';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useServer } from '../../hooks/panel/useServer';
import { useWebPanel } from '../../hooks/servers/useWebPanel';
import { useText } from '../../locales/useText';
import { readableName } from '../../panel/sites/domainNames';
import { NODE } from '../../panel/sites/nodeProjects';
import { siteQuery } from '../../state/sites/queries';
import { useServerNavigation, type ServerScreenProps } from '../routes';

/** Alerts and search keep only a site's name, and its screens need its whole row. */
export function SiteLookupScreen({ route }: ServerScreenProps<'SiteLookup'>) {
  const { id, name, next } = route.params;
  const t = useText();
  const navigation = useServerNavigation();
  const webPanel = useWebPanel(useServer());
  const query = usePanelQuery(siteQuery({ id, name }));
  const { data: site } = query;
  // Of the projects, only Node's have a screen.
  const otherProject = site?.projectType !== NODE && site?.projectType;

  useEffect(() => {
    if (site && !otherProject) navigation.replace(site.projectType ? 'NodeProject' : next, { site });
  }, [site, otherProject, next, navigation]);

  function content() {
    if (otherProject)
      return (
        <EmptyState
          icon="web"
          title={t('sites.project', { type: otherProject })}
          action={{ label: t('servers.webPanel.open'), variant: 'outlined', onPress: webPanel.open }}
        />
      );
    return site ? <Skeleton /> : <EmptyState icon="web-off" title={t('servers.found.siteGone')} />;
  }

  return (
    <Screen title={readableName(name)}>
      <Loaded query={query}>{content}</Loaded>
    </Screen>
  );
}
