"""Writes a zip archive. zipfile takes twice zip's time on small files, and only names that are UTF-8."""
import os
import struct
import time
import zlib
from typing import BinaryIO, Iterable, Tuple

from pilotlight.archives.member import Content, Member

CHUNK_BYTES = 1024 * 1024
STORED, DEFLATED = 0, 8
UTF8_NAME = 0x800
MADE_ON_UNIX = 3
EARLIEST, LATEST = (1980, 1, 1, 0, 0, 0), (2107, 12, 31, 0, 0, 0)
# From here on, sizes and offsets go in a zip64 field, and the usual one holds a mark.
ZIP64_FROM, ZIP64_MARK = 2 ** 31, 0xFFFFFFFF
# What an entry's own header and its record in the directory have in common.
FIELDS = struct.Struct('<HHHIIIIHH')


def write_zip(members: Iterable[Member], output: BinaryIO) -> None:
    records = [_write_entry(member, output) for member in members]
    start, count = output.tell(), len(records)
    output.writelines(records)
    size = output.tell() - start
    if count >= 0xFFFF or start + size >= ZIP64_FROM:
        output.write(struct.pack('<4sQHHIIQQQQ', b'PK\6\6', 44, 45, 45, 0, 0, count, count, size, start))
        output.write(struct.pack('<4sIQI', b'PK\6\7', 0, start + size, 1))
        count, size, start = 0xFFFF, ZIP64_MARK, ZIP64_MARK
    output.write(struct.pack('<4sHHHHIIH', b'PK\5\6', 0, 0, count, count, size, start, 0))


def _write_entry(member: Member, output: BinaryIO) -> bytes:
    """Returns the entry's record for the directory at the archive's end."""
    path, found, content, link_target = member
    name, flags = _encode_name(path if content or link_target else path + '/')
    method, modified_at, offset = DEFLATED if content else STORED, _dos_time(found.st_mtime), output.tell()
    is_large = found.st_size >= ZIP64_FROM or offset >= ZIP64_FROM

    def header(checksum: int, packed_size: int, size: int) -> Tuple[bytes, bytes]:
        version, extra = 20, b''
        if is_large:
            version, extra = 45, struct.pack('<HHQQQ', 1, 24, size, packed_size, offset)
            packed_size = size = ZIP64_MARK
        sizes = packed_size, size, len(name), len(extra)
        return FIELDS.pack(version, flags, method, modified_at, checksum, *sizes), extra

    if content and found.st_size > CHUNK_BYTES:
        fields, extra = header(0, 0, 0)
        output.write(b'PK\3\4' + fields + name + extra)
        fields, extra = header(*_stream(content, output))
        output.seek(offset)
        output.write(b'PK\3\4' + fields + name + extra)
        output.seek(0, os.SEEK_END)
    else:
        data = content.read(CHUNK_BYTES) if content else os.fsencode(link_target or '')
        packed = _deflate(data) if content else data
        fields, extra = header(zlib.crc32(data), len(packed), len(data))
        output.write(b''.join((b'PK\3\4', fields, name, extra, packed)))

    place = struct.pack('<HHHII', 0, 0, 0, found.st_mode << 16, ZIP64_MARK if is_large else offset)
    return b''.join((b'PK\1\2', bytes((45, MADE_ON_UNIX)), fields, place, name, extra))


def _deflate(data: bytes) -> bytes:
    """With tables no larger than the data needs: setting up the full ones takes longer than a small file."""
    bits = min(zlib.MAX_WBITS, (len(data) + 512).bit_length())
    compressor = zlib.compressobj(wbits=-bits, memLevel=bits - 7)
    return compressor.compress(data) + compressor.flush()


def _stream(content: Content, output: BinaryIO) -> Tuple[int, int, int]:
    compressor, checksum, start = zlib.compressobj(wbits=-zlib.MAX_WBITS), 0, output.tell()
    for chunk in iter(lambda: content.read(CHUNK_BYTES), b''):
        checksum = zlib.crc32(chunk, checksum)
        output.write(compressor.compress(chunk))
    output.write(compressor.flush())
    return checksum, output.tell() - start, content.stat.st_size


def _encode_name(name: str) -> Tuple[bytes, int]:
    try:
        return name.encode(), UTF8_NAME
    except UnicodeEncodeError:
        return os.fsencode(name), 0


def _dos_time(seconds: float) -> int:
    year, month, day, hour, minute, second = max(EARLIEST, min(time.localtime(seconds)[:6], LATEST))
    return (year - 1980) << 25 | month << 21 | day << 16 | hour << 11 | minute << 5 | second // 2
