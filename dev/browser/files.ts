import type { DeviceFiles } from '../../src/device/services';

/** Picked and downloaded files by URI: the browser's twin of the phone's cache folder. */
export type FileCache = Map<string, Blob>;

const reserve = (name: string) => `cache:${crypto.randomUUID()}/${name}`;
const nameOf = (uri: string) => uri.slice(uri.indexOf('/') + 1);

const chooseFile = () =>
  new Promise<File | undefined>((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });

const keptPath = (name: string) => `/${encodeURIComponent(name)}`;

const kept: DeviceFiles['kept'] = {
  async read(serverId, name) {
    const found = await caches.match(keptPath(name), { cacheName: serverId });
    return found ? new Uint8Array(await found.arrayBuffer()) : null;
  },
  async write(serverId, name, bytes) {
    await (await caches.open(serverId)).put(keptPath(name), new Response(bytes.slice()));
  },
  async remove(serverId, name) {
    await (await caches.open(serverId)).delete(keptPath(name));
  },
  async removeAll(serverId) {
    await caches.delete(serverId);
  },
};

export function createBrowserFiles(cache: FileCache): DeviceFiles {
  const imageUrls = new Map<string, string>();

  function keep(file: File) {
    const uri = reserve(file.name);
    cache.set(uri, file);
    return { uri, name: file.name, sizeBytes: file.size };
  }

  return {
    kept,
    reserve,
    stage: (name, text) => keep(new File([text], name)),

    imageUri(uri) {
      const url = URL.createObjectURL(cache.get(uri) ?? new Blob());
      imageUrls.set(uri, url);
      return url;
    },

    discard(uri) {
      URL.revokeObjectURL(imageUrls.get(uri) ?? '');
      imageUrls.delete(uri);
      cache.delete(uri);
    },

    async pick() {
      const file = await chooseFile();
      return file ? keep(file) : null;
    },

    async share(uri) {
      const file = cache.get(uri);
      if (!file) throw new Error('The file to share is not in the cache');
      // Without a type the browser guesses one and adds its extension to the name.
      const href = URL.createObjectURL(new Blob([file], { type: 'application/octet-stream' }));
      Object.assign(document.createElement('a'), { href, download: nameOf(uri) }).click();
      URL.revokeObjectURL(href);
    },
  };
}
