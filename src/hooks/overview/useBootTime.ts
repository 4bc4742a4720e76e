import { readBootTime } from '../../panel/system/uptime';
import { usePanelQuery } from '../panel/usePanelQuery';

export const useBootTime = (enabled: boolean) =>
  usePanelQuery({ key: ['boot-time'], read: readBootTime }, { enabled }).data;
