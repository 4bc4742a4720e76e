import { Button } from '../../components/Button';
import { OverflowMenu } from '../../components/OverflowMenu';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import { shown } from '../../panel/files/names';
import { parentOf } from '../../panel/files/paths';
import { selectionOf, type BinItem } from '../../panel/files/recycleBin';
import { placeInBin, purging, restorationFromBin } from '../../state/files/recycleBin';
import { pathTarget } from '../../state/targets';
import { formatBytes } from '../../utils/sizes';
import { formatAgo } from '../../utils/times';
import { iconOf } from './kinds';

export function BinRow({ item }: { item: BinItem }) {
  const t = useText();
  const start = useStartChange();
  const selection = selectionOf(item);
  const isChanging = useIsChanging(pathTarget(placeInBin(selection)));
  const name = shown(item.name);
  const { path, isDir, sizeBytes, deletedAt } = item;
  const deleted = t('files.bin.deleted', { ago: formatAgo(deletedAt) });

  return (
    <Row
      icon={iconOf(item)}
      title={name}
      busy={isChanging}
      detail={
        <>
          <Text mono variant="caption" tone="muted">
            {shown(parentOf(path))}
          </Text>
          <Text variant="caption" tone="muted">
            {isDir ? deleted : `${formatBytes(sizeBytes)} · ${deleted}`}
          </Text>
        </>
      }
      controls={
        <>
          <Button
            writes
            variant="text"
            label={t('files.bin.restore')}
            spokenLabel={t('files.bin.restoreTitle', { name })}
            onPress={() => start(restorationFromBin(selection))}
          />
          <OverflowMenu
            key={placeInBin(selection)}
            name={name}
            actions={[
              {
                label: t('files.bin.purge'),
                icon: 'delete-forever-outline',
                destructive: true,
                writes: true,
                onPress: () => start(purging.change(selection)),
              },
            ]}
          />
        </>
      }
    />
  );
}
