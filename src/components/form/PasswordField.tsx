import { useController, type FieldValues } from 'react-hook-form';

import { useText } from '../../locales/useText';
import { FormField, type FormFieldProps } from './FormField';

interface Props<Values extends FieldValues, Output> extends Omit<FormFieldProps<Values, Output>, 'label'> {
  label?: string;
  generate: () => string;
}

/** For choosing a new password. It is not masked, since a slip in it would go unseen until a login fails. */
export function PasswordField<Values extends FieldValues, Output>({
  label,
  generate,
  ...field
}: Props<Values, Output>) {
  const t = useText();
  const { onChange } = useController({ control: field.control, name: field.name }).field;
  return (
    <FormField
      mono
      // Keeps Android's keyboard from learning it.
      keyboardType="visible-password"
      {...field}
      label={label ?? t('common.password')}
      button={{
        icon: 'dice-multiple-outline',
        label: t('common.generate'),
        onPress: () => onChange(generate()),
      }}
    />
  );
}
