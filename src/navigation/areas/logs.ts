import { LogsScreen } from '../../screens/logs/LogsScreen';
import type { Area } from '../area';

export const logs: Area = { screens: { Logs: () => LogsScreen } };
