import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Icon, type IconName } from '../components/Icon';
import { useIsLow } from '../components/screen/useIsLow';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useFetchAhead } from '../hooks/panel/useFetchAhead';
import { useText } from '../locales/useText';
import { usePalette } from '../styles/theme';
import { radius, space } from '../styles/tokens';
import { frontScreenOfTabs } from './navigationState';
import { tabs, withoutTabs } from './tabs';

interface FaceProps {
  icon: IconName;
  label: string;
  isCurrent: boolean;
}

/** The bar redraws whenever any screen opens or closes. */
const TabFace = memo(function TabFace({ icon, label, isCurrent }: FaceProps) {
  const palette = usePalette();
  return (
    <>
      <View style={[styles.pill, { backgroundColor: `${palette.fill}${isCurrent ? '26' : '00'}` }]}>
        <Icon name={icon} tone={isCurrent ? 'icon' : 'muted'} />
      </View>
      <Text
        variant="caption"
        strong={isCurrent}
        tone={isCurrent ? 'accent' : 'muted'}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const t = useText();
  const palette = usePalette();
  const fetchAhead = useFetchAhead();
  const isLow = useIsLow();
  const isKeyboardOpen = useKeyboardState(({ isVisible }) => isVisible);
  if (isKeyboardOpen || withoutTabs.includes(frontScreenOfTabs(state))) return null;
  const safeArea = { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View
      role="tablist"
      style={[styles.bar, safeArea, { backgroundColor: palette.card, borderColor: palette.line }]}
    >
      {tabs.map((tab, index) => {
        const { name, label, icon } = tab;
        const isCurrent = state.index === index;
        function open() {
          // On the current tab, this event takes its stack back to the first screen.
          navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true });
          if (isCurrent) return;
          const isAtStart = !state.routes[index]?.state?.index;
          fetchAhead.thenOpen('reads' in tab && isAtStart ? tab.reads() : [], () =>
            navigation.navigate(name),
          );
        }
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(label)}
            aria-selected={isCurrent}
            onPress={open}
            style={[styles.tab, isLow && styles.lowTab]}
          >
            <TabFace icon={icon} label={t(label)} isCurrent={isCurrent} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs, paddingVertical: space.sm },
  lowTab: { flexDirection: 'row' },
  pill: { width: 56, height: 30, borderRadius: radius.card, alignItems: 'center', justifyContent: 'center' },
});
