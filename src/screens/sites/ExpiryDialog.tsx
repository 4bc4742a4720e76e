import { useController } from 'react-hook-form';
import { z } from 'zod';

import { DateField } from '../../components/form/DateField';
import { FormDialog } from '../../components/form/FormDialog';
import { SwitchRow } from '../../components/form/SwitchRow';
import { useChangeForm } from '../../hooks/forms/useChangeForm';
import type { Site } from '../../panel/sites/sites';
import { expiryChange } from '../../state/sites/settingChanges';
import { useText } from '../../locales/useText';
import { expiryRule } from '../../panel/sites/rules';
import { dayInAYear } from '../../utils/calendarDays';

const rule = z.object({ day: expiryRule });

export function ExpiryDialog({ site }: { site: Site }) {
  const t = useText();
  const form = useChangeForm({
    rule,
    defaults: { day: site.expiry },
    change: ({ day }) => expiryChange(site, day),
  });
  const { value: day, onChange } = useController({ control: form.control, name: 'day' }).field;

  return (
    <FormDialog title={t('sites.expiry.title')} form={form} action={t('common.save')}>
      <SwitchRow
        label={t('sites.expiry.never')}
        value={day === null}
        onChange={(isNever) => onChange(isNever ? null : (site.expiry ?? dayInAYear()))}
      />
      {day !== null && (
        <DateField
          label={t('sites.expiry.lastDay')}
          hint={t('sites.expiry.hint')}
          value={day}
          onChange={onChange}
        />
      )}
    </FormDialog>
  );
}
