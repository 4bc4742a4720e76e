import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { space } from '../../styles/tokens';

function Chip({ text, isRefused }: { text: string; isRefused?: boolean }) {
  const backgroundColor = usePalette().tint[isRefused ? 'bad' : 'muted'];
  return (
    <View role="listitem" style={[styles.chip, { backgroundColor }]}>
      <Icon name={isRefused ? 'alert-circle-outline' : 'check'} size={14} tone={isRefused ? 'bad' : 'good'} />
      <Text mono variant="caption" style={layout.shrink}>
        {text}
      </Text>
    </View>
  );
}

export function DomainChips({ names, refused = [] }: { names: string[]; refused?: string[] }) {
  if (names.length + refused.length === 0) return null;
  return (
    <View role="list" style={layout.wrap}>
      {names.map((name) => (
        <Chip key={name} text={name} />
      ))}
      {refused.map((text) => (
        <Chip key={text} text={text} isRefused />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    borderRadius: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
});
