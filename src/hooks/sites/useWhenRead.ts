import { useNavigation } from '@react-navigation/native';
import { CancelledError } from '@tanstack/react-query';

import { useRuntime } from '../app/useRuntime';
import { useToast } from '../app/useToast';
import { t } from '../../locales';
import { singleRead, type PanelQuery } from '../../state/queries';
import { usePanelGetter, useServer } from '../panel/useServer';

/** For a tap that needs a read which may not be in yet. Nothing follows if the screen was left meanwhile. */
export function useWhenRead() {
  const { queries, toasts } = useRuntime();
  const { id } = useServer();
  const getPanel = usePanelGetter();
  const navigation = useNavigation();
  const toast = useToast();

  return async <Data>(query: PanelQuery<Data>, proceed: (data: Data) => unknown) => {
    const read = singleRead(id, getPanel, query);
    const state = queries.getQueryState(read.queryKey);
    // Joining a read that waits for the connection would leave the tap unanswered.
    if (state?.fetchStatus === 'paused' && state.data === undefined) {
      toasts.show({ text: t('errors.no-access'), isError: true });
      return;
    }
    try {
      const data = await queries.ensureQueryData({ ...read, networkMode: 'always' });
      if (navigation.isFocused()) await proceed(data);
    } catch (error) {
      if (!(error instanceof CancelledError)) toast.failure(error);
    }
  };
}
