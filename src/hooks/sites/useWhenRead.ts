import { useNavigation } from '@react-navigation/native';

import { useRuntime } from '../app/useRuntime';
import { useToast } from '../app/useToast';
import { singleRead, type PanelQuery } from '../../state/queries';
import { usePanelGetter, useServer } from '../panel/useServer';

/** For a tap that needs a read which may not be in yet. Nothing follows if the screen was left meanwhile. */
export function useWhenRead() {
  const { queries } = useRuntime();
  const { id } = useServer();
  const getPanel = usePanelGetter();
  const navigation = useNavigation();
  const toast = useToast();

  return <Data>(query: PanelQuery<Data>, proceed: (data: Data) => unknown) =>
    queries
      .ensureQueryData({ ...singleRead(id, getPanel, query), networkMode: 'always' })
      .then((data) => navigation.isFocused() && proceed(data))
      .catch(toast.failure);
}
