import { posix } from 'node:path';

import { PanelCrash } from '../core/call';
import {
  type Attributes,
  clone,
  type Entry,
  type FileEntry,
  type FolderEntry,
  type Listed,
  mergeInto,
  sizeOf,
} from './entries';

const MOST_LINK_HOPS = 40;

const namesIn = (path: string) => posix.resolve('/', path).split('/').filter(Boolean);
const childOf = (entry: Entry | undefined, name: string) =>
  entry?.kind === 'folder' ? entry.children.get(name) : undefined;

/** What the system would refuse. Like the real panel, a handler that does not catch it crashes. */
export class DiskError extends PanelCrash {}

/** A file tree in memory. Entries are live: change a mode or an owner on what `stat` returns. */
export class Disk {
  private readonly root: FolderEntry;

  constructor(private readonly unixNow: () => number) {
    this.root = this.newFolder();
  }

  /** Follows links. */
  stat(path: string): FileEntry | FolderEntry | undefined {
    const entry = this.at(this.realPath(path));
    return entry?.kind === 'link' ? undefined : entry;
  }

  /** Gives a link itself. */
  lstat(path: string): Entry | undefined {
    return this.at(posix.join(this.realPath(posix.dirname(path)), posix.basename(path)));
  }

  exists(path: string): boolean {
    return this.stat(path) !== undefined;
  }

  /** Where a path leads once its links are followed, whether or not anything is there. */
  realPath(path: string, hopsLeft = MOST_LINK_HOPS): string {
    const names = namesIn(path);
    let entry: Entry | undefined = this.root;
    for (const [depth, name] of names.entries()) {
      entry = childOf(entry, name);
      if (entry?.kind !== 'link' || hopsLeft === 0) continue;
      const [above, below] = [names.slice(0, depth), names.slice(depth + 1)];
      return this.realPath(posix.resolve('/', ...above, entry.target, ...below), hopsLeft - 1);
    }
    return `/${names.join('/')}`;
  }

  read(path: string): Buffer | undefined {
    const entry = this.stat(path);
    return entry?.kind === 'file' ? entry.bytes : undefined;
  }

  readText(path: string): string | undefined {
    return this.read(path)?.toString();
  }

  /** In the order of creation; empty for anything but a folder. */
  list(path: string): Listed[] {
    const folder = this.stat(path);
    if (folder?.kind !== 'folder') return [];
    return [...folder.children].map(([name, entry]) => ({ name, path: posix.join(path, name), entry }));
  }

  /** Everything below a folder, parents first, without following links. */
  walk(path: string): Listed[] {
    return this.list(path).flatMap((item) =>
      item.entry.kind === 'folder' ? [item, ...this.walk(item.path)] : item,
    );
  }

  /** Of a file, or of all the files below a folder; 0 for what is missing. */
  size(path: string): number {
    const entry = this.stat(path);
    if (entry?.kind === 'file') return sizeOf(entry);
    return this.walk(path).reduce(
      (sum, item) => sum + (item.entry.kind === 'file' ? sizeOf(item.entry) : 0),
      0,
    );
  }

  /** Follows links and makes missing folders. An existing file keeps its mode and owner. */
  write(
    path: string,
    content: string | Buffer,
    attributes: Partial<Attributes & { claimedSize: number }> = {},
  ): FileEntry {
    const existing = this.stat(path);
    if (existing?.kind === 'folder') throw new DiskError(`Is a directory: ${path}`);
    const { mode, owner, group } = existing ?? this.newAttributes(0o644);
    const bytes = typeof content === 'string' ? Buffer.from(content) : content;
    const file: FileEntry = { kind: 'file', bytes, mode, owner, group, mtime: this.unixNow(), ...attributes };
    this.place(this.realPath(path), file);
    return file;
  }

  /** A file like those of /proc: its size is 0, and its text is made at each read. */
  generate(path: string, text: () => string): void {
    const file = this.write(path, '', { mode: 0o444, claimedSize: 0 });
    Object.defineProperty(file, 'bytes', { get: () => Buffer.from(text()) });
  }

  /** Makes missing parents too. The attributes go to the last folder only. */
  makeFolder(path: string, attributes: Partial<Attributes> = {}): FolderEntry {
    const folder = namesIn(this.realPath(path)).reduce((parent, name) => {
      const child = parent.children.get(name) ?? this.newFolder();
      if (child.kind !== 'folder') throw new DiskError(`Not a directory: ${path}`);
      parent.children.set(name, child);
      return child;
    }, this.root);
    return Object.assign(folder, attributes);
  }

  link(path: string, target: string): void {
    this.place(path, { kind: 'link', target, ...this.newAttributes(0o777) });
  }

  /** Keeps attributes, overwrites files and merges folders. `to` is the new path, not its parent. */
  copy(from: string, to: string): void {
    const entry = this.lstat(from);
    if (!entry) throw new DiskError(`No such file or directory: ${from}`);
    this.place(to, clone(entry));
  }

  /** Overwrites and merges as `copy` does. */
  move(from: string, to: string): void {
    if (posix.join(to, '/').startsWith(posix.join(from, '/')))
      throw new DiskError(`Cannot move ${from} into itself`);
    this.copy(from, to);
    this.remove(from);
  }

  /** Removes a folder with all it holds, and a link without its target. False if nothing was there. */
  remove(path: string): boolean {
    const parent = this.stat(posix.dirname(path));
    return parent?.kind === 'folder' && parent.children.delete(posix.basename(path));
  }

  private at(realPath: string): Entry | undefined {
    return namesIn(realPath).reduce(childOf, this.root);
  }

  private place(path: string, entry: Entry): void {
    mergeInto(this.makeFolder(posix.dirname(path)), posix.basename(path), entry);
  }

  private newFolder(): FolderEntry {
    return { kind: 'folder', children: new Map(), ...this.newAttributes(0o755) };
  }

  private newAttributes(mode: number): Attributes {
    return { mode, owner: 'root', group: 'root', mtime: this.unixNow() };
  }
}
