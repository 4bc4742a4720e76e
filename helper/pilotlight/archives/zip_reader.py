"""Reads a zip archive."""
import io
import os
import stat
import struct
import time
import zipfile
import zlib
from functools import lru_cache, partial
from typing import BinaryIO, Callable, Iterable, Iterator, List, NamedTuple, Optional, Tuple

from pilotlight.archives.destination import CHUNK_BYTES, Attributes, Destination
from pilotlight.core.disks import require_space
from pilotlight.core.errors import JobError
from pilotlight.core.job import Job
from pilotlight.core.parallel import in_parallel

ENCRYPTED = 0x1
UTF8_NAME = 0x800
MADE_ON_UNIX = 3
LONGEST_LINK_BYTES = 4096
PLAIN = zipfile.ZIP_STORED, zipfile.ZIP_DEFLATED
DEFLATE64, AES = 9, 99
METHODS = (*PLAIN, DEFLATE64, AES, zipfile.ZIP_BZIP2, zipfile.ZIP_LZMA)
# Of the header before each entry, only the lengths of its two last fields are needed.
HEADER = struct.Struct('<26xHH')
MOST_PROCESSES = 4
# Each process takes this many files in a row, so that two seldom wait for one folder.
RUN_FILES = 100

Read = Callable[[int], bytes]
Opener = Callable[[zipfile.ZipInfo], Read]


class File(NamedTuple):
    path: str
    entry: zipfile.ZipInfo
    attributes: Attributes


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


def seek_data(file: BinaryIO, entry: zipfile.ZipInfo) -> None:
    file.seek(entry.header_offset)
    file.read(sum(HEADER.unpack(file.read(HEADER.size))))


def read_zip(
    job: Job, file: BinaryIO, destination: Destination, password: str, encoding: Optional[str]
) -> None:
    with open_zip(file) as archive:
        entries = archive.infolist()
        if encoding is None and undecoded_names(archive):
            raise JobError('zipEncoding')
        require_space(destination.folder.path, sum(entry.file_size for entry in entries), len(entries))
        set_password(archive, password, encoding)
        is_encrypted = any(entry.flag_bits & ENCRYPTED for entry in entries)
        methods = {entry.compress_type for entry in entries}
        # unzip has neither LZMA nor AES.
        needs_unzip = (is_encrypted or DEFLATE64 in methods) and not methods & {zipfile.ZIP_LZMA, AES}
        try:
            if needs_unzip:
                _read_by_unzip(job, archive, file, destination, encoding or 'utf-8')
            else:
                _read_in_parallel(archive, file, destination, encoding or 'utf-8')
        except (zipfile.BadZipFile, zlib.error, struct.error, RuntimeError):
            # One wrong password in 256 passes the first check, and then looks like damage.
            raise JobError('wrongPassword' if is_encrypted else 'damagedArchive')


def _read_by_unzip(
    job: Job, archive: zipfile.ZipFile, file: BinaryIO, destination: Destination, encoding: str
) -> None:
    from pilotlight.archives.unzip_program import PrintedEntry, start_unzip
    output = start_unzip(job, file, archive.pwd or b'')

    def open_entry(entry: zipfile.ZipInfo) -> Read:
        # For progress, which goes by the file's position.
        file.seek(entry.header_offset)
        return PrintedEntry(output, entry).read

    for path, entry, attributes in _lay_out(archive, open_entry, destination, encoding):
        destination.write_file(path, attributes, open_entry(entry))


def _read_in_parallel(
    archive: zipfile.ZipFile, file: BinaryIO, destination: Destination, encoding: str
) -> None:
    open_entry = partial(_open_entry, archive, file)
    # Of two files with one name, the later stays.
    files = {one.path: one for one in _lay_out(archive, open_entry, destination, encoding)}.values()

    def write(share: Iterable[File]) -> None:
        # Forked processes share a file's position, until each has opened it again.
        with open(f'/proc/self/fd/{file.fileno()}', 'rb') as own:
            os.dup2(own.fileno(), file.fileno(), inheritable=False)
        # A seek from the end drops what was buffered.
        file.seek(0, os.SEEK_END)
        for path, entry, attributes in share:
            destination.write_file(path, attributes, open_entry(entry))

    count = min(len(os.sched_getaffinity(0)), MOST_PROCESSES, len(files) // RUN_FILES + 1)
    shares: List[List[File]] = [[] for _ in range(count)]
    for index, one in enumerate(files):
        # Large files go to this process, which alone reports progress and hears Cancel.
        shares[0 if one.entry.file_size > CHUNK_BYTES else index // RUN_FILES % count].append(one)
    in_parallel(shares, write)


def _lay_out(
    archive: zipfile.ZipFile, open_entry: Opener, destination: Destination, encoding: str
) -> Iterator[File]:
    """Adds the folders and links, and gives the files that are left to write."""
    for entry in archive.infolist():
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
            yield File(destination.reserve_file(name), entry, attributes)


def _is_unmarked(entry: zipfile.ZipInfo) -> bool:
    """Beyond ASCII, and not marked as UTF-8. zipfile reads such a name as cp437, which loses no byte."""
    return not entry.flag_bits & UTF8_NAME and len(entry.orig_filename.encode()) > len(entry.orig_filename)


@lru_cache(maxsize=1024)
def _attributes(mode: int, is_folder: bool, local_time: Tuple[int, int, int, int, int, int]) -> Attributes:
    usual_mode = 0o755 if is_folder else 0o644
    return Attributes(stat.S_IMODE(mode) or usual_mode, time.mktime((*local_time, 0, 0, -1)))


def _open_entry(archive: zipfile.ZipFile, file: BinaryIO, entry: zipfile.ZipInfo) -> Read:
    """Reads a small, plain entry in one piece: zipfile's stream would double the time of a whole site."""
    method, size = entry.compress_type, entry.file_size
    if method == AES:
        from pilotlight.archives.zip_aes import open_aes
        seek_data(file, entry)
        return open_aes(file, entry, archive.pwd or b'')
    if entry.flag_bits & ENCRYPTED or method not in PLAIN or size + entry.compress_size > CHUNK_BYTES:
        return archive.open(entry).read

    seek_data(file, entry)
    data = file.read(entry.compress_size)
    if method == zipfile.ZIP_DEFLATED:
        data = zlib.decompressobj(-zlib.MAX_WBITS).decompress(data, size + 1)
    if len(data) != size or zlib.crc32(data) != entry.CRC:
        raise zipfile.BadZipFile
    return io.BytesIO(data).read
