import type { ComponentProps } from 'react';

import { useText } from '../locales/useText';
import { Button } from './Button';
import { Notice } from './Notice';

interface Props extends Omit<ComponentProps<typeof Notice>, 'children'> {
  onRetry: () => void;
}

/** For a part of a screen that could not be read. */
export function RetryNotice({ onRetry, ...notice }: Props) {
  const t = useText();
  return (
    <Notice {...notice}>
      <Button variant="text" label={t('common.retry')} onPress={onRetry} />
    </Notice>
  );
}
