import type { ReactNode } from 'react';

import { useText } from '../locales/useText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { useDialog } from './DialogHost';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  /** What the server has now. */
  children: ReactNode;
  onOverwrite: () => void;
  onReload: () => void;
}

/** Asks what to do with an edit of something that has changed on the server meanwhile. */
export function ConflictDialog({ title, message, children, onOverwrite, onReload }: Props) {
  const t = useText();
  const { close, closing } = useDialog();
  return (
    <Dialog
      title={title}
      buttons={
        <>
          <Button variant="text" label={t('common.cancel')} onPress={close} />
          <Button variant="outlined" label={t('conflict.reload')} onPress={closing(onReload)} />
          <Button destructive writes label={t('conflict.overwrite')} onPress={closing(onOverwrite)} />
        </>
      }
    >
      <Text>{message}</Text>
      {children}
    </Dialog>
  );
}
