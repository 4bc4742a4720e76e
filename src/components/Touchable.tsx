import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { usePalette } from '../styles/theme';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A button that darkens while it is pressed. Lighter than Paper's ripple, which counts in long lists. */
export function Touchable({ style, ...rest }: Props) {
  const pressedStyle = { backgroundColor: `${usePalette().text}1F` };
  return <Pressable role="button" style={({ pressed }) => [style, pressed && pressedStyle]} {...rest} />;
}
