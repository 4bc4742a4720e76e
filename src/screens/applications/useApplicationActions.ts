import { useRuntime } from '../../hooks/app/useRuntime';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { useServer } from '../../hooks/panel/useServer';
import { useText } from '../../locales/useText';
import { commands, type Command } from '../../panel/applications/control';
import type { Application } from '../../panel/applications/list';
import { applicationCommand } from '../../state/applications/changes';
import { applicationTarget } from '../../state/targets';

const icons = { start: 'play', stop: 'stop', restart: 'restart', reload: 'file-refresh-outline' } as const;
const pointlessWhile = { start: 'running', stop: 'stopped', restart: null, reload: 'stopped' };

export function useApplicationActions(application: Application) {
  const t = useText();
  const { health } = useRuntime();
  const server = useServer();
  const start = useStartChange();
  const isChanging = useIsChanging(applicationTarget(application));

  async function send(command: Command) {
    const { kind } = await start(applicationCommand(application, command));
    // Also after a failure, which may hide a stop that worked. If it still runs, the next check drops the mark.
    if (command === 'stop' && kind !== 'skipped') await health.markStoppedByUser(server.id, application);
  }

  return commands.map((command) => ({
    command,
    label: t(`applications.${command}.action`),
    icon: icons[command],
    destructive: command === 'stop',
    disabled: isChanging || application.state === pointlessWhile[command],
    writes: true,
    onPress: () => void send(command),
  }));
}
