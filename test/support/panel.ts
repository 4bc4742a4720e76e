import { learntEdition } from '../../dev/demo/seedServers';
import { DEMO_KEY } from '../../dev/demoKey';
import type { EditionName } from '../../dev/panel/editions';
import type { Message } from '../../src/locales';
import { createPanel, type PanelSettings } from '../../src/panel/client/createPanel';
import { createMemoryServices } from './memoryServices';
import { replayTransport, type Recording } from './recordings';

const { transport, crypto, sleep } = createMemoryServices();

export const settingsFor = ({ url, key }: { url: string; key: string }) => ({
  baseUrl: url,
  pin: null,
  readKey: async () => key,
  transport,
  md5: crypto.md5,
  sleep,
});

/** The app's client for a stand-in. */
export const clientFor = (
  standIn: { url: string; key: string; edition: EditionName },
  settings: Partial<PanelSettings> = {},
) => createPanel({ ...settingsFor(standIn), edition: () => learntEdition(standIn.edition), ...settings });

/** The app's client, answered by recordings of one edition. `sent` is what it asked. */
export function replaying(recordings: Recording[]) {
  const replay = replayTransport(recordings);
  const address = { url: 'http://127.0.0.1:7800', key: DEMO_KEY, edition: recordings[0].edition };
  return { panel: clientFor(address, { transport: replay }), sent: replay.sent };
}

/** A job that keeps the steps and checkpoints that it is told of. */
export function watchedJob(signal = new AbortController().signal) {
  const steps: string[] = [];
  const checkpoints: { kind: string; data: unknown }[] = [];
  return {
    signal,
    steps,
    checkpoints,
    step: ({ text }: Message) => void steps.push(text),
    confirm: async () => true,
    refresh() {},
    commit() {},
    saveCheckpoint: async (kind: string, data: unknown) => void checkpoints.push({ kind, data }),
  };
}
