"""Reads a tar archive."""
import stat
import tarfile
from typing import IO, BinaryIO

from pilotlight.archives.destination import CHUNK_BYTES, Attributes, Destination
from pilotlight.core.disks import require_space
from pilotlight.core.errors import JobError
from pilotlight.files.owners import Owner, find_group, find_user


class CheckedEntry(tarfile.TarInfo):
    """tarfile takes a damaged or missing header for the archive's end, and says nothing."""

    @classmethod
    def fromtarfile(cls, archive: tarfile.TarFile) -> 'CheckedEntry':
        try:
            return super().fromtarfile(archive)
        except tarfile.HeaderError as error:
            if type(error).__name__ == 'EOFHeaderError':
                raise
            raise JobError('damagedArchive')


def is_tar(stream: BinaryIO) -> bool:
    try:
        tarfile.TarInfo.frombuf(stream.read(tarfile.BLOCKSIZE), 'utf-8', 'surrogateescape')
    except tarfile.HeaderError:
        return False
    finally:
        stream.seek(0)
    return True


def read_tar(stream: IO[bytes], destination: Destination) -> None:
    mode = 'r:' if stream.seekable() else 'r|'
    try:
        with tarfile.open(None, mode, stream, tarinfo=CheckedEntry, encoding='utf-8') as archive:
            for entry in archive:
                _read_entry(archive, entry, destination)
    except tarfile.TarError:
        raise JobError('damagedArchive')
    # The compressed stream's checksum lies past the last entry.
    while stream.read(CHUNK_BYTES):
        destination.on_progress()


def _owner(entry: tarfile.TarInfo) -> Owner:
    user, group = find_user(entry.uname), find_group(entry.gname)
    return user[0] if user else entry.uid, entry.gid if group is None else group


def _read_entry(archive: tarfile.TarFile, entry: tarfile.TarInfo, destination: Destination) -> None:
    """Devices and pipes are left out."""
    attributes = Attributes(stat.S_IMODE(entry.mode), entry.mtime, _owner(entry))
    if entry.isdir():
        destination.add_folder(entry.name, attributes)
    elif entry.issym():
        destination.add_link(entry.name, attributes, entry.linkname)
    elif entry.islnk():
        destination.add_hard_link(entry.name, entry.linkname)
    else:
        content = archive.extractfile(entry)
        if entry.size > CHUNK_BYTES:
            require_space(destination.folder.path, entry.size)
        if content:
            destination.add_file(entry.name, attributes, content.read)
