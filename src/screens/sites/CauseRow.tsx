import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogHost';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { usePending } from '../../components/usePending';
import { useStartChange } from '../../hooks/panel/useChanges';
import { useWhenRead } from '../../hooks/sites/useWhenRead';
import { useText } from '../../locales/useText';
import { nameOf } from '../../panel/files/paths';
import { printable } from '../../panel/helper';
import type { Site } from '../../panel/sites/sites';
import type { Cause } from '../../state/sites/causes';
import { entryQuery } from '../../state/sites/queries';
import { passwordFix } from '../../state/sites/settingChanges';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { radius, space, TOUCH_TARGET } from '../../styles/tokens';
import { StartButton } from '../applications/StartButton';
import { PermissionsDialog } from '../files/dialogs/PermissionsDialog';
import { useServerNavigation } from '../routes';

interface WellProps {
  icon: IconName;
  title: string;
  /** The server's own words. */
  quote?: string;
  place?: string;
  /** The remedy. */
  children?: ReactNode;
}

function Well({ icon, title, quote, place, children }: WellProps) {
  return (
    <View role="alert" style={[styles.well, { backgroundColor: usePalette().well }]}>
      <View style={layout.spread}>
        <View style={[layout.row, styles.title]}>
          <Icon name={icon} size={20} tone="bad" />
          <Text style={layout.fill}>{title}</Text>
        </View>
        {children}
      </View>
      {(quote ?? place) !== undefined && (
        <View style={styles.facts}>
          {quote !== undefined && (
            <Text mono selectable variant="caption" numberOfLines={4}>
              {printable(quote)}
            </Text>
          )}
          {place !== undefined && (
            <Text selectable variant="caption" tone="muted">
              {printable(place)}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

function FaultInFile({ file, line, ...well }: WellProps & { file: string | null; line?: number | null }) {
  const t = useText();
  const navigation = useServerNavigation();
  if (file === null) return <Well {...well} />;
  const open = () => navigation.navigate('Editor', { path: file, line: line ?? undefined });
  return (
    <Well {...well} place={line ? t('sites.causes.place', { file, line }) : file}>
      <Button variant="text" label={t('sites.causes.openFile')} onPress={open} />
    </Well>
  );
}

function PermissionsButton({ path }: { path: string }) {
  const t = useText();
  const dialog = useDialog();
  const start = useStartChange();
  const whenRead = useWhenRead();
  const { isPending, track } = usePending();
  const open = () =>
    track(
      whenRead(entryQuery(path), (entry) => dialog.open(<PermissionsDialog entry={entry} onStart={start} />)),
    );
  return (
    <Button
      writes
      needsHelper
      variant="text"
      label={t('sites.causes.permissions')}
      loading={isPending}
      onPress={open}
    />
  );
}

function FixPasswordButton({ site }: { site: Site }) {
  const t = useText();
  const start = useStartChange();
  const { isPending, track } = usePending();
  const fix = () => track(start(passwordFix(site)));
  return (
    <Button writes variant="text" label={t('sites.passwordFix.action')} loading={isPending} onPress={fix} />
  );
}

const serviceIcons: Partial<Record<string, IconName>> = { php: 'language-php', database: 'database-outline' };

/** A reason for which a site fails, with what fixes it. */
export function CauseRow({ site, cause }: { site: Site; cause: Cause }) {
  const t = useText();
  const navigation = useServerNavigation();
  const link = (label: string, onPress: () => void) => (
    <Button variant="text" label={label} onPress={onPress} />
  );

  switch (cause.kind) {
    case 'service':
      return (
        <Well
          icon={serviceIcons[cause.application.kind] ?? 'web'}
          title={t('sites.causes.service', { name: cause.application.name })}
        >
          <StartButton application={cause.application} />
        </Well>
      );
    case 'config': {
      const { program, reason, ...place } = cause.fault;
      return (
        <FaultInFile
          icon="file-cog-outline"
          title={t('sites.causes.config', { program })}
          quote={reason}
          {...place}
        />
      );
    }
    case 'php':
      return (
        <FaultInFile icon="language-php" title={t('sites.causes.php')} quote={cause.message} {...cause} />
      );
    case 'rules':
      return (
        <FaultInFile
          icon="swap-horizontal"
          title={t('sites.causes.rules')}
          quote={cause.message}
          {...cause}
        />
      );
    case 'denied':
      return (
        <Well
          icon="lock-outline"
          title={t('sites.causes.denied', { name: printable(nameOf(cause.path)) })}
          place={cause.path}
        >
          <PermissionsButton path={cause.path} />
        </Well>
      );
    case 'proxy':
      return (
        <Well icon="transit-connection-variant" title={t('sites.causes.proxy', { target: cause.target })}>
          {link(t('sites.causes.proxies'), () => navigation.navigate('SiteProxies', { site }))}
        </Well>
      );
    case 'loop':
      return (
        <Well icon="sync-alert" title={t('sites.causes.loop')}>
          {link(t('sites.redirects.title'), () => navigation.navigate('SiteRedirects', { site }))}
        </Well>
      );
    case 'missing':
      return (
        <Well icon="folder-alert-outline" title={t('sites.causes.missing')} place={cause.path}>
          {link(t('backups.title'), () => navigation.navigate('SiteBackups', { site }))}
        </Well>
      );
    case 'noDocument':
      return (
        <Well icon="folder-alert-outline" title={t('sites.causes.noDocument')} place={cause.path}>
          {link(t('sites.causes.openFolder'), () => navigation.navigate('Files', { path: cause.path }))}
        </Well>
      );
    case 'password':
      return (
        <Well icon="lock-alert-outline" title={t(`sites.passwordFix.${cause.gap}`)}>
          <FixPasswordButton site={site} />
        </Well>
      );
    case 'unknown':
      return <Well icon="help-circle-outline" title={t('sites.causes.unknown')} />;
  }
}

const styles = StyleSheet.create({
  well: { borderRadius: radius.field, paddingLeft: space.md },
  title: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    minHeight: TOUCH_TARGET,
    paddingVertical: space.xs,
    paddingRight: space.xs,
  },
  facts: { gap: space.xs, paddingRight: space.md, paddingBottom: space.md },
});
