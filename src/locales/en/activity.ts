export const activity = {
  about: 'The last 200 changes made from this phone',
  empty: 'No changes yet',
  emptyHint: 'Whatever you change on a server is listed here, with how it ended.',
  outcome: {
    running: 'running',
    done: 'done',
    accepted: 'accepted',
    failed: 'failed',
    cancelled: 'cancelled',
    unknown: 'unknown',
  },
};
