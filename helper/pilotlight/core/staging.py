"""Root-only folders on a target's own disk, out of which a move is one rename."""
import os
import time
import zlib
from contextlib import suppress
from typing import Callable

from pilotlight.core import journals
from pilotlight.core.attributes import copy_quota
from pilotlight.core.claim import Claim, is_final
from pilotlight.core.disks import mount_of
from pilotlight.core.errors import JobError
from pilotlight.core.folders import Folders
from pilotlight.core.job import Job
from pilotlight.core.json_files import names_in
from pilotlight.core.paths import Folder, open_folder
from pilotlight.core.removal import remove

STAGE_PREFIX = '.pilotlight-stage-'
UPLOAD_PREFIX = '.pilotlight-upload-'
KEEP_UPLOAD_SECONDS = 24 * 3600


def stage(job: Job, near: Folder) -> Folder:
    """A new, empty folder. It goes when the job ends or is found dead, but never while it has a journal."""
    parent = _parent(job.folders, near)
    if parent not in job.staging_parents:
        job.staging_parents.append(parent)
    return _open_private(job, near, parent, f'{STAGE_PREFIX}{job.id}-{os.urandom(4).hex()}')


def upload_folder(job: Job, near: Folder, key: str) -> Folder:
    """The same folder for the same key, from job to job. It goes a day after its last change."""
    return _open_private(job, near, _parent(job.folders, near), UPLOAD_PREFIX + key)


def clear_own(job: Job) -> None:
    for parent in job.staging_parents:
        _clear(parent, lambda _, name: name.startswith(f'{STAGE_PREFIX}{job.id}-'))


def clear_abandoned(folders: Folders) -> None:
    def is_abandoned(parent: Folder, name: str) -> bool:
        if name.startswith(UPLOAD_PREFIX):
            with parent.child(name) as folder:
                changed_at = max(os.lstat(folder.at(entry)).st_mtime for entry in ['.', *folder.names()])
            return time.time() - changed_at > KEEP_UPLOAD_SECONDS
        claim = Claim(folders, name[len(STAGE_PREFIX):].split('-')[0])
        return claim.id.isalnum() and _is_over(claim) and journals.read(folders, claim.id) is None

    tops = folders.run, folders.home
    links = [os.path.join(top, name) for top in tops for name in names_in(top) if name.startswith('disk-')]
    for parent in {folders.home, *(os.readlink(link) for link in links)}:
        _clear(parent, is_abandoned)


def _is_over(claim: Claim) -> bool:
    # Whoever follows a job takes its claim for a moment, also after it has ended.
    if not claim.acquire():
        return is_final(claim.read())
    claim.release()
    return True


def _parent(folders: Folders, near: Folder) -> str:
    """Our own folder where it shares the disk, and otherwise the top of that disk."""
    mount = mount_of(near.path)
    if mount == mount_of(os.path.realpath(folders.home)):
        return folders.private()
    # These tell `clear_abandoned` where to look: the first on a full disk, the second after a reboot.
    link = f'disk-{zlib.crc32(os.fsencode(mount))}'
    with suppress(FileExistsError):
        os.symlink(mount, os.path.join(folders.run, link))
    with suppress(OSError):
        os.symlink(mount, os.path.join(folders.private(), link))
    return mount


def _is_private(found: os.stat_result) -> bool:
    return found.st_uid == os.geteuid() and not found.st_mode & 0o077


def _open_private(job: Job, near: Folder, parent_path: str, name: str) -> Folder:
    with open_folder(parent_path) as parent:
        with suppress(FileExistsError):
            os.mkdir(parent.at(name), 0o700)
        folder = job.cleanup.enter_context(parent.child(name))
    if not _is_private(os.fstat(folder.fd)):
        raise JobError('notPrivate', path=parent_path)
    copy_quota(near, folder)
    return folder


def _clear(parent_path: str, should_go: Callable[[Folder, str], bool]) -> None:
    with suppress(OSError, JobError), open_folder(parent_path) as parent:
        for name in parent.names():
            with suppress(OSError, JobError):
                is_ours = name.startswith((STAGE_PREFIX, UPLOAD_PREFIX))
                if is_ours and _is_private(os.lstat(parent.at(name))) and should_go(parent, name):
                    remove(parent, name)
