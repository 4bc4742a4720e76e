"""Goes through a folder and all inside it, without following a link."""
import os
import stat
from typing import Iterable, Iterator, NamedTuple

from pilotlight.core.job import Job
from pilotlight.core.paths import Folder


class Node(NamedTuple):
    # Open only until the walk goes on.
    folder: Folder
    name: str
    relative_path: str
    stat: os.stat_result


class Size(NamedTuple):
    bytes: int
    entries: int


def walk(folder: Folder, names: Iterable[str], prefix: str = '') -> Iterator[Node]:
    """Parents come first. A live site removes files all the time, so what has gone is skipped."""
    for name in names:
        found = folder.lstat(name)
        if found is None:
            continue
        yield Node(folder, name, prefix + name, found)
        if stat.S_ISDIR(found.st_mode):
            try:
                inner = folder.child(name)
            except (FileNotFoundError, NotADirectoryError):
                continue
            with inner:
                yield from walk(inner, sorted(inner.names()), f'{prefix}{name}/')


def measure(job: Job, folder: Folder, names: Iterable[str]) -> Size:
    size = entries = 0
    for node in walk(folder, names):
        job.check_cancelled()
        entries += 1
        if stat.S_ISREG(node.stat.st_mode):
            size += node.stat.st_size
    return Size(size, entries)
