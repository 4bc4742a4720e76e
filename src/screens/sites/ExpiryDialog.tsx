import { useController } from 'react-hook-form';
import { z } from 'zod';

import { DateField } from '../../components/form/DateField';
import { FormDialog } from '../../components/form/FormDialog';
import { SwitchRow } from '../../components/form/SwitchRow';
import { useChangeForm } from '../../hooks/panel/useChangeForm';
import { expiryChange } from '../../state/sites/settingChanges';
import { useText } from '../../locales/useText';
import { expiryRule } from '../../panel/sites/rules';
import { dayInAYear } from '../../utils/calendarDays';
import type { SiteDialogProps } from './siteDialog';

const rule = z.object({ day: expiryRule });

export function ExpiryDialog({ site, onDismiss }: SiteDialogProps) {
  const t = useText();
  const { form, submit, failure } = useChangeForm({
    rule,
    defaults: { day: site.expiry },
    change: ({ day }) => expiryChange(site, day),
    onDone: onDismiss,
  });
  const { value: day, onChange } = useController({ control: form.control, name: 'day' }).field;

  return (
    <FormDialog
      title={t('sites.expiry.title')}
      onDismiss={onDismiss}
      submit={{ ...submit, label: t('common.save') }}
      failure={failure}
    >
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
