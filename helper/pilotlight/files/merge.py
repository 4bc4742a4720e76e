"""Moves all that one folder holds into another by renames, and takes them back if one fails."""
import os
from contextlib import ExitStack, suppress
from typing import Dict, List, Optional, Tuple

from pilotlight.core.errors import JobError
from pilotlight.core.paths import Folder
from pilotlight.files.locks import is_panels_user_ini, rename

Parents = Tuple[str, ...]


def merge(source: Folder, target: Folder, aside: Folder) -> List[str]:
    """Folders that exist keep their owner and mode. Returns the paths of the .user.ini files that stayed.

    `aside` is an empty staged folder, where the replaced files wait until the job ends.
    """
    _check(source, target, os.fstat(target.fd).st_dev)
    work = _Merge(aside)
    try:
        work.move(source, target, ())
    except BaseException:
        work.take_back(source, target)
        raise
    return work.kept


def prune(folder: Folder, name: str) -> None:
    """Removes the empty folders that a merge left."""
    with suppress(OSError):
        with folder.child(name) as inner:
            for entry in inner.names():
                prune(inner, entry)
        os.rmdir(folder.at(name))


def _kinds(folder: Folder) -> Dict[str, bool]:
    """Whether each entry is a folder, without a call for each."""
    return {entry.name: entry.is_dir(follow_symlinks=False) for entry in os.scandir(folder.at())}


def _check(source: Folder, target: Folder, disk: int) -> None:
    if os.fstat(target.fd).st_dev != disk:
        raise JobError('mountPoint', path=target.path)
    existing = _kinds(target)
    for name, is_folder in _kinds(source).items():
        if existing.get(name, is_folder) != is_folder:
            raise JobError('otherKind', path=target.path_of(name))
        if is_folder and name in existing:
            with source.child(name) as inner, target.child(name) as inner_target:
                if inner.names():
                    _check(inner, inner_target, disk)


class _Merge:
    def __init__(self, aside: Folder) -> None:
        self.kept: List[str] = []
        self._aside = aside
        self._steps: List[Tuple[Parents, str, Optional[str]]] = []

    def move(self, source: Folder, target: Folder, parents: Parents) -> None:
        existing = _kinds(target)
        for name in source.names():
            if existing.get(name):
                with source.child(name) as inner, target.child(name) as inner_target:
                    self.move(inner, inner_target, (*parents, name))
            elif is_panels_user_ini(target, name):
                self.kept.append(target.path_of(name))
            else:
                old = self._set_aside(target, name) if name in existing else None
                self._steps.append((parents, name, old))
                rename(source, name, target, name)

    def take_back(self, source: Folder, target: Folder) -> None:
        for parents, name, old in reversed(self._steps):
            with suppress(OSError), ExitStack() as opened:
                origin, place = source, target
                for step in parents:
                    origin = opened.enter_context(origin.child(step))
                    place = opened.enter_context(place.child(step))
                if not origin.lstat(name):
                    rename(place, name, origin, name)
                if old:
                    rename(self._aside, old, place, name)

    def _set_aside(self, folder: Folder, name: str) -> str:
        """A rename onto the old file would make ext4 write each new one out, at six times the cost."""
        old = str(len(self._steps))
        rename(folder, name, self._aside, old)
        return old
