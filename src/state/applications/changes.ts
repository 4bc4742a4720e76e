import { t } from '../../locales';
import { controlApplication, type Command } from '../../panel/applications/control';
import type { Application } from '../../panel/applications/list';
import type { Change } from '../../runtime/change';
import { queryKeys } from '../queryKeys';

export const applicationTarget = ({ id }: Application) => `application:${id}`;

export function applicationCommand(application: Application, command: Command): Change {
  const named = { name: application.name };
  return {
    target: applicationTarget(application),
    title: t(`applications.${command}.title`, named),
    confirm: {
      title: t(`applications.${command}.question`, named),
      message: t(`applications.${command}.message`),
      action: t(`applications.${command}.action`),
      destructive: command === 'stop',
    },
    run: (panel) => controlApplication(panel, application, command),
    done: () => t(`applications.${command}.done`, named),
    refresh: [queryKeys.applications],
  };
}
