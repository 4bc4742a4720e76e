import { vi } from 'vitest';

import { downloadsResume } from '../../test/support/downloadRules';
import { expoFetchTransport } from './expoFetchTransport';

const stored = vi.hoisted(() => ({ bytes: Buffer.alloc(0) }));

vi.hoisted(() => vi.stubGlobal('WebSocket', undefined));
vi.mock('expo/fetch', () => ({ fetch }));
vi.mock('expo-file-system', () => ({
  FileMode: {},
  File: class {
    get size() {
      return stored.bytes.length;
    }
    create = () => (stored.bytes = Buffer.alloc(0));
    write = (bytes, options) =>
      (stored.bytes = Buffer.concat(options?.append ? [stored.bytes, bytes] : [bytes]));
    open = () => ({
      readBytes(length) {
        return stored.bytes.subarray(this.offset, this.offset + length);
      },
      close() {},
    });
  },
}));

downloadsResume(() => {
  stored.bytes = Buffer.alloc(0);
  return { transport: expoFetchTransport, fileUri: 'file:///a', saved: () => String(stored.bytes) };
});
