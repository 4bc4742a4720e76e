"""Deletes a user's entry permanently, whole or not at all."""
import errno
from contextlib import suppress

from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder, reopen_folder
from pilotlight.core.removal import remove
from pilotlight.core.staging import stage
from pilotlight.files.entries import is_folder, require
from pilotlight.files.locks import refuse_mounts, rename


def erase(job: Job, folder: Folder, name: str) -> None:
    """Lifts any lock, so call `require_removable` first where locks count."""
    if not is_folder(folder, name):
        return remove(folder, name)
    refuse_mounts(folder, name)
    if not _erase_out_of_sight(job, folder, name):
        _erase_in_place(job, folder, name)


def recover(job: Job, journal: Json) -> None:
    with suppress(FileNotFoundError, NotADirectoryError), reopen_folder(journal['folder']) as folder:
        found = folder.lstat(journal['name'])
        if found and found.st_ino == journal['inode']:
            remove(folder, journal['name'])


def _erase_out_of_sight(job: Job, folder: Folder, name: str) -> bool:
    """One rename takes it from its place. False on a disk that is too full, or that keeps nothing private."""
    try:
        hidden = stage(job, folder)
    except (OSError, JobError):
        return False
    with hidden:
        try:
            rename(folder, name, hidden, name)
        except OSError as error:
            if error.errno in (errno.ENOSPC, errno.EDQUOT, errno.EXDEV):
                return False
            raise
        # What stays is cleared with the staging, by this job or a later one.
        with suppress(OSError):
            remove(hidden, name)
    return True


def _erase_in_place(job: Job, folder: Folder, name: str) -> None:
    journal = {'folder': folder.path, 'name': name, 'inode': require(folder, name).st_ino}
    job.journal(journal, or_in_memory=True, part='files.erasure')
    try:
        remove(folder, name)
    finally:
        job.journal(None)
