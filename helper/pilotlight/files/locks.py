"""The immutable flag: the panel puts it on each site's .user.ini, and an administrator on anything."""
import os
import stat
from contextlib import suppress

from pilotlight.core.attributes import is_immutable, is_locked, set_immutable
from pilotlight.core.disks import mount_points
from pilotlight.core.errors import JobError
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder, is_within
from pilotlight.files.tree import Node, walk

USER_INI = '.user.ini'


def rename(source: Folder, name: str, target: Folder, new_name: str) -> None:
    """Replaces a file of the new name. The panel's lock goes along with the name .user.ini."""
    def attempt() -> None:
        try:
            os.rename(name, new_name, src_dir_fd=source.fd, dst_dir_fd=target.fd)
        except OSError as error:
            raise OSError(error.errno, error.strerror, source.path_of(name))

    try:
        attempt()
    except PermissionError:
        if name != USER_INI:
            raise
        with source.open_file(name) as file:
            was_locked = is_immutable(file.fileno())
            set_immutable(file.fileno(), False)
            try:
                attempt()
                was_locked = was_locked and new_name == USER_INI
            finally:
                set_immutable(file.fileno(), was_locked)


def is_panels_user_ini(folder: Folder, name: str) -> bool:
    """The panel's is locked, or at least root's on a disk without locks. One that a site brought is not."""
    found = folder.lstat(name) if name == USER_INI else None
    if found is None or not stat.S_ISREG(found.st_mode):
        return False
    with folder.open_file(name) as file:
        return found.st_uid == os.geteuid() or is_immutable(file.fileno())


def lock_user_ini(folder: Folder, name: str) -> None:
    if is_panels_user_ini(folder, name):
        with suppress(OSError), folder.open_file(name) as file:
            set_immutable(file.fileno(), True)


def refuse_mounts(folder: Folder, name: str) -> None:
    for mount in mount_points():
        if is_within(mount, folder.path_of(name)):
            raise JobError('mountPoint', path=mount)


def require_removable(job: Job, folder: Folder, name: str) -> None:
    """Refuses what holds a mounted disk or an administrator's lock."""
    refuse_mounts(folder, name)
    if is_locked(folder.fd):
        raise JobError('fileLocked', path=folder.path)
    for node in walk(folder, [name]):
        job.check_cancelled()
        if node.name != USER_INI and _is_locked(node):
            raise JobError('fileLocked', path=node.folder.path_of(node.name))


def _is_locked(node: Node) -> bool:
    if stat.S_ISREG(node.stat.st_mode) or stat.S_ISDIR(node.stat.st_mode):
        with suppress(FileNotFoundError), node.folder.opened(node.name, os.O_RDONLY) as fd:
            return is_locked(fd)
    return False
