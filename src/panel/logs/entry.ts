export interface AccessRequest {
  status: number;
  /** Empty where the request line is not HTTP, as a scanner's often is not. */
  method: string;
  path: string;
  address: string;
}

export interface LogEntry {
  id: number;
  /** Null where the text names no time. */
  time: number | null;
  /** The whole entry, as it was written. */
  text: string;
  /** The part that a row shows. */
  summary: string;
  /** Its level, or the part of the panel that wrote it. */
  label?: string;
  severity?: 'error' | 'warning';
  request?: AccessRequest;
}

export type ParsedEntry = Omit<LogEntry, 'id'>;

export const statusClasses = ['all', '4xx', '5xx'] as const;
export type StatusClass = (typeof statusClasses)[number];

export const hasStatusClass = ({ request }: LogEntry, wanted: StatusClass) =>
  wanted === 'all' || (request !== undefined && `${Math.floor(request.status / 100)}xx` === wanted);
