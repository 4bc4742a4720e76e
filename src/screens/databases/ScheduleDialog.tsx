import { Controller } from 'react-hook-form';

import { FormDialog } from '../../components/form/FormDialog';
import { FormField } from '../../components/form/FormField';
import { TimeField } from '../../components/form/TimeField';
import { useEditForm } from '../../hooks/forms/useEditForm';
import type { Database } from '../../panel/databases/list';
import { backupScheduleEdit } from '../../state/databases/edits';
import { useText } from '../../locales/useText';

export function ScheduleDialog({ database }: { database: Database }) {
  const t = useText();
  const form = useEditForm(backupScheduleEdit(database));
  const title = t('databases.schedule.title', { name: database.name });

  return (
    <FormDialog title={title} form={form} action={t('common.save')}>
      <Controller
        control={form.control}
        name="time"
        render={({ field }) => (
          <TimeField
            label={t('databases.schedule.time')}
            hint={t('databases.schedule.timeHint')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormField
        control={form.control}
        name="copies"
        label={t('databases.schedule.copies')}
        hint={t('databases.schedule.copiesHint')}
        keyboardType="number-pad"
      />
    </FormDialog>
  );
}
