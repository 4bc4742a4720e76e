import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { firstReads } from '../../state/firstReads';
import { useFetchAhead } from '../../hooks/panel/useFetchAhead';
import { clockQuery } from '../../hooks/panel/useServerClock';
import { useServerNavigation } from '../routes';

/** A few frames, in which the gauges are drawn undisturbed. */
const HEAD_START_MS = 50;

/** Fetches what the other tabs open with, and builds the two that are slow to build. */
export function useTabsAhead(isDue: boolean) {
  const navigation = useServerNavigation();
  const { inBackground } = useFetchAhead();

  useEffect(() => {
    if (!isDue) return;
    const timer = setTimeout(() => {
      [...firstReads.Sites(), ...firstReads.Files(), clockQuery].forEach(inBackground);
      for (const tab of ['SitesTab', 'FilesTab']) navigation.dispatch(CommonActions.preload(tab));
    }, HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [isDue, inBackground, navigation]);
}
