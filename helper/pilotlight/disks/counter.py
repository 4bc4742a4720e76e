"""Counts blocks and files as `du -x` does, and keeps only the entries that are worth showing."""
import os
import stat
from typing import Dict, Iterable, List, NamedTuple, Set, Tuple

from pilotlight.core.disks import mount_points
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder

BLOCK_BYTES = 512
MOST_IN_FOLDER = 60
MOST_IN_PLACE = 300
MOST_IN_ALL = 1500
# Each level holds a folder open.
DEEPEST = 200
REPORT_EVERY = 2000


class Entry(NamedTuple):
    path: str
    is_dir: bool
    bytes: int
    # The inodes that it uses, its own included.
    files: int
    mtime: int


class Shortlist:
    """The largest entries, and the folders with the most files. A folder outranks all that is inside it."""

    def __init__(self, most: int) -> None:
        self._most = most
        self._entries: List[Entry] = []
        # A file of this size or less can no longer get in.
        self.floor = -1

    def add(self, entry: Entry) -> None:
        self._entries.append(entry)
        if len(self._entries) > 4 * self._most:
            self.best()

    def best(self) -> List[Entry]:
        if len(self._entries) > self._most:
            largest = sorted(self._entries, key=lambda one: (-one.bytes, len(one.path)))[:self._most]
            folders = (one for one in self._entries if one.is_dir)
            fullest = sorted(folders, key=lambda one: -one.files)[:self._most // 4]
            self._entries, self.floor = list({*largest, *fullest}), largest[-1].bytes
        return self._entries


class Counter:
    def __init__(self, job: Job, top: Folder, skipped: Iterable[str], places: Iterable[str] = ()) -> None:
        """Each of `places` gets a shortlist of its own, so that it is listed however small it is."""
        self.places: Dict[str, Entry] = {}
        self.unreadable = 0
        self._job = job
        self._top = top
        self._device = os.fstat(top.fd).st_dev
        self._linked: Set[int] = set()
        self._files = self._bytes = 0
        self._top_level = Shortlist(MOST_IN_FOLDER)
        self._shortlists = {**{path: Shortlist(MOST_IN_PLACE) for path in places}, '': Shortlist(MOST_IN_ALL)}
        # By name, because even a look at the mount point of a dead network share can hang.
        self._skipped: Dict[str, Set[str]] = {}
        for path in mount_points().union(skipped):
            self._skipped.setdefault(os.path.dirname(path), set()).add(os.path.basename(path))

    def count(self) -> Entry:
        return self._count_folder(self._top, os.fstat(self._top.fd), self._shortlists[''], 0)

    def entries(self) -> List[Entry]:
        return [entry for kept in (self._top_level, *self._shortlists.values()) for entry in kept.best()]

    def _count_folder(self, folder: Folder, status: os.stat_result, kept: Shortlist, depth: int) -> Entry:
        files_before, bytes_before = self._files, self._bytes
        self._files += 1
        self._bytes += status.st_blocks * BLOCK_BYTES
        kept = self._shortlists.get(folder.path, kept)
        listed_in = kept if depth else self._top_level
        children = Shortlist(MOST_IN_FOLDER)
        children.floor = listed_in.floor

        for name, found in self._count_files(folder, children):
            if depth == DEEPEST:
                self.unreadable += 1
                continue
            try:
                with folder.child(name) as inner:
                    children.add(self._count_folder(inner, found, kept, depth + 1))
            except OSError as error:
                # A live site removes folders all the time.
                self.unreadable += not isinstance(error, (FileNotFoundError, NotADirectoryError))

        for child in children.best():
            listed_in.add(child)
        size, files = self._bytes - bytes_before, self._files - files_before
        entry = Entry(folder.path, True, size, files, int(status.st_mtime))
        if folder.path in self._shortlists:
            self.places[folder.path] = entry
        return entry

    def _count_files(self, folder: Folder, children: Shortlist) -> List[Tuple[str, os.stat_result]]:
        """Returns the subfolders. Names are streamed, since a folder of PHP sessions can have millions."""
        subfolders = []
        skipped = self._skipped.get(folder.path, ())
        self._report()
        with os.scandir(folder.at()) as listing:
            for listed in listing:
                name = listed.name
                if name in skipped:
                    continue
                try:
                    found = os.lstat(name, dir_fd=folder.fd)
                except OSError as error:
                    self.unreadable += not isinstance(error, FileNotFoundError)
                    continue
                if stat.S_ISDIR(found.st_mode):
                    if found.st_dev == self._device:
                        subfolders.append((name, found))
                elif found.st_nlink == 1 or self._is_first_link(found):
                    size = found.st_blocks * BLOCK_BYTES
                    self._bytes += size
                    self._files += 1
                    if size > children.floor:
                        children.add(Entry(folder.path_of(name), False, size, 1, int(found.st_mtime)))
                    if self._files % REPORT_EVERY == 0:
                        self._report()
        return subfolders

    def _is_first_link(self, found: os.stat_result) -> bool:
        is_first = found.st_ino not in self._linked
        self._linked.add(found.st_ino)
        return is_first

    def _report(self) -> None:
        self._job.progress('scanning', self._bytes, files=self._files)
