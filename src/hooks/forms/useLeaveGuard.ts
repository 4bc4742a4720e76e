import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { t } from '../../locales';
import { useConfirm } from '../app/useConfirm';

/**
 * Asks before unsaved input is lost, by Back or by a switch of server. Call what it returns once the input
 * is saved, just before navigating away.
 */
export function useLeaveGuard(hasUnsaved: boolean, onDiscard?: () => void) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsaved, async ({ data }) => {
    if (!isSaved.current) {
      const agreed = await confirm({
        title: t('common.unsavedTitle'),
        message: t('common.unsavedMessage'),
        action: t('common.discard'),
        decline: t('common.keepEditing'),
        destructive: true,
      });
      if (!agreed) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isSaved.current = true;
  };
}
