import { useText } from '../../locales/useText';
import { Button } from '../Button';
import { Dialog, type DialogProps } from '../Dialog';
import { Notice } from '../Notice';
import { submitButtonOf, type FormProps } from './form';

/** A short form. A stray tap outside does not close it, as that would lose what was typed. */
export function FormDialog({
  title,
  children,
  ...props
}: FormProps & Pick<DialogProps, 'title' | 'children'>) {
  const t = useText();
  const { form } = props;
  return (
    <Dialog
      title={title}
      holdsInput
      onDismiss={form.close}
      buttons={
        <>
          <Button variant="text" label={t('common.cancel')} onPress={form.close} />
          <Button {...submitButtonOf(props)} />
        </>
      }
    >
      {children}
      {form.rootError !== undefined && <Notice tone="bad" text={form.rootError} />}
    </Dialog>
  );
}
