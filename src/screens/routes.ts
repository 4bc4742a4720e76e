import {
  useNavigation,
  type CompositeNavigationProp,
  type NavigationProp,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { DatabaseRoutes } from './databases/routes';
import type { EditorRoutes } from './editor/routes';
import type { FileRoutes } from './files/routes';
import type { FtpRoutes } from './ftp/routes';
import type { LogRoutes } from './logs/routes';
import type { MonitoringRoutes } from './monitoring/routes';
import type { SiteRoutes } from './sites/routes';
import type { TaskRoutes } from './tasks/routes';
import type { TerminalRoutes } from './terminal/routes';

type SystemRoutes = {
  Overview: undefined;
  More: undefined;
  Firewall: undefined;
  Applications: undefined;
  ApplicationDetail: { id: string; name: string };
  ApplicationLog: { id: string; name: string };
  DiskUsage: { disk: string } | undefined;
  DiskReview: { disk: string; place: 'logs' | 'backups' };
  /** Reads a site that is known only by name, and then shows the `next` screen. */
  SiteLookup: { id: number; name: string; next: 'SiteDetail' | 'SiteBackups' };
  Processes: { sortBy: 'cpuPct' | 'memoryPct' } | undefined;
};

/** Every tab's stack knows all of these, so that Back always returns to where a link was followed. */
export type ServerRoutes = SystemRoutes &
  SiteRoutes &
  DatabaseRoutes &
  FileRoutes &
  EditorRoutes &
  TerminalRoutes &
  MonitoringRoutes &
  LogRoutes &
  TaskRoutes &
  FtpRoutes;

export type TabRoutes = Record<
  `${'Overview' | 'Sites' | 'Files' | 'Terminal' | 'More'}Tab`,
  NavigatorScreenParams<ServerRoutes> | undefined
>;

export type FleetRoutes = {
  ServerList: undefined;
  ServerForm: { serverId: string } | undefined;
  ConnectionHelp: undefined;
  Dashboard: { serverId: string };
};

/** A screen of a server, with its parameters. */
export type Destination = {
  [Name in keyof ServerRoutes]: { screen: Name; params: ServerRoutes[Name] };
}[keyof ServerRoutes];

type ServerNavigation = CompositeNavigationProp<StackNavigationProp<ServerRoutes>, NavigationProp<TabRoutes>>;

export interface ServerScreenProps<Name extends keyof ServerRoutes> {
  route: RouteProp<ServerRoutes, Name>;
}

export const useServerNavigation = () => useNavigation<ServerNavigation>();
export const useFleetNavigation = () => useNavigation<StackNavigationProp<FleetRoutes>>();

/** A server has one terminal, so this goes to its tab instead of stacking another. */
export function useOpenTerminal() {
  const navigation = useServerNavigation();
  return (folder: string) => navigation.navigate('TerminalTab', { screen: 'Terminal', params: { folder } });
}
