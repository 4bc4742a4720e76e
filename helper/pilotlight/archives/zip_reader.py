"""Reads a zip archive."""
import io
import os
import stat
import struct
import time
import zipfile
import zlib
from functools import lru_cache
from typing import BinaryIO, Callable, List, Optional, Tuple

from pilotlight.archives.destination import CHUNK_BYTES, Attributes, Destination
from pilotlight.core.disks import require_space
from pilotlight.core.errors import JobError
from pilotlight.core.job import Job

ENCRYPTED = 0x1
UTF8_NAME = 0x800
MADE_ON_UNIX = 3
LONGEST_LINK_BYTES = 4096
PLAIN = zipfile.ZIP_STORED, zipfile.ZIP_DEFLATED
DEFLATE64 = 9
METHODS = (*PLAIN, DEFLATE64, zipfile.ZIP_BZIP2, zipfile.ZIP_LZMA)
# Of the header before each entry, only the lengths of its two last fields are needed.
HEADER = struct.Struct('<26xHH')

Read = Callable[[int], bytes]
Opener = Callable[[zipfile.ZipInfo], Read]


def open_zip(file: BinaryIO) -> zipfile.ZipFile:
    try:
        archive = zipfile.ZipFile(file)
    except (zipfile.BadZipFile, ValueError, NotImplementedError):
        raise JobError('damagedArchive')
    if any(entry.compress_type not in METHODS for entry in archive.infolist()):
        raise JobError('zipMethod')
    return archive


def set_password(archive: zipfile.ZipFile, password: str, encoding: Optional[str]) -> None:
    archive.setpassword(password.encode(encoding or 'utf-8', 'replace'))


def undecoded_names(archive: zipfile.ZipFile) -> List[bytes]:
    """The names that are not UTF-8. A zip does not say which encoding they have."""
    names = [entry.orig_filename.encode('cp437') for entry in archive.infolist() if _is_unmarked(entry)]
    return [name for name in names if name.decode('utf-8', 'ignore').encode() != name]


def read_zip(
    job: Job, file: BinaryIO, destination: Destination, password: str, encoding: Optional[str]
) -> None:
    with open_zip(file) as archive:
        entries = archive.infolist()
        if encoding is None and undecoded_names(archive):
            raise JobError('zipEncoding')
        require_space(destination.folder.path, sum(entry.file_size for entry in entries), len(entries))
        set_password(archive, password, encoding)
        open_entry = _opener(job, archive, file)
        for entry in entries:
            # Also for progress, which goes by the file's position.
            file.seek(entry.header_offset)
            try:
                _read_entry(entry, open_entry, destination, encoding or 'utf-8')
            except (zipfile.BadZipFile, zlib.error, struct.error, RuntimeError):
                # One wrong password in 256 passes the first check, and then looks like damage.
                raise JobError('wrongPassword' if entry.flag_bits & ENCRYPTED else 'damagedArchive')


def _is_unmarked(entry: zipfile.ZipInfo) -> bool:
    """Beyond ASCII, and not marked as UTF-8. zipfile reads such a name as cp437, which loses no byte."""
    return not entry.flag_bits & UTF8_NAME and len(entry.orig_filename.encode()) > len(entry.orig_filename)


def _read_entry(entry: zipfile.ZipInfo, open_entry: Opener, destination: Destination, encoding: str) -> None:
    name = entry.orig_filename
    if _is_unmarked(entry):
        name = name.encode('cp437').decode(encoding, 'surrogateescape')
    mode = entry.external_attr >> 16
    if entry.create_system != MADE_ON_UNIX:
        name, mode = name.replace('\\', '/'), 0
    is_folder = name.endswith('/')
    attributes = _attributes(mode, is_folder, entry.date_time)

    if is_folder:
        destination.add_folder(name, attributes)
    elif stat.S_ISLNK(mode):
        destination.add_link(name, attributes, os.fsdecode(open_entry(entry)(LONGEST_LINK_BYTES)))
    else:
        destination.add_file(name, attributes, open_entry(entry))


@lru_cache(maxsize=1024)
def _attributes(mode: int, is_folder: bool, local_time: Tuple[int, int, int, int, int, int]) -> Attributes:
    usual_mode = 0o755 if is_folder else 0o644
    return Attributes(stat.S_IMODE(mode) or usual_mode, time.mktime((*local_time, 0, 0, -1)))


def _opener(job: Job, archive: zipfile.ZipFile, file: BinaryIO) -> Opener:
    """Entries must be opened in their order, and each read to its end."""
    methods = {entry.compress_type for entry in archive.infolist()}
    needs_unzip = DEFLATE64 in methods or any(entry.flag_bits & ENCRYPTED for entry in archive.infolist())
    # unzip has no LZMA.
    if not needs_unzip or zipfile.ZIP_LZMA in methods:
        return lambda entry: _open_entry(archive, file, entry)

    from pilotlight.archives.unzip_program import PrintedEntry, start_unzip
    output = start_unzip(job, file, archive.pwd or b'')
    return lambda entry: PrintedEntry(output, entry).read


def _open_entry(archive: zipfile.ZipFile, file: BinaryIO, entry: zipfile.ZipInfo) -> Read:
    """Reads a small, plain entry in one piece: zipfile's stream would double the time of a whole site."""
    method, size = entry.compress_type, entry.file_size
    if entry.flag_bits & ENCRYPTED or method not in PLAIN or size + entry.compress_size > CHUNK_BYTES:
        return archive.open(entry).read

    skipped = sum(HEADER.unpack(file.read(HEADER.size)))
    data = file.read(skipped + entry.compress_size)[skipped:]
    if method == zipfile.ZIP_DEFLATED:
        data = zlib.decompressobj(-zlib.MAX_WBITS).decompress(data, size + 1)
    if len(data) != size or zlib.crc32(data) != entry.CRC:
        raise zipfile.BadZipFile
    return io.BytesIO(data).read
