import { openRecords, type RecordKind, type Records, type TextStore } from './records';

export type Storage = ReturnType<typeof createStorage>;

export function createStorage(store: TextStore) {
  const opened = new Map<string, Records<unknown>>();

  return {
    /** Loads a kind of record the first time that it is asked for. */
    open<T>(kind: RecordKind<T>): Records<T> {
      if (!opened.has(kind.name)) opened.set(kind.name, openRecords<unknown>(store, kind));
      return opened.get(kind.name) as Records<T>;
    },

    /** A record belongs to a server when its id is the server's id, or starts with it and a slash. */
    async removeServerRecords(serverId: string) {
      const keys = (await store.getAllKeys()).filter((key) => key.split('/')[1] === serverId);
      for (const key of keys) {
        const [kindName = '', ...id] = key.split('/');
        await opened.get(kindName)?.remove(id.join('/'));
      }
      await store.multiRemove(keys);
    },
  };
}
