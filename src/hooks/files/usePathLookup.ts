import { useMutation } from '@tanstack/react-query';

import { statPath } from '../../panel/files/listing';
import { usePanelGetter } from '../panel/useServer';

/** Asks what is at a typed path. A mutation, so that an answer that comes after its dialog closed is dropped. */
export function usePathLookup() {
  const getPanel = usePanelGetter();
  return useMutation({ mutationFn: (path: string) => statPath(getPanel(), path), networkMode: 'always' });
}
