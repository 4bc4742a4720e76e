import { msg, t } from '../../locales';
import { MOST_DAYS } from '../../panel/monitoring/range';
import { startRecording } from '../../panel/monitoring/recording';
import type { Change } from '../../runtime/change';
import { recordingQuery } from './queries';

export const monitoringStart = (): Change => ({
  touches: ['monitoring'],
  title: msg('monitoring.turnOn.title'),
  confirm: {
    title: t('monitoring.turnOn.question'),
    message: t('monitoring.turnOn.message', { days: MOST_DAYS }),
    action: t('monitoring.turnOn.action'),
  },
  run: startRecording,
  done: () => msg('monitoring.turnOn.done'),
  quiet: true,
  refresh: [recordingQuery.key],
});
