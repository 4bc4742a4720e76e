import { NODE } from '../../panel/sites/nodeProjects';
import { STATIC, type Site } from '../../panel/sites/sites';
import { applicationsQuery } from '../../state/applications/queries';
import { stoppedServiceOf } from '../../state/sites/causes';
import { nodeProjectsQuery, proxiedSitesQuery } from '../../state/sites/queries';
import { usePanelQuery } from '../panel/usePanelQuery';

export interface SiteState {
  /** `unchecked`: the panel has it switched on, and nothing is known yet of what serves it. */
  status: 'running' | 'unchecked' | 'down' | 'stopped' | undefined;
  stoppedService?: string;
  isProxied?: boolean;
}

/** What the panel's site list leaves out. It is read once the rows are in, so that it never delays them. */
export function useSiteStates(sites: Site[] = []) {
  const needs = (isNeeded: (site: Site) => boolean) => ({ enabled: sites.some(isNeeded) });
  const applications = usePanelQuery(
    applicationsQuery,
    needs(({ status }) => status === 'running'),
  );
  const proxied = usePanelQuery(
    proxiedSitesQuery,
    needs(({ phpVersion }) => phpVersion === STATIC),
  );
  const nodeProjects = usePanelQuery(
    nodeProjectsQuery,
    needs(({ projectType }) => projectType === NODE),
  );

  function stateOf(site: Site): SiteState {
    // A project's listed status is not its program's.
    if (site.projectType !== null) {
      const project =
        site.projectType === NODE ? nodeProjects.data?.find(({ name }) => name === site.name) : undefined;
      return { status: project?.status };
    }
    const isProxied = proxied.data?.includes(site.name);
    if (site.status === 'stopped') return { status: 'stopped', isProxied };
    if (!applications.data || applications.error) return { status: 'unchecked', isProxied };
    const stoppedService = stoppedServiceOf(site, applications.data)?.name;
    return { status: stoppedService ? 'down' : 'running', stoppedService, isProxied };
  }

  const inUse = [applications, proxied, nodeProjects].filter(({ isEnabled }) => isEnabled);
  return { stateOf, refetch: () => Promise.all(inUse.map((query) => query.refetch())) };
}
