import { ActionScreen, type ActionScreenProps } from '../screen/ActionScreen';
import { submitButtonOf, type FormProps } from './form';

/** A long form, which fills the screen. */
export function FormScreen({
  form,
  action,
  destructive,
  disabled,
  ...screen
}: FormProps & Omit<ActionScreenProps, 'button'>) {
  return <ActionScreen {...screen} button={submitButtonOf({ form, action, destructive, disabled })} />;
}
