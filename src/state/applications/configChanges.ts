import { z } from 'zod';

import { msg, t } from '../../locales';
import {
  APPLY_CHECKPOINT,
  applyConfig,
  followApply,
  noteConfigSave,
} from '../../panel/applications/applyConfig';
import { applicationIdOfConfig, applyCommandOf, configFilesOf } from '../../panel/applications/configFiles';
import type { ApplicationRef } from '../../panel/applications/control';
import { readApplication } from '../../panel/applications/list';
import type { Panel } from '../../panel/client/panel';
import type { Saved } from '../../panel/editor/save';
import type { Change } from '../../runtime/change';
import { helperResumer } from '../helperResumer';
import { queryKeys } from '../queryKeys';
import { applicationTarget, pathTarget } from '../targets';
import { applicationCommand } from './changes';

/** Reloads or restarts an application, and puts its old config back if it then exits. */
export function configApplying(application: ApplicationRef): Change {
  const { id, name } = application;
  const command = applyCommandOf(id) ?? 'reload';
  return {
    touches: [applicationTarget(application), ...configFilesOf(id).map(pathTarget)],
    title: msg(`applications.${command}.title`, { name }),
    confirm: {
      title: t(`applications.${command}.question`, { name }),
      message: `${t(`applications.${command}.message`)} ${t('applications.apply.promise')}`,
      action: t(`applications.${command}.action`),
    },
    long: true,
    run: (panel, job) => applyConfig(panel, application, job),
    done: () => msg('applications.apply.done', { name }),
    refresh: [queryKeys.applications, queryKeys.editor, queryKeys.files],
  };
}

export const configApplyResumer = helperResumer(
  APPLY_CHECKPOINT,
  z.object({ id: z.string(), name: z.string() }),
  (application, ticket) => ({
    ...configApplying(application),
    run: (panel, job) => followApply(panel, application, ticket, job),
  }),
);

/** After a save in the editor: a config changes nothing until its application has read it. */
export async function offerToApplyConfig(panel: Panel, { path, before }: Saved) {
  const id = applicationIdOfConfig(path);
  const application = id && (await readApplication(panel, id).catch(() => null));
  if (!application) return undefined;
  noteConfigSave(panel, application, before);
  const command = application.state === 'stopped' ? 'start' : (applyCommandOf(id) ?? 'reload');
  const change = command === 'start' ? applicationCommand(application, command) : configApplying(application);
  return { offer: { label: t(`applications.${command}.title`, { name: application.name }), change } };
}
