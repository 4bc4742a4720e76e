import type { AnyQuery } from '../panel/queries';

export const firstSiteReads = (): AnyQuery[] => [];
