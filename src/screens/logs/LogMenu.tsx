import type { Zone } from 'luxon';

import { OverflowMenu } from '../../components/OverflowMenu';
import type { Log } from '../../hooks/logs/useLog';
import type { LogChoice } from '../../hooks/logs/useLogChoice';
import { useLogExport } from '../../hooks/logs/useLogExport';
import { useServer } from '../../hooks/panel/useServer';
import { useText } from '../../locales/useText';

interface Props {
  choice: LogChoice;
  log: Log;
  zone: Zone | undefined;
}

export function LogMenu({
  choice: { kind, source, subject },
  log: { listing, matching, count: total = 0 },
  zone,
}: Props) {
  const t = useText();
  const server = useServer();
  const fileName = `${subject?.chosen?.label ?? server.name} ${t(`logs.kinds.${kind}.name`)}.txt`;
  const { copy, share } = useLogExport(matching, kind, fileName, zone);
  const count = matching.length;
  const entries = count < total ? t('logs.newestOf', { shown: count, total }) : t('logs.count', { count });
  const disabled = count === 0;
  const { refetch } = source || !subject ? listing : subject.list;

  return (
    <OverflowMenu
      actions={[
        { label: t('common.refresh'), icon: 'refresh', showsProgress: true, onPress: refetch },
        { label: t('logs.copyAll', { entries }), icon: 'content-copy', disabled, onPress: copy },
        { label: t('logs.shareAll', { entries }), icon: 'share-variant-outline', disabled, onPress: share },
      ]}
    />
  );
}
