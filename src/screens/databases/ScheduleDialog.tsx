import { useState } from 'react';
import { Controller } from 'react-hook-form';

import { FormDialog } from '../../components/form/FormDialog';
import { FormField } from '../../components/form/FormField';
import { TimeField } from '../../components/form/TimeField';
import { useBackupTask } from '../../hooks/databases/useBackupTask';
import { useChangeForm } from '../../hooks/forms/useChangeForm';
import type { Database } from '../../panel/databases/list';
import { taskCreation, taskEdit } from '../../state/tasks/changes';
import { useText } from '../../locales/useText';
import { dailyBackupRule } from '../../panel/databases/backupTask';

const usual = { time: { hour: 3, minute: 0 }, copies: 7 };

export function ScheduleDialog({ database: { name } }: { database: Database }) {
  const t = useText();
  const found = useBackupTask(name).task;
  const task = found?.target === name ? found : undefined;
  const [opened] = useState(task);
  const title = t('databases.schedule.title', { name });

  const form = useChangeForm({
    rule: dailyBackupRule,
    defaults: {
      time: task?.schedule?.kind === 'daily' ? task.schedule : usual.time,
      copies: String(task?.copies ?? usual.copies),
    },
    change({ time, copies }) {
      const input = { type: 'database', target: name, copies, schedule: { kind: 'daily', ...time } } as const;
      return task
        ? taskEdit(opened ?? task, { ...input, name: task.name })
        : taskCreation({ ...input, name: title });
    },
  });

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
