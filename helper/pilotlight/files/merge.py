"""Moves a folder's contents into another by renames, and takes them back if the job fails or dies."""
import os
from contextlib import ExitStack, contextmanager, suppress
from itertools import count
from typing import Dict, Iterator, List, NamedTuple, Optional, Tuple

from pilotlight.core.disks import mount_points, require_space
from pilotlight.core.errors import JobError, Json
from pilotlight.core.exchange import exchange
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder, reopen_folder
from pilotlight.core.staging import stage
from pilotlight.files.copier import Copier
from pilotlight.files.erasure import erase
from pilotlight.files.locks import USER_INI, is_panels_user_ini, rename, require_removable
from pilotlight.files.pairs import Level, Pair, Place, pair_folders
from pilotlight.files.tree import measure

# A device, a mount point and a quota. A rename needs all three to be the same.
Disk = Tuple[int, str, Optional[int]]


class Step(NamedTuple):
    """The renames from one folder into another."""
    source: str
    target: str
    # A staged folder on the target's disk, where the replaced files wait until the job ends.
    aside: str
    # Each entry's name and version, and the name in `aside` of the file that it replaces.
    entries: List[Tuple[str, Optional[str], Optional[str]]]
    # The source is staged too, so a replaced file may take the new one's place there instead.
    may_exchange: bool = False


def merge(
    job: Job, pairs: List[Pair], result_if_killed: Optional[Json] = None, may_exchange: bool = False
) -> List[str]:
    """Folders that exist keep their owner and mode. Returns the paths of the .user.ini files that stayed.

    The job's module must have `undo_merge` as its `recover`. `may_exchange` is for a staged source.
    """
    planner = _Planner(job, may_exchange)
    steps: List[Step] = []
    try:
        for pair in reversed(pairs):
            # Two pairs can have one target, so each is looked at again once another has been moved.
            planned = [planner.step(level) for level in (_levels_now(pair, pairs) if steps else pair.levels)]
            job.journal({'steps': steps + planned, 'result': result_if_killed})
            for step in planned:
                steps.append(step)
                _move(step)
    except BaseException:
        _take_back(steps)
        job.journal(None)
        raise
    if planner.copied:
        # The copies must have reached their disk before the originals go.
        os.sync()
    job.journal(None)
    for path, names in planner.copied.items():
        with reopen_folder(path) as folder:
            for name in names:
                erase(job, folder, name)
    return planner.kept


def undo_merge(job: Job, journal: Json) -> Optional[Json]:
    _take_back([Step(*step) for step in journal['steps']])
    return journal.get('result')


def prune(folder: Folder, name: str) -> None:
    """Removes the empty folders that a merge left."""
    with suppress(OSError):
        with folder.child(name) as inner:
            for entry in inner.names():
                prune(inner, entry)
        os.rmdir(folder.at(name))


def _levels_now(pair: Pair, agreed: List[Pair]) -> List[Level]:
    with reopen_folder(pair.source) as source, reopen_folder(pair.target) as target:
        first, *linked = pair_folders(source, target)
    for other in linked:
        if not any(other.source == one.source for one in agreed):
            raise JobError('otherKind', path=other.link)
    return first.levels


class _Planner:
    def __init__(self, job: Job, may_exchange: bool) -> None:
        self.kept: List[str] = []
        # The names, by their folder's path, of what goes to another disk as a copy.
        self.copied: Dict[str, List[str]] = {}
        self._job = job
        self._may_exchange = may_exchange
        self._mounts = sorted((os.path.join(path, '') for path in mount_points()), key=len, reverse=True)
        self._asides: Dict[Disk, Folder] = {}
        self._staged_names = map(str, count())

    def step(self, level: Level) -> Step:
        names, disk = list(level.replaces), self._disk_of(level.target)
        if disk not in self._asides or level.replaces.get(USER_INI):
            with reopen_folder(level.target.path) as target:
                self._asides[disk] = self._asides.get(disk) or stage(self._job, target)
                if USER_INI in names and is_panels_user_ini(target, USER_INI):
                    self.kept.append(target.path_of(USER_INI))
                    names.remove(USER_INI)
        aside, is_near = self._asides[disk], self._disk_of(level.source) == disk
        with reopen_folder(level.source.path) as source:
            with source if is_near else self._copy(source, names, aside) as origin:
                entries = [
                    (name, _version(origin, name), next(self._staged_names) if level.replaces[name] else None)
                    for name in names
                ]
        return Step(origin.path, level.target.path, aside.path, entries, self._may_exchange)

    def _copy(self, source: Folder, names: List[str], aside: Folder) -> Folder:
        size, staged_name = measure(self._job, source, names), next(self._staged_names)
        require_space(aside.path, *size)
        os.mkdir(aside.at(staged_name))
        copier = Copier(self._job, size.bytes)
        with aside.child(staged_name) as copies:
            for name in names:
                require_removable(self._job, source, name)
                copier.copy(source, name, copies, name)
        self.copied[source.path] = names
        return aside.child(staged_name)

    def _disk_of(self, place: Place) -> Disk:
        return place.device, next(filter((place.path + '/').startswith, self._mounts), '/'), place.quota


def _version(folder: Folder, name: str) -> Optional[str]:
    found = folder.lstat(name)
    return f'{found.st_ino}-{found.st_mtime_ns}' if found else None


@contextmanager
def _folders_of(step: Step) -> Iterator[List[Folder]]:
    with ExitStack() as opened:
        yield [opened.enter_context(reopen_folder(path)) for path in (step.source, step.target, step.aside)]


def _move(step: Step) -> None:
    with _folders_of(step) as (source, target, aside):
        for name, _, old_name in step.entries:
            if old_name:
                if step.may_exchange and exchange(source, target, name):
                    continue
                # A live site removes files all the time.
                with suppress(FileNotFoundError):
                    rename(target, name, aside, old_name)
            rename(source, name, target, name)


def _take_back(steps: List[Step]) -> None:
    """After a reboot this may run days later, so what has been changed or deleted since stays as it is."""
    for step in reversed(steps):
        with suppress(FileNotFoundError, NotADirectoryError), _folders_of(step) as (source, target, aside):
            for name, version, old_name in step.entries:
                if version and _version(target, name) == version:
                    if not source.lstat(name):
                        rename(target, name, source, name)
                    elif step.may_exchange:
                        rename(source, name, target, name)
                if old_name and aside.lstat(old_name) and not target.lstat(name):
                    rename(aside, old_name, target, name)
