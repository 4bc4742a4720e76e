export interface Attributes {
  /** Like 0o644. */
  mode: number;
  owner: string;
  group: string;
  /** Unix seconds. */
  mtime: number;
}

export interface FileEntry extends Attributes {
  kind: 'file';
  bytes: Buffer;
  /** The size that it reports, so that a big file need hold no bytes. */
  claimedSize?: number;
}

export interface FolderEntry extends Attributes {
  kind: 'folder';
  children: Map<string, Entry>;
}

export interface LinkEntry extends Attributes {
  kind: 'link';
  target: string;
}

export type Entry = FileEntry | FolderEntry | LinkEntry;

export interface Listed {
  name: string;
  path: string;
  entry: Entry;
}

/** As `ls -l` gives it. */
export function sizeOf(entry: Entry): number {
  if (entry.kind === 'file') return entry.claimedSize ?? entry.bytes.length;
  return entry.kind === 'link' ? entry.target.length : 4096;
}

export function clone(entry: Entry): Entry {
  if (entry.kind !== 'folder') return { ...entry };
  return { ...entry, children: new Map([...entry.children].map(([name, child]) => [name, clone(child)])) };
}

/** A folder merges into a folder of that name; anything else replaces what is there. */
export function mergeInto(folder: FolderEntry, name: string, entry: Entry): void {
  const existing = folder.children.get(name);
  if (existing?.kind === 'folder' && entry.kind === 'folder') {
    for (const [childName, child] of entry.children) mergeInto(existing, childName, child);
  } else {
    folder.children.set(name, entry);
  }
}
