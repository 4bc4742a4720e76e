"""Moves a folder's contents into another by renames, and takes them back if the job fails or dies."""
import os
from contextlib import ExitStack, contextmanager, suppress
from typing import Dict, Iterator, List, NamedTuple, Optional, Set, Tuple

from pilotlight.core.attributes import quota_of
from pilotlight.core.disks import mount_points, require_space
from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder, reopen_folder
from pilotlight.core.staging import stage
from pilotlight.files.copier import Copier
from pilotlight.files.erasure import erase
from pilotlight.files.locks import is_panels_user_ini, rename, require_removable
from pilotlight.files.pairs import Pair, kinds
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


def merge(job: Job, pairs: List[Pair], result_if_killed: Optional[Json] = None) -> List[str]:
    """Folders that exist keep their owner and mode. Returns the paths of the .user.ini files that stayed.

    The job's module must have `undo_merge` as its `recover`.
    """
    planner = _Planner(job, {pair.source for pair in pairs})
    steps: List[Step] = []
    try:
        # Two pairs can have one target, so each is planned after the one before has been moved.
        for pair in reversed(pairs):
            with reopen_folder(pair.source) as source, reopen_folder(pair.target) as target:
                planned = list(planner.plan(source, target))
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


class _Planner:
    def __init__(self, job: Job, paired_sources: Set[str]) -> None:
        self.kept: List[str] = []
        # The names, by their folder's path, of what goes to another disk as a copy.
        self.copied: Dict[str, List[str]] = {}
        self._job = job
        self._paired_sources = paired_sources
        self._mounts = sorted((os.path.join(path, '') for path in mount_points()), key=len, reverse=True)
        self._asides: Dict[Disk, Folder] = {}
        self._staged_count = 0

    def plan(self, source: Folder, target: Folder) -> Iterator[Step]:
        existing, names = kinds(target), []
        for name, is_folder in kinds(source).items():
            if is_folder and name in existing:
                with source.child(name) as inner:
                    if existing[name] or (inner.path not in self._paired_sources and inner.names()):
                        with target.child(name) as inner_target:
                            yield from self.plan(inner, inner_target)
            elif existing.get(name):
                raise JobError('otherKind', path=target.path_of(name))
            elif is_panels_user_ini(target, name):
                self.kept.append(target.path_of(name))
            else:
                names.append(name)
        if names:
            yield self._step(source, names, target, existing)

    def _step(self, source: Folder, names: List[str], target: Folder, existing: Dict[str, bool]) -> Step:
        disk = self._disk_of(target)
        if disk not in self._asides:
            self._asides[disk] = stage(self._job, target)
        aside = self._asides[disk]
        is_near = self._disk_of(source) == disk
        with source.child('.') if is_near else self._copy(source, names, aside) as origin:
            entries = [
                (name, _version(origin, name), self._staged_name() if name in existing else None)
                for name in names
            ]
        return Step(origin.path, target.path, aside.path, entries)

    def _copy(self, source: Folder, names: List[str], aside: Folder) -> Folder:
        size, staged_name = measure(self._job, source, names), self._staged_name()
        require_space(aside.path, *size)
        os.mkdir(aside.at(staged_name))
        copier = Copier(self._job, size.bytes)
        with aside.child(staged_name) as copies:
            for name in names:
                require_removable(self._job, source, name)
                copier.copy(source, name, copies, name)
        self.copied[source.path] = names
        return aside.child(staged_name)

    def _disk_of(self, folder: Folder) -> Disk:
        mount = next(filter((folder.path + '/').startswith, self._mounts), '/')
        return os.fstat(folder.fd).st_dev, mount, quota_of(folder)

    def _staged_name(self) -> str:
        self._staged_count += 1
        return str(self._staged_count)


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
                # A live site removes files all the time.
                with suppress(FileNotFoundError):
                    rename(target, name, aside, old_name)
            rename(source, name, target, name)


def _take_back(steps: List[Step]) -> None:
    """After a reboot this may run days later, so what has been changed or deleted since stays as it is."""
    for step in reversed(steps):
        with suppress(FileNotFoundError, NotADirectoryError), _folders_of(step) as (source, target, aside):
            for name, version, old_name in step.entries:
                if version and _version(target, name) == version and not source.lstat(name):
                    rename(target, name, source, name)
                if old_name and aside.lstat(old_name) and not target.lstat(name):
                    rename(aside, old_name, target, name)
