import { Fragment, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useText } from '../../locales/useText';
import { shown } from '../../panel/files/names';
import { nameOf, parentOf } from '../../panel/files/paths';
import { usePalette } from '../../styles/theme';
import { radius, space, TOUCH_TARGET } from '../../styles/tokens';

const trailTo = (path: string): string[] => (path === '/' ? [path] : [...trailTo(parentOf(path)), path]);

interface Props {
  path: string;
  onOpen: (path: string) => void;
}

export function Breadcrumbs({ path, onOpen }: Props) {
  const t = useText();
  const scroller = useRef<ScrollView>(null);

  return (
    <View style={[styles.bar, { borderColor: usePalette().line }]}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
        contentContainerStyle={styles.crumbs}
      >
        {trailTo(path).map((step) => (
          <Fragment key={step}>
            {step !== '/' && (
              <Text aria-hidden mono tone="muted">
                ›
              </Text>
            )}
            <Touchable
              aria-label={t('files.goTo.named', { path: shown(step) })}
              onPress={() => onOpen(step)}
              style={styles.crumb}
            >
              <Text mono strong={step === path} tone={step === path ? 'text' : 'muted'} style={styles.name}>
                {shown(nameOf(step)) || '/'}
              </Text>
            </Touchable>
          </Fragment>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  crumbs: { alignItems: 'center', paddingRight: space.sm },
  crumb: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.field,
  },
  name: { fontSize: 13 },
});
