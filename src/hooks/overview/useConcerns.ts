import { useEffect } from 'react';

import { dismissalRecords } from '../../storage/dismissals';
import { useRecords, useStored } from '../app/useRecords';
import { useToast } from '../app/useToast';
import type { PanelQuery } from '../../state/queries';
import { usePanelQuery } from '../panel/usePanelQuery';
import { useServer } from '../panel/useServer';

export interface Dismissible {
  subject: string;
  /** A dismissed row comes back when this changes. */
  state: string;
}

/** Reads once a visit, after the gauges and behind whatever the user is waiting for. */
export function useConcernQuery<Data>({ key, read }: PanelQuery<Data>, enabled: boolean) {
  return usePanelQuery({ key, read: (panel, context) => read(panel.background, context) }, { enabled }).data;
}

/** The concerns of one kind that have not been dismissed. `found` is undefined until they are known. */
export function useUndismissed<Concern extends Dismissible>(kind: string, found: Concern[] | undefined) {
  const { id } = useServer();
  const toast = useToast();
  const records = useRecords(dismissalRecords);
  const dismissed = useStored(dismissalRecords, (servers) => servers[id]?.[kind]);

  const isDismissed = ({ subject, state }: Dismissible) => dismissed?.[subject] === state;
  const stillDismissed = found?.filter(isDismissed);
  const keep = (concerns: Dismissible[]) =>
    records
      .update(id, (kinds) => ({
        ...kinds,
        [kind]: Object.fromEntries(concerns.map((c) => [c.subject, c.state])),
      }))
      .catch(toast.failure);

  // Forgetting what has been mended lets it show again if it comes back.
  useEffect(() => {
    if (stillDismissed && stillDismissed.length < Object.keys(dismissed ?? {}).length)
      void keep(stillDismissed);
  });

  return (found ?? [])
    .filter((concern) => !isDismissed(concern))
    .map((concern) => ({
      ...concern,
      key: `${kind}:${concern.subject}`,
      dismiss: () => void keep([...(stillDismissed ?? []), concern]),
    }));
}
