import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/screen/Screen';
import { useIsLow } from '../../components/screen/useIsLow';
import { Text } from '../../components/Text';
import { useText } from '../../locales/useText';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { space } from '../../styles/tokens';

/** On a phone shorter than this, the full mark would push the steps out of sight. */
const SHORT_PHONE = 660;

const steps = [
  ['api', 'numeric-1-circle-outline'],
  ['paste', 'numeric-2-circle-outline'],
  ['whitelist', 'numeric-3-circle-outline'],
] as const;

function GlowingMark() {
  const { fill } = usePalette();
  const size = useWindowDimensions().height < SHORT_PHONE ? 56 : 128;
  const glow = 2.2 * size;
  return (
    <View style={styles.mark}>
      <Svg aria-hidden width={glow} height={glow} style={styles.glow}>
        <Defs>
          <RadialGradient id="welcome-glow">
            <Stop offset={0} stopColor={fill} stopOpacity={0.3} />
            <Stop offset={1} stopColor={fill} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={glow / 2} cy={glow / 2} r={glow / 2} fill="url(#welcome-glow)" />
      </Svg>
      <BrandMark size={size} />
    </View>
  );
}

/** The first screen of a new install. */
export function Welcome({ onAdd }: { onAdd: () => void }) {
  const t = useText();
  const isLow = useIsLow();
  const footer = (
    <View style={styles.footer}>
      <Button icon="plus" label={t('servers.add')} onPress={onAdd} />
      <View style={styles.promise}>
        <Icon name="lock-outline" size={16} tone="muted" />
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4} style={layout.shrink}>
          {t('servers.welcome.privacy')}
        </Text>
      </View>
    </View>
  );

  return (
    <Screen title={t('servers.title')} footer={footer}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {!isLow && (
          <View style={styles.brand}>
            <GlowingMark />
            <Text variant="figure" strong maxFontSizeMultiplier={1.3} style={styles.name}>
              Pilotlight
            </Text>
            <Text tone="muted" style={styles.tagline}>
              {t('servers.welcome.tagline')}
            </Text>
          </View>
        )}
        <Card>
          <Text role="heading" variant="title" strong>
            {t('servers.empty')}
          </Text>
          {steps.map(([step, icon]) => (
            <View key={step} style={styles.step}>
              <Icon name={icon} size={22} />
              <Text style={layout.fill}>{t(`servers.welcome.${step}`)}</Text>
            </View>
          ))}
        </Card>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    ...layout.readable,
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  brand: { alignItems: 'center', gap: space.sm },
  mark: { alignItems: 'center', justifyContent: 'center', marginTop: space.lg },
  glow: { position: 'absolute' },
  name: { fontSize: 30, lineHeight: 38 },
  tagline: { textAlign: 'center' },
  step: { ...layout.row, gap: space.md },
  footer: { ...layout.readable, gap: space.md, padding: space.lg, paddingTop: space.sm },
  promise: { ...layout.row, justifyContent: 'center', gap: space.xs },
});
