"""Writes a tar.gz archive."""
import gzip
import stat
import tarfile
from typing import BinaryIO, Iterable, cast

from pilotlight.archives.member import Member
from pilotlight.files.owners import group_name, user_name

# gzip's own default. Python's is 9, which takes twice as long.
LEVEL = 6


def write_tar(members: Iterable[Member], output: BinaryIO) -> None:
    with gzip.GzipFile('', 'wb', LEVEL, output) as stream:
        with tarfile.TarFile(None, 'w', stream, tarfile.GNU_FORMAT, encoding='utf-8') as archive:
            for member in members:
                archive.addfile(_header(member), cast(BinaryIO, member.content))


def _header(member: Member) -> tarfile.TarInfo:
    found = member.stat
    entry = tarfile.TarInfo(member.path)
    entry.mode, entry.mtime = stat.S_IMODE(found.st_mode), int(found.st_mtime)
    entry.uid, entry.uname = found.st_uid, user_name(found.st_uid)
    entry.gid, entry.gname = found.st_gid, group_name(found.st_gid)
    if member.content:
        entry.size = found.st_size
    elif member.link_target:
        entry.type, entry.linkname = tarfile.SYMTYPE, member.link_target
    else:
        entry.type = tarfile.DIRTYPE
    return entry
