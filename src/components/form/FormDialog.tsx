import { useText } from '../../locales/useText';
import { Button, type ButtonProps } from '../Button';
import { Dialog, type DialogProps } from '../Dialog';
import { Notice } from '../Notice';

interface Props extends Omit<DialogProps, 'buttons'> {
  submit: ButtonProps;
  /** Why the last attempt failed. The dialog stays open, with what was typed. */
  failure?: string;
}

/** A short form. A stray tap outside does not close it, as that would lose what was typed. */
export function FormDialog({ submit, failure, children, ...dialog }: Props) {
  const t = useText();
  return (
    <Dialog
      {...dialog}
      holdsInput
      buttons={
        <>
          <Button variant="text" label={t('common.cancel')} onPress={dialog.onDismiss} />
          <Button {...submit} />
        </>
      }
    >
      {children}
      {failure !== undefined && <Notice tone="bad" text={failure} />}
    </Dialog>
  );
}
