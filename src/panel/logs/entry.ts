import type { Message } from '../../locales';

export interface AccessRequest {
  status: number;
  /** Empty where the request line is not HTTP, as a scanner's often is not. */
  method: string;
  path: string;
  /** Who connected to the web server. Empty where the line does not show that. */
  address: string;
  /** The visitor that a proxy says it acts for. Anyone can forge it. */
  forwardedFor?: string;
}

export type RunOutcome = { kind: 'succeeded' } | { kind: 'unfinished' } | { kind: 'failed'; reason: Message };

export interface LogEntry {
  /** Higher for a newer entry. */
  id: number;
  /** Null where the text names no time. */
  time: number | null;
  /** The whole entry. */
  text: string;
  /** The part that a row shows. */
  summary: string;
  /** Its level, or the part of the panel that wrote it. */
  label?: string;
  severity?: 'error' | 'warning';
  request?: AccessRequest;
  /** Where a PHP error arose. */
  source?: { path: string; line: number };
  /** How a task's run ended, where its output tells. */
  outcome?: RunOutcome;
}

export type ParsedEntry = Omit<LogEntry, 'id'>;

/** A task's last run, as its log tells it. */
export interface LoggedRun {
  outcome: RunOutcome | null;
  /** The backups that it made. */
  files: string[];
}
