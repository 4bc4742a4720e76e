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
import { programOf } from './mainProcess';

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

/** `previous` is what a save has just replaced, for a server that keeps no history of its files. */
export async function applyConfig(panel: Panel, { id, name }: ApplicationRef, job: Job, previous?: TextFile) {
  const [program, command] = [await programOf(panel, id), applyCommandOf(id)];
  if (!program || !command) throw new PanelError('invalid');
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
