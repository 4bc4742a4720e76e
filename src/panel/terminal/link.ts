import type { CloseReason } from './closeReasons';

export interface TerminalSize {
  cols: number;
  rows: number;
}

export interface TerminalListener {
  /** A shell takes input from now on. `isJoined` means that it was running before, in an unknown state. */
  onOpen(isJoined: boolean): void;
  onOutput(text: string): void;
  /** Called once and last, unless we closed first. */
  onEnd(closeReason: CloseReason): void;
}

/** One shell on a server, whichever protocol its panel speaks. */
export interface TerminalLink {
  type(keys: string): void;
  resize(size: TerminalSize): void;
  /** `isAtPrompt` allows typing `exit`, for a panel whose shell outlives the socket. */
  close(isAtPrompt?: boolean): void;
}
