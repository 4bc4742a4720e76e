"""Reads a zip archive."""
import os
import stat
import time
import zipfile
import zlib
from typing import BinaryIO, List, Optional

from pilotlight.archives.destination import Attributes, Destination
from pilotlight.core.disks import require_space
from pilotlight.core.errors import JobError

ENCRYPTED = 0x1
UTF8_NAME = 0x800
MADE_ON_UNIX = 3
LONGEST_LINK_BYTES = 4096


def open_zip(file: BinaryIO) -> zipfile.ZipFile:
    try:
        return zipfile.ZipFile(file)
    except (zipfile.BadZipFile, ValueError, NotImplementedError):
        raise JobError('damagedArchive')


def undecoded_names(archive: zipfile.ZipFile) -> List[bytes]:
    """The names that are not UTF-8. A zip does not say which encoding they have."""
    names = [_name_bytes(entry) for entry in archive.infolist()]
    return [name for name in names if name.decode('utf-8', 'ignore').encode() != name]


def read_zip(file: BinaryIO, destination: Destination, password: str, encoding: Optional[str]) -> None:
    with open_zip(file) as archive:
        entries = archive.infolist()
        if encoding is None and undecoded_names(archive):
            raise JobError('zipEncoding')
        encoding = encoding or 'utf-8'
        require_space(destination.folder.path, sum(entry.file_size for entry in entries), len(entries))
        archive.setpassword(password.encode(encoding, 'replace'))
        for entry in entries:
            try:
                _read_entry(archive, entry, destination, encoding)
            except NotImplementedError:
                raise JobError('zipMethod')
            except (zipfile.BadZipFile, zlib.error, RuntimeError):
                # One wrong password in 256 passes the first check, and then looks like damage.
                raise JobError('wrongPassword' if entry.flag_bits & ENCRYPTED else 'damagedArchive')


def _name_bytes(entry: zipfile.ZipInfo) -> bytes:
    return entry.orig_filename.encode('utf-8' if entry.flag_bits & UTF8_NAME else 'cp437')


def _read_entry(
    archive: zipfile.ZipFile, entry: zipfile.ZipInfo, destination: Destination, encoding: str
) -> None:
    name = entry.orig_filename
    if not entry.flag_bits & UTF8_NAME:
        name = _name_bytes(entry).decode(encoding, 'surrogateescape')
    mode = entry.external_attr >> 16
    if entry.create_system != MADE_ON_UNIX:
        name, mode = name.replace('\\', '/'), 0
    is_folder = name.endswith('/')
    usual_mode = 0o755 if is_folder else 0o644
    attributes = Attributes(stat.S_IMODE(mode) or usual_mode, time.mktime((*entry.date_time, 0, 0, -1)))

    if is_folder:
        destination.add_folder(name, attributes)
        return
    # Checked here, since zipfile would first call the password of an AES entry wrong.
    if entry.compress_type > zipfile.ZIP_LZMA:
        raise NotImplementedError
    with archive.open(entry) as content:
        if stat.S_ISLNK(mode):
            destination.add_link(name, attributes, os.fsdecode(content.read(LONGEST_LINK_BYTES)))
        else:
            destination.add_file(name, attributes, content.read)
