import { useStateFor } from '../../components/useStateFor';
import type { FileEntry } from '../../panel/files/listing';

/** Only entries that are listed count as selected, so an action never reaches one that is out of sight. */
export function useSelection(path: string, listed: FileEntry[] = []) {
  const [names, setNames] = useStateFor<Set<string> | null>(path, null);

  return {
    isOn: names !== null,
    entries: names ? listed.filter(({ name }) => names.has(name)) : [],
    has: ({ name }: FileEntry) => names?.has(name),
    begin: () => setNames(new Set()),
    takeAll: () => setNames(new Set(listed.map(({ name }) => name))),
    end: () => setNames(null),
    flip({ name }: FileEntry) {
      const next = new Set(names);
      if (!next.delete(name)) next.add(name);
      setNames(next);
    },
  };
}
