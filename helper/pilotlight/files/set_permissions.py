"""Job: sets the modes, owner or group of an entry, or of all inside it too. What is left out stays."""
import os
import stat
from contextlib import contextmanager, suppress
from itertools import islice
from typing import Counter, Dict, Iterator, List, NamedTuple, Optional, Tuple

from pilotlight.core.attributes import unlocked
from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.core.paths import O_PATH, Folder, open_parent
from pilotlight.files.entries import require, row
from pilotlight.files.locks import is_panels_user_ini
from pilotlight.files.owners import find_group, find_user
from pilotlight.files.tree import Node, walk

MOST_NAMED = 5

Inode = Tuple[int, int]


class Permissions(NamedTuple):
    mode: int
    uid: int
    gid: int


def run(job: Job, params: Json) -> Json:
    folder, name = open_parent(params['path'])
    with folder:
        if stat.S_ISLNK(require(folder, name).st_mode):
            raise JobError('permissionsOfLink', name=name)
        change = _Change(job, params, folder, name)
        if is_panels_user_ini(folder, name):
            with unlocked(folder, name):
                change.apply()
        else:
            change.apply()
        skipped = {'count': len(change.skipped), 'names': change.skipped[:MOST_NAMED]}
        return {'entry': row(folder, name), 'skipped': skipped}


class _Change:
    def __init__(self, job: Job, params: Json, folder: Folder, name: str) -> None:
        self.skipped: List[str] = []
        self._job, self._params, self._folder, self._name = job, params, folder, name
        self._uid, self._gid = _user_id(params.get('owner')), _group_id(params.get('group'))
        self._before: Dict[Inode, Permissions] = {}
        self._names_inside: Counter[Inode] = Counter()

    def apply(self) -> None:
        """After a failure or Cancel, each entry gets back what it had."""
        try:
            for count, node in enumerate(self._nodes()):
                self._job.progress('entries', count)
                with suppress(FileNotFoundError), _pinned(node) as (path, found):
                    self._change(node, path, found)
        except BaseException:
            for node in self._nodes():
                with suppress(OSError), _pinned(node) as (path, found):
                    _set(path, found, self._before.get(_inode(found), _of(found)))
            raise

    def _nodes(self) -> Iterator[Node]:
        return islice(walk(self._folder, [self._name]), None if self._params.get('isRecursive') else 1)

    def _change(self, node: Node, path: str, found: os.stat_result) -> None:
        old, is_inside = _of(found), node.folder is not self._folder
        if is_inside and is_panels_user_ini(node.folder, node.name):
            return
        typed_mode = self._params.get('folderMode' if stat.S_ISDIR(found.st_mode) else 'fileMode')
        mode = old.mode if typed_mode is None or stat.S_ISLNK(found.st_mode) else int(typed_mode, 8)
        uid, gid = old.uid if self._uid is None else self._uid, old.gid if self._gid is None else self._gid
        new = allowed = Permissions(mode, uid, gid)
        if is_inside and self._has_name_outside(found):
            allowed = old
        elif self._params.get('keepPrivate') and _is_private(found):
            allowed = old._replace(mode=old.mode & (mode | 0o7000))
        if allowed != new:
            self.skipped.append(node.relative_path.partition('/')[2] or node.name)
        if allowed != old:
            self._before.setdefault(_inode(found), old)
            _set(path, found, allowed)

    def _has_name_outside(self, found: os.stat_result) -> bool:
        """A site can give a system file a second name in its own folder, and wait to be handed it."""
        if not stat.S_ISREG(found.st_mode) or found.st_nlink == 1:
            return False
        if not self._names_inside:
            self._names_inside.update(_inode(node.stat) for node in self._nodes() if node.stat.st_nlink > 1)
        return self._names_inside[_inode(found)] < found.st_nlink


def _inode(found: os.stat_result) -> Inode:
    return found.st_dev, found.st_ino


def _of(found: os.stat_result) -> Permissions:
    return Permissions(stat.S_IMODE(found.st_mode), found.st_uid, found.st_gid)


def _is_private(found: os.stat_result) -> bool:
    return not found.st_mode & stat.S_IROTH


@contextmanager
def _pinned(node: Node) -> Iterator[Tuple[str, os.stat_result]]:
    """A path that stays with this very entry, even if that is a link or is swapped for one."""
    fd = node.folder.open_fd(node.name, O_PATH)
    try:
        yield f'/proc/self/fd/{fd}', os.fstat(fd)
    except OSError as error:
        error.filename = node.folder.path_of(node.name)
        raise
    finally:
        os.close(fd)


def _set(path: str, found: os.stat_result, new: Permissions) -> None:
    if (new.uid, new.gid) != (found.st_uid, found.st_gid):
        os.chown(path, new.uid, new.gid)
    if new.mode != stat.S_IMODE(found.st_mode):
        os.chmod(path, new.mode)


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
