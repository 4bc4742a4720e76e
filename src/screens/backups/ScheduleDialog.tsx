import { Controller } from 'react-hook-form';

import { FormDialog } from '../../components/form/FormDialog';
import { FormField } from '../../components/form/FormField';
import { TimeField } from '../../components/form/TimeField';
import { useEditForm } from '../../hooks/forms/useEditForm';
import type { BackupOwner } from '../../panel/backups/owner';
import { backupScheduleEdit } from '../../state/backups/schedule';
import { useText } from '../../locales/useText';

export function ScheduleDialog({ owner }: { owner: BackupOwner }) {
  const t = useText();
  const form = useEditForm(backupScheduleEdit(owner));
  const title = t('backups.schedule.save.title', { name: owner.name });

  return (
    <FormDialog title={title} form={form} action={t('common.save')}>
      <Controller
        control={form.control}
        name="time"
        render={({ field }) => (
          <TimeField
            label={t('backups.schedule.time')}
            hint={t('backups.schedule.timeHint')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormField
        control={form.control}
        name="copies"
        label={t('backups.schedule.copies')}
        hint={t('backups.schedule.copiesHint')}
        keyboardType="number-pad"
      />
    </FormDialog>
  );
}
