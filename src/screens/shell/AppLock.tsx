import type { ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { useBackOverride } from '../../components/screen/useHardwareBack';
import { Text } from '../../components/Text';
import { useAppLock } from '../../hooks/app/useAppLock';
import { useText } from '../../locales/useText';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { space } from '../../styles/tokens';

/** Covers the app and never unmounts it: Android's file picker sends the app to the background mid-task. */
export function AppLock({ children }: { children: ReactNode }) {
  const t = useText();
  const { isLocked, unlock } = useAppLock();
  const backgroundColor = usePalette().background;
  useBackOverride(isLocked ? BackHandler.exitApp : null);
  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} style={layout.fill}>
        {children}
      </View>
      {isLocked && (
        <View style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor }]}>
          <BrandMark size={96} />
          <Text role="heading" variant="headline" strong style={styles.heading}>
            {t('settings.lock.locked')}
          </Text>
          <Button icon="lock-open-outline" label={t('settings.lock.unlock')} onPress={unlock} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', gap: space.xl, padding: space.xl },
  heading: { textAlign: 'center' },
});
