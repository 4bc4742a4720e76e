"""The panel's recycle bin: a folder on each disk. A note of ours holds any path that a name cannot carry."""
import os
import time
from contextlib import suppress
from typing import Dict, List, NamedTuple, Optional

from pilotlight.core.disks import mount_types
from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder, is_within, open_parent
from pilotlight.core.removal import remove
from pilotlight.files.bin_names import parse, stored_name
from pilotlight.files.entries import is_folder
from pilotlight.files.erasure import erase
from pilotlight.files.locks import refuse_mounts
from pilotlight.files.receiver import Receiver

# The panel skips a name without _t_.
NOTE_PREFIX = '.pilotlight-path-'
KEEP_LONE_NOTE_SECONDS = 24 * 3600


class BinItem(NamedTuple):
    folder: Folder
    name: str
    # Where it came from.
    path: str
    stamp: str

    def deleted_at(self) -> float:
        return float(self.stamp) * 1000

    def is_in(self, selection: Json) -> bool:
        """A selection is one item, or those of one folder that were deleted between two times."""
        path = self.path if selection['count'] == 1 else os.path.dirname(self.path)
        return bool(path == selection['path'] and selection['from'] <= self.deleted_at() <= selection['to'])


def is_bin_on(job: Job) -> bool:
    return os.path.exists(os.path.join(job.folders.panel, 'data', 'recycle_bin.pl'))


class RecycleBin:
    def __init__(self, job: Job) -> None:
        self._job = job
        self._disks = _disks_with_bins(job.folders.root)
        self._receivers: Dict[str, Receiver] = {}
        self._last_time = 0.0

    def folders(self) -> List[Folder]:
        paths = [os.path.join(disk, '.Recycle_bin') for disk in self._disks]
        paths += [self._job.folders.path('/www/.Recycle_bin'), self._job.folders.path('/www/Recycle_bin')]
        # A bind mount shows one folder in two places.
        by_inode = {os.fstat(folder.fd)[1:3]: folder for folder in map(self._open, paths) if folder}
        return list(by_inode.values())

    def items(self, selection: Optional[Json] = None) -> List[BinItem]:
        items = (_read_item(folder, name) for folder in self.folders() for name in folder.names())
        return [item for item in items if item and (selection is None or item.is_in(selection))]

    def add(self, source: Folder, name: str) -> BinItem:
        """Fails, with the entry in its place, where the panel would delete it permanently."""
        if is_folder(source, name):
            refuse_mounts(source, name)
        self._last_time = max(time.time(), self._last_time + 0.00001)
        path, stamp = source.path_of(name), f'{self._last_time:.6f}'
        receiver = self._receiver_for(source)
        item = BinItem(receiver.folder, stored_name(path, stamp), path, stamp)
        try:
            if parse(item.name) != (path, stamp):
                with item.folder.create_file(NOTE_PREFIX + stamp) as note:
                    note.write(os.fsencode(path))
            receiver.move(source, name, item.name)
        finally:
            self.drop_note(item)
        return item

    def purge(self, item: BinItem) -> None:
        erase(self._job, item.folder, item.name)
        self.drop_note(item)

    def drop_note(self, item: BinItem) -> None:
        """Unless the item is in the bin."""
        if not item.folder.lstat(item.name):
            remove(item.folder, NOTE_PREFIX + item.stamp)

    def drop_lone_notes(self) -> None:
        """Those of items that the panel has restored or deleted."""
        needed = {NOTE_PREFIX + item.stamp for item in self.items()}
        for folder in self.folders():
            for name in folder.names():
                found = folder.lstat(name) if name.startswith(NOTE_PREFIX) and name not in needed else None
                if found and time.time() - found.st_mtime > KEEP_LONE_NOTE_SECONDS:
                    remove(folder, name)

    def _receiver_for(self, source: Folder) -> Receiver:
        disk = next((disk for disk in self._disks if is_within(source.path, disk)), self._disks[-1])
        if disk not in self._receivers:
            # A panel from before 2022 has this one bin. Later ones rename it.
            folder = self._open(self._job.folders.path('/www/Recycle_bin'))
            path = os.path.join(disk, '.Recycle_bin')
            if folder is None or os.path.exists(self._job.folders.path('/www/.Recycle_bin')):
                with suppress(FileExistsError):
                    os.mkdir(path, 0o700)
                folder = self._open(path)
            if folder is None:
                raise JobError('notPrivate', path=path)
            self._receivers[disk] = Receiver(self._job, folder)
        return self._receivers[disk]

    def _open(self, path: str) -> Optional[Folder]:
        """None too for a bin that another user could have made, to have its items restored anywhere."""
        try:
            parent, name = open_parent(path)
            with parent:
                folder = self._job.cleanup.enter_context(parent.child(name))
                owners = os.geteuid(), os.fstat(parent.fd).st_uid
        except OSError:
            return None
        return folder if os.fstat(folder.fd).st_uid in owners else None


def _disks_with_bins(root: str) -> List[str]:
    """Deepest first. The panel keeps no bin on a file system without a device, such as tmpfs."""
    with open('/proc/filesystems') as file:
        kinds = {line.strip() for line in file if not line.startswith('nodev')} | {'zfs'}
    mounts = {path for path, kind in mount_types().items() if kind in kinds and is_within(path, root)}
    return sorted(mounts | {root}, key=len, reverse=True)


def _read_item(folder: Folder, name: str) -> Optional[BinItem]:
    parsed = parse(name)
    if parsed is None:
        return None
    path, stamp = parsed
    if folder.lstat(NOTE_PREFIX + stamp):
        with folder.open_file(NOTE_PREFIX + stamp) as note:
            noted = os.fsdecode(note.read())
        path = noted if stored_name(noted, stamp) == name else path
    return BinItem(folder, name, os.path.normpath('/' + path.lstrip('/')), stamp)
