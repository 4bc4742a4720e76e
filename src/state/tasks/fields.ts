import { z } from 'zod';

import { t } from '../../locales';
import { ALL_TARGETS, type TaskType } from '../../panel/tasks/list';
import { taskRule } from '../../panel/tasks/rules';
import type { Schedule } from '../../panel/tasks/schedule';
import type { StoredTask } from '../../panel/tasks/stored';
import type { BackupType } from '../../panel/tasks/targets';

/** The fields of every type and schedule at once, so that trying another choice loses nothing typed. */
export interface TaskFields extends Record<'name' | 'script' | 'url' | 'target' | 'copies', string> {
  type: TaskType;
  schedule: { kind: Schedule['kind'] } & Record<'hour' | 'minute' | 'every' | 'weekday' | 'monthday', string>;
}

export const taskFormRule = z.preprocess((fields: TaskFields) => fields, taskRule);

export const backupName = (type: BackupType, target: string) =>
  target === ALL_TARGETS ? t(`tasks.${type}.backupOfAll`) : t('tasks.form.backupName', { target });

export const newTaskFields: TaskFields = {
  name: '',
  type: 'script',
  script: '',
  url: '',
  target: '',
  copies: '7',
  schedule: { kind: 'daily', hour: '3', minute: '0', every: '6', weekday: '1', monthday: '1' },
};

export function storedTaskFields({
  name,
  type,
  body,
  url,
  target,
  copies,
  schedule,
}: StoredTask): TaskFields {
  const typed = Object.entries(schedule ?? {}).map(([field, value]) => [field, String(value)]);
  return {
    name,
    type: type === 'other' ? 'script' : type,
    script: body,
    // Without a scheme curl uses http, where the form would assume https.
    url: url.includes('://') ? url : `http://${url}`,
    target,
    copies: String(copies ?? ''),
    schedule: { ...newTaskFields.schedule, ...Object.fromEntries(typed) },
  };
}
