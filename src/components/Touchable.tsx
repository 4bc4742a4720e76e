import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { usePalette } from '../styles/theme';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A button that shades or, if it is filled, fades while it is pressed. Lighter than Paper's ripple, which counts in long lists. */
export function Touchable({ style, ...rest }: Props) {
  const shade = { backgroundColor: `${usePalette().text}1F` };
  const pressedStyle = () => (StyleSheet.flatten(style)?.backgroundColor ? { opacity: 0.7 } : shade);
  return <Pressable role="button" style={({ pressed }) => [style, pressed && pressedStyle()]} {...rest} />;
}
