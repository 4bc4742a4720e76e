"""Job: says how full a disk is, and what fills it that no folder shows."""
import os
from contextlib import suppress
from typing import Dict, Iterator, Tuple

from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder, open_folder
from pilotlight.disks.counter import BLOCK_BYTES, Counter
from pilotlight.files.recycle_bin import NOTE_PREFIX, RecycleBin, is_bin_on


def run(job: Job, params: Json) -> Json:
    with open_folder(params['path']) as folder:
        disk, device = os.fstatvfs(folder.fd), os.fstat(folder.fd).st_dev
    held = _deleted_but_open(device)
    return {
        'totalBytes': disk.f_blocks * disk.f_frsize,
        'usedBytes': (disk.f_blocks - disk.f_bfree) * disk.f_frsize,
        'freeBytes': disk.f_bavail * disk.f_frsize,
        'inodes': disk.f_files,
        'usedInodes': disk.f_files - disk.f_ffree,
        'bin': _bin_on(job, device),
        'held': {'bytes': sum(held.values()), 'program': max(held, key=held.__getitem__, default='')},
    }


def _bin_on(job: Job, device: int) -> Json:
    recycle_bin = RecycleBin(job)
    items = recycle_bin.items()
    count = size = database_size = 0
    for folder in recycle_bin.folders():
        if os.fstat(folder.fd).st_dev != device:
            continue
        names = set(folder.names())
        of_files = {item.name for item in items if item.folder.path == folder.path}
        of_databases = {name for name in names - of_files if not name.startswith(NOTE_PREFIX)}
        count += len(of_files)
        size += _bytes_without(job, folder, *(names - of_files))
        database_size += _bytes_without(job, folder, *(names - of_databases))
    return {'isOn': is_bin_on(job), 'items': count, 'bytes': size, 'databaseBytes': database_size}


def _bytes_without(job: Job, folder: Folder, *names: str) -> int:
    whole = Counter(job, folder, map(folder.path_of, names)).count()
    return whole.bytes - os.fstat(folder.fd).st_blocks * BLOCK_BYTES


def _deleted_but_open(device: int) -> Dict[str, int]:
    """The bytes that each program keeps in use. A file that several have open counts once."""
    by_inode = {found.st_ino: (name, found) for name, found in _deleted_files() if found.st_dev == device}
    held: Dict[str, int] = {}
    for name, found in by_inode.values():
        held[name] = held.get(name, 0) + found.st_blocks * BLOCK_BYTES
    return held


def _deleted_files() -> Iterator[Tuple[str, os.stat_result]]:
    for pid in filter(str.isdigit, os.listdir('/proc')):
        with suppress(OSError), open(f'/proc/{pid}/comm', errors='replace') as comm:
            name = comm.read().strip()
            for fd in os.listdir(f'/proc/{pid}/fd'):
                link = f'/proc/{pid}/fd/{fd}'
                with suppress(OSError):
                    if os.readlink(link).endswith(' (deleted)'):
                        yield name, os.stat(link)
