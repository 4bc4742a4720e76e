import { StyleSheet, View } from 'react-native';

import { layout } from '../styles/layout';
import { space, type Tone } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  text: string;
  icon?: IconName;
  tone?: Tone;
}

/** A short caution among the facts of a row or a card. */
export function Warning({ text, icon = 'alert-outline', tone = 'warning' }: Props) {
  return (
    <View style={styles.warning}>
      <Icon name={icon} size={14} tone={tone} />
      <Text variant="caption" tone={tone} style={layout.shrink}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { flexDirection: 'row', alignItems: 'center', gap: space.xs, flexShrink: 1 },
});
