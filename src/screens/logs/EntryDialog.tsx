import type { Zone } from 'luxon';

import { Button } from '../../components/Button';
import { CodeBlock } from '../../components/CodeBlock';
import { CopyButton } from '../../components/CopyButton';
import { Dialog } from '../../components/Dialog';
import { useDialog } from '../../components/DialogHost';
import { Fact } from '../../components/Fact';
import { Notice } from '../../components/Notice';
import { exportedText } from '../../hooks/logs/useLogExport';
import { useText } from '../../locales/useText';
import type { LogEntry } from '../../panel/logs/entry';
import type { LogKind } from '../../panel/logs/logs';
import type { RequestFilter } from '../../panel/logs/traffic';
import { joinFacts } from '../../utils/joinFacts';
import { describeServerZone, formatExact } from '../../utils/times';
import { useServerNavigation } from '../routes';
import { RequestFacts } from './RequestFacts';

const SHOWN_LENGTH = 20_000;

interface Props {
  entry: LogEntry;
  kind: LogKind;
  zone: Zone | undefined;
  siteName: string;
  onFilter: (part: Partial<RequestFilter>) => void;
}

export function EntryDialog({ entry, kind, zone, siteName, onFilter }: Props) {
  const t = useText();
  const dialog = useDialog();
  const navigation = useServerNavigation();
  const { time, text, request, source } = entry;
  const visitor = request?.forwardedFor ?? request?.address;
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
        <Fact label={joinFacts([t('logs.time'), clockName])} value={formatExact(time, zone)} />
      )}
      {request && !!visitor && (
        <RequestFacts
          request={request}
          siteName={siteName}
          onShowAll={dialog.closing(() => onFilter({ address: visitor }))}
        />
      )}
      {source && (
        <Button
          variant="outlined"
          icon="file-edit-outline"
          label={t('logs.openSource', { name: source.path.replace(/.*\//, ''), line: source.line })}
          onPress={dialog.closing(() => navigation.navigate('Editor', source))}
        />
      )}
      {text.length > SHOWN_LENGTH && <Notice text={t('logs.truncated')} />}
      <CodeBlock>{text.slice(-SHOWN_LENGTH) || t('logs.noOutput')}</CodeBlock>
    </Dialog>
  );
}
