import { useText } from '../../locales/useText';
import { Button } from '../Button';
import { Dialog, type DialogProps } from '../Dialog';
import { Notice } from '../Notice';
import { submitButtonOf, type FormProps } from './form';

/** A short form. Android's Back and a tap outside may be slips, so they ask before they discard. */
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
      onDismiss={form.dismiss}
      buttons={
        <>
          <Button
            variant="text"
            label={t(form.isSent ? 'common.close' : 'common.cancel')}
            onPress={form.close}
          />
          <Button {...submitButtonOf(props)} />
        </>
      }
    >
      {children}
      {form.rootError !== undefined && <Notice tone="bad" text={form.rootError} />}
    </Dialog>
  );
}
