import type { FlashListRef } from '@shopify/flash-list';
import { useEffectEvent, useLayoutEffect, useRef } from 'react';

import type { FileEntry } from '../../panel/files/listing';
import { isWithin } from '../../panel/files/paths';
import type { Order } from '../../panel/files/sorting';

const ROWS_SURELY_IN_SIGHT = 4;

/** A new folder or order starts at the top, and going up returns to the row that led down. Gives the list's ref. */
export function useScrollOnArrival(path: string, order: Order, rows: FileEntry[] = []) {
  const list = useRef<FlashListRef<FileEntry>>(null);
  const lastPath = useRef(path);
  const rowLeadingTo = useEffectEvent((from: string) => rows.findIndex((row) => isWithin(from, row.path)));

  useLayoutEffect(() => {
    const index = rowLeadingTo(lastPath.current);
    lastPath.current = path;
    if (index < ROWS_SURELY_IN_SIGHT) list.current?.scrollToOffset({ offset: 0, animated: false });
    else void list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }, [path, order]);

  return list;
}
