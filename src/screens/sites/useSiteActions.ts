import { Linking } from 'react-native';

import type { MenuAction } from '../../components/OverflowMenu';
import { useStartChange } from '../../hooks/panel/useChanges';
import { domainsQuery } from '../../state/sites/queries';
import { siteStart, siteStop } from '../../state/sites/settingChanges';
import { useWhenRead } from '../../hooks/sites/useWhenRead';
import { useText } from '../../locales/useText';
import type { Domain } from '../../panel/sites/domainNames';
import { addressOf } from '../../panel/sites/domains';
import { isWildcard } from '../../panel/sites/rules';
import type { Site } from '../../panel/sites/sites';
import { useOpenTerminal, useServerNavigation } from '../routes';

export type SiteActions = ReturnType<typeof useSiteActions>;

/** What can be done with a site from its row, its own screen or one of its domains. */
export function useSiteActions() {
  const t = useText();
  const navigation = useServerNavigation();
  const start = useStartChange();
  const openTerminal = useOpenTerminal();
  const whenRead = useWhenRead();

  function visit(site: Site, domains: Domain[]) {
    const domain = domains.find((candidate) => !isWildcard(candidate));
    if (!domain) throw new Error(t('sites.onlyWildcards'));
    return Linking.openURL(addressOf(site, domain));
  }

  return {
    startOrStop: (site: Site): MenuAction =>
      site.status === 'running'
        ? { label: t('sites.stop.action'), icon: 'stop', writes: true, onPress: () => start(siteStop(site)) }
        : {
            label: t('sites.start.action'),
            icon: 'play',
            writes: true,
            onPress: () => start(siteStart(site)),
          },
    files: ({ path }: Site): MenuAction => ({
      label: t('navigation.files'),
      icon: 'folder-outline',
      onPress: () => navigation.navigate('Files', { path }),
    }),
    logs: ({ name }: Site): MenuAction => ({
      label: t('more.Logs.title'),
      icon: 'text-box-outline',
      onPress: () => navigation.navigate('Logs', { siteName: name }),
    }),
    terminal: ({ path }: Site): MenuAction => ({
      label: t('files.openTerminal'),
      icon: 'console',
      onPress: () => openTerminal(path),
    }),
    browser: (site: Site, domain?: Domain): MenuAction => ({
      label: t('sites.openBrowser'),
      icon: 'open-in-new',
      onPress: () => whenRead(domainsQuery(site), (all) => visit(site, domain ? [domain] : all)),
    }),
  };
}
