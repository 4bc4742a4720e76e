import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDialog } from '../../components/DialogHost';
import { OverflowMenu } from '../../components/OverflowMenu';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Warning } from '../../components/Warning';
import { useText } from '../../locales/useText';
import { phpName } from '../../panel/sites/php';
import type { Site } from '../../panel/sites/sites';
import { space } from '../../styles/tokens';
import { useServerNavigation } from '../routes';
import { DeleteSiteDialog } from './DeleteSiteDialog';
import { useSiteActions } from './useSiteActions';
import { certificateWarning } from '../../state/sites/certificateWarning';
import { describeExpiry, statusBadge } from './wording';

function Facts({ site, text }: { site: Site; text: string }) {
  const warning = certificateWarning(site.certificate);
  return (
    <>
      <Text mono oneLine variant="caption" tone="muted">
        {site.path}
      </Text>
      <View style={styles.facts}>
        <Text variant="caption" tone="muted">
          {text}
        </Text>
        {warning && <Warning {...warning} />}
      </View>
    </>
  );
}

export const SiteRow = memo(function SiteRow({ site }: { site: Site }) {
  const t = useText();
  const dialog = useDialog();
  const navigation = useServerNavigation();
  const actions = useSiteActions();

  // A project's listed status is not its program's, so none is shown.
  if (site.projectType !== null) {
    const text = t('sites.project', { type: site.projectType });
    return (
      <Row
        icon="cube-outline"
        iconTone="muted"
        title={site.label}
        detail={<Facts site={site} text={text} />}
      />
    );
  }

  return (
    <Row
      icon="web"
      title={site.label}
      detail={<Facts site={site} text={`${phpName(site.phpVersion)} · ${describeExpiry(site)}`} />}
      titleBadge={<Badge {...statusBadge(site)} />}
      onPress={() => navigation.navigate('SiteDetail', { site })}
      controls={
        <OverflowMenu
          key={site.id}
          name={site.label}
          actions={[
            actions.startOrStop(site),
            actions.files(site),
            actions.logs(site),
            actions.browser(site),
            {
              label: t('sites.remove.action'),
              icon: 'trash-can-outline',
              destructive: true,
              writes: true,
              onPress: () => dialog.open(<DeleteSiteDialog site={site} />),
            },
          ]}
        />
      }
    />
  );
});

const styles = StyleSheet.create({ facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm } });
