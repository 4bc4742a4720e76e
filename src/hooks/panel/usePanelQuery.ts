import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { useIsInFront } from '../../components/screen/InFront';
import { singleRead, type PanelQuery } from '../../state/queries';
import { usePanelGetter, useServer } from './useServer';

/** Give `gcTime: 0` to a read that holds a password or a file's text, so that it goes with its screen. */
type Options<Data> = Pick<
  UseQueryOptions<Data, Error, Data, unknown[]>,
  | 'enabled'
  | 'gcTime'
  | 'staleTime'
  | 'refetchInterval'
  | 'initialData'
  | 'initialDataUpdatedAt'
  | 'placeholderData'
  | 'structuralSharing'
>;

/** Reads from this screen's server: again whenever the screen comes to the front, and never while hidden. */
export function usePanelQuery<Data>(query: PanelQuery<Data>, options?: Options<Data>) {
  const read = singleRead(useServer().id, usePanelGetter(), query);
  return useQuery({ ...read, subscribed: useIsInFront(), ...options });
}
