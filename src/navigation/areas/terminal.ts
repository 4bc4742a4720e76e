import { TerminalScreen } from '../../screens/terminal/TerminalScreen';
import type { Area } from '../area';

export const terminal: Area = { screens: { Terminal: () => TerminalScreen } };
