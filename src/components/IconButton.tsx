import { StyleSheet } from 'react-native';

import { radius, TOUCH_TARGET } from '../styles/tokens';
import { Icon, type IconName, type IconTone } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import { useDisabled, type Availability } from './writable';

interface Props extends Availability {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: IconTone;
  loading?: boolean;
}

export function IconButton({ icon, label, onPress, tone = 'muted', loading, ...availability }: Props) {
  const disabled = useDisabled(availability);
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      {loading ? <Spinner /> : <Icon name={icon} tone={disabled ? 'disabled' : tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
