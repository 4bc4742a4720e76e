import PQueue from 'p-queue';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** The part of AsyncStorage that we use. */
export interface TextStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface RecordKind<T> {
  name: string;
  schema: z.ZodType<T>;
  /** `migrations[0]` turns version 1 into 2, and so on. Append one to change a stored format. */
  migrations?: ((older: unknown) => unknown)[];
}

export interface Records<T> {
  state: StoreApi<Record<string, T>>;
  loaded: Promise<void>;
  put(id: string, record: T): Promise<void>;
  /** Waits for the load, and resolves once stored. Returning undefined removes the record. */
  update(id: string, change: (current: T | undefined) => T | undefined): Promise<void>;
  remove(id: string): Promise<void>;
}

const envelope = z.object({ version: z.int().positive(), data: z.unknown() });

/** Undefined for a record that is damaged or from a later release; it stays in the store untouched. */
function decodeRecord<T>({ schema, migrations = [] }: RecordKind<T>, text: string | null) {
  try {
    const { version, data } = envelope.parse(JSON.parse(text ?? ''));
    if (version > migrations.length + 1) return undefined;
    return schema.parse(migrations.slice(version - 1).reduce((older, migrate) => migrate(older), data));
  } catch {
    return undefined;
  }
}

/** Each record has a key of its own, so no write and no damage to one can reach another. */
export function openRecords<T>(store: TextStore, kind: RecordKind<T>): Records<T> {
  const prefix = `${kind.name}/`;
  const version = (kind.migrations?.length ?? 0) + 1;
  const state = createStore<Record<string, T>>(() => ({}));
  const inTurn = new PQueue({ concurrency: 1 });

  const loaded = inTurn.add(async () => {
    const keys = (await store.getAllKeys()).filter((key) => key.startsWith(prefix));
    const records: Record<string, T> = {};
    for (const [key, text] of await store.multiGet(keys)) {
      const record = decodeRecord(kind, text);
      if (record !== undefined) records[key.slice(prefix.length)] = record;
    }
    state.setState(records, true);
  });

  const update: Records<T>['update'] = async (id, change) => {
    await loaded;
    const { [id]: current, ...others } = state.getState();
    const next = change(current);
    if (next === current) return;
    if (next === undefined) {
      state.setState(others, true);
      return inTurn.add(() => store.multiRemove([prefix + id]));
    }
    // Parsing drops what the schema does not name, and refuses what the next launch could not read.
    const text = JSON.stringify({ version, data: kind.schema.parse(next) });
    state.setState({ [id]: next });
    return inTurn.add(() => store.setItem(prefix + id, text));
  };

  return {
    state,
    loaded,
    update,
    put: (id, record) => update(id, () => record),
    remove: (id) => update(id, () => undefined),
  };
}
