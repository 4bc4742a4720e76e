import type { Panel } from '../../panel/client/panel';
import { inspectZip } from '../../panel/files/archives';
import { findFolder } from '../../panel/files/listing';
import { SITES_FOLDER } from '../../panel/files/paths';
import { readBin } from '../../panel/files/recycleBin';
import { searchFiles, type Search, type SearchResult } from '../../panel/files/search';
import type { AnyQuery, PanelQuery } from '../queries';
import { queryKeys } from '../queryKeys';

export const foldersKey = [...queryKeys.files, 'folder'];
export const binKey = [...queryKeys.files, 'bin'];

/** Its data is null where there is no such folder. */
export const folderQuery = (path: string, search = '') => ({
  key: [...foldersKey, path, search],
  read: (panel: Panel) => findFolder(panel, path, search),
});

export const binQuery = (search = '') => ({
  key: [...binKey, search],
  read: (panel: Panel) => readBin(panel, search),
});

export const searchQuery = (search: Search): PanelQuery<SearchResult> => ({
  key: [...queryKeys.files, 'search', search],
  read: (panel, { signal }) => searchFiles(panel, search, signal),
});

export const zipQuery = (path: string) => ({
  key: [...queryKeys.files, 'zip', path],
  read: (panel: Panel) => inspectZip(panel, path),
});

export const firstFileReads = (path = SITES_FOLDER): AnyQuery[] => [folderQuery(path)];
