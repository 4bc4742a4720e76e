import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { usePalette } from '../styles/theme';
import { radius, space, TOUCH_TARGET, type Tone } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons at its end, which move below the text where both do not fit. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A tinted line that says what the user should know here. */
export function Notice({ text, tone = 'second', icon, children, style }: Props) {
  const isTrouble = tone === 'bad' || tone === 'warning';
  const backgroundColor = usePalette().tint[tone];
  return (
    <View role={isTrouble ? 'alert' : undefined} style={[styles.notice, { backgroundColor }, style]}>
      <View style={styles.message}>
        <Icon
          name={icon ?? (isTrouble ? 'alert-circle-outline' : 'information-outline')}
          size={20}
          tone={tone}
        />
        <Text selectable style={styles.text}>
          {text}
        </Text>
      </View>
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.field,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  text: { flex: 1, minWidth: 0, fontSize: 13, lineHeight: 18 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', maxWidth: '100%' },
});
