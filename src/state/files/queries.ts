import type { Panel } from '../../panel/client/panel';
import { findFolder } from '../../panel/files/listing';
import { SITES_FOLDER } from '../../panel/files/paths';
import { readBin } from '../../panel/files/recycleBin';
import type { AnyQuery } from '../queries';
import { queryKeys } from '../queryKeys';

/** Its data is null where there is no such folder. */
export const folderQuery = (path: string, search = '') => ({
  key: [...queryKeys.files, 'folder', path, search],
  read: (panel: Panel) => findFolder(panel, path, search),
});

export const binQuery = { key: [...queryKeys.files, 'bin'], read: readBin };

export const firstFileReads = (path = SITES_FOLDER): AnyQuery[] => [folderQuery(path)];
