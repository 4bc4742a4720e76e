import type { AnyQuery } from '../panel/queries';

export const firstFileReads = (): AnyQuery[] => [];
