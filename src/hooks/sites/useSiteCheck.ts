import { useEffect, useEffectEvent } from 'react';

import type { Site } from '../../panel/sites/sites';
import { applicationsQuery } from '../../state/applications/queries';
import { causesOf } from '../../state/sites/causes';
import { siteCheckQuery, vhostQuery } from '../../state/sites/queries';
import { useRuntime } from '../app/useRuntime';
import { usePanelQuery } from '../panel/usePanelQuery';
import { useRefresh } from '../panel/useRefresh';
import { useServer } from '../panel/useServer';

/** Checks on opening, and again whenever a change on this server ends, since any of them may fix or break it. */
export function useSiteCheck(site: Site) {
  const { running } = useRuntime().changes;
  const serverId = useServer().id;
  const check = usePanelQuery(siteCheckQuery(site));
  const applications = usePanelQuery(applicationsQuery);
  const gap = usePanelQuery(vhostQuery(site)).data?.passwordGap;
  const refreshCheck = useRefresh(siteCheckQuery(site).key);
  const refreshApplications = useRefresh(applicationsQuery.key);

  const again = () => Promise.all([refreshCheck(), refreshApplications()]);
  const onChangeEnded = useEffectEvent(again);
  useEffect(
    () =>
      running.state.subscribe((jobs, before) => {
        const ended = Object.values(before).filter(({ id }) => !(id in jobs));
        if (ended.some((job) => job.serverId === serverId)) void onChangeEnded();
      }),
    [running, serverId],
  );

  // An earlier answer must not pass for today's once the check fails.
  const result = check.error ? undefined : check.data;
  return {
    result,
    causes: causesOf(result, site, applications.data ?? []).concat(gap ? { kind: 'password', gap } : []),
    error: check.error,
    isChecking: check.isFetching,
    isPaused: check.isPaused,
    checkedAt: check.dataUpdatedAt,
    again,
  };
}
