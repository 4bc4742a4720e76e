import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '../styles/theme';

/** Takes an icon's place. The control around it tells screen readers that it is busy. */
export function Spinner() {
  return <ActivityIndicator aria-hidden color={usePalette().icon} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { width: 24, height: 24 } });
