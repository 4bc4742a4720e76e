import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { translate } from '../../locales';
import type { UsageEntry } from '../../panel/disks/scan';
import { shown } from '../../panel/files/names';
import { nameOf } from '../../panel/files/paths';
import type { Change } from '../../runtime/change';
import { pathTarget } from '../../state/targets';
import { formatBytes } from '../../utils/sizes';
import { formatWhen } from '../../utils/times';

interface Props {
  entry: UsageEntry;
  icon: IconName;
  /** The label of the button that starts `change`. */
  action: string;
  change: Change;
  warning?: string;
}

/** A file with the one way to free its space. */
export function ReviewRow({ entry: { path, bytes, mtime }, icon, action, change, warning }: Props) {
  const start = useStartChange();
  const isChanging = useIsChanging(pathTarget(path));
  return (
    <Row
      icon={icon}
      title={shown(nameOf(path))}
      detail={
        <>
          <Text variant="caption" tone="muted">{`${formatBytes(bytes)} · ${formatWhen(mtime * 1000)}`}</Text>
          {warning !== undefined && (
            <Text variant="caption" tone="warning">
              {warning}
            </Text>
          )}
        </>
      }
      controls={
        <Button
          writes
          variant="text"
          label={action}
          spokenLabel={translate(change.title)}
          loading={isChanging}
          onPress={() => void start(change)}
        />
      }
    />
  );
}
