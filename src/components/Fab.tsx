import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';

import { radius } from '../styles/tokens';
import type { IconName } from './Icon';
import { useDisabled, usePress, type Action, type Availability } from './writable';

interface Props extends Availability, Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  showsLabel?: boolean;
}

export function Fab({ label, icon = 'plus', showsLabel, ...action }: Props) {
  const press = usePress();
  const shared = { icon, disabled: useDisabled(action), onPress: () => press(action), style: styles.fab };
  return showsLabel ? <FAB {...shared} label={label} /> : <FAB {...shared} accessibilityLabel={label} />;
}

const styles = StyleSheet.create({ fab: { borderRadius: radius.card } });
