import { StyleSheet, View } from 'react-native';

import { layout } from '../styles/layout';
import { usePalette } from '../styles/theme';
import { space, TOUCH_TARGET } from '../styles/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** A fuller name for screen readers. */
  spokenLabel?: string;
}

interface Props<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Breaks a long set into rows of this many. */
  perRow?: number;
  /** Gives all the same width, so that two sets line up. */
  evenly?: boolean;
}

/** A choice among a few. Paper's segmented buttons cut their labels short on a narrow screen. */
export function Segments<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
  perRow = choices.length,
  evenly,
}: Props<Value>) {
  const { outline: borderColor, tint } = usePalette();
  const isGrid = perRow < choices.length;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, isGrid && styles.grid, { borderColor }]}>
      {choices.map((choice, index) => {
        const isChosen = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-label={choice.spokenLabel}
            aria-checked={isChosen}
            onPress={() => onChange(choice.value)}
            style={[
              styles.segment,
              { borderColor },
              isGrid || evenly ? { flexBasis: `${Math.floor(100 / perRow)}%` } : layout.shrink,
              index % perRow > 0 && styles.afterAnother,
              index >= perRow && styles.belowAnother,
              isChosen && { backgroundColor: tint.accent },
            ]}
          >
            <Text strong tone={isChosen ? 'accent' : 'text'} style={styles.label} maxFontSizeMultiplier={1.4}>
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: TOUCH_TARGET / 2,
    overflow: 'hidden',
  },
  grid: { flexWrap: 'wrap' },
  segment: { flexGrow: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', padding: space.xs },
  afterAnother: { borderLeftWidth: 1 },
  belowAnother: { borderTopWidth: 1 },
  label: { textAlign: 'center' },
});
