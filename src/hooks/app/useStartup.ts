import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { t } from '../../locales';
import type { Runtime } from '../../runtime/runtime';
import { monoFont } from '../../styles/tokens';

/** True once fonts and saved data are in. The servers are asked for their status without waiting for that. */
export function useStartup({ loaded, commands, connections, status, toasts }: Runtime) {
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    const fonts = loadAsync({
      ...MaterialCommunityIcons.font,
      [monoFont.regular]: SpaceMono_400Regular,
      [monoFont.bold]: SpaceMono_700Bold,
    });
    const data = loaded.then(
      () => {
        connections.doubtAll();
        void status.refreshAll('automatic');
        // After a failure the plain copies stay, and the next launch tries again.
        commands.encryptPlainCopies().catch(() => undefined);
      },
      () => toasts.show({ text: t('errors.storage'), isError: true }),
    );
    void Promise.allSettled([fonts, data]).then(() => setReady(true));
  }, [loaded, commands, connections, status, toasts]);

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  return isReady;
}
