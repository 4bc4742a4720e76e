"""What goes into an archive."""
import os
import stat
from typing import Callable, NamedTuple, Optional

from pilotlight.core.errors import JobError
from pilotlight.core.paths import Folder


class Content:
    """A regular file, read up to the size that it had when opened, since a log may never stop growing."""

    def __init__(self, folder: Folder, name: str, on_read: Callable[[int], None]) -> None:
        self._fd = folder.open_fd(name, os.O_RDONLY)
        self.stat = os.fstat(self._fd)
        if not stat.S_ISREG(self.stat.st_mode):
            os.close(self._fd)
            raise JobError('notFile', path=folder.path_of(name))
        self._name = name
        self._left = self.stat.st_size
        self._on_read = on_read

    def __enter__(self) -> 'Content':
        return self

    def __exit__(self, *error: object) -> None:
        os.close(self._fd)

    def read(self, size: int) -> bytes:
        wanted = min(size, self._left)
        if not wanted:
            return b''
        chunk = os.read(self._fd, wanted)
        if len(chunk) < wanted:
            raise JobError('fileChanged', name=self._name)
        self._left -= wanted
        self._on_read(wanted)
        return chunk


class Member(NamedTuple):
    """A file has content, a link a target, and a folder neither."""
    path: str
    stat: os.stat_result
    content: Optional[Content] = None
    link_target: Optional[str] = None
