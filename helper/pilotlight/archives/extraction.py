"""Unpacks zip, tar, tar.gz, tar.bz2, tar.xz and gz, told apart by their first bytes."""
import os
import zlib
from importlib import import_module
from typing import BinaryIO, Optional

from pilotlight.archives.destination import Attributes, Destination
from pilotlight.core.errors import JobError
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder
from pilotlight.core.staging import stage
from pilotlight.files.owners import Owner

# Each module, and the program for a Python that was built without it.
DECOMPRESSORS = {b'\x1f\x8b\x08': ('gzip', 'gzip'), b'BZh': ('bz2', 'bzip2'), b'\xfd7z': ('lzma', 'xz')}


def extract(
    job: Job, file: BinaryIO, name: str, near: Folder,
    owner: Optional[Owner] = None, password: str = '', encoding: Optional[str] = None,
) -> Folder:
    """Returns a staged folder, on the disk of `near`, with all of the archive's entries.

    Without an `owner`, a tar archive's own are kept. `encoding` is that of a zip's names; with 'utf-8',
    their bytes stay as they are. A plain gz file is called `name` without its ending.
    """
    size = os.fstat(file.fileno()).st_size
    private = stage(job, near)
    os.mkdir(private.at('entries'))
    folder = job.cleanup.enter_context(private.child('entries'))
    destination = Destination(folder, owner, lambda: job.progress('unpacking', file.tell(), size))
    try:
        _read(job, file, name, destination, password, encoding)
    except Exception as error:
        raise JobError('damagedArchive') if _is_damage(error) else error
    if not destination.finish():
        raise JobError('emptyArchive')
    return folder


def _is_damage(error: Exception) -> bool:
    """Each decompressor has its own way to say so, and some builds of Python lack lzma."""
    if isinstance(error, OSError):
        return error.errno is None
    return isinstance(error, (EOFError, zlib.error)) or type(error).__name__ == 'LZMAError'


def _read(
    job: Job, file: BinaryIO, name: str, destination: Destination, password: str, encoding: Optional[str]
) -> None:
    signature = os.pread(file.fileno(), 3, 0)
    if signature in (b'PK\x03', b'PK\x05', b'PK\x07'):
        from pilotlight.archives.zip_reader import read_zip
        return read_zip(job, file, destination, password, encoding)

    from pilotlight.archives.tar_reader import is_tar, read_tar
    if is_tar(file):
        return read_tar(file, destination)
    if signature not in DECOMPRESSORS:
        raise JobError('damagedArchive')
    module, program = DECOMPRESSORS[signature]
    try:
        stream = import_module(module).open(file)
    except ImportError:
        return _read_by_program(job, program, file, destination)
    with stream:
        if is_tar(stream):
            return read_tar(stream, destination)
        if not name.lower().endswith('.gz') or name.lower().endswith('.tar.gz'):
            raise JobError('damagedArchive')
        found = os.fstat(file.fileno())
        attributes = Attributes(found.st_mode & 0o666, found.st_mtime)
        destination.add_file(os.path.splitext(name)[0], attributes, stream.read)


def _read_by_program(job: Job, program: str, file: BinaryIO, destination: Destination) -> None:
    import subprocess
    from pilotlight.archives.tar_reader import read_tar
    from pilotlight.core.programs import start_program

    os.lseek(file.fileno(), 0, os.SEEK_SET)
    process = start_program(job, [program, '-dc'], stdin=file, stdout=subprocess.PIPE)
    assert process.stdout
    read_tar(process.stdout, destination)
    if process.wait() != 0:
        raise JobError('damagedArchive')
