import { readBootTime } from '../../panel/system/uptime';
import { queryKeys } from '../../state/queryKeys';
import { usePanelQuery } from '../panel/usePanelQuery';

export const useBootTime = (enabled: boolean) =>
  usePanelQuery({ key: queryKeys.bootTime, read: readBootTime }, { enabled }).data;
