import type { ApplicationRef, Command } from '../../panel/applications/control';
import type { Application } from '../../panel/applications/list';
import { applicationCommand } from '../../state/applications/changes';
import { useRuntime } from '../app/useRuntime';
import { useStartChange } from '../panel/useChanges';
import { useServer } from '../panel/useServer';

/** Sends a command, and keeps the application's alert in step with its result. */
export function useApplicationCommands() {
  const { health } = useRuntime();
  const serverId = useServer().id;
  const start = useStartChange();

  return {
    async run(application: ApplicationRef, command: Exclude<Command, 'stop'>) {
      const outcome = await start(applicationCommand(application, command));
      if (outcome.kind === 'done' && outcome.result.verified)
        await health.markRunning(serverId, application.id);
    },

    async stop(application: Application) {
      const { kind } = await start(applicationCommand(application, 'stop'));
      // Also after a failure, which may hide a stop that worked. If it still runs, the next check drops the mark.
      if (kind !== 'skipped') await health.markStoppedByUser(serverId, application);
    },
  };
}
