import { checkZipPassword, holdsOneFile, isZip, type ZipFacts } from '../../panel/files/archives';
import type { FileEntry, Folder } from '../../panel/files/entries';
import { findFolder, namesIn } from '../../panel/files/listing';
import { freeName, shown, splitExtension } from '../../panel/files/names';
import { joinPath } from '../../panel/files/paths';
import { unpackRule } from '../../panel/files/rules';
import type { Change } from '../../runtime/change';
import { unpacking } from '../../state/files/archiving';
import { zipQuery } from '../../state/files/queries';
import { useRuleForm } from '../forms/useRuleForm';
import { usePanelQuery } from '../panel/usePanelQuery';
import { usePanelGetter } from '../panel/useServer';

const nothingToAsk: ZipFacts = { hasPassword: false, samples: [] };

/** `zip` says what else the archive needs, and is undefined until that is known. */
export function useUnpackForm(archive: FileEntry, folder: Folder, onStart: (change: Change) => void) {
  const getPanel = usePanelGetter();
  const inspection = usePanelQuery(zipQuery(archive.path), { enabled: isZip(archive), gcTime: 0 });
  const zip = isZip(archive) ? inspection.data : nothingToAsk;
  const { stem } = splitExtension(archive.name);

  const mayOverwrite = (target: Folder | null) =>
    target !== null && (holdsOneFile(archive) ? namesIn(target).has(stem) : target.total > 0);

  const form = useRuleForm({
    rule: unpackRule(folder, zip?.hasPassword ?? false),
    defaults: {
      place: holdsOneFile(archive) ? 'thisFolder' : 'newFolder',
      name: freeName(shown(stem), namesIn(folder)),
      path: folder.path,
      password: '',
      encoding: null,
      dropWrapper: false,
      deleteArchive: false,
    },
    writes: true,
    async onSubmit({ place, name, path, deleteArchive, ...options }, { signal }) {
      if (zip?.hasPassword) await checkZipPassword(getPanel(), archive.path, options);
      const target = { newFolder: joinPath(folder.path, name), thisFolder: folder.path, otherFolder: path }[
        place
      ];
      const existing = place === 'otherFolder' ? await findFolder(getPanel(), path) : folder;
      if (signal.aborted) return;
      form.close();
      onStart(
        unpacking.change({
          ...options,
          archive: archive.path,
          folder: target,
          overwrite: place !== 'newFolder' && mayOverwrite(existing),
          ...(deleteArchive && { deleteArchive: folder.hasRecycleBin ? 'toBin' : 'permanently' }),
        }),
      );
    },
  });

  return { form, zip, zipError: inspection.error };
}
