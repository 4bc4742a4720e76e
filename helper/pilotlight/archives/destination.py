"""Writes an archive's entries into an empty folder that only root can enter, and nowhere else."""
import os
import stat
from typing import Callable, Dict, NamedTuple, Optional, Set, Tuple

from pilotlight.archives.space import SpaceGuard
from pilotlight.core.errors import JobError
from pilotlight.core.paths import Folder
from pilotlight.files.owners import Owner

CHUNK_BYTES = 1024 * 1024
NEW_FILE = os.O_WRONLY | os.O_CREAT | os.O_TRUNC
LATEST_TIME = 2 ** 33


class Attributes(NamedTuple):
    mode: int
    modified_at: Optional[float] = None
    owner: Optional[Owner] = None


class Destination:
    """Links are made last, so that no entry can be written through one."""

    def __init__(self, folder: Folder, owner: Optional[Owner], on_progress: Callable[[], None]) -> None:
        self.folder = folder
        self._owner = owner
        self.on_progress = on_progress
        self._space = SpaceGuard(folder.path)
        self._folders = {'.': Attributes(0o755)}
        self._files: Set[str] = set()
        self._links: Dict[str, Tuple[str, Attributes]] = {}

    def add_folder(self, name: str, attributes: Attributes) -> None:
        path = self._prepare(name)
        self._make_folders(path)
        self._folders[path] = attributes

    def add_file(self, name: str, attributes: Attributes, read: Callable[[int], bytes]) -> None:
        self.write_file(self._free_path(name), attributes, read)

    def reserve_file(self, name: str) -> str:
        """Returns a path for `write_file`, which another process may call."""
        path = self._prepare(name)
        if path in self._folders:
            raise JobError('unsafeArchive', name=name)
        self._files.add(path)
        return path

    def write_file(self, path: str, attributes: Attributes, read: Callable[[int], bytes]) -> None:
        self.on_progress()
        fd = os.open(path, NEW_FILE, 0o600, dir_fd=self.folder.fd)
        try:
            chunk = read(CHUNK_BYTES)
            while chunk:
                self._space.take(len(chunk))
                if len(chunk) == CHUNK_BYTES:
                    self.on_progress()
                chunk = chunk[os.write(fd, chunk):] or read(CHUNK_BYTES)
            self._apply(fd, attributes, stat.S_ISUID | stat.S_ISGID)
        finally:
            os.close(fd)

    def add_link(self, name: str, attributes: Attributes, target: str) -> None:
        self._links[self._prepare(name)] = target, attributes

    def add_hard_link(self, name: str, first_name: str) -> None:
        first = _inner_path(first_name)
        if first not in self._files:
            raise JobError('unsafeArchive', name=name)
        # tar lists a file that it was given twice as a link to itself.
        if first != _inner_path(name):
            os.link(first, self._free_path(name), src_dir_fd=self.folder.fd, dst_dir_fd=self.folder.fd)

    def finish(self) -> int:
        """Returns the number of entries."""
        for path, (target, attributes) in self._links.items():
            if path in self._folders or path in self._files or not target or '\0' in target:
                raise JobError('unsafeArchive', name=path)
            os.symlink(target, path, dir_fd=self.folder.fd)
            owner = self._owner or attributes.owner
            if owner:
                os.chown(path, *owner, dir_fd=self.folder.fd, follow_symlinks=False)
        for path in sorted(self._folders, key=len, reverse=True):
            fd = os.open(path, os.O_RDONLY | os.O_DIRECTORY, dir_fd=self.folder.fd)
            try:
                self._apply(fd, self._folders[path], stat.S_ISUID)
            finally:
                os.close(fd)
        return len(self._folders) - 1 + len(self._files) + len(self._links)

    def _prepare(self, name: str) -> str:
        path = _inner_path(name)
        self._make_folders(path.rpartition('/')[0])
        return path

    def _free_path(self, name: str) -> str:
        """Of two files with one name, the later stays. A hard link to the earlier one keeps its bytes."""
        count = len(self._files)
        path = self.reserve_file(name)
        if len(self._files) == count:
            os.unlink(path, dir_fd=self.folder.fd)
        return path

    def _make_folders(self, path: str) -> None:
        if not path or path in self._folders:
            return
        if path in self._files:
            raise JobError('unsafeArchive', name=path)
        self._make_folders(path.rpartition('/')[0])
        os.mkdir(path, 0o700, dir_fd=self.folder.fd)
        self._folders[path] = Attributes(0o755)

    def _apply(self, fd: int, attributes: Attributes, barred_bits: int) -> None:
        owner = self._owner or attributes.owner
        if owner:
            os.fchown(fd, *owner)
        if self._owner:
            # The archive's modes were meant for other users and groups.
            barred_bits |= stat.S_IWGRP | stat.S_IWOTH
        os.fchmod(fd, attributes.mode & ~barred_bits)
        if attributes.modified_at is not None and 0 <= attributes.modified_at < LATEST_TIME:
            os.utime(fd, (attributes.modified_at, attributes.modified_at))


def _inner_path(name: str) -> str:
    """A leading slash is dropped, as tar and unzip do."""
    parts = [part for part in name.split('/') if part not in ('', '.')]
    if '..' in parts or '\0' in name:
        raise JobError('unsafeArchive', name=name)
    return '/'.join(parts) or '.'
