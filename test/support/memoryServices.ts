import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { nodeTransport } from '../../dev/transport/nodeTransport';
import { webCrypto } from '../../dev/webCrypto';
import type { Services } from '../../src/device/services';
import { sleep } from '../../src/utils/sleep';

export function memoryTextStore(items = new Map<string, string>()) {
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys: readonly string[]) => keys.map((key) => [key, items.get(key) ?? null] as const),
    setItem: async (key: string, value: string) => void items.set(key, value),
    multiRemove: async (keys: readonly string[]) => keys.forEach((key) => items.delete(key)),
  };
}

export function memoryKeyStore(items = new Map<string, string>()) {
  return {
    items,
    get: async (ref: string) => items.get(ref) ?? null,
    set: async (ref: string, secret: string) => void items.set(ref, secret),
    remove: async (ref: string) => void items.delete(ref),
  };
}

function memoryKeptFiles() {
  const items = new Map<string, Uint8Array>();
  return {
    items,
    read: async (serverId: string, name: string) => items.get(`${serverId}/${name}`) ?? null,
    write: async (serverId: string, name: string, bytes: Uint8Array) =>
      void items.set(`${serverId}/${name}`, bytes),
    remove: async (serverId: string, name: string) => void items.delete(`${serverId}/${name}`),
    async removeAll(serverId: string) {
      for (const path of items.keys()) if (path.startsWith(`${serverId}/`)) items.delete(path);
    },
  };
}

/** The cache is on disk, where the transport can reach it. Push to `toPick` what the user will choose. */
function testFiles() {
  const toPick: { name: string; content: string | Uint8Array }[] = [];
  const shared: { name: string; content: Buffer }[] = [];
  const cached = new Set<string>();

  function reserve(name: string) {
    const { href } = pathToFileURL(join(mkdtempSync(join(tmpdir(), 'pilotlight-')), basename(name)));
    cached.add(href);
    return href;
  }

  function stage(name: string, content: string | Uint8Array) {
    const uri = reserve(name);
    writeFileSync(fileURLToPath(uri), content);
    return { uri, name, sizeBytes: Buffer.byteLength(content) };
  }

  return {
    toPick,
    shared,
    cached,
    kept: memoryKeptFiles(),
    reserve,
    stage,
    async pick() {
      const chosen = toPick.shift();
      return chosen ? stage(chosen.name, chosen.content) : null;
    },
    imageUri: (uri: string) => uri,
    async share(uri: string) {
      const path = fileURLToPath(uri);
      shared.push({ name: basename(path), content: readFileSync(path) });
    },
    discard(uri: string) {
      if (cached.delete(uri)) rmSync(dirname(fileURLToPath(uri)), { recursive: true });
    },
  };
}

function memoryNetwork() {
  const listeners = new Set<(connected: boolean) => void>();
  let connected = true;
  return {
    watch(listener: (connected: boolean) => void) {
      listeners.add(listener);
      queueMicrotask(() => listeners.has(listener) && listener(connected));
      return () => void listeners.delete(listener);
    },
    /** Also stands for a move to another network, when the value stays true. */
    setConnected(next: boolean) {
      connected = next;
      listeners.forEach((listener) => listener(next));
    },
  };
}

/** A phone for tests in Node. Handing the same object to a second app is a restart. */
export function createMemoryServices<Overrides extends Partial<Services>>(overrides?: Overrides) {
  return {
    transport: nodeTransport,
    textStore: memoryTextStore(),
    keyStore: memoryKeyStore(),
    crypto: webCrypto,
    files: testFiles(),
    network: memoryNetwork(),
    unlock: {
      isAvailable: async () => true,
      authenticate: async () => true,
      hideFromTaskSwitcher: async () => {},
    },
    sleep: (ms: number, signal?: AbortSignal) => sleep(ms / 100, signal),
    PageHost: () => null,
    ...overrides,
  };
}
