import type { Control, FieldPath } from 'react-hook-form';

import { useText } from '../../locales/useText';
import { FormField } from './FormField';

interface Props<Values extends { typed: string }, Output> {
  control: Control<Values, unknown, Output>;
  /** What has to be typed. Compare with `isTypedName`. */
  name: string;
  hint?: string;
  autoFocus?: boolean;
}

export function TypedNameField<Values extends { typed: string }, Output>({
  name,
  ...field
}: Props<Values, Output>) {
  const t = useText();
  return (
    <FormField
      {...field}
      name={'typed' as FieldPath<Values>}
      label={t('common.typeToConfirm', { name })}
      mono
    />
  );
}
