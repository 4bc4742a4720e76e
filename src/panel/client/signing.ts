import { noAccess } from './errors';

export type Md5 = (text: string) => Promise<string>;

/** Panels never expire a signature, so one is as secret as the key. */
export function createSigner(readKey: () => Promise<string | null>, md5: Md5) {
  let keyHash: string | undefined;

  return async function sign() {
    if (keyHash === undefined) {
      const key = await readKey();
      if (!key) throw noAccess({ cause: 'key-missing' });
      keyHash = await md5(key);
    }
    const time = String(Math.floor(Date.now() / 1000));
    return { request_time: time, request_token: await md5(time + keyHash) };
  };
}
