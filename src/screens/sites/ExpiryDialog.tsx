import { Controller } from 'react-hook-form';

import { DateField } from '../../components/form/DateField';
import { FormDialog } from '../../components/form/FormDialog';
import { SwitchRow } from '../../components/form/SwitchRow';
import { useEditForm } from '../../hooks/forms/useEditForm';
import type { Site } from '../../panel/sites/sites';
import { expiryEdit } from '../../state/sites/edits';
import { useText } from '../../locales/useText';
import { dayInAYear } from '../../utils/calendarDays';

export function ExpiryDialog({ site }: { site: Site }) {
  const t = useText();
  const form = useEditForm(expiryEdit(site));

  return (
    <FormDialog title={t('sites.expiry.title')} form={form} action={t('common.save')}>
      <Controller
        control={form.control}
        name="day"
        render={({ field: { value: day, onChange } }) => (
          <>
            <SwitchRow
              label={t('sites.expiry.never')}
              value={day === null}
              onChange={(isNever) => onChange(isNever ? null : (form.current?.expiry ?? dayInAYear()))}
            />
            {day !== null && (
              <DateField
                label={t('sites.expiry.lastDay')}
                hint={t('sites.expiry.hint')}
                value={day}
                onChange={onChange}
              />
            )}
          </>
        )}
      />
    </FormDialog>
  );
}
