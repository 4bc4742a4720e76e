"""Writes a zip archive."""
import os
import time
import zipfile
from typing import BinaryIO, Iterable, Tuple

from pilotlight.archives.member import Member

CHUNK_BYTES = 1024 * 1024
UTF8_NAME = 0x800
EARLIEST, LATEST = (1980, 1, 1, 0, 0, 0), (2107, 12, 31, 0, 0, 0)


class Entry(zipfile.ZipInfo):
    def _encodeFilenameFlags(self) -> Tuple[bytes, int]:
        """zipfile has no option to store a name that is not UTF-8, which zip keeps as plain bytes."""
        try:
            return self.filename.encode(), self.flag_bits | UTF8_NAME
        except UnicodeEncodeError:
            return os.fsencode(self.filename), self.flag_bits & ~UTF8_NAME


def write_zip(members: Iterable[Member], output: BinaryIO) -> None:
    with zipfile.ZipFile(output, 'w') as archive:
        for path, found, content, link_target in members:
            is_folder = content is None and link_target is None
            modified_at = max(EARLIEST, min(time.localtime(found.st_mtime)[:6], LATEST))
            entry = Entry(path + '/' if is_folder else path, modified_at)
            entry.external_attr = found.st_mode << 16
            if content is None:
                archive.writestr(entry, os.fsencode(link_target or ''))
                continue
            entry.compress_type, entry.file_size = zipfile.ZIP_DEFLATED, found.st_size
            with archive.open(entry, 'w') as packed:
                while packed.write(content.read(CHUNK_BYTES)) == CHUNK_BYTES:
                    pass
