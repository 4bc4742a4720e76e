import { EmptyState } from '../../components/list/EmptyState';
import { useIsFleetChecked } from '../../hooks/servers/useAlerts';
import { useText } from '../../locales/useText';

export function NothingTroubled() {
  const t = useText();
  return useIsFleetChecked() ? (
    <EmptyState
      icon="check-circle-outline"
      tone="good"
      title={t('alerts.none')}
      message={t('alerts.noneHint')}
    />
  ) : (
    <EmptyState
      icon="progress-clock"
      tone="muted"
      title={t('alerts.noneYet')}
      message={t('alerts.noneYetHint')}
    />
  );
}
