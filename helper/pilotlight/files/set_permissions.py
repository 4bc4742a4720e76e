"""Job: sets the modes, owner or group of an entry, or of all inside it too. What is left out stays."""
import os
import stat
from contextlib import ExitStack, suppress
from itertools import islice
from typing import Callable, Counter, Dict, Iterator, List, NamedTuple, Optional, Tuple, Type

from pilotlight.core.attributes import unlocked
from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.core.paths import O_PATH, Folder, open_parent, reopen_folder
from pilotlight.files.entries import require, row
from pilotlight.files.locks import is_panels_user_ini
from pilotlight.files.owners import find_group, find_user
from pilotlight.files.tree import Node, walk

MOST_NAMED = 5
SET_ID_BITS = stat.S_ISUID | stat.S_ISGID
LOCK_SECONDS = 600


class Permissions(NamedTuple):
    mode: int
    uid: int
    gid: int


# What entries have and what they get, with the keys of those entries.
Plan = Dict[Tuple[Permissions, Permissions], List[str]]
# From what an entry has now, had, and was to get: what to give it, if anything.
Choice = Callable[[Permissions, Permissions, Permissions], Optional[Permissions]]


class Scope(NamedTuple):
    folder: Folder
    name: str
    is_recursive: bool

    def nodes(self) -> Iterator[Node]:
        return islice(walk(self.folder, [self.name]), None if self.is_recursive else 1)


def run(job: Job, params: Json) -> Json:
    """Planned and journalled first, so that a failure, Cancel or a kill gives each entry back what it had."""
    # One at a time, or taking one back could undo a part of the next.
    job.lock('permissions', LOCK_SECONDS)
    folder, name = open_parent(params['path'])
    with folder:
        if stat.S_ISLNK(require(folder, name).st_mode):
            raise JobError('permissionsOfLink', name=name)
        scope = Scope(folder, name, bool(params.get('isRecursive')))
        planner = _Planner(scope, params)
        plan = planner.plan(job)
        job.journal({'scope': [folder.path, *scope[1:]], 'plan': list(plan.items())}, or_in_memory=True)
        _apply(job, scope, plan, _forward)
        skipped = {'count': len(planner.skipped), 'names': planner.skipped[:MOST_NAMED]}
        return {'entry': row(folder, name), 'skipped': skipped}


def recover(job: Job, journal: Json) -> None:
    path, name, is_recursive = journal['scope']
    plan = {(Permissions(*old), Permissions(*new)): keys for (old, new), keys in journal['plan']}
    with suppress(FileNotFoundError, NotADirectoryError), reopen_folder(path) as folder:
        _apply(job, Scope(folder, name, is_recursive), plan, _back, PermissionError)


