import type { Dismissals } from '../../storage/dismissals';
import type { Alert } from './alert';

export function isDismissed({ kind, subject, state }: Alert, dismissals: Dismissals = {}) {
  const dismissedIn = dismissals[kind]?.[subject] ?? '';
  return typeof state === 'number' ? state <= parseFloat(dismissedIn) : state === dismissedIn;
}

export const withDismissal = (dismissals: Dismissals = {}, { kind, subject, state }: Alert): Dismissals => ({
  ...dismissals,
  [kind]: { ...dismissals[kind], [subject]: String(state) },
});

export const countDismissals = (dismissals: Dismissals = {}) =>
  Object.values(dismissals).flatMap(Object.keys).length;

/** Keeps these alerts' dismissals as they were made, and forgets the rest. */
export const keepDismissals = (dismissals: Dismissals = {}, alerts: Alert[]) =>
  alerts.reduce<Dismissals>(
    (kept, alert) =>
      withDismissal(kept, { ...alert, state: dismissals[alert.kind]?.[alert.subject] ?? alert.state }),
    {},
  );
