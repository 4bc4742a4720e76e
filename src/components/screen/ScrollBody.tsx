import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, type StyleProp, type ViewStyle } from 'react-native';

import { layout } from '../../styles/layout';
import { usePullToRefresh } from '../list/usePullToRefresh';

interface Props {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The body of a screen that is not a long list. */
export function ScrollBody({ children, onRefresh, contentStyle }: Props) {
  const pull = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...pull} />}
      contentContainerStyle={[layout.scrollEnd, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}
