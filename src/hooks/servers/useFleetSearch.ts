import { useMemo } from 'react';

import { searchFleet } from '../../state/servers/fleetSearch';
import { readingRecords } from '../../storage/readings';
import { useStored } from '../app/useRecords';
import { useServers } from './useServers';

export function useFleetSearch(search: string) {
  const servers = useServers();
  const sites = useStored(readingRecords.sites, (all) => all);
  const databases = useStored(readingRecords.databases, (all) => all);
  return useMemo(() => searchFleet(search, servers, sites, databases), [search, servers, sites, databases]);
}
