import { msg, t } from '../../locales';
import { hasCode, PanelError } from '../client/errors';
import type { Panel } from '../client/panel';
import { writeAndVerify, type Changed } from '../client/writeAndVerify';
import { sendMove } from '../files/calls';
import { statPath } from '../files/listing';
import { MOST_BODY_BYTES, readBody, sendBody, type TextFile, type Version } from './body';
import { asConfigFault } from './configFault';
import { canBeReplaced, isLegacy, mayDropCharacters, plainSaveAlters, whyReadOnly } from './fidelity';
import { openText } from './open';
import { checkReplaceable, chooseStagedPath, stage, unstage } from './staging';

export interface Saved extends Changed {
  /** As read back; null where that failed. */
  file: TextFile | null;
}

/** Nothing was saved, because the server now holds `theirs`. */
export class Conflict extends Error {
  constructor(readonly theirs: TextFile) {
    super(t('editor.conflict.title'));
  }
}

function checkSavable({ path, encoding }: Version, text: string) {
  const reason = whyReadOnly(path, text, encoding);
  if (reason) throw new PanelError('invalid', msg(`editor.readOnly.${reason}`, { encoding }));
  if (text === 'undefined') throw new PanelError('invalid', msg('editor.refused.undefined'));
  if (new TextEncoder().encode(text).length > MOST_BODY_BYTES) {
    throw new PanelError('invalid', msg('editor.refused.tooLong'));
  }
}

/** Older panels do not compare the time, and none sees a change within the same second. */
function checkUnchanged(known: Version, now: TextFile) {
  if (now.mtime !== known.mtime || now.text !== known.text) throw new Conflict(now);
}

async function putInPlace(panel: Panel, wanted: Version, send: () => Promise<unknown>): Promise<Saved> {
  let file: TextFile | null = null;
  const result = await writeAndVerify({
    send,
    async readBack() {
      const now = await readBody(panel, wanted.path);
      if (now?.text === wanted.text) file = { ...wanted, mtime: now.mtime, readOnly: null };
      // A few bytes can pass for another encoding, and then the text proves nothing.
      else if (!now || (isLegacy(wanted.encoding) && now.encoding !== wanted.encoding))
        throw new PanelError('unknown');
      return file !== null;
    },
  });
  return { ...result, file };
}

const savePlainly = (panel: Panel, known: Version, wanted: Version) =>
  putInPlace(panel, wanted, () => sendBody(panel, wanted)).catch(async (error: unknown) => {
    if (!hasCode(error, 'rejected')) throw error;
    // The panel words its own refusal of a changed file in many languages.
    const now = await openText(panel, known.path).catch(() => null);
    if (now) checkUnchanged(known, now);
    throw asConfigFault(error, known.path);
  });

async function saveThroughCopy(panel: Panel, known: Version, wanted: Version) {
  const { path } = wanted;
  const replaces = canBeReplaced(path);
  const staged = await chooseStagedPath(panel, path);
  try {
    await stage(panel, wanted, staged);
    const [now] = await Promise.all([
      openText(panel, path),
      replaces && checkReplaceable(panel, path, staged),
    ]);
    checkUnchanged(known, now);
  } catch (error) {
    await unstage(panel, staged);
    throw hasCode(error, 'unknown') ? new PanelError('failed', msg('editor.refused.interrupted')) : error;
  }
  if (!replaces) return unstage(panel, staged).then(() => savePlainly(panel, known, wanted));

  return putInPlace(panel, wanted, () => sendMove(panel, staged, path)).catch(async (error: unknown) => {
    // A move deletes the original first, so the copy goes only once the original is seen to be there.
    const isIntact = hasCode(error, 'rejected') && (await statPath(panel, path).catch(() => null));
    if (isIntact) await unstage(panel, staged);
    throw error;
  });
}

/** Puts `text` in place of the `known` version, or throws with the file as it was. */
export async function saveFile(panel: Panel, known: Version, text: string): Promise<Saved> {
  checkSavable(known, text);
  const now = await openText(panel, known.path);
  // An earlier save may have arrived although its answer did not.
  if (now.text === text) return { verified: true, file: now };
  if (now.path !== known.path) throw new Conflict(now);
  checkUnchanged(known, now);

  const needsCopy = plainSaveAlters(known.path, text) || mayDropCharacters(known, text);
  return (needsCopy ? saveThroughCopy : savePlainly)(panel, known, { ...known, text });
}
