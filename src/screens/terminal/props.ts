import type { Terminal } from '../../state/terminal/terminal';

export interface TerminalProps {
  terminal: Terminal;
}

export interface LeadsToLogin extends TerminalProps {
  onLogIn: () => void;
}
