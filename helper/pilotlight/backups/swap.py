"""Puts a staged folder in a live one's place by renames alone, in steps that can be repeated after a kill."""
import os
from contextlib import suppress
from typing import Set

from pilotlight.core.attributes import copy_attributes, is_immutable
from pilotlight.core.disks import mount_of
from pilotlight.core.errors import JobError, Json
from pilotlight.core.paths import open_folder, open_parent
from pilotlight.files.locks import USER_INI, rename


class Swap:
    """A plan holds relative paths: `folders` stay and have their contents swapped, the rest move whole."""

    def __init__(self, live: str, staged: str, kept: str) -> None:
        self._live = live
        self._staged = staged
        self._kept = kept

    def plan(self, pinned: Set[str]) -> Json:
        """The root moves whole, unless it is a mount point or contains something that must stay."""
        plan: Json = {'folders': [], 'entering': [], 'leaving': []}
        staying = {''} if self._is_mount() else set()
        for inner in pinned:
            while inner:
                inner = os.path.dirname(inner)
                staying.add(inner)

        def add(path: str, is_staged: bool) -> None:
            if path in pinned:
                return
            self._require_unlocked(path)
            if path not in staying:
                plan['entering' if is_staged else 'leaving'].append(path)
                return
            staged_names = _names(_at(self._staged, path)) if is_staged else set()
            plan['folders'].append([path, is_staged and _is_folder(_at(self._staged, path))])
            for name in sorted({*staged_names, *_names(_at(self._live, path))}):
                add(os.path.join(path, name), name in staged_names)

        add('', True)
        return plan

    def forward(self, plan: Json) -> None:
        os.makedirs(os.path.dirname(self._kept), 0o700, exist_ok=True)
        for path, _ in plan['folders']:
            with suppress(FileExistsError):
                os.mkdir(_at(self._kept, path))
                _copy_attributes(_at(self._live, path), _at(self._kept, path))
        for path in plan['entering']:
            if os.path.lexists(_at(self._staged, path)):
                self._replace(path)
        for path in plan['leaving']:
            if not os.path.lexists(_at(self._kept, path)):
                _move(_at(self._live, path), _at(self._kept, path))
        for path, is_staged in plan['folders']:
            if is_staged:
                _copy_attributes(_at(self._staged, path), _at(self._live, path))

    def back(self, plan: Json) -> None:
        for path in plan['entering']:
            if not os.path.lexists(_at(self._staged, path)):
                _move(_at(self._live, path), _at(self._staged, path))
        for path in plan['entering'] + plan['leaving']:
            _move(_at(self._kept, path), _at(self._live, path))

    def _replace(self, path: str) -> None:
        """All three folders are opened first, so that the name is missing only between two renames."""
        live, name = open_parent(_at(self._live, path))
        staged, staged_name = open_parent(_at(self._staged, path))
        kept, kept_name = open_parent(_at(self._kept, path))
        with live, staged, kept:
            # Something may have taken the name again after a kill between the two.
            while kept.lstat(kept_name):
                kept_name += '~'
            with suppress(FileNotFoundError):
                rename(live, name, kept, kept_name)
            rename(staged, staged_name, live, name)

    def _is_mount(self) -> bool:
        return mount_of(self._live) == self._live

    def _require_unlocked(self, path: str) -> None:
        folder, name = open_parent(_at(self._live, path))
        with folder, suppress(OSError):
            fd = folder.open_fd(name, os.O_RDONLY)
            is_locked = is_immutable(fd)
            os.close(fd)
            if is_locked and name != USER_INI:
                raise JobError('fileLocked', path=folder.path_of(name))


def _at(base: str, path: str) -> str:
    return os.path.join(base, path) if path else base


def _is_folder(path: str) -> bool:
    return os.path.isdir(path) and not os.path.islink(path)


def _names(path: str) -> Set[str]:
    return set(os.listdir(path) if _is_folder(path) else [])


def _move(source_path: str, target_path: str) -> None:
    if os.path.lexists(source_path):
        source, name = open_parent(source_path)
        target, new_name = open_parent(target_path)
        with source, target:
            rename(source, name, target, new_name)


def _copy_attributes(source_path: str, target_path: str) -> None:
    with open_folder(source_path) as source, open_folder(target_path) as target:
        copy_attributes(source.fd, target.fd)
