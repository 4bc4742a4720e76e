import { useIsFetching } from '@tanstack/react-query';

import { Badge } from '../../components/Badge';
import { useIsChanging } from '../../hooks/panel/useChanges';
import { useServer } from '../../hooks/panel/useServer';
import { useText } from '../../locales/useText';
import type { Application } from '../../panel/applications/list';
import { applicationsQuery } from '../../state/applications/queries';
import { applicationTarget } from '../../state/targets';

const tones = {
  running: 'good',
  stopped: 'bad',
  working: 'warning',
  checking: 'muted',
  unknown: 'muted',
} as const;

export function StateBadge({ application }: { application: Application }) {
  const t = useText();
  const isReading = useIsFetching({ queryKey: [useServer().id, ...applicationsQuery.key] }) > 0;
  const known = application.state === 'unknown' && isReading ? 'checking' : application.state;
  const state = useIsChanging(applicationTarget(application)) ? 'working' : known;
  return <Badge label={t(`applications.state.${state}`)} tone={tones[state]} />;
}
