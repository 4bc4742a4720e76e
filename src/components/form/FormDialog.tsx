import { useText } from '../../locales/useText';
import { Button } from '../Button';
import { Dialog, type DialogProps } from '../Dialog';
import { submitButtonOf, type FormProps } from './form';
import { FormBody } from './FormBody';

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
      showsEnd={form.rootError !== undefined}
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
      <FormBody form={form} rows={1}>
        {children}
      </FormBody>
    </Dialog>
  );
}
