import { Linking } from 'react-native';

import type { MenuAction } from '../../components/OverflowMenu';
import { useStartChange } from '../../hooks/panel/useChanges';
import { nodeCommand } from '../../state/sites/changes';
import { domainsQuery } from '../../state/sites/queries';
import { statusChange } from '../../state/sites/settingChanges';
import { useWhenRead } from '../../hooks/sites/useWhenRead';
import { useText } from '../../locales/useText';
import type { Domain } from '../../panel/sites/domainNames';
import { addressOf } from '../../panel/sites/domains';
import { nodeCommands } from '../../panel/sites/nodeProjects';
import { isWildcard } from '../../panel/sites/rules';
import type { Site } from '../../panel/sites/sites';
import { useOpenTerminal, useServerNavigation } from '../routes';

const commandIcons = { start: 'play', restart: 'restart', stop: 'stop' } as const;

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
    startOrStop(site: Site): MenuAction {
      const isRunning = site.status === 'running';
      const command = isRunning ? 'stop' : 'start';
      return {
        label: t(`sites.${command}.action`),
        icon: commandIcons[command],
        writes: true,
        onPress: () => start(statusChange(site, isRunning ? 'stopped' : 'running')),
      };
    },
    ofNodeProject: (project: Site, status: Site['status']): MenuAction[] =>
      nodeCommands
        .filter((command) => (command === 'start') === (status === 'stopped'))
        .map((command) => ({
          label: t(`sites.node.${command}.action`),
          icon: commandIcons[command],
          writes: true,
          onPress: () => start(nodeCommand(project, command)),
        })),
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
