import { Notice } from '../../components/Notice';
import { useIsConnected } from '../../hooks/app/useLink';
import { useText } from '../../locales/useText';
import { layout } from '../../styles/layout';

export function OfflineBanner() {
  const t = useText();
  if (useIsConnected()) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      text={t('problems.offlineBanner')}
      style={layout.aboveContent}
    />
  );
}
