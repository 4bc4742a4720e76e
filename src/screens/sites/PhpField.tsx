import { useController, type FieldValues } from 'react-hook-form';

import type { FormFieldProps } from '../../components/form/FormField';
import { SelectField } from '../../components/form/SelectField';
import type { Loadable } from '../../components/list/loadable';
import { RetryNotice } from '../../components/RetryNotice';
import { useText } from '../../locales/useText';
import { phpName } from '../../panel/sites/php';
import { errorMessage } from '../../utils/errorMessage';

interface Props {
  versions: Loadable<string[]>;
  hint?: string;
}

export function PhpField<Values extends FieldValues, Output>({
  versions,
  hint,
  ...binding
}: Props & Pick<FormFieldProps<Values, Output>, 'control' | 'name'>) {
  const t = useText();
  const { field, fieldState } = useController(binding);

  if (versions.error && !versions.data) {
    return (
      <RetryNotice
        tone="bad"
        text={`${t('sites.php.unlisted')}\n${errorMessage(versions.error)}`}
        onRetry={versions.refetch}
      />
    );
  }
  return (
    <SelectField
      label={t('sites.php.title')}
      choices={(versions.data ?? []).map((value) => ({ value, label: phpName(value) }))}
      value={field.value}
      onChange={field.onChange}
      hint={hint}
      error={fieldState.error?.message}
    />
  );
}
