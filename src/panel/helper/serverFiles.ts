import { z } from 'zod';

import { msg } from '../../locales';
import { hasCode, PanelError } from '../client/errors';
import type { Params } from '../client/http';
import type { Panel } from '../client/panel';
import { PROGRAM_NAME, RUN_FOLDER } from './channel';
import { program } from './generated/program';

const UPLOAD_MS = 60_000;
/** The two work only together, and the first is applied to a folder that already exists too. */
const rootOnly = { dir_mode: '700,root', file_mode: '600,root' };

/** `text` is ASCII. It changes nothing of the user's, so it is safe to send once more. */
export async function uploadText(panel: Panel, folder: string, name: string, text: string, more?: Params) {
  const params = { f_path: folder, f_name: name, f_size: text.length, f_start: 0, ...more, blob: text };
  const isUploaded = await panel.poll(
    async () => {
      try {
        const reply = await panel.write('/files?action=upload', params, {
          fileField: 'blob',
          timeoutMs: UPLOAD_MS,
        });
        // A number says that another upload of this name is under way.
        return typeof reply === 'number' ? undefined : true;
      } catch (error) {
        if (hasCode(error, 'unknown')) return undefined;
        throw error;
      }
    },
    { attempts: 2, intervalMs: 300 },
  );
  if (!isUploaded) throw new PanelError('failed', msg('helper.errors.notStarted'));
}

export const uploadProgram = (panel: Panel) =>
  uploadText(panel, RUN_FOLDER, PROGRAM_NAME, program.text, rootOnly);

/** The panel closes a new folder only after the upload, so the program must have made it first. */
export const uploadRequest = (panel: Panel, id: string, request: string) =>
  uploadText(panel, RUN_FOLDER, `request-${id}.json`, request, rootOnly);

/** An absent file gives a number as its mode. */
const accessReply = z
  .object({ chmod: z.union([z.string(), z.number()]), chown: z.string() })
  .transform(({ chmod, chown }) => (typeof chmod === 'string' ? { mode: chmod, owner: chown } : null));

export const accessOf = (panel: Panel, filename: string) =>
  panel.read('/files?action=GetFileAccess', { filename }, accessReply);

export const isInstalled = async (panel: Panel) =>
  (await accessOf(panel, `${RUN_FOLDER}/${PROGRAM_NAME}`)) !== null;
