"""Reaches files through folders that are held open, so a hacked site cannot swap one for a link midway."""
import errno
import os
import stat
from contextlib import contextmanager
from typing import BinaryIO, Dict, Iterator, List, Optional, Tuple

from pilotlight.core.errors import JobError

MOST_LINKS = 20
# Missing from `os` in a Python that was built on an old system.
O_PATH = 0o10000000
FOLDER_FLAGS = os.O_RDONLY | os.O_DIRECTORY | os.O_NOFOLLOW


class Folder:
    """An open folder. Use it in `with`, which also gives an OSError from inside its real path."""

    def __init__(self, fd: int, path: str) -> None:
        self.fd = fd
        # The real path, for results and journals. Act through `at` or `dir_fd=folder.fd`.
        self.path = path
        self._pinned = f'/proc/{os.getpid()}/fd/{fd}/'

    def __enter__(self) -> 'Folder':
        return self

    def __exit__(self, kind: object, error: Optional[BaseException], trace: object) -> None:
        if isinstance(error, OSError):
            self.name_paths(error)
        self.close()

    def close(self) -> None:
        if self.fd >= 0:
            os.close(self.fd)
            self.fd = -1

    def at(self, name: str = '.') -> str:
        """A path to an entry that stays in this very folder, for any function or child program."""
        if '/' in name or '\0' in name or name in ('', '..'):
            raise JobError('badName', name=name)
        return self._pinned + name

    def path_of(self, name: str) -> str:
        return os.path.normpath(f'{self.path.rstrip("/")}/{name}')

    def name_paths(self, error: OSError) -> OSError:
        """Turns the paths from `at` in an error into real ones."""
        for field in ('filename', 'filename2'):
            path = getattr(error, field)
            if isinstance(path, str) and path.startswith(self._pinned):
                setattr(error, field, self.path_of(path[len(self._pinned):]))
        return error

    def names(self) -> List[str]:
        return os.listdir(self.fd)

    def kinds(self) -> Dict[str, bool]:
        """Whether each entry is a folder, without a call for each."""
        return {entry.name: entry.is_dir(follow_symlinks=False) for entry in os.scandir(self._pinned)}

    def lstat(self, name: str) -> Optional[os.stat_result]:
        self.at(name)
        try:
            return os.lstat(name, dir_fd=self.fd)
        except FileNotFoundError:
            return None

    def open_fd(self, name: str, flags: int, mode: int = 0o600) -> int:
        """Follows no link, and does not wait on a pipe."""
        self.at(name)
        try:
            return os.open(name, flags | os.O_NOFOLLOW | os.O_NONBLOCK | os.O_NOCTTY, mode, dir_fd=self.fd)
        except OSError as error:
            error.filename = self.path_of(name)
            raise

    @contextmanager
    def opened(self, name: str, flags: int) -> Iterator[int]:
        fd = self.open_fd(name, flags)
        try:
            yield fd
        except OSError as error:
            error.filename = self.path_of(name)
            raise
        finally:
            os.close(fd)

    def child(self, name: str) -> 'Folder':
        """Opens a subfolder, and never a link to one."""
        return Folder(self.open_fd(name, FOLDER_FLAGS), self.path_of(name))

    def open_file(self, name: str) -> BinaryIO:
        """Opens a regular file for reading, and never a link, pipe or device."""
        found = self.lstat(name)
        if found is None or stat.S_ISREG(found.st_mode):
            fd = self.open_fd(name, os.O_RDONLY)
            if stat.S_ISREG(os.fstat(fd).st_mode):
                return open(fd, 'rb')
            os.close(fd)
        raise JobError('notFile', path=self.path_of(name))

    def create_file(self, name: str) -> BinaryIO:
        """Makes a file of mode 600, and fails if the name is taken."""
        return open(self.open_fd(name, os.O_WRONLY | os.O_CREAT | os.O_EXCL), 'wb')

    def sync(self) -> None:
        os.fsync(self.fd)


def open_folder(path: str) -> Folder:
    """Opens a folder, through safe links only."""
    parent, name = open_target(path)
    with parent:
        return parent.child(name)


def reopen_folder(real_path: str) -> Folder:
    """Opens a folder by its `path`, in one call. It counts as missing if a link is now on the way."""
    folder = Folder(os.open(real_path, FOLDER_FLAGS), real_path)
    if os.readlink(f'/proc/self/fd/{folder.fd}') != real_path:
        folder.close()
        raise OSError(errno.ENOENT, os.strerror(errno.ENOENT), real_path)
    return folder


def open_parent(path: str) -> Tuple[Folder, str]:
    """The folder and name of the entry itself, even if it is a link: to rename, move or delete it."""
    parent, name = os.path.split(path)
    if name in ('', '.', '..') or '\0' in name:
        raise JobError('badName', name=path)
    return open_folder(parent), name


def open_target(path: str) -> Tuple[Folder, str]:
    """The folder and name that the path leads to through safe links: to read or write it."""
    if not path.startswith('/') or '\0' in path or '..' in path.split('/'):
        raise JobError('badName', name=path)
    return _resolve(None, path, MOST_LINKS)


def is_within(path: str, folder: str) -> bool:
    return path == folder or path.startswith(folder.rstrip('/') + '/')


def _resolve(start: Optional[Folder], path: str, links_left: int) -> Tuple[Folder, str]:
    is_relative = start is not None and not path.startswith('/')
    folder = start.child('.') if start and is_relative else Folder(os.open('/', FOLDER_FLAGS), '/')
    name = '.'
    for part in filter(None, path.split('/')):
        with folder as above:
            folder, name = above.child(name), part
        if name == '..':
            with folder as below:
                folder, name = Folder(os.open('..', FOLDER_FLAGS, dir_fd=below.fd), below.path_of('..')), '.'
        elif os.path.islink(folder.at(name)):
            with folder as holder:
                folder, name = _follow(holder, name, links_left)
    return folder, name


def _follow(holder: Folder, name: str, links_left: int) -> Tuple[Folder, str]:
    """A link is safe if root made it, if it stays inside its folder, or if its owner owns the target."""
    if links_left == 0:
        raise OSError(errno.ELOOP, os.strerror(errno.ELOOP), holder.path_of(name))
    fd = os.open(name, O_PATH | os.O_NOFOLLOW, dir_fd=holder.fd)
    try:
        owner, text = os.fstat(fd).st_uid, os.readlink('', dir_fd=fd)
    finally:
        os.close(fd)

    folder, last = _resolve(holder, text, links_left - 1)
    target, found = folder.path_of(last), folder.lstat(last)
    if owner in (0, os.geteuid(), (found or os.fstat(folder.fd)).st_uid) or is_within(target, holder.path):
        return folder, last
    folder.close()
    raise JobError('unsafeLink', path=holder.path_of(name), target=target)
