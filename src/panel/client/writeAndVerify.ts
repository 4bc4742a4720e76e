import type { Message } from '../../locales';
import { hasCode, PanelError } from './errors';
import type { Panel } from './panel';

const settling = { attempts: 2, intervalMs: 700 };

/** What every write returns. Without `verified`, all that may be said is that the panel accepted it. */
export interface Changed {
  verified: boolean;
  /** It was cancelled or failed after a part was done. */
  stopped?: boolean;
  /** The parts that failed, or that the user must know of. The toast and Activity show them. */
  warnings?: Message[];
  /** Further facts, which only Activity shows. */
  details?: Message[];
  /** A file on the server that Activity leads to, such as a deleted database's last backup. */
  keptFile?: string;
}

interface Steps {
  send: () => Promise<unknown>;
  /** Reads the server: is it now as the write meant it to be? */
  readBack: () => Promise<boolean>;
  /** Set when `readBack` holds without the write too. It can then show a failure, but prove nothing. */
  heldBefore?: boolean;
  /** The panel to ask once more, where the effect can lag behind the answer as a daemon's pid file does. */
  settlesOn?: Panel;
  /** What to say when the panel claims success and `readBack` disagrees. */
  noEffect?: Message;
}

/** Sends a write once, then goes by what the server shows rather than by what the panel says. */
export async function writeAndVerify({
  send,
  readBack,
  heldBefore,
  settlesOn,
  noEffect,
}: Steps): Promise<Changed> {
  const tryReadBack = () => readBack().catch(() => null);
  try {
    await send();
  } catch (error) {
    if (hasCode(error, 'unknown') && !heldBefore && (await tryReadBack())) return { verified: true };
    throw error;
  }
  const check = () => tryReadBack().then((holds) => (holds === false ? undefined : holds));
  const holds = await (settlesOn ? settlesOn.poll(check, settling) : check());
  if (holds === undefined) throw new PanelError('no-effect', noEffect);
  return { verified: holds === true && !heldBefore };
}
