import type { AnyQuery } from '../panel/queries';

export const firstDatabaseReads = (): AnyQuery[] => [];
