import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useText } from '../../locales/useText';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import { difference, type DifferenceLine } from '../../utils/difference';
import { showStrayBytes } from '../../utils/strayBytes';

const marks = {
  removed: { sign: '−', tone: 'bad' },
  added: { sign: '+', tone: 'good' },
  same: { sign: ' ', tone: 'muted' },
} as const;

function Line({ kind, number, text }: DifferenceLine) {
  const { tint } = usePalette();
  const { sign, tone } = marks[kind];
  return (
    <View accessible style={[styles.line, kind !== 'same' && { backgroundColor: tint[tone] }]}>
      <Text mono variant="caption" tone={tone} style={styles.number}>
        {`${String(number).padStart(3)} ${sign} `}
      </Text>
      <Text mono selectable variant="caption" tone={kind === 'same' ? 'muted' : 'text'} style={styles.text}>
        {showStrayBytes(text)}
      </Text>
    </View>
  );
}

interface Props {
  /** Whose words label the two sides. */
  of: 'conflict' | 'history';
  before: string;
  after: string;
}

/** What a save would do to the server's text. */
export function Difference({ of, before, after }: Props) {
  const t = useText();
  const palette = usePalette();
  const groups = useMemo(() => difference(before, after), [before, after]);
  if (!groups) return <Notice text={t('editor.conflict.tooDifferent')} />;
  if (groups.length === 0) return <Notice text={t('editor.conflict.lineEndsOnly')} />;

  return (
    <View tabIndex={0} style={styles.groups}>
      <View style={layout.spread}>
        {(['removed', 'added'] as const).map((kind) => (
          <Text key={kind} variant="caption" strong tone={marks[kind].tone}>
            {`${marks[kind].sign} ${t(`editor.${of}.${kind}`)}`}
          </Text>
        ))}
      </View>
      {groups.map((lines, group) => (
        <View key={group} style={[styles.group, { backgroundColor: palette.well }]}>
          {lines.map((line) => (
            <Line key={`${line.kind} ${line.number}`} {...line} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: space.sm },
  group: { borderRadius: radius.field, overflow: 'hidden', paddingVertical: space.xs },
  line: { flexDirection: 'row', paddingRight: space.sm, paddingVertical: 1 },
  number: { flexShrink: 0 },
  text: { flex: 1, minWidth: 0 },
});
