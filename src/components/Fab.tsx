import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';

import { radius } from '../styles/tokens';
import type { IconName } from './Icon';
import { useDisabled, type Availability } from './writable';

interface Props extends Availability {
  label: string;
  onPress: () => void;
  icon?: IconName;
  showsLabel?: boolean;
}

export function Fab({ label, onPress, icon = 'plus', showsLabel, ...availability }: Props) {
  const shared = { icon, disabled: useDisabled(availability), onPress: () => onPress(), style: styles.fab };
  return showsLabel ? <FAB {...shared} label={label} /> : <FAB {...shared} accessibilityLabel={label} />;
}

const styles = StyleSheet.create({ fab: { borderRadius: radius.card } });
