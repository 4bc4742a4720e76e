import type { ComponentType, Ref } from 'react';

import type { Transport } from '../panel/client/transport';
import type { KeyStore } from '../storage/secrets';
import type { TextStore } from '../storage/records';
import type { Sleep } from '../utils/sleep';

/** All that the app needs from the device. An entry point builds one and hands it in. */
export interface Services {
  transport: Transport;
  textStore: TextStore;
  keyStore: KeyStore;
  crypto: DeviceCrypto;
  files: DeviceFiles;
  network: DeviceNetwork;
  unlock: DeviceUnlock;
  /** The pause between two polls of a server. */
  sleep: Sleep;
  PageHost: ComponentType<PageHostProps>;
}

export interface DeviceCrypto {
  md5: (text: string) => Promise<string>;
  randomBytes: (count: number) => Uint8Array;
  uuid: () => string;
}

export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface DeviceFiles {
  /** A copy of the file that the user chooses, to `discard` after use; null if they choose none. */
  pick(): Promise<PickedFile | null>;
  /** The URI of a new, empty place in the cache for a download of this name. */
  reserve(name: string): string;
  /** A new file in the cache with this text. */
  stage(name: string, text: string): PickedFile;
  /** The URI from which an `Image` draws a downloaded picture. */
  imageUri(uri: string): string;
  share(uri: string): Promise<void>;
  /**
   * Copies a download into a folder that the user chooses; false if they choose none. Absent where the share
   * sheet can save.
   */
  save?: (uri: string) => Promise<boolean>;
  /** Removes a picked, reserved or staged file from the cache. */
  discard(uri: string): void;
  /** Files that belong to one server and outlast a restart. */
  kept: {
    read(serverId: string, name: string): Promise<Uint8Array | null>;
    write(serverId: string, name: string, bytes: Uint8Array): Promise<void>;
    remove(serverId: string, name: string): Promise<void>;
    removeAll(serverId: string): Promise<void>;
  };
}

export interface DeviceNetwork {
  /** Reports the state soon after the call, then each change of network. Returns the way to stop. */
  watch(listener: (connected: boolean) => void): () => void;
}

export interface DeviceUnlock {
  /** Whether the phone has a passcode or biometrics set up. */
  isAvailable(): Promise<boolean>;
  authenticate(prompt: string): Promise<boolean>;
  hideFromTaskSwitcher(hidden: boolean): Promise<void>;
}

export interface PageHandle {
  post(message: string): void;
}

/** Runs a bundled page that has no network, exchanging text messages with it. */
export interface PageHostProps {
  ref: Ref<PageHandle>;
  html: string;
  /** The page's accessible name. */
  label: string;
  onMessage: (message: string) => void;
  /** The system ended the page, and what it held is gone. */
  onGone: () => void;
}
