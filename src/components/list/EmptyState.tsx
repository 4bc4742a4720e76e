import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { usePalette } from '../../styles/theme';
import { radius, space, type Tone } from '../../styles/tokens';
import { Button, type ButtonProps } from '../Button';
import { Icon, type IconName } from '../Icon';
import { useIsLow } from '../screen/useIsLow';
import { Text } from '../Text';

export interface EmptyStateProps extends Pick<ScrollViewProps, 'refreshControl'> {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  tone?: Tone;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  tone = 'accent',
  refreshControl,
}: EmptyStateProps) {
  const backgroundColor = usePalette().tint[tone];
  const isLow = useIsLow();
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[styles.state, isLow && styles.low]}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      {!isLow && (
        <View style={[styles.disc, { backgroundColor }]}>
          <Icon name={icon} size={40} tone={tone === 'accent' ? 'icon' : tone} />
        </View>
      )}
      <Text variant="title" strong style={styles.title}>
        {title}
      </Text>
      {message !== undefined && (
        <Text selectable tone="muted" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xxl },
  low: { padding: space.lg },
  disc: {
    width: 88,
    height: 88,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
  },
  title: { fontSize: 18, lineHeight: 24, textAlign: 'center', maxWidth: 360 },
  message: { textAlign: 'center', maxWidth: 320 },
  action: { marginTop: space.md },
});
