import { useText } from '../locales/useText';
import { Badge } from './Badge';

export function EnabledBadge({ isEnabled, isChanging }: { isEnabled: boolean; isChanging: boolean }) {
  const t = useText();
  if (isChanging) return <Badge tone="warning" label={t('common.working')} />;
  return (
    <Badge tone={isEnabled ? 'good' : 'muted'} label={t(isEnabled ? 'common.enabled' : 'common.disabled')} />
  );
}
