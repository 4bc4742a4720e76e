"""Builds a site's files from a backup or a safety copy, privately and on the root's own disk."""
import os
from typing import Optional

from pilotlight.backups import site_copies
from pilotlight.backups.carry_over import carry_over
from pilotlight.backups.exclusions import excluded_paths
from pilotlight.backups.site_archive import SiteArchive, StagedFiles
from pilotlight.backups.site_root import SiteRoot
from pilotlight.backups.user_ini import restore_user_ini
from pilotlight.backups.zip_owners import give_owners
from pilotlight.core.disks import mount_of, require_space
from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder, open_folder, open_parent
from pilotlight.core.staging import stage
from pilotlight.files.copier import Copier
from pilotlight.files.locks import USER_INI, lock_user_ini
from pilotlight.files.tree import measure


def stage_site(job: Job, root: SiteRoot, near: Folder, archive: Optional[SiteArchive], source: Json) -> Json:
    """Returns what the swap needs, as a journal can keep it."""
    used_up = None
    if archive:
        files = archive.files()
        lacked = set(excluded_paths(job, root, files.folder.path) if files.is_by_task else [])
    else:
        job.lock(f'site-copy:{source["key"]}')
        copy = site_copies.find(job, root.id, source['key'])
        # Undo moves the old files back, so it is instant and needs no free space.
        used_up = copy if source['moves'] and mount_of(copy['filesPath']) == mount_of(near.path) else None
        folder = open_folder(copy['filesPath']) if used_up else _duplicate(job, copy['filesPath'], near)
        files = StagedFiles(job.cleanup.enter_context(folder), made_at=0, has_acls=True)
        lacked = set(filter(root.contains, copy['lacks']))

    live = near if root.exists() else None
    if not files.has_owners:
        # The panel makes a deleted root again, empty and as root.
        give_owners(job, live if root.has_files_in('.') else None, files.folder)
    flattened = carry_over(job, live, files) if live else []
    if not used_up:
        restore_user_ini(root, files)
    if not (live and live.lstat(USER_INI)):
        lock_user_ini(files.folder, USER_INI)
    return {
        'live': root.path,
        'staged': files.folder.path,
        'kept': site_copies.files_path(os.path.dirname(stage(job, near).path), job.id),
        'leftAlone': sorted(root.pinned_paths() | lacked),
        'foreign': sorted(root.foreign_paths()),
        'flattenedLinks': flattened,
        'usedUp': used_up,
    }


def _duplicate(job: Job, path: str, near: Folder) -> Folder:
    job.progress('unpacking')
    parent, name = open_parent(path)
    with parent:
        size = measure(job, parent, [name])
        require_space(near.path, size.bytes, size.entries)
        staging = stage(job, near)
        Copier(job, size.bytes).copy(parent, name, staging, name)
    return staging.child(name)
