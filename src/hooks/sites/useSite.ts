import type { Site } from '../../panel/sites/sites';
import { usePanelQuery } from '../panel/usePanelQuery';
import { siteQuery } from '../../state/sites/queries';

/** Starts from the row that was tapped, so that the screen opens at once. Null once the site is gone. */
export const useSite = (row: Site) => usePanelQuery(siteQuery(row), { initialData: row });
