import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { useText } from '../locales/useText';
import { layout } from '../styles/layout';
import { usePalette } from '../styles/theme';
import { palettes, radius, space, TOUCH_TARGET } from '../styles/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MOST_LINES = 3;
const LINE_HEIGHT = 20;
/** With less room than this, the buttons go below the text. */
const LEAST_TEXT_WIDTH = 160;

interface Props {
  text: string;
  tone?: 'bad' | 'warning';
  actions: { label: string; onPress: () => void }[];
  /** Offered when the text does not fit in its three lines. */
  onDetails?: () => void;
  onDismiss?: () => void;
  /** From 0 to 1, or `unknown` for work of no known size. */
  progress?: number | 'unknown';
}

export function ToastBar({ text, tone, actions, onDetails, onDismiss, progress }: Props) {
  const t = useText();
  const palette = usePalette();
  // A running job's time would be read out every second.
  const isAnnounced = progress === undefined;
  const { fontScale } = useWindowDimensions();
  const tooTall = (MOST_LINES + 0.5) * LINE_HEIGHT * fontScale;
  const [isCut, setCut] = useState(false);
  const buttons =
    isCut && onDetails ? [{ label: t('common.details'), onPress: onDetails }, ...actions] : actions;
  const needsOwnLine = isAnnounced && buttons.length > 0 && text.length > 60;

  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live={isAnnounced ? 'polite' : 'off'}
      style={[
        styles.toast,
        { backgroundColor: palette.toast },
        tone && { borderLeftWidth: 4, borderLeftColor: palettes.dark[tone] },
      ]}
    >
      <View style={styles.line}>
        <View
          style={[styles.text, needsOwnLine ? styles.wholeLine : { flexBasis: LEAST_TEXT_WIDTH * fontScale }]}
        >
          <Text
            numberOfLines={isCut || !onDetails ? MOST_LINES : MOST_LINES + 1}
            onLayout={({ nativeEvent }) => nativeEvent.layout.height > tooTall && setCut(true)}
            style={{ color: palette.onToast, lineHeight: LINE_HEIGHT }}
          >
            {text}
          </Text>
        </View>
        <View style={styles.buttons}>
          {buttons.map(({ label, onPress }) => (
            <Touchable key={label} onPress={onPress} style={styles.action}>
              <Text strong style={{ color: palette.toastAction }}>
                {label}
              </Text>
            </Touchable>
          ))}
          {onDismiss && (
            <IconButton icon="close" tone="onToast" label={t('common.dismiss')} onPress={onDismiss} />
          )}
        </View>
      </View>
      {progress !== undefined && (
        <View aria-hidden style={styles.progress}>
          <ProgressBar
            color={palette.fill}
            style={styles.track}
            {...(progress === 'unknown' ? { indeterminate: true } : { progress })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...layout.readable,
    borderRadius: radius.field,
    overflow: 'hidden',
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.35)',
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: space.xs,
  },
  text: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    paddingVertical: 14,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  wholeLine: { flexBasis: '100%', paddingBottom: 0 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    maxWidth: '100%',
  },
  action: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.field,
  },
  progress: { height: 3 },
  track: { height: 3, backgroundColor: 'transparent' },
});
