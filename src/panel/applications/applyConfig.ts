import { toBase64 } from '@exodus/bytes/base64.js';
import { z } from 'zod';

import { msg } from '../../locales';
import { encodeText } from '../../utils/encodings';
import { PanelError } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import type { Changed } from '../client/writeAndVerify';
import type { TextFile } from '../editor/open';
import { defineJob, failedWith, helperWrite, reattach, valuesOf, type Failure, type Ticket } from '../helper';
import { configErrors } from '../webServer/config';
import { applyCommandOf, configFilesOf } from './configFiles';
import { withLogLines, type ApplicationRef } from './control';
import type { Application } from './list';
import { programOf, readMainProcess } from './mainProcess';

export const APPLY_CHECKPOINT = 'application-config';

const exits = ['exited', 'reverted', 'revertedStarting', 'revertedDown'] as const;
const codes = [...exits, 'notRunning', 'notApplied'] as const;

const applyJob = (name: string) =>
  defineJob({
    name: 'applications.reload',
    result: z.object({ isStarting: z.boolean() }),
    steps: {
      testing: () => msg('applications.apply.testing'),
      applying: () => msg('applications.apply.applying', { name }),
      reverting: () => msg('applications.apply.reverting'),
    },
    errors: {
      ...configErrors,
      ...Object.fromEntries(
        codes.map((code) => [
          code,
          (data: Failure['data']) => msg(`applications.apply.${code}`, { name, ...valuesOf(data) }),
        ]),
      ),
    },
    secret: true,
  });

async function outcomeOf(
  panel: Panel,
  { id, name }: ApplicationRef,
  running: Promise<{ isStarting: boolean }>,
): Promise<Changed> {
  try {
    const { isStarting } = await running;
    return isStarting
      ? { verified: false, warnings: [msg('applications.apply.stillStarting', { name })] }
      : { verified: true };
  } catch (error) {
    throw failedWith(error, ...exits) ? await withLogLines(panel, id, error) : error;
  }
}

/** For each application: its process at the time of a save, and the text that the process had read. */
const unappliedSaves = () => new Map<string, { pid: number; previous: TextFile }>();

export function noteConfigSave(
  panel: Panel,
  { id, pid }: Pick<Application, 'id' | 'pid'>,
  previous: TextFile,
) {
  const saves = panel.shared(unappliedSaves);
  if (pid && saves.get(id)?.pid !== pid) saves.set(id, { pid, previous });
}

/** The text that a save from this phone replaced, for as long as the application goes on running with it. */
export async function replacedConfigOf(panel: Panel, id: string) {
  const save = panel.shared(unappliedSaves).get(id);
  const process = save && (await readMainProcess(panel, id));
  return process?.isAlive && process.pid === save?.pid ? save.previous : null;
}

export async function applyConfig(
  panel: Panel,
  { id, name }: ApplicationRef,
  job: Job,
  command = applyCommandOf(id),
) {
  const program = await programOf(panel, id);
  if (!program || !command) throw new PanelError('invalid');
  // For a server that keeps no history of its files.
  const previous = await replacedConfigOf(panel, id);
  const bytes = previous && previous.mtime !== null && encodeText(previous.text, previous.encoding);
  const params = {
    id,
    command,
    pidFile: program.pidFile,
    processPattern: program.command.source,
    paths: configFilesOf(id),
    previous: bytes ? { path: previous.path, content: toBase64(bytes) } : null,
  };
  const checkpoint = { kind: APPLY_CHECKPOINT, data: { id, name } };
  return outcomeOf(panel, { id, name }, helperWrite(panel, applyJob(name), params, job, { checkpoint }));
}

export const followApply = (panel: Panel, application: ApplicationRef, ticket: Ticket, job: Job) =>
  outcomeOf(panel, application, reattach(panel, applyJob(application.name), ticket, job));
