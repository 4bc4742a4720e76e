import { isUtf8 } from 'node:buffer';
import * as fs from 'node:fs';

/** A name as the helper writes it, with each byte that is not UTF-8 as \udcXX, turned back into its bytes. */
export const nameBytes = (name: string) =>
  Buffer.concat(
    [...name].map((character) =>
      /\p{Surrogate}/u.test(character) ? Buffer.of(character.charCodeAt(0) & 0xff) : Buffer.from(character),
    ),
  );

export function nameText(bytes: Buffer) {
  let text = '';
  for (let at = 0; at < bytes.length;) {
    const length = [1, 2, 3, 4].find((count) => isUtf8(bytes.subarray(at, at + count)));
    text += length ? bytes.toString('utf8', at, at + length) : String.fromCharCode(0xdc00 + bytes[at]);
    at += length ?? 1;
  }
  return text;
}

/** The ids behind the stand-in's names. Whoever runs the tests counts as root. */
export const userIds = { www: 33, mysql: 102, root: process.getuid() };
const userOf = (id: number) => Object.keys(userIds).findLast((name) => userIds[name] === id) ?? String(id);
const groupOf = (id: number) => (id === process.getgid() ? 'root' : userOf(id));

function entryAt(root: string, path: string, inMemory) {
  const place = nameBytes(root + path);
  const stat = () => fs.lstatSync(place, { throwIfNoEntry: false });
  const found = stat();
  if (!found) return inMemory;

  const chown = (uid = -1, gid = -1) => process.getuid() === 0 && fs.lchownSync(place, uid, gid);
  const live = (get, set?) => ({ get, set, enumerable: true });
  const entry = Object.defineProperties(
    {},
    {
      mode: live(
        () => stat().mode & 0o7777,
        (mode) => found.isSymbolicLink() || fs.chmodSync(place, mode),
      ),
      owner: live(
        () => userOf(stat().uid),
        (name) => chown(userIds[name]),
      ),
      group: live(
        () => groupOf(stat().gid),
        (name) => chown(-1, userIds[name]),
      ),
      mtime: live(
        () => Math.floor(stat().mtimeMs / 1000),
        (time) => fs.lutimesSync(place, time, time),
      ),
    },
  );
  if (found.isDirectory())
    return Object.assign(entry, { kind: 'folder', children: childrenOf(root, path, inMemory?.children) });
  if (found.isSymbolicLink()) {
    const target = nameText(fs.readlinkSync(place, 'buffer')).replace(`${root}/`, '/');
    return Object.assign(entry, { kind: 'link', target });
  }
  const read = () => (found.isFile() ? fs.readFileSync(place) : Buffer.alloc(0));
  const isJobState = /^\/run\/pilotlight\/jobs\/\w+\/state\.json$/.test(path);
  const bytes = live(() => (isJobState ? Buffer.from(withoutRoot(root, read().toString())) : read()));
  return Object.defineProperties(Object.assign(entry, { kind: 'file', claimedSize: found.size }), { bytes });
}

export const withoutRoot = (root: string, text: string) =>
  text.replaceAll(`${root}/`, '/').replaceAll(root, '/');

function place(root: string, path: string, entry) {
  const target = nameBytes(root + path);
  const { owner, group, mode, mtime } = entry;
  if (entry.kind === 'folder') {
    if (fs.existsSync(target)) return;
    fs.mkdirSync(target);
    for (const [name, child] of entry.children) place(root, `${path}/${name}`, child);
  } else if (entry.kind === 'link') {
    fs.rmSync(target, { force: true });
    fs.symlinkSync(nameBytes(entry.target.replace(/^\//, `${root}/`)), target);
  } else fs.writeFileSync(target, entry.bytes);

  const real = Object.assign(entryAt(root, path, undefined), { owner, group, mode, mtime });
  // The stand-in goes on changing the entry that it has just placed.
  Object.defineProperties(entry, Object.getOwnPropertyDescriptors(real));
}

/** A real folder as the children of a stand-in's folder. What it lacks is still found in `inMemory`. */
export function childrenOf(root: string, folder: string, inMemory = new Map()) {
  const get = (name: string) =>
    nameBytes(name).length > 255 ? undefined : entryAt(root, `${folder}/${name}`, inMemory.get(name));
  return {
    get,
    has: (name: string) => get(name) !== undefined,
    set: (name: string, entry) => entry === inMemory.get(name) || place(root, `${folder}/${name}`, entry),
    delete(name: string) {
      const existed = get(name) !== undefined;
      inMemory.delete(name);
      fs.rmSync(nameBytes(`${root}${folder}/${name}`), { recursive: true, force: true });
      return existed;
    },
    keys: () =>
      new Set([
        ...fs.readdirSync(nameBytes(root + folder), 'buffer').map(nameText),
        ...inMemory.keys(),
      ]).keys(),
    get size() {
      return [...this.keys()].length;
    },
    *[Symbol.iterator]() {
      for (const name of this.keys()) yield [name, get(name)];
    },
  };
}
