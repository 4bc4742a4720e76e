import { StyleSheet, View } from 'react-native';

import { Meter } from '../../components/Meter';
import { OverflowMenu } from '../../components/OverflowMenu';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useToggle } from '../../components/useToggle';
import { useIsChanging } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import { isLog } from '../../panel/disks/freeing';
import type { Measure, UsageEntry } from '../../panel/disks/scan';
import { shown } from '../../panel/files/names';
import { nameOf } from '../../panel/files/paths';
import { pathTarget } from '../../state/targets';
import { space } from '../../styles/tokens';
import { formatBytes } from '../../utils/sizes';
import { useEntryActions, type Deleting } from './useEntryActions';

interface Props extends Deleting {
  entry: UsageEntry;
  measure: Measure;
  /** The amount at which the bar is full. */
  largest: number;
  onOpen: (path: string) => void;
}

export function UsageRow({ entry, measure, largest, onOpen, ...deleting }: Props) {
  const { path, isDir, bytes, files } = entry;
  const t = useText();
  const menu = useToggle();
  const actions = useEntryActions(entry, deleting);
  const name = shown(nameOf(path));
  const fileIcon = isLog(path) ? 'text-box-outline' : 'file-outline';

  return (
    <Row
      icon={isDir ? 'folder' : fileIcon}
      title={name}
      busy={useIsChanging(pathTarget(path))}
      titleBadge={
        <Text mono>{measure === 'bytes' ? formatBytes(bytes) : t('disks.files', { count: files })}</Text>
      }
      detail={
        <View style={styles.bar}>
          <Meter percent={(100 * entry[measure]) / (largest || 1)} />
        </View>
      }
      onPress={isDir ? () => onOpen(path) : menu.turnOn}
      controls={<OverflowMenu name={name} toggle={menu} actions={actions} />}
    />
  );
}

const styles = StyleSheet.create({ bar: { paddingTop: space.xs } });
