"""Deletes permanently."""
import os
import stat
from typing import Set

from pilotlight.core.attributes import is_locked, unlock
from pilotlight.core.disks import mount_points
from pilotlight.core.errors import JobError
from pilotlight.core.paths import Folder


def remove(folder: Folder, name: str) -> None:
    """Removes an entry, if it is there, with all inside it, locked or not. Enters no link or other disk."""
    found = folder.lstat(name)
    if found:
        _remove(folder, name, mount_points() if stat.S_ISDIR(found.st_mode) else set())


def _remove(folder: Folder, name: str, mounts: Set[str]) -> None:
    try:
        os.unlink(folder.at(name))
    except FileNotFoundError:
        pass
    except IsADirectoryError:
        if folder.path_of(name) in mounts:
            raise JobError('mountPoint', path=folder.path_of(name))
        with folder.child(name) as inner:
            for entry in inner.names():
                _remove(inner, entry, mounts)
        os.rmdir(folder.at(name))
    except PermissionError:
        with folder.opened(name, os.O_RDONLY) as fd:
            if not is_locked(fd):
                raise
            unlock(fd)
        _remove(folder, name, mounts)
