"""Deletes permanently."""
import os
import stat
from collections import deque
from contextlib import suppress
from itertools import groupby
from operator import itemgetter
from typing import Iterable, List, Set, Tuple

from pilotlight.core.attributes import is_locked, unlock
from pilotlight.core.disks import mount_points
from pilotlight.core.errors import JobError
from pilotlight.core.parallel import in_parallel
from pilotlight.core.paths import Folder, reopen_folder

# More than most servers have cores, since they mostly wait for the disk.
PROCESSES = 8
ENOUGH_TO_SHARE = 500


def remove(folder: Folder, name: str) -> None:
    """Removes an entry, if it is there, with all inside it, locked or not. Enters no link or other disk."""
    found = folder.lstat(name)
    if found and stat.S_ISDIR(found.st_mode):
        mounts = mount_points()
        _thin_out(folder.path_of(name), mounts)
        _remove(folder, name, mounts)
    elif found:
        _remove(folder, name, set())


def _remove(folder: Folder, name: str, mounts: Set[str]) -> None:
    try:
        os.unlink(folder.at(name))
    except FileNotFoundError:
        pass
    except IsADirectoryError:
        if folder.path_of(name) in mounts:
            raise JobError('mountPoint', path=folder.path_of(name))
        with suppress(FileNotFoundError), folder.child(name) as inner:
            for entry in inner.names():
                _remove(inner, entry, mounts)
            os.rmdir(folder.at(name))
    except PermissionError:
        with folder.opened(name, os.O_RDONLY) as fd:
            if not is_locked(fd):
                raise
            unlock(fd)
        _remove(folder, name, mounts)


def _thin_out(path: str, mounts: Set[str]) -> None:
    """Has several processes empty a large folder. What resists is left, for the caller to meet."""
    def try_each(entries: Iterable[Tuple[str, str]]) -> None:
        for holder, group in groupby(entries, itemgetter(0)):
            with suppress(OSError, JobError), reopen_folder(holder) as folder:
                for _, name in group:
                    _remove(folder, name, mounts)

    with suppress(OSError):
        entries = _pieces(path, mounts)
        if len(entries) >= ENOUGH_TO_SHARE:
            in_parallel([entries[first::PROCESSES] for first in range(PROCESSES)], try_each)


def _pieces(path: str, mounts: Set[str]) -> List[Tuple[str, str]]:
    """Opens folders from the top until enough are waiting. Gives those and the files, by folder and name."""
    waiting, files = deque([path]), []
    while 0 < len(waiting) < ENOUGH_TO_SHARE:
        path = waiting.popleft()
        if path not in mounts:
            with reopen_folder(path) as folder:
                for name, is_folder in folder.kinds().items():
                    if is_folder:
                        waiting.append(folder.path_of(name))
                    else:
                        files.append((path, name))
    return files + [os.path.split(path) for path in waiting]
