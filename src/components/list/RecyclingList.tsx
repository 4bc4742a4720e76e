import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, useContext, useLayoutEffect, useRef, type Ref } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { layout } from '../../styles/layout';
import { useNextFrame } from '../useNextFrame';

/** FlashList's own defaults. */
const DRAW_DISTANCE = Platform.select({ web: 500, default: 250 });

const RowCount = createContext({ current: 0 });

/** FlashList throws when a row's size is reported after the list has shrunk past that row. */
function Cell({ index, onLayout, ...view }: ViewProps & { index: number }) {
  const rowCount = useContext(RowCount);
  return <View {...view} onLayout={(event) => index < rowCount.current && onLayout?.(event)} />;
}

export function RecyclingList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const hasDrawnRows = useNextFrame(Boolean(props.data?.length));
  const rowCount = useRef(0);
  useLayoutEffect(() => {
    rowCount.current = props.data?.length ?? 0;
  });

  return (
    <RowCount value={rowCount}>
      <FlashList
        CellRendererComponent={Cell}
        // The rows in sight are drawn first.
        drawDistance={hasDrawnRows ? DRAW_DISTANCE : 0}
        // Otherwise a new first row is added above the top of the screen, out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={layout.scrollEnd}
        {...props}
      />
    </RowCount>
  );
}
