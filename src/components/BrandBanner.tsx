import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { palettes, space } from '../styles/tokens';
import { BrandMark } from './BrandMark';
import { useIsLow } from './screen/useIsLow';
import { Text } from './Text';

const { fill, onFill, text } = palettes.dark;

/** Dark in both themes: the lamp needs something to glow against. */
export function BrandBanner() {
  const { top } = useSafeAreaInsets();
  const height = useIsLow() ? 80 : 140;
  return (
    <View style={styles.banner}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="glow" cx={52} cy={top + height / 2} r={150} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={fill} stopOpacity={0.35} />
            <Stop offset={1} stopColor={fill} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#glow)" />
      </Svg>
      <View style={[styles.brand, { height, marginTop: top }]}>
        <BrandMark size={56} />
        <Text variant="figure" maxFontSizeMultiplier={1.2} style={styles.name}>
          Pilotlight
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: onFill },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.xl,
  },
  name: { color: text, fontWeight: '700' },
});
