import type { AnyQuery } from '../panel/queries';

export const firstLogReads = (): AnyQuery[] => [];
