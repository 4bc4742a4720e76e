import { toBase64 } from '@exodus/bytes/base64.js';
import { z } from 'zod';

import { msg } from '../../locales';
import { encodeText } from '../../utils/encodings';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import type { Changed } from '../client/writeAndVerify';
import {
  defineJob,
  describeFailure,
  failedWith,
  failureSchema,
  helperWrite,
  reattach,
  type Ticket,
} from '../helper';
import { configFaultSchema, describeFault } from '../webServer/config';
import { MOST_OPENED_BYTES } from './body';
import { configCheckOf } from './configChecks';
import { decodeFile, requireText, type TextFile } from './open';
import { readByHelper } from './read';
import { Conflict, saveErrors, TextFault, unsavableCharacters } from './saveErrors';

export const SAVE_CHECKPOINT = 'file-save';
/** Lets a file that was opened at the limit still take an edit. */
const MOST_SAVED_BYTES = MOST_OPENED_BYTES + 100_000;

const resultSchema = z.object({
  /** With no link in it. */
  path: z.string(),
  mtime: z.number(),
  stamp: z.string(),
  /** The path of the replaced version's copy in the panel's history. */
  earlier: z.string().nullable(),
  historyError: failureSchema.nullable(),
  /** In another file, which was broken already. */
  fault: configFaultSchema.nullable(),
  isReloaded: z.boolean(),
});

const saveJob = defineJob({ name: 'editor.save', result: resultSchema, errors: saveErrors, secret: true });

export type Written = z.infer<typeof resultSchema> & Changed;

export interface Saved extends Written {
  file: TextFile;
  before: TextFile;
}

function written(result: z.infer<typeof resultSchema>): Written {
  const { historyError, fault } = result;
  const warnings = [
    fault && msg('editor.stillBroken', { fault: describeFault(fault) }),
    historyError && msg('editor.noHistory', { reason: describeFailure(historyError) }),
  ];
  return { ...result, verified: true, warnings: warnings.filter((warning) => warning !== null) };
}

async function send(panel: Panel, path: string, params: object, job: Job) {
  const checkpoint = { kind: SAVE_CHECKPOINT, data: { path } };
  return written(
    await helperWrite(panel, saveJob, { path, check: configCheckOf(path), ...params }, job, { checkpoint }),
  );
}

/** The time alone would miss a change within the same second. */
async function expectationOf(panel: Panel, { text, encoding, mtime }: TextFile) {
  if (mtime === null) return null;
  return { mtime, digest: await panel.md5(toBase64(encodeText(text, encoding) ?? new Uint8Array())) };
}

/** Puts a text in place of the `known` version, or throws with the file as it was. */
export async function saveFile(
  panel: Panel,
  known: TextFile,
  { text, encoding }: Pick<TextFile, 'text' | 'encoding'>,
  job: Job,
): Promise<Saved> {
  const bytes = encodeText(text, encoding);
  if (!bytes) throw unsavableCharacters(text, encoding);
  if (bytes.length > MOST_SAVED_BYTES) throw new TextFault(msg('editor.refused.tooLong'));

  const { path, perms, owner } = known;
  const expected = await expectationOf(panel, known);
  try {
    const result = await send(
      panel,
      path,
      { content: toBase64(bytes), expected, like: { perms, owner } },
      job,
    );
    return {
      ...result,
      before: known,
      file: { ...known, text, encoding, path: result.path, mtime: result.mtime },
    };
  } catch (error) {
    if (expected && failedWith(error, 'notFound')) throw new Conflict(null);
    if (!failedWith(error, 'changed')) throw error;
    const theirs = await readByHelper(panel, path);
    throw new Conflict(theirs && requireText(decodeFile(theirs, known.encoding)));
  }
}

/** Puts back the text from before a save, unless the file has changed again. */
export const revertSave = (panel: Panel, { file, before }: Saved, job: Job) =>
  saveFile(panel, file, before, job);

/** The same from the panel's history, which needs no text to be kept on the phone. */
export const revertFromHistory = (
  panel: Panel,
  { path, stamp, earlier }: { path: string; stamp: string; earlier: string },
  job: Job,
) => send(panel, path, { source: earlier, expected: { stamp } }, job);

export const followSave = async (panel: Panel, ticket: Ticket, job: Job) =>
  written(await reattach(panel, saveJob, ticket, job));
