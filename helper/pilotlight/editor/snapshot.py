"""A file's bytes and status at one moment."""
import os
from typing import NamedTuple

from pilotlight.core.paths import Folder, open_target

# In base64, this still fits into a job's result.
MOST_BYTES = 2200000


class Snapshot(NamedTuple):
    # Cut just past MOST_BYTES.
    content: bytes
    status: os.stat_result


def take(folder: Folder, name: str) -> Snapshot:
    with folder.open_file(name) as file:
        status = os.fstat(file.fileno())
        return Snapshot(file.read(MOST_BYTES + 1) or b'', status)


def content_of(path: str) -> bytes:
    folder, name = open_target(path)
    with folder, folder.open_file(name) as file:
        return file.read()


def stamp_of(status: os.stat_result) -> str:
    """Differs whenever the file has been written to."""
    return f'{status.st_mtime_ns}:{status.st_size}'
