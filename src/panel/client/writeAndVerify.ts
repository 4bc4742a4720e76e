import { sleep } from '../../utils/sleep';
import { hasCode, PanelError } from './errors';

const SETTLE_MS = 700;

/** What every write returns. Without `verified`, all that may be said is that the panel accepted it. */
export interface Changed {
  verified: boolean;
}

interface Steps {
  send: () => Promise<unknown>;
  /** Reads the server: is it now as the write meant it to be? */
  readBack: () => Promise<boolean>;
  /** Set when `readBack` holds without the write too, as "running" does for a restart. */
  heldBefore?: boolean;
  /** Set when the effect can lag a moment behind the answer, as a daemon's pid file does. */
  settles?: boolean;
  /** What to say when the panel claims success and `readBack` disagrees. */
  noEffect?: string;
}

/** Sends a write once, then goes by what the server shows rather than by what the panel says. */
export async function writeAndVerify({
  send,
  readBack,
  heldBefore,
  settles,
  noEffect,
}: Steps): Promise<Changed> {
  const look = () => readBack().catch(() => null);
  try {
    await send();
  } catch (error) {
    if (hasCode(error, 'unknown') && !heldBefore && (await look())) return { verified: true };
    throw error;
  }
  let holds = await look();
  if (holds === false && settles) holds = await sleep(SETTLE_MS).then(look);
  if (holds === false) throw new PanelError('no-effect', noEffect);
  return { verified: holds === true };
}
