import { msg, t } from '../../locales';
import {
  awaitRestart,
  restart,
  RESTART_CHECKPOINT,
  restartSchema,
  type RestartSubject,
} from '../../panel/system/restart';
import type { Change, Resumer } from '../../runtime/change';
import { WHOLE_SERVER } from '../../runtime/overlap';
import { queryKeys } from '../queryKeys';

const restartOf = (subject: RestartSubject, typedName?: string): Change => ({
  touches: [WHOLE_SERVER],
  title: msg(`restart.${subject}.title`),
  confirm: {
    title: t(`restart.${subject}.question`),
    message: t(`restart.${subject}.message`),
    action: t(`restart.${subject}.action`),
    destructive: subject === 'server',
    typedName,
  },
  steps: [msg(`restart.${subject}.stopping`), msg(`restart.${subject}.returning`)],
  long: true,
  run: (panel, job) => restart(panel, subject, job),
  done: () => msg(`restart.${subject}.done`),
  refresh: [queryKeys.applications, queryKeys.bootTime, queryKeys.processes],
});

export const panelRestart = () => restartOf('panel');

export const serverReboot = (serverName: string) => restartOf('server', serverName);

export const restartResumer: Resumer = {
  kind: RESTART_CHECKPOINT,
  resume(data) {
    const sent = restartSchema.parse(data);
    return { ...restartOf(sent.subject), run: (panel, job) => awaitRestart(panel, sent, job) };
  },
};
