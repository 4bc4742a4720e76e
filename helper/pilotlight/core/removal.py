"""Deletes permanently."""
import os
import stat
from typing import Callable, Set

from pilotlight.core.attributes import set_immutable
from pilotlight.core.disks import mount_points
from pilotlight.core.errors import JobError
from pilotlight.core.paths import Folder


def remove(folder: Folder, name: str, on_entry: Callable[[], None] = lambda: None) -> None:
    """Removes an entry, if it is there, with all inside it. Follows no link and enters no other disk."""
    found = folder.lstat(name)
    if found:
        _remove(folder, name, on_entry, mount_points() if stat.S_ISDIR(found.st_mode) else set())


def _remove(folder: Folder, name: str, on_entry: Callable[[], None], mounts: Set[str]) -> None:
    on_entry()
    try:
        os.unlink(name, dir_fd=folder.fd)
    except FileNotFoundError:
        pass
    except IsADirectoryError:
        if folder.path_of(name) in mounts:
            raise JobError('mountPoint', path=folder.path_of(name))
        with folder.child(name) as inner:
            for entry in inner.names():
                _remove(inner, entry, on_entry, mounts)
        os.rmdir(folder.at(name))
    except PermissionError:
        # The panel locks this file in every site. Any other lock is the administrator's own.
        if name == '.user.ini':
            with folder.open_file(name) as file:
                set_immutable(file.fileno(), False)
        os.unlink(folder.at(name))
