"""Gives a file new bytes, whole or not at all, in a way that can be taken back without free space."""
import errno
import os
import time
from contextlib import suppress
from typing import Optional

from pilotlight.core.attributes import copy_attributes, is_immutable, unlocked
from pilotlight.core.disks import mount_points, require_space
from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder, open_folder, open_parent
from pilotlight.core.staging import stage
from pilotlight.editor.snapshot import Snapshot, content_of, stamp_of
from pilotlight.files.owners import find_user, owner_of

# A file that was changed later than this after its journal is someone else's newer work.
OWN_WRITE_SECONDS = 30


class Writer:
    def __init__(self, job: Job, folder: Folder, name: str, old: Optional[Snapshot], like: Json) -> None:
        """`like` has the `perms` and `owner` for a file that is not there yet."""
        self.job, self.folder, self.name, self.old, self.like = job, folder, name, old, like
        self.path = folder.path_of(name)
        self.journal: Optional[Json] = None
        if old and name != '.user.ini':
            with folder.open_file(name) as file:
                if is_immutable(file.fileno()):
                    raise JobError('immutable')

    def write(self, content: bytes, is_trial: bool = False) -> None:
        """After a trial, `take_back` restores the file; so does the job's recovery if it dies."""
        staging = self._staging()
        require_space(self.folder.path, len(content))
        if staging:
            self._stage(staging, 'new', content)
        if is_trial or not staging:
            self._secure(staging)

        self.job.commit()
        now = self.folder.lstat(self.name)
        if self.old and not (now and stamp_of(now) == stamp_of(self.old.status)):
            self._forget()
            raise JobError('changed')
        if not staging:
            _overwrite(self.folder, self.name, content)
        elif self.old:
            with unlocked(self.folder, self.name):
                os.rename(staging.at('new'), self.folder.at(self.name))
        else:
            self._create(staging)
        with suppress(OSError):
            self.folder.sync()

    def take_back(self) -> None:
        if self.journal:
            put_back(self.journal)
            self._forget()

    def _forget(self) -> None:
        self.journal = None
        self.job.journal(None)

    def _create(self, staging: Folder) -> None:
        try:
            # Unlike a rename, this fails if the name has been taken meanwhile.
            os.link(staging.at('new'), self.folder.at(self.name))
        except OSError:
            self._forget()
            raise

    def _staging(self) -> Optional[Folder]:
        """None where the file must be written in place: a rename would part it from its other names."""
        if self.old and (self.old.status.st_nlink > 1 or self.path in mount_points()):
            return None
        try:
            return stage(self.job, self.folder)
        except (JobError, OSError) as error:
            if not self.old or getattr(error, 'errno', None) in (errno.ENOSPC, errno.EDQUOT, errno.EROFS):
                raise
            # A network share, for one, can hold no private folder.
            return None

    def _stage(self, staging: Folder, name: str, content: bytes) -> None:
        with staging.create_file(name) as file:
            file.write(content)
            file.flush()
            if self.old:
                with self.folder.open_file(self.name) as original:
                    copy_attributes(original.fileno(), file.fileno())
            else:
                self._own_as_new(file.fileno())
            os.fsync(file.fileno())

    def _own_as_new(self, fd: int) -> None:
        os.fchown(fd, *(find_user(self.like['owner'] or '') or owner_of(self.folder)))
        os.fchmod(fd, int(self.like['perms'], 8) & 0o777)

    def _secure(self, staging: Optional[Folder]) -> None:
        journal: Json = {'path': self.path, 'inPlace': staging is None, 'copy': None}
        if self.old:
            with open_folder(self.job.folders.private()) as home:
                holder = staging or stage(self.job, home)
            self._stage(holder, 'old', self.old.content)
            os.utime(holder.at('old'), ns=(self.old.status.st_atime_ns, self.old.status.st_mtime_ns))
            holder.sync()
            journal['copy'] = holder.path_of('old')
        self.job.journal({**journal, 'at': time.time()})
        self.journal = journal


def put_back(journal: Json) -> None:
    """Restores the bytes and the modified time, so that the next save meets no conflict."""
    folder, name = open_parent(journal['path'])
    with folder:
        copy = journal['copy']
        if copy is None:
            with suppress(FileNotFoundError):
                os.unlink(folder.at(name))
        elif journal['inPlace']:
            kept, content = os.stat(copy), content_of(copy)
            if content_of(journal['path']) != content:
                _overwrite(folder, name, content)
            with suppress(OSError):
                os.utime(folder.at(name), ns=(kept.st_atime_ns, kept.st_mtime_ns), follow_symlinks=False)
        elif os.path.exists(copy):
            with open_folder(os.path.dirname(copy)) as holder, unlocked(folder, name):
                os.rename(holder.at('old'), folder.at(name))


def is_overtaken(journal: Json) -> bool:
    """Whether someone has changed or removed the file since the job that died wrote it."""
    try:
        return bool(os.lstat(journal['path']).st_mtime > journal['at'] + OWN_WRITE_SECONDS)
    except OSError:
        return True


def _overwrite(folder: Folder, name: str, content: bytes) -> None:
    with unlocked(folder, name), open(folder.open_fd(name, os.O_RDWR), 'r+b') as file:
        if len(content) > os.fstat(file.fileno()).st_size:
            _reserve(file.fileno(), len(content))
        file.write(content)
        file.truncate()
        os.fsync(file.fileno())


def _reserve(fd: int, size: int) -> None:
    try:
        os.posix_fallocate(fd, 0, size)
    except OSError as error:
        if error.errno in (errno.ENOSPC, errno.EDQUOT):
            raise
