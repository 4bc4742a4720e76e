import PQueue from 'p-queue';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { RecordKind } from './records';
import { openSealedFiles, type SealingDevice } from './sealedFiles';
import type { Storage } from './storage';

const FILE_NAME = 'commands';
const VERSION = 1;
const COMMANDS_KEPT = 100;
export const LONGEST_KEPT_COMMAND = 2000;

/** Offered until the user changes the list. None of them alters anything. */
export const starterCommands = ['uptime', 'df -h', 'free -h', 'ss -ltnp'];

const historySchema = z.array(z.object({ command: z.string(), ranAt: z.number() }));
const savedSchema = z.array(z.string());
const commandsSchema = z.object({ history: historySchema, saved: savedSchema });
const storedSchema = commandsSchema.extend({ version: z.literal(VERSION) });

/** The history is newest first. */
export type Commands = z.infer<typeof commandsSchema>;

export const noCommands: Commands = { history: [], saved: [] };

/** Release 1.0 kept these two unencrypted, by server. They are only read, to be moved. */
export const plainHistoryRecords: RecordKind<Commands['history']> = {
  name: 'command-history',
  schema: historySchema,
};
export const plainSavedRecords: RecordKind<string[]> = { name: 'saved-commands', schema: savedSchema };

export type CommandStore = ReturnType<typeof createCommandStore>;

/** Each server's terminal history and saved commands. They are encrypted, since a command can contain a password. */
export function createCommandStore(device: SealingDevice, storage: Storage) {
  const state = createStore<Record<string, Commands>>(() => ({}));
  const inTurn = new PQueue({ concurrency: 1 });
  const plainRecords = () => [storage.open(plainHistoryRecords), storage.open(plainSavedRecords)] as const;

  const write = (serverId: string, commands: Commands) =>
    openSealedFiles(device, serverId).write(FILE_NAME, { ...commands, version: VERSION });

  async function read(serverId: string): Promise<Commands> {
    const [plainHistory, plainSaved] = plainRecords();
    const [sealed] = await Promise.all([
      openSealedFiles(device, serverId).read(FILE_NAME),
      plainHistory.loaded,
      plainSaved.loaded,
    ]);
    const [history, saved] = [plainHistory.state.getState()[serverId], plainSaved.state.getState()[serverId]];
    // What the phone had no room to store lasts as long as the app.
    const commands = storedSchema.safeParse(sealed).data ??
      state.getState()[serverId] ?? { history: history ?? [], saved: saved ?? starterCommands };
    if (history || saved) {
      // The plain copies go only once the encrypted one is stored.
      await write(serverId, commands);
      await Promise.all([plainHistory.remove(serverId), plainSaved.remove(serverId)]);
    }
    state.setState({ [serverId]: commands });
    return commands;
  }

  const load = (serverId: string) => inTurn.add(() => read(serverId));

  const update = (serverId: string, change: (commands: Commands) => Partial<Commands>) =>
    inTurn.add(async () => {
      // Read again, in case the key store did not answer when the terminal opened.
      const before = await read(serverId);
      const commands = { ...before, ...change(before) };
      state.setState({ [serverId]: commands });
      await write(serverId, commands);
    });

  return {
    state,
    load,
    update,

    addToHistory: (serverId: string, command: string) =>
      update(serverId, ({ history }) => {
        const others = history.filter((entry) => entry.command !== command);
        return { history: [{ command, ranAt: Date.now() }, ...others].slice(0, COMMANDS_KEPT) };
      }),

    /** For the launch: a server whose terminal is never opened again must not keep its plain copies. */
    async encryptPlainCopies() {
      await Promise.all(plainRecords().map(({ loaded }) => loaded));
      await Promise.all(plainRecords().flatMap((records) => Object.keys(records.state.getState()).map(load)));
    },
  };
}
