import type { AnyQuery } from '../panel/queries';

export const firstTaskReads = (): AnyQuery[] => [];
