import { ActionScreen, type ActionScreenProps } from '../screen/ActionScreen';
import { useNextFrame } from '../useNextFrame';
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
  // The read of its values leaves first, and it is built while that is on the wire.
  if (!useNextFrame(true, !form.opening)) return null;
  return (
    <ActionScreen {...screen} button={submitButtonOf({ form, action, destructive, disabled })}>
      <FormBody form={form} rows={4}>
        {children}
      </FormBody>
    </ActionScreen>
  );
}