class _Planner:
    def __init__(self, scope: Scope, params: Json) -> None:
        self.skipped: List[str] = []
        self._scope, self._params = scope, params
        self._uid, self._gid = _user_id(params.get('owner')), _group_id(params.get('group'))
        self._names_inside: Counter[Tuple[int, int]] = Counter()

    def plan(self, job: Job) -> Plan:
        plan: Plan = {}
        for count, node in enumerate(self._scope.nodes()):
            job.progress('entries', count)
            old, new = _of(node.stat), self._allowed(node)
            if new != old:
                plan.setdefault((old, new), []).append(_key(node.name, node.stat))
        return plan

    def _allowed(self, node: Node) -> Permissions:
        old, is_inside = _of(node.stat), node.folder is not self._scope.folder
        if is_inside and is_panels_user_ini(node.folder, node.name):
            return old
        wanted = allowed = self._wanted(node.stat)
        if is_inside and self._has_name_outside(node.stat):
            allowed = old
        elif self._params.get('keepPrivate') and not old.mode & stat.S_IROTH:
            allowed = old._replace(mode=old.mode & (wanted.mode | 0o7000))
        if allowed != wanted:
            self.skipped.append(node.relative_path.partition('/')[2] or node.name)
        return allowed

    def _wanted(self, found: os.stat_result) -> Permissions:
        old = _of(found)
        uid, gid = old.uid if self._uid is None else self._uid, old.gid if self._gid is None else self._gid
        typed_mode = self._params.get('folderMode' if stat.S_ISDIR(found.st_mode) else 'fileMode')
        if typed_mode is not None and not stat.S_ISLNK(found.st_mode):
            return Permissions(int(typed_mode, 8), uid, gid)
        # As with chown, a program must not come to run as its new owner.
        is_handed_over = stat.S_ISREG(found.st_mode) and (uid, gid) != (old.uid, old.gid)
        return Permissions(old.mode & ~SET_ID_BITS if is_handed_over else old.mode, uid, gid)

    def _has_name_outside(self, found: os.stat_result) -> bool:
        """A site can give a system file a second name in its own folder, and wait to be handed it."""
        if not stat.S_ISREG(found.st_mode) or found.st_nlink == 1:
            return False
        if not self._names_inside:
            linked = (node.stat for node in self._scope.nodes() if node.stat.st_nlink > 1)
            self._names_inside.update((one.st_dev, one.st_ino) for one in linked)
        return self._names_inside[found.st_dev, found.st_ino] < found.st_nlink


def _forward(now: Permissions, old: Permissions, new: Permissions) -> Optional[Permissions]:
    return new if now == old else None


def _back(now: Permissions, old: Permissions, new: Permissions) -> Optional[Permissions]:
    """After a reboot this may run days later, so what has been changed since stays as it is."""
    lacks_only_mode = now._replace(mode=now.mode | SET_ID_BITS) == new._replace(mode=old.mode | SET_ID_BITS)
    return old if now == new or lacks_only_mode else None


def _apply(job: Job, scope: Scope, plan: Plan, choose: Choice, *ignored: Type[OSError]) -> None:
    changes = {key: change for change, keys in plan.items() for key in keys}
    planned = (node for node in scope.nodes() if _key(node.name, node.stat) in changes)
    with ExitStack() as relocking:
        if is_panels_user_ini(scope.folder, scope.name):
            relocking.enter_context(unlocked(scope.folder, scope.name))
        for done, node in enumerate(planned):
            job.progress('items', done, len(changes))
            # Held open, so that it stays this very entry even if it is a link or is swapped for one.
            with suppress(FileNotFoundError, *ignored), node.folder.opened(node.name, O_PATH) as fd:
                found = os.fstat(fd)
                change = changes.get(_key(node.name, found))
                chosen = choose(_of(found), *change) if change else None
                if chosen:
                    _set(fd, found, chosen)


def _set(fd: int, found: os.stat_result, new: Permissions) -> None:
    path = f'/proc/self/fd/{fd}'
    if (new.uid, new.gid) != (found.st_uid, found.st_gid):
        os.chown(path, new.uid, new.gid)
        found = os.fstat(fd)
    if new.mode != stat.S_IMODE(found.st_mode):
        os.chmod(path, new.mode)


def _key(name: str, found: os.stat_result) -> str:
    """Shorter than a path, and without the device, whose number can change at a reboot."""
    return f'{found.st_ino}/{name}'


def _of(found: os.stat_result) -> Permissions:
    return Permissions(stat.S_IMODE(found.st_mode), found.st_uid, found.st_gid)


def _user_id(name: Optional[str]) -> Optional[int]:
    user = find_user(name) if name else None
    return user[0] if user else _number(name, 'noSuchUser')


def _group_id(name: Optional[str]) -> Optional[int]:
    group = find_group(name) if name else None
    return _number(name, 'noSuchGroup') if group is None else group


def _number(name: Optional[str], code: str) -> Optional[int]:
    if name and not name.isdecimal():
        raise JobError(code, name=name)
    return int(name) if name else None
