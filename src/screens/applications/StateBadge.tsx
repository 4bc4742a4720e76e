import { Badge } from '../../components/Badge';
import { useIsChanging } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import type { Application } from '../../panel/applications/list';
import { applicationTarget } from '../../state/targets';

const tones = { running: 'good', stopped: 'bad', working: 'warning', unknown: 'muted' } as const;

export function StateBadge({ application }: { application: Application }) {
  const t = useText();
  const state = useIsChanging(applicationTarget(application)) ? 'working' : application.state;
  return <Badge label={t(`applications.state.${state}`)} tone={tones[state]} />;
}
