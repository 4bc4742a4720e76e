import { StyleSheet } from 'react-native';

import { READABLE_WIDTH, space } from './tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: space.sm },
  spread: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  stack: { gap: space.md },
  /** The screen's side margins, for what is not a row: rows bring their own. */
  margins: { marginHorizontal: space.lg },
  aboveContent: { marginHorizontal: space.lg, marginBottom: space.sm },
  readable: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
  /** Lets the last row scroll clear of a floating button and a toast. */
  scrollEnd: { paddingBottom: 96 },
});
