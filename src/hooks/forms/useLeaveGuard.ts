import { CommonActions, useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialog } from '../../components/DialogHost';
import { t } from '../../locales';
import { useConfirm } from '../app/useConfirm';
import type { Submission } from './useSubmission';

/**
 * Every way out of a screen or dialog that takes input. Each stops what has not been sent. Back, a tap
 * outside and a switch of server then ask before unsaved input is lost.
 */
export function useLeaveGuard(hasUnsaved: boolean, submission: Submission, onDiscard?: () => void) {
  const navigation = useNavigation();
  const route = useRoute();
  const dialog = useDialog();
  const confirm = useConfirm();
  const isClosing = useRef(false);

  async function askThen(leave: () => void) {
    // Aborting comes first, so that "has not been saved" stays true while the question is up.
    const goesOn = submission.abort();
    if (hasUnsaved && !goesOn && !isClosing.current) {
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
    leave();
  }

  usePreventRemove(
    hasUnsaved || submission.isSubmitting,
    ({ data }) => void askThen(() => navigation.dispatch(data.action)),
  );

  function close() {
    isClosing.current = true;
    submission.abort();
    if (dialog.isInDialog) return dialog.close();
    // With a source and a target, this screen goes even when another is in front.
    navigation.dispatch({ ...CommonActions.goBack(), source: route.key, target: navigation.getState()?.key });
  }

  return { close, dismiss: () => void askThen(close) };
}
