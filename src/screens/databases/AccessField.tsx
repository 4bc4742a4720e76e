import { useWatch, type FieldValues } from 'react-hook-form';

import { FormField, type FormFieldProps } from '../../components/form/FormField';
import { Notice } from '../../components/Notice';
import { useText } from '../../locales/useText';
import { tidy } from '../../panel/client/rules';
import { hostsIn, isOpenToAll } from '../../panel/databases/rules';

export function AccessField<Values extends FieldValues, Output>(
  field: Omit<FormFieldProps<Values, Output>, 'label'>,
) {
  const t = useText();
  const typed: string = useWatch({ control: field.control, name: field.name });
  return (
    <>
      <FormField {...field} mono label={t('databases.access.label')} hint={t('databases.access.hint')} />
      {hostsIn(tidy(typed)).some(isOpenToAll) && (
        <Notice tone="warning" text={t('databases.access.openToAll')} />
      )}
    </>
  );
}
