import type { AnyQuery } from '../panel/queries';

export const firstFtpReads = (): AnyQuery[] => [];
