"""Has unzip decode a zip's entries: zipfile decrypts about 1 MB a second, and lacks Deflate64.

unzip only prints their bytes, one entry after another, so it writes no file itself.
"""
import os
import re
import subprocess
import zipfile
import zlib
from typing import IO, BinaryIO, cast

from pilotlight.core.job import Job
from pilotlight.core.programs import find_program, start_program


def start_unzip(job: Job, file: BinaryIO, password: bytes) -> IO[bytes]:
    """The password goes in the environment, which only root can read."""
    quoted = re.sub(r'["\\]', r'\\\g<0>', os.fsdecode(password))
    process = start_program(
        job, [find_program('unzip'), '-p', '/dev/stdin'], {'UNZIP': f'"-P{quoted}"'} if password else {},
        stdin=file, stdout=subprocess.PIPE, stderr=subprocess.DEVNULL,
    )
    return cast(IO[bytes], process.stdout)


class PrintedEntry:
    """The next entry of unzip's output. Its checksum also shows whether unzip skipped one."""

    def __init__(self, output: IO[bytes], entry: zipfile.ZipInfo) -> None:
        self._output, self._entry = output, entry
        self._left = entry.file_size
        self._checksum = 0

    def read(self, size: int) -> bytes:
        wanted = min(size, self._left)
        chunk = self._output.read(wanted)
        self._left -= wanted
        self._checksum = zlib.crc32(chunk, self._checksum)
        if len(chunk) < wanted or (not self._left and self._checksum != self._entry.CRC):
            raise zipfile.BadZipFile
        return chunk
