import type { Application } from '../../panel/applications/list';
import type { DatabaseRef } from '../../panel/databases/list';
import type { Site } from '../../panel/sites/sites';

/** Something on a server that needs attention. */
export type Alert = {
  subject: string;
  /** A dismissed alert comes back when this changes. */
  state: string;
  severity: 'bad' | 'warning';
  title: string;
  detail?: string;
} & (
  | { kind: 'disk'; path: string }
  | { kind: 'service'; application: Application }
  | { kind: 'certificate'; site: Site }
  | { kind: 'backup'; database?: DatabaseRef }
);
