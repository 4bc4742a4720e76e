import { useEffect, useState } from 'react';

import type { Loadable } from '../../components/list/loadable';
import type { Choice } from '../../components/Segments';
import { isOperationLog, type LogKind, type LogSource } from '../../panel/logs/logs';
import { logQuery } from '../../state/logs/queries';
import { allSitesQuery } from '../../state/sites/queries';
import { tasksQuery } from '../../state/tasks/queries';
import { useFetchAhead } from '../panel/useFetchAhead';
import { usePanelQuery } from '../panel/usePanelQuery';

const LIST_FRESH_MS = 60_000;

/** The site or task whose log is shown, and the others that there are. */
export interface Subject {
  name: 'site' | 'task';
  list: Loadable<unknown>;
  choices: Choice<string>[];
  chosen: Choice<string> | undefined;
  choose: (value: string) => void;
}

function useSubject(
  name: Subject['name'],
  list: Subject['list'],
  listed: Choice<string>[] = [],
  first?: string,
) {
  const [wanted, choose] = useState(first);
  // A link's own site or task is read at once, before the list has come or though the list lacks it.
  const isUnlisted = wanted !== undefined && !listed.some(({ value }) => value === wanted);
  const choices = isUnlisted
    ? [{ value: wanted, label: name === 'site' ? wanted : `#${wanted}` }, ...listed]
    : listed;
  const chosen = choices.find(({ value }) => value === wanted) ?? choices[0];
  // The first is held on to, so that a new one in the list does not take its place unasked.
  if (wanted === undefined && chosen) choose(chosen.value);
  return { name, list, choices, chosen, choose };
}

export type LogChoice = ReturnType<typeof useLogChoice>;

export function useLogChoice(first: LogSource) {
  const fetchAhead = useFetchAhead();
  const [kind, setKind] = useState<LogKind>(first.kind);
  const sites = usePanelQuery(allSitesQuery, { enabled: kind.startsWith('site'), staleTime: LIST_FRESH_MS });
  const tasks = usePanelQuery(tasksQuery, { enabled: kind === 'task', staleTime: LIST_FRESH_MS });
  const site = useSubject(
    'site',
    sites,
    sites.data &&
      [...sites.data].sort((a, b) => a.id - b.id).map(({ name, label }) => ({ value: name, label })),
    'siteName' in first ? first.siteName : undefined,
  );
  const task = useSubject(
    'task',
    tasks,
    tasks.data?.map(({ id, name }) => ({ value: String(id), label: name })),
    'taskId' in first ? String(first.taskId) : undefined,
  );

  function logOf(kind: LogKind): { source: LogSource | null; subject: Subject | null } {
    if (kind === 'panelOperation' || kind === 'panelRunning') return { source: { kind }, subject: null };
    if (kind === 'task')
      return { source: task.chosen ? { kind, taskId: Number(task.chosen.value) } : null, subject: task };
    return { source: site.chosen ? { kind, siteName: site.chosen.value } : null, subject: site };
  }

  function chooseKind(chosen: LogKind) {
    const { source } = logOf(chosen);
    // The read of operations depends on the search, which only the list knows.
    fetchAhead.thenOpen(source && !isOperationLog(chosen) ? [logQuery(source)] : [], () => setKind(chosen));
  }
  return { kind, chooseKind, ...logOf(kind) };
}

/** Reads the sites and tasks once the first log is drawn, so that a change of log costs one call. */
export function useSubjectsAhead(hasLog: boolean) {
  const { inBackground } = useFetchAhead();
  const [isDue, setDue] = useState(false);
  if (hasLog && !isDue) setDue(true);
  useEffect(() => {
    if (isDue) [allSitesQuery, tasksQuery].forEach(inBackground);
  }, [isDue, inBackground]);
}
