import { setStringAsync } from 'expo-clipboard';
import { useEffect } from 'react';

import { useText } from '../locales/useText';
import { Button, type ButtonProps } from './Button';
import { useToggle } from './useToggle';

interface Props extends Partial<Pick<ButtonProps, 'label' | 'spokenLabel' | 'variant' | 'icon'>> {
  text: string;
}

export function CopyButton({ text, label, variant = 'text', ...button }: Props) {
  const t = useText();
  const copied = useToggle();

  useEffect(() => {
    if (!copied.isOn) return;
    const timer = setTimeout(copied.turnOff, 2000);
    return () => clearTimeout(timer);
  }, [copied]);

  return (
    <Button
      {...button}
      variant={variant}
      label={copied.isOn ? t('common.copied') : (label ?? t('common.copy'))}
      onPress={() => void setStringAsync(text).then((isCopied) => isCopied && copied.turnOn())}
    />
  );
}
