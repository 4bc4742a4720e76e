import type { Zone } from 'luxon';

import { Button } from '../../components/Button';
import { CodeBlock } from '../../components/CodeBlock';
import { CopyButton } from '../../components/CopyButton';
import { CopyField } from '../../components/CopyField';
import { Dialog } from '../../components/Dialog';
import { useDialog } from '../../components/DialogHost';
import { Fact } from '../../components/Fact';
import { Notice } from '../../components/Notice';
import { exportedText } from '../../hooks/logs/useLogExport';
import { useText } from '../../locales/useText';
import type { LogEntry } from '../../panel/logs/entry';
import type { LogKind } from '../../panel/logs/logs';
import { describeServerZone, formatExact } from '../../utils/times';

const SHOWN_LENGTH = 20_000;

interface Props {
  entry: LogEntry;
  kind: LogKind;
  zone: Zone | undefined;
}

export function EntryDialog({ entry, kind, zone }: Props) {
  const t = useText();
  const dialog = useDialog();
  const { time, text, request } = entry;
  const clockName = zone && describeServerZone(zone);

  return (
    <Dialog
      title={t(`logs.kinds.${kind}.name`)}
      buttons={
        <>
          <CopyButton text={exportedText(entry, kind, zone)} />
          <Button variant="text" label={t('common.close')} onPress={dialog.close} />
        </>
      }
    >
      {time !== null && (
        <Fact
          label={[t('logs.time'), clockName].filter(Boolean).join(' · ')}
          value={formatExact(time, zone)}
        />
      )}
      {request && <CopyField label={t('logs.address')} value={request.address} />}
      {text.length > SHOWN_LENGTH && <Notice text={t('logs.cutShort')} />}
      <CodeBlock>{text.slice(-SHOWN_LENGTH) || t('logs.noOutput')}</CodeBlock>
    </Dialog>
  );
}
