"""Keeps work of unknown size from filling a disk under the sites and databases that use it."""
from pilotlight.core.disks import SMALL_BYTES, free_bytes
from pilotlight.core.errors import JobError


class SpaceGuard:
    def __init__(self, path: str) -> None:
        self._path = path
        self._unchecked = 0

    def take(self, size: int) -> None:
        """Call it before each write. It looks at the disk every few megabytes."""
        self._unchecked += size
        if self._unchecked > SMALL_BYTES:
            self._unchecked = 0
            if free_bytes(self._path) < size + 2 * SMALL_BYTES:
                raise JobError('diskFull', path=self._path)
