import { useState } from 'react';

import { searchQuery } from '../../state/files/queries';
import { usePanelQuery } from '../panel/usePanelQuery';

/** A search is heavy on the server, so coming back from a hit does not repeat it. */
const FRESH_MS = 5 * 60_000;

/** The search of subfolders or contents, which runs on the server once its scope has one of them. */
export function useFileSearch(folder: string, text: string) {
  const [scope, setScope] = useState({ inSubfolders: false, inContents: false });
  const isOn = text !== '' && (scope.inSubfolders || scope.inContents);
  const query = usePanelQuery(searchQuery({ folder, text, ...scope }), {
    enabled: isOn,
    staleTime: FRESH_MS,
    gcTime: FRESH_MS,
  });
  return { isOn, text, query, scope, setScope };
}

export type FileSearch = ReturnType<typeof useFileSearch>;
