"""Keeps a dump or a load from filling a disk under the running server."""

import os
import time
from typing import Dict, Iterable, List, Tuple

from pilotlight.core.disks import free_bytes, require_space
from pilotlight.core.errors import JobError
from pilotlight.mysql.server import Server

RESERVE_BYTES = 256 * 1024 * 1024
POLL_SECONDS = 0.05

# A path, and how many bytes are to be written there.
Need = Tuple[str, int]


def load_needs(server: Server, sql_bytes: int) -> List[Need]:
    """Loaded rows take about the size of their SQL, in the tables and again in the binary log."""
    data = server.variables['datadir']
    log = os.path.dirname(server.variables.get('log_bin_basename', '')) or data
    paths = [data, log] if server.is_on('log_bin') else [data]
    # The disks of a remote server, or of one in a container, cannot be seen from here.
    return [(path, sql_bytes) for path in paths if server.login.socket and os.path.isdir(path)]


class SpaceWatch:
    def __init__(self, needs: Iterable[Need]) -> None:
        """Refuses at once if the needs that share a disk do not fit on it together."""
        disks: Dict[int, Need] = {}
        for path, size in needs:
            while not os.path.exists(path):
                path = os.path.dirname(path)
            first_path, total = disks.get(os.stat(path).st_dev, (path, 0))
            disks[os.stat(path).st_dev] = first_path, total + size
        for path, size in disks.values():
            require_space(path, size)
        self._reserves = {
            path: min(RESERVE_BYTES, (free_bytes(path) - size) // 2) for path, size in disks.values()
        }
        self._checked_at = 0.0

    def check(self) -> None:
        if time.monotonic() - self._checked_at > POLL_SECONDS:
            self._checked_at = time.monotonic()
            for path, reserve in self._reserves.items():
                if free_bytes(path) < reserve:
                    raise JobError('lowSpace', path=path)
