import type { Zone } from 'luxon';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../locales';
import { useText } from '../../locales/useText';
import type { AccessRequest, LogEntry } from '../../panel/logs/entry';
import { isOperationLog, type LogKind } from '../../panel/logs/logs';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { space, type Tone } from '../../styles/tokens';
import { formatWhen } from '../../utils/times';

/** One line of a task's output can be a whole web page, too much to lay out for a row. */
const PREVIEW_LENGTH = 800;

const tones = {
  error: 'bad',
  warning: 'warning',
  failed: 'bad',
  unfinished: 'warning',
  succeeded: 'good',
} as const;
const statusTone = (status: number): Tone =>
  status >= 500 ? 'bad' : status >= 400 ? 'warning' : status >= 300 ? 'second' : 'good';

const formatToSecond = (time: number, zone?: Zone) =>
  `${formatWhen(time, zone)}:${String(new Date(time).getUTCSeconds()).padStart(2, '0')}`;

const describeClient = ({ address, forwardedFor }: AccessRequest) =>
  address && forwardedFor ? t('logs.via', { visitor: forwardedFor, address }) : (forwardedFor ?? address);

interface Props {
  entry: LogEntry;
  kind: LogKind;
  zone: Zone | undefined;
  onOpen: (entry: LogEntry) => void;
}

export const LogRow = memo(function LogRow({ entry, kind, zone, onOpen }: Props) {
  const t = useText();
  const palette = usePalette();
  const { time, label, severity, request, outcome } = entry;
  const preview = entry.summary.slice(0, PREVIEW_LENGTH);
  const source = request ? describeClient(request) : outcome ? t(`tasks.outcome.${outcome.kind}`) : label;
  const verdict = outcome?.kind ?? severity;
  const isProse = isOperationLog(kind) || preview === '';

  return (
    <Touchable onPress={() => onOpen(entry)} style={[styles.row, { borderColor: palette.line }]}>
      {request && (
        <View style={[styles.status, { backgroundColor: palette.tint[statusTone(request.status)] }]}>
          <Text variant="caption" mono strong tone={statusTone(request.status)}>
            {request.status}
          </Text>
        </View>
      )}
      <View style={styles.lines}>
        <Text
          mono={!isProse}
          tone={preview ? 'text' : 'muted'}
          numberOfLines={request ? 2 : kind === 'task' ? 8 : 4}
          style={!isProse && styles.code}
        >
          {preview || t('logs.noOutput')}
        </Text>
        <View style={layout.spread}>
          {time !== null && (
            <Text variant="caption" tone="muted">
              {formatToSecond(time, zone)}
            </Text>
          )}
          {source ? (
            <Text
              variant="caption"
              mono={!!request}
              strong={!!verdict}
              tone={verdict ? tones[verdict] : 'muted'}
            >
              {source}
            </Text>
          ) : null}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  status: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: space.sm },
  lines: { flex: 1, gap: 2 },
  code: { fontSize: 13, lineHeight: 19 },
});
