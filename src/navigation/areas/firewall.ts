import { FirewallScreen } from '../../screens/firewall/FirewallScreen';
import type { Area } from '../area';

export const firewall: Area = { screens: { Firewall: () => FirewallScreen } };
