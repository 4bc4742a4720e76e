import { firstReads } from '../state/firstReads';

export const tabs = [
  { name: 'OverviewTab', label: 'navigation.overview', icon: 'gauge' },
  { name: 'SitesTab', label: 'navigation.sites', icon: 'web', reads: firstReads.Sites },
  { name: 'FilesTab', label: 'navigation.files', icon: 'folder-outline', reads: firstReads.Files },
  { name: 'TerminalTab', label: 'navigation.terminal', icon: 'console' },
  { name: 'MoreTab', label: 'navigation.more', icon: 'dots-horizontal' },
] as const;

/** The screens that need the tab bar's room. */
export const withoutTabs = ['Editor'];
