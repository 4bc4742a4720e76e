import { msg, type Message } from '../../locales';
import { hasCode, PanelError, reasonOf } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { writeAndVerify, type Changed } from '../client/writeAndVerify';
import { failedWith } from '../helper';
import { ConfigError, describeFault, reloadWebServer, testWebServerConfig } from '../webServer/config';

/** `untested`: the helper cannot run on this server, or cannot test its web server. */
export type ConfigState = 'sound' | 'broken' | 'untested';

/** While the config does not load, the panel reports success for settings that never take effect. */
export async function testBeforeWriting(panel: Panel, { isRemoval = false } = {}): Promise<ConfigState> {
  const test = await testWebServerConfig(panel).catch((error: unknown) => {
    if (hasCode(error, 'no-access', 'cancelled')) throw error;
    return null;
  });
  if (!test?.fault) return test?.isTested ? 'sound' : 'untested';
  if (isRemoval) return 'broken';
  throw new ConfigError(test.fault, msg('sites.live.brokenBefore', { fault: describeFault(test.fault) }));
}

interface LiveWrite {
  config: ConfigState;
  send: () => Promise<unknown>;
  readBack: () => Promise<boolean>;
  /** Asked once the web server has the change. A message is a reason to take it back. */
  findHarm?: () => Promise<Message | undefined>;
  takeBack?: () => Promise<unknown>;
}

const isNotLoaded = (error: unknown) => error instanceof ConfigError || failedWith(error, 'reloadFailed');

/** Sends a write, and is verified only once the web server has loaded it. */
export async function writeLive(panel: Panel, job: Job, write: LiveWrite): Promise<Changed> {
  const { config, send, readBack, findHarm, takeBack } = write;
  const reload = () => reloadWebServer(panel, job).catch((error: unknown) => ({ error }));

  let reloading: ReturnType<typeof reload> | undefined;
  const { verified } = await writeAndVerify({
    send,
    readBack() {
      if (config !== 'untested') reloading ??= reload();
      return readBack();
    },
  }).finally(() => reloading);
  const loaded = await reloading;

  const fault = loaded && 'error' in loaded && isNotLoaded(loaded.error) ? reasonOf(loaded.error) : undefined;
  if (fault && (config === 'broken' || !takeBack)) {
    return { verified: false, warnings: [msg('sites.live.notLoaded', { fault })] };
  }

  const harm = fault ?? (await findHarm?.().catch(() => null));
  if (harm) {
    const isBack = await takeBack?.()
      .then(async () => !(await readBack()))
      .catch(() => false);
    if (isBack && config !== 'untested') await reload();
    throw new PanelError(
      'failed',
      msg(isBack ? 'sites.live.takenBack' : 'sites.live.notTakenBack', { harm }),
    );
  }

  if (!loaded || 'error' in loaded || harm === null) return { verified: false };
  return loaded.isReloaded ? { verified } : { verified, warnings: [msg('sites.live.webServerStopped')] };
}
