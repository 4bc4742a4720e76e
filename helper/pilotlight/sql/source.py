"""The SQL in a file, which is read as what its first bytes say it is, whatever its name."""

import codecs
import io
import os
import re
from contextlib import contextmanager
from importlib import import_module
from typing import IO, Any, BinaryIO, Callable, Iterator, Tuple

from pilotlight.core.errors import JobError

CHUNK_BYTES = 256 * 1024
SIGNATURES = {
    'gzip': rb'\x1f\x8b',
    'bzip2': rb'BZh\d',
    'xz': rb'\xfd7zXZ\x00',
    'zip': rb'PK(\x03\x04|\x05\x06)',
    'tar': rb'.{257}ustar(\x00|  \x00)',
}
MODULES = {'gzip': 'gzip', 'bzip2': 'bz2', 'xz': 'lzma'}
# Leaves out the "._" twin that macOS packs beside each file.
SQL_NAME = re.compile(r'(^|/)(?!\._)[^/]*\.sql(\.(gz|bz2|xz))?$', re.I)
DEEPEST_PACKING = 3
# Less than SQL usually shrinks by, since a guess must not refuse work that would fit.
LEAST_RATIO = 3

NamedChunks = Tuple[str, Iterator[bytes]]


class Source:
    def __init__(self, file: BinaryIO) -> None:
        # Called for each chunk, with how much of the file has been read.
        self.on_read: Callable[[int], None] = lambda _: None
        self._file = file
        found = os.fstat(file.fileno())
        self.size = found.st_size
        self.modified_at = int(found.st_mtime)
        self.fingerprint = f'{found.st_ino}-{found.st_size}-{found.st_mtime_ns}'
        self.format = _format_of(os.pread(file.fileno(), 512, 0))

    def estimate_sql_bytes(self) -> int:
        if self.format == 'zip':
            import zipfile

            with _reading(), zipfile.ZipFile(self._file) as archive:
                return sum(entry.file_size for entry in archive.infolist() if SQL_NAME.search(entry.filename))
        # The length that ends a gzip file is no guide: it wraps at 4 GB, and is noise in a file that was cut.
        return self.size if self.format in ('sql', 'tar') else self.size * LEAST_RATIO

    def files(self) -> Iterator[NamedChunks]:
        """Each SQL file's name and bytes. Can be called again, to read from the start."""
        os.lseek(self._file.fileno(), 0, os.SEEK_SET)
        with _reading(), open(self._file.fileno(), 'rb', buffering=0, closefd=False) as file:
            yield from self._unpack('', file, DEEPEST_PACKING)

    def _unpack(self, name: str, packed: Any, depth: int) -> Iterator[NamedChunks]:
        stream = io.BufferedReader(packed)
        kind = _format_of(stream.peek(512)) if depth else 'sql'
        if kind == 'sql':
            yield name, self._chunks(stream)
        elif kind in MODULES:
            yield from self._unpack(name, import_module(MODULES[kind]).open(stream), depth - 1)
        else:
            for inner_name, inner in _in_zip(stream) if kind == 'zip' else _in_tar(stream):
                yield from self._unpack(inner_name, inner, depth - 1)

    def _chunks(self, stream: io.BufferedReader) -> Iterator[bytes]:
        with _reading():
            chunks: Iterator[bytes] = iter(lambda: stream.read(CHUNK_BYTES), b'')
            # PowerShell's `>` writes UTF-16.
            if stream.peek(2)[:2] in (codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE):
                chunks = (text.encode() for text in codecs.iterdecode(chunks, 'utf-16'))
            for chunk in chunks:
                self.on_read(os.lseek(self._file.fileno(), 0, os.SEEK_CUR))
                yield chunk


def _format_of(start: bytes) -> str:
    return next((kind for kind, pattern in SIGNATURES.items() if re.match(pattern, start, re.S)), 'sql')


def _in_zip(stream: IO[bytes]) -> Iterator[Tuple[str, object]]:
    import zipfile

    with zipfile.ZipFile(stream) as archive:
        for entry in sorted(archive.infolist(), key=lambda entry: entry.filename):
            if SQL_NAME.search(entry.filename):
                if entry.flag_bits & 1:
                    raise JobError('fileEncrypted')
                yield entry.filename, archive.open(entry)


def _in_tar(stream: IO[bytes]) -> Iterator[Tuple[str, object]]:
    import tarfile

    with tarfile.open(fileobj=stream, mode='r|') as archive:
        for entry in archive:
            if entry.isfile() and SQL_NAME.search(entry.name):
                yield entry.name, archive.extractfile(entry)
    # The checksum of a compressed archive comes after its last entry.
    while stream.read(CHUNK_BYTES):
        pass


@contextmanager
def _reading() -> Iterator[None]:
    """Each unpacker has exceptions of its own for a damaged file."""
    try:
        yield
    except ImportError as error:
        raise JobError('programMissing', program=error.name)
    except Exception as error:
        if isinstance(error, JobError) or getattr(error, 'errno', None):
            raise
        raise JobError('fileDamaged')
