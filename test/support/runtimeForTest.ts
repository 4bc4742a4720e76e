import { createRuntime } from '../../src/runtime/runtime';
import type { Undoer } from '../../src/runtime/undo';
import { allResumers } from '../../src/state/resumers';
import { allUndoers } from '../../src/state/undoers';
import { activityRecords, newestFirst } from '../../src/storage/activity';
import { saveStandIns, type TestServer } from './fleet';
import { createMemoryServices } from './memoryServices';

interface Options {
  /** Hand in an earlier run's, with no servers, to restart the app. */
  services?: ReturnType<typeof createMemoryServices>;
  undoers?: () => Undoer[];
  resumers?: typeof allResumers;
}

/** The app without its screens. Servers get the ids `server-1` and on, and every question is agreed to. */
export async function runtimeForTest(
  servers: TestServer[],
  { services = createMemoryServices(), undoers = allUndoers, resumers = allResumers }: Options = {},
) {
  await saveStandIns(services, servers);
  const runtime = createRuntime(services, { resumers, undoers });
  runtime.questions.open.subscribe((question) => question?.answer(true));
  await runtime.loaded;
  const activity = () => newestFirst(runtime.storage.open(activityRecords).state.getState());
  return { ...runtime, services, activity };
}
