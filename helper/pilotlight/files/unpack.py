"""Job: unpacks an archive in private, and then renames its entries into a new or existing folder."""
import os
from typing import BinaryIO, List, Optional

from pilotlight.archives.extraction import extract
from pilotlight.core.errors import JobError, Json, describe
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder, open_folder, open_parent, open_target
from pilotlight.core.removal import remove
from pilotlight.files.create import open_or_make_folder
from pilotlight.files.entries import MOST_ROWS, is_folder, require_free, row
from pilotlight.files.locks import require_removable
from pilotlight.files.merge import merge, undo_merge
from pilotlight.files.owners import Owner, find_user, owner_of
from pilotlight.files.pairs import Pair, pair_folders, require_agreed_links
from pilotlight.files.recycle_bin import RecycleBin

# What macOS adds beside the folder that it packs.
MAC_EXTRAS = '__MACOSX'

recover = undo_merge


def run(job: Job, params: Json) -> Json:
    holder, name = open_target(params['archive'])
    near_path = _nearest_path(params['folder'])
    with holder, holder.open_file(name) as file, open_folder(near_path) as near:
        owner = _new_owner(near, params['ownerIfRoot'])
        shown_name = os.path.basename(params['archive'])
        staged = extract(job, file, shown_name, near, owner, params['password'], params['encoding'])
        if params['dropWrapper']:
            staged = _unwrap(job, staged)
        names = staged.names()
        pairs = _check(staged, near, params) if near_path == params['folder'] else None
        job.commit()

        with open_or_make_folder(params['folder']) as target:
            if owner and target.path != near.path:
                os.fchown(target.fd, *owner)
            kept = merge(job, pairs or _check(staged, target, params), may_exchange=True)
            rows = _rows(params['folder'], target, names)
        refusal = _delete(job, params, file) if params['deleteArchive'] else None
        return {'rows': rows, 'kept': kept, 'archiveKept': refusal}


def _check(staged: Folder, target: Folder, params: Json) -> List[Pair]:
    for name in [] if params['overwrite'] else staged.names():
        require_free(target, name)
    pairs = pair_folders(staged, target)
    require_agreed_links(pairs, params['linkTargets'])
    return pairs


def _nearest_path(path: str) -> str:
    while not os.path.lexists(path):
        path = os.path.dirname(path)
    return path


def _new_owner(folder: Folder, owner_if_root: Optional[str]) -> Optional[Owner]:
    owner = owner_of(folder)
    if owner[0] != 0:
        return owner
    return (find_user(owner_if_root) or owner) if owner_if_root else None


def _unwrap(job: Job, staged: Folder) -> Folder:
    names = [name for name in staged.names() if name != MAC_EXTRAS]
    if len(names) == 1 and is_folder(staged, names[0]):
        return job.cleanup.enter_context(staged.child(names[0]))
    return staged


def _rows(path: str, target: Folder, names: List[str]) -> List[Json]:
    rows = [{'folder': path, 'entry': row(target, name)} for name in names[:MOST_ROWS]]
    if path != '/':
        parent, name = open_parent(path)
        with parent:
            rows.append({'folder': os.path.dirname(path), 'entry': row(parent, name)})
    return rows


def _delete(job: Job, params: Json, archive: BinaryIO) -> Optional[Json]:
    """Returns why the archive stays, if it does. The unpacking has worked either way."""
    try:
        folder, name = open_parent(params['archive'])
        with folder:
            # One of its own entries may have replaced it.
            if not os.path.samestat(os.stat(folder.at(name)), os.fstat(archive.fileno())):
                raise JobError('fileChanged', name=name)
            if params['deleteArchive'] == 'toBin':
                RecycleBin(job).add(folder, name)
            else:
                require_removable(job, folder, name)
                remove(folder, name)
    except (OSError, JobError) as error:
        return describe(error)
    return None
