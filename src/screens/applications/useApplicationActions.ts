import { useApplicationCommands } from '../../hooks/applications/useApplicationCommands';
import { useIsChanging } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import { commandsOf } from '../../panel/applications/control';
import type { Application } from '../../panel/applications/list';
import { applicationTarget } from '../../state/targets';

const icons = { start: 'play', stop: 'stop', restart: 'restart', reload: 'file-refresh-outline' } as const;
const pointlessWhile = { start: 'running', stop: 'stopped', restart: null, reload: 'stopped' };

export function useApplicationActions(application: Application) {
  const t = useText();
  const { run, stop } = useApplicationCommands();
  const isChanging = useIsChanging(applicationTarget(application));

  return commandsOf(application.id).map((command) => ({
    command,
    label: t(`applications.${command}.action`),
    icon: icons[command],
    destructive: command === 'stop',
    disabled: isChanging || application.state === pointlessWhile[command],
    writes: true,
    onPress: () => void (command === 'stop' ? stop(application) : run(application, command)),
  }));
}
