import { useStore } from 'zustand';

import type { RecordKind } from '../../storage/records';
import { useRuntime } from './useRuntime';

/** The stored records of a kind, to write to. */
export const useRecords = <T>(kind: RecordKind<T>) => useRuntime().storage.open(kind);

/** Follows a part of the stored records, and redraws only when that part changes. */
export const useStored = <T, Part>(kind: RecordKind<T>, select: (records: Record<string, T>) => Part) =>
  useStore(useRecords(kind).state, select);
