import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Warning } from '../../components/Warning';
import { useIsChanging } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import type { Site } from '../../panel/sites/sites';
import { siteTarget } from '../../state/targets';
import { useSiteActions } from './useSiteActions';
import { isExpired } from './wording';

export function StatusRow({ site }: { site: Site }) {
  const t = useText();
  const { label, onPress } = useSiteActions().startOrStop(site);
  const isChanging = useIsChanging(siteTarget(site));
  return (
    <Row
      icon="power"
      iconTone={site.status === 'stopped' ? 'muted' : undefined}
      title={t(`sites.switched.${site.status}`)}
      detail={
        <>
          <Text mono selectable variant="caption" tone="muted">
            {site.path}
          </Text>
          {isExpired(site) && <Warning text={t('sites.expiry.keepsStopping')} />}
        </>
      }
      controls={<Button writes variant="text" label={label} loading={isChanging} onPress={onPress} />}
    />
  );
}
