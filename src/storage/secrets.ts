/** The phone's encrypted store. */
export interface KeyStore {
  get(ref: string): Promise<string | null>;
  set(ref: string, secret: string): Promise<void>;
  remove(ref: string): Promise<void>;
}

const secretNames = ['api-key', 'ssh-login', 'entrance', 'draft-key'] as const;

export const secretRef = (serverId: string, name: (typeof secretNames)[number]) => `${name}.${serverId}`;

/** For a secret that its user can enter again, which is also the remedy if the store fails. */
export const readSecret = (keyStore: KeyStore, ref: string) => keyStore.get(ref).catch(() => null);

export async function removeSecrets(keyStore: KeyStore, serverId: string) {
  await Promise.all(secretNames.map((name) => keyStore.remove(secretRef(serverId, name))));
}
