import { useState } from 'react';

import { useHardwareBack } from '../../components/screen/useHardwareBack';
import { firstFileReads } from '../../state/files/queries';
import { useFetchAhead } from '../../hooks/panel/useFetchAhead';
import { parentOf, SITES_FOLDER } from '../../panel/files/paths';
import { pathRule } from '../../panel/files/rules';
import { byName } from '../../panel/files/sorting';
import type { ServerScreenProps } from '../routes';
import { FolderScreen } from './FolderScreen';

/** A component ahead of the folder's, because the last to listen hears Back first: a search or a selection. */
function HardwareBack({ onBack }: { onBack: () => void }) {
  useHardwareBack(onBack);
  return null;
}

/** Back goes up a folder until it reaches the one where browsing began, and then leaves. */
function Browser({ start }: { start: string }) {
  const [path, setPath] = useState(start);
  const [order, setOrder] = useState(byName);
  const fetchAhead = useFetchAhead();
  const openFolder = (next: string) => fetchAhead.thenOpen(firstFileReads(next), () => setPath(next));

  return (
    <>
      {path !== start && path !== '/' && <HardwareBack onBack={() => openFolder(parentOf(path))} />}
      <FolderScreen path={path} order={order} onSort={setOrder} openFolder={openFolder} />
    </>
  );
}

export function FilesScreen({ route }: ServerScreenProps<'Files'>) {
  const given = route.params?.path ?? SITES_FOLDER;
  const start = pathRule.safeParse(given).data ?? given;
  return <Browser key={start} start={start} />;
}
