/** The part of a query's result that decides what is drawn. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}
