import { useMemo } from 'react';

import { siteMatcher } from '../../panel/sites/search';
import { usePanelPages } from '../panel/usePanelPages';
import { usePanelQuery } from '../panel/usePanelQuery';
import { hiddenProjectsQuery, sitePagesQuery } from '../../state/sites/queries';

const PROJECTS_FRESH_MS = 5 * 60_000;

/** The panel's pages of sites. The slow list of other projects is read only once the last page is in. */
export function useSiteList(search: string) {
  const pages = usePanelPages(sitePagesQuery(search));
  const isAtEnd = pages.data !== undefined && !pages.nextPage;
  const hidden = usePanelQuery(hiddenProjectsQuery, { enabled: isAtEnd, staleTime: PROJECTS_FRESH_MS });

  const projects = useMemo(() => {
    const isSought = siteMatcher(search);
    const known = (isAtEnd && hidden.data) || [];
    return known.filter((project) => isSought(project));
  }, [isAtEnd, hidden.data, search]);
  const data = useMemo(() => pages.data && [...pages.data, ...projects], [pages.data, projects]);

  return {
    ...pages,
    data,
    total: pages.total === undefined ? undefined : pages.total + projects.length,
    error: pages.error ?? hidden.error,
    async refetch() {
      await pages.refetch();
      if (isAtEnd) void hidden.refetch();
    },
  };
}
