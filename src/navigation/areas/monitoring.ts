import { MonitoringScreen } from '../../screens/monitoring/MonitoringScreen';
import type { Area } from '../area';

export const monitoring: Area = { screens: { Monitoring: () => MonitoringScreen } };
