"""Which disk a path is on, and whether it has room."""
import os
import re
from typing import Dict, Set

from pilotlight.core.errors import JobError

# Up to this much may come out of root's reserve, so a config can be fixed on a disk that is full for others.
SMALL_BYTES = 4 * 1024 * 1024


def mount_types() -> Dict[str, str]:
    """Each mount point, with its kind of file system."""
    with open('/proc/self/mounts', 'rb') as file:
        mounts = [line.split(b' ')[1:3] for line in file]
    return {_unescape(path): os.fsdecode(kind) for path, kind in mounts}


def mount_points() -> Set[str]:
    return set(mount_types())


def _unescape(path: bytes) -> str:
    return os.fsdecode(re.sub(rb'\\([0-7]{3})', lambda match: bytes([int(match.group(1), 8)]), path))


def mount_of(real_path: str) -> str:
    """The top of the tree within which a rename works: a mount point, or a btrfs subvolume."""
    mounts = mount_points()
    while not os.path.lexists(real_path):
        real_path = os.path.dirname(real_path)
    while real_path not in mounts and not (os.path.isdir(real_path) and os.path.ismount(real_path)):
        real_path = os.path.dirname(real_path)
    return real_path


def free_bytes(path: str) -> int:
    """What sites and databases can still use on that path's disk."""
    disk = os.statvfs(path)
    return disk.f_bavail * disk.f_frsize


def require_space(path: str, size: int, files: int = 1) -> None:
    """Refuses work that would not fit on the disk of an existing path."""
    disk = os.statvfs(path)
    # On average, each file leaves half of its last block empty.
    needed = size + files * disk.f_frsize // 2 if size else 0
    free = (disk.f_bfree if needed <= SMALL_BYTES else disk.f_bavail) * disk.f_frsize
    if disk.f_blocks and needed > free:
        raise JobError('noSpace', path=path, neededBytes=needed, freeBytes=free)
    if disk.f_files and files > disk.f_ffree:
        raise JobError('noInodes', path=path)
