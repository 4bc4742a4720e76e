import type { AnyQuery } from '../panel/queries';

export const firstMonitoringReads = (): AnyQuery[] => [];
