import { notifyManager, QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import type { Services } from '../device/services';
import { onMoved } from '../panel/files/moves';
import { createDrafts } from '../storage/drafts';
import { createCommandStore } from '../storage/commands';
import { serverRecords, statusRecords } from '../storage/servers';
import { SETTINGS_ID, settingsRecords } from '../storage/settings';
import { createStorage } from '../storage/storage';
import { createChangeRunner, type StoredChanges } from './changeRunner';
import { createConnections } from './connections';
import { createFleet } from './fleet';
import { createHealthChecker } from './healthChecker';
import { createQuestions } from './questions';
import { createStatusRefresher } from './statusRefresher';
import { createSystemSheets } from './systemSheets';
import { createToasts } from './toasts';

// By default a reply waits for a timer before it is drawn.
notifyManager.setScheduler(queueMicrotask);

export type Runtime = ReturnType<typeof createRuntime>;

/** Everything that outlives a screen. */
export function createRuntime(device: Services, storedChanges: StoredChanges) {
  const isLocked = createStore(() => false);
  const sheets = createSystemSheets(device.files, isLocked);
  const services = { ...device, files: sheets.files };
  const storage = createStorage(services.textStore);
  const settings = storage.open(settingsRecords);
  // A retry after a refusal would count toward the panel's lock-out.
  const queries = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: 30 * 60_000 } } });
  const drafts = createDrafts(services);
  const connections = createConnections(services, storage, (serverId, panel) =>
    onMoved(panel, (from, to) => void drafts.move(serverId, from, to).catch(() => undefined)),
  );
  const status = createStatusRefresher(storage, connections);
  const toasts = createToasts();
  const questions = createQuestions();
  const changes = createChangeRunner({
    storage,
    queries,
    connections,
    toasts,
    questions,
    services,
    ...storedChanges,
  });

  connections.onReached((serverId) => {
    toasts.dismiss((toast) => toast.serverId === serverId && toast.untilReached === true);
    void changes.resume(serverId);
    void queries.invalidateQueries(
      { queryKey: [serverId], predicate: ({ state }) => state.status === 'error' },
      { cancelRefetch: false },
    );
  });

  return {
    services,
    isLocked,
    sheets,
    storage,
    drafts,
    commands: createCommandStore(services, storage),
    queries,
    connections,
    toasts,
    questions,
    fleet: createFleet(services, storage, connections, queries, changes.running),
    status,
    health: createHealthChecker({ storage, connections, status, sleep: services.sleep }),
    changes,
    loaded: Promise.all([
      storage.open(serverRecords).loaded,
      storage.open(statusRecords).loaded,
      settings.loaded.then(() => isLocked.setState(settings.state.getState()[SETTINGS_ID]?.appLock ?? false)),
    ]),
  };
}
