import { DrawerActions, useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useText } from '../../locales/useText';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { joinFacts } from '../../utils/joinFacts';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { usePending } from '../usePending';
import { useStateFor } from '../useStateFor';
import { useFrame } from './frame';
import { HeaderSearch, type Search } from './HeaderSearch';
import { useIsLow } from './useIsLow';
import { useIsWide } from './useIsWide';
import { useScreenWidth } from './useScreenWidth';

const SHORT_SUBTITLE_LENGTH = 9;
const ROOMY_WIDTH = 500;

export interface HeaderProps {
  title: string;
  /** Follows the server's name. */
  subtitle?: string;
  /** Over a long subtitle it ends the title's line, which leaves the subtitle its whole width. */
  badge?: ReactNode;
  /** A form is left by a cross rather than an arrow. */
  isForm?: boolean;
  /** In place of the menu or Back button, as when leaving a selection. */
  leading?: ReactNode;
  search?: Search;
  /** The button that stands in for a pull to refresh. It spins until the promise ends. */
  onRefresh?: () => Promise<unknown>;
  actions?: ReactNode;
}

function LeadingButton({ isForm }: Pick<HeaderProps, 'isForm'>) {
  const t = useText();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isWide = useIsWide();
  const state = navigation.getState();

  if (state?.type === 'stack' && state.routes[0]?.key !== key) {
    const label = t(isForm ? 'common.close' : 'common.back');
    return (
      <IconButton
        icon={isForm ? 'close' : 'arrow-left'}
        tone="icon"
        label={label}
        onPress={navigation.goBack}
      />
    );
  }
  if (isWide) return null;
  const openDrawer = () => navigation.dispatch(DrawerActions.openDrawer());
  return <IconButton icon="menu" tone="icon" label={t('common.openMenu')} onPress={openDrawer} />;
}

export function Header({ title, subtitle, badge, isForm, leading, search, onRefresh, actions }: HeaderProps) {
  const t = useText();
  const { serverName } = useFrame();
  const [isSearching, setSearching] = useStateFor(search?.subject, false);
  const secondLine = joinFacts([serverName !== title && serverName, subtitle]);
  const isCrowded = useScreenWidth() < ROOMY_WIDTH && (subtitle?.length ?? 0) > SHORT_SUBTITLE_LENGTH;
  const barStyle = [styles.header, useIsLow() && styles.low];
  const refresh = usePending();

  return (
    <View style={barStyle}>
      {search && isSearching ? (
        <HeaderSearch {...search} onClose={() => setSearching(false)} />
      ) : (
        <>
          {leading ?? <LeadingButton isForm={isForm} />}
          <View style={styles.titles}>
            <View style={layout.row}>
              <Text
                role="heading"
                variant="headline"
                strong
                oneLine
                maxFontSizeMultiplier={1.3}
                style={layout.fill}
              >
                {title}
              </Text>
              {isCrowded && badge}
            </View>
            {secondLine !== '' && (
              <Text variant="caption" tone="muted" numberOfLines={2} maxFontSizeMultiplier={1.3}>
                {secondLine}
              </Text>
            )}
          </View>
          {!isCrowded && badge}
          {search && (
            <IconButton icon="magnify" label={t('common.search')} onPress={() => setSearching(true)} />
          )}
        </>
      )}
      {onRefresh && (
        <IconButton
          icon="refresh"
          label={t('common.refresh')}
          loading={refresh.isPending}
          onPress={() => refresh.track(onRefresh())}
        />
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 64, paddingHorizontal: 6 },
  low: { minHeight: 52 },
  titles: { flex: 1, paddingHorizontal: 10, paddingVertical: space.xs },
});
