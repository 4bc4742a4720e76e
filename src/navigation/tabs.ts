export const tabs = [
  { name: 'OverviewTab', label: 'navigation.overview', icon: 'gauge' },
  { name: 'SitesTab', label: 'navigation.sites', icon: 'web' },
  { name: 'FilesTab', label: 'navigation.files', icon: 'folder-outline' },
  { name: 'TerminalTab', label: 'navigation.terminal', icon: 'console' },
  { name: 'MoreTab', label: 'navigation.more', icon: 'dots-horizontal' },
] as const;
