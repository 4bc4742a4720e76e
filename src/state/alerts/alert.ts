import type { Message } from '../../locales';
import type { ApplicationRef } from '../../panel/applications/control';

interface Named {
  id: number;
  name: string;
}

/** Something on a server that needs attention. */
export type Alert = {
  subject: string;
  /** A dismissed alert comes back when this text changes, or when this number grows. */
  state: string | number;
  severity: 'bad' | 'warning' | 'muted';
  title: Message;
  detail?: string;
  /** When its facts were read, to the minute. */
  checkedAt?: number;
} & (
  | { kind: 'service'; application: ApplicationRef }
  | { kind: 'disk' | 'inodes'; path: string }
  /** Without a site or owner, it stands for many. */
  | { kind: 'certificate'; site?: Named }
  | { kind: 'backup'; of: 'site' | 'database'; owner?: Named }
  | { kind: 'unchecked' }
);

export const keyOf = ({ kind, subject }: Alert) => `${kind}:${subject}`;
