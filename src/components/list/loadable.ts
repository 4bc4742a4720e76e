/** The part of a query's result that decides what is drawn. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

/** The string for a line whose read has not come yet. */
export const pendingKey = (isPaused: boolean) => (isPaused ? 'common.noConnection' : 'common.loading');
