import { t } from '../../locales';
import { ALL_TARGETS, type Task } from '../../panel/tasks/list';
import { describeSchedule } from '../../panel/tasks/schedule';
import type { BackupType } from '../../panel/tasks/targets';

const icons = {
  script: 'console-line',
  site: 'web',
  database: 'database-outline',
  url: 'link-variant',
  other: 'calendar-clock-outline',
  path: 'folder-zip-outline',
  logs: 'text-box-outline',
  rememory: 'memory',
  sync_time: 'clock-check-outline',
  webshell: 'shield-search',
} as const;

const namedPanelTypes = ['path', 'logs', 'rememory', 'sync_time', 'webshell'] as const;

export function taskAppearance({ type, ownBackup, panelType, schedule, panelSchedule }: Task) {
  const kind = namedPanelTypes.find((named) => named === panelType) ?? ownBackup?.kind ?? type;
  return {
    icon: icons[kind],
    type: t(`tasks.type.${kind}`),
    schedule: schedule ? describeSchedule(schedule) : panelSchedule || t('tasks.schedule.unknown'),
  };
}

export const targetLabel = (type: BackupType, target: string) =>
  target === ALL_TARGETS ? t(`tasks.${type}.all`) : target;
