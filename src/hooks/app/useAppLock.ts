import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { t } from '../../locales';
import { useRuntime, useServices } from './useRuntime';
import { useSaveSettings, useSetting } from './useSettings';
import { useToast } from './useToast';

export function useAppLock() {
  const device = useServices().unlock;
  const isOn = useSetting('appLock');
  const lock = useRuntime().isLocked;
  const isLocked = useStore(lock);
  const prompt = useRef<'due' | 'showing' | 'answered'>(isOn ? 'due' : 'answered');

  async function unlock() {
    prompt.current = 'showing';
    try {
      // Removing the phone's passcode takes that passcode, and must not shut its owner out of the app.
      if (!(await device.isAvailable()) || (await device.authenticate(t('settings.lock.prompt'))))
        lock.setState(false);
    } finally {
      prompt.current = 'answered';
    }
  }

  const follow = useEffectEvent((isForeground: boolean) => {
    // Android's passcode screen itself sends the app to the background.
    if (!isOn || prompt.current === 'showing') return;
    if (!isForeground) {
      void KeyboardController.dismiss();
      prompt.current = 'due';
      lock.setState(true);
    } else if (prompt.current === 'due') void unlock();
  });

  useEffect(() => {
    queueMicrotask(() => follow(true));
    return focusManager.subscribe((isForeground) => follow(isForeground));
  }, []);

  useEffect(() => void device.hideFromTaskSwitcher(isOn), [device, isOn]);

  return { isLocked, unlock };
}

/** Switching the lock either way takes the same proof as opening it. */
export function useAppLockSwitch() {
  const device = useServices().unlock;
  const save = useSaveSettings();
  const toast = useToast();
  return async (appLock: boolean) => {
    const isAvailable = await device.isAvailable();
    if (appLock && !isAvailable) return toast.show(t('settings.lock.unavailable'));
    if (!isAvailable || (await device.authenticate(t('settings.lock.prompt')))) await save({ appLock });
  };
}
