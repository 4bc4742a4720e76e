import { StyleSheet, View } from 'react-native';

import { Dialog } from '../../components/Dialog';
import { useDialog } from '../../components/DialogHost';
import { Loaded } from '../../components/list/Loaded';
import { Skeleton } from '../../components/list/Skeleton';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import { historyQuery } from '../../state/editor/queries';
import { space } from '../../styles/tokens';
import { formatBytes } from '../../utils/sizes';
import { formatWhen } from '../../utils/times';
import { VersionDialog, type VersionChoice } from './VersionDialog';

export function HistoryDialog({ onRestore, ...current }: VersionChoice) {
  const t = useText();
  const dialog = useDialog();
  const history = usePanelQuery(historyQuery(current.file.path), { gcTime: 0 });
  const restore: VersionChoice['onRestore'] = (version) => {
    dialog.close();
    onRestore(version);
  };

  return (
    <Dialog title={t('editor.history.title')}>
      <Loaded query={history} skeleton={<Skeleton rows={3} />}>
        {({ isOn, versions }) => (
          <>
            {!isOn && <Notice text={t('editor.history.off')} />}
            <Text tone="muted">
              {t(versions.length > 0 ? 'editor.history.about' : 'editor.history.empty')}
            </Text>
            <View style={styles.rows}>
              {versions.map((version) => (
                <Row
                  key={version.path}
                  icon="history"
                  title={formatWhen(version.replacedAt * 1000)}
                  detail={formatBytes(version.sizeBytes)}
                  onPress={() =>
                    dialog.open(<VersionDialog {...current} version={version} onRestore={restore} />)
                  }
                />
              ))}
            </View>
          </>
        )}
      </Loaded>
    </Dialog>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg } });
