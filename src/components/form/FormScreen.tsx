import { ActionScreen, type ActionScreenProps } from '../screen/ActionScreen';
import { submitButtonOf, type FormProps } from './form';
import { FormBody } from './FormBody';

/** A long form, which fills the screen. */
export function FormScreen({
  form,
  action,
  destructive,
  disabled,
  children,
  ...screen
}: FormProps & Omit<ActionScreenProps, 'button'>) {
  return (
    <ActionScreen {...screen} button={submitButtonOf({ form, action, destructive, disabled })}>
      <FormBody form={form} rows={4}>
        {children}
      </FormBody>
    </ActionScreen>
  );
}
