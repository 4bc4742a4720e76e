import type { Terminal } from '../../hooks/terminal/terminal';

export interface TerminalProps {
  terminal: Terminal;
}

export interface LeadsToLogin extends TerminalProps {
  onLogIn: () => void;
}
