"""Unpacks a site's tar.gz with the server's own tar, which is over twice as fast as Python on small files."""
import os
import subprocess
import tempfile
import zlib
from contextlib import suppress
from typing import BinaryIO, Iterator

from pilotlight.archives.space import SpaceGuard
from pilotlight.core.errors import JobError
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder
from pilotlight.core.programs import start_program
from pilotlight.core.staging import stage

# What a pipe holds, so that tar works on one piece while the next is inflated.
CHUNK_BYTES = 64 * 1024
GZIP_FORMAT = 31
END_OF_ARCHIVE = bytes(1024)
LONGEST_COMPLAINT = 500


def untar(job: Job, file: BinaryIO, near: Folder) -> Folder:
    """Returns a staged folder. GNU tar refuses `..`, and makes links that lead outside last."""
    private = stage(job, near)
    os.mkdir(private.at('entries'))
    folder = job.cleanup.enter_context(private.child('entries'))
    # Not on the root's disk, since the complaint may be that it is full.
    complaints = job.cleanup.enter_context(tempfile.TemporaryFile(dir=job.folders.run))
    argv = ['tar', '--extract', '--preserve-permissions', '--warning=none', '--file=-', '-C', folder.at()]
    tar = start_program(job, argv, stdin=subprocess.PIPE, stderr=complaints, bufsize=CHUNK_BYTES)
    assert tar.stdin

    size, space, ending = os.fstat(file.fileno()).st_size, SpaceGuard(near.path), b''
    with suppress(BrokenPipeError), tar.stdin:
        for chunk in inflate(file):
            job.progress('unpacking', file.tell(), size)
            space.take(len(chunk))
            ending = (ending + chunk[-len(END_OF_ARCHIVE):])[-len(END_OF_ARCHIVE):]
            tar.stdin.write(chunk)
            if os.fstat(complaints.fileno()).st_size > LONGEST_COMPLAINT:
                tar.kill()
    if tar.wait() != 0:
        job.check_cancelled()
        raise _failure(os.pread(complaints.fileno(), LONGEST_COMPLAINT, 0), near)
    # tar says nothing about an archive that stops between two entries.
    if ending != END_OF_ARCHIVE:
        raise JobError('damagedArchive')
    return folder


def inflate(file: BinaryIO) -> Iterator[bytes]:
    file.seek(0)
    stream = zlib.decompressobj(GZIP_FORMAT)
    while not stream.eof:
        packed = stream.unconsumed_tail or file.read(CHUNK_BYTES)
        try:
            chunk = stream.decompress(packed, CHUNK_BYTES)
        except zlib.error:
            raise JobError('damagedArchive')
        if not packed and not chunk:
            raise JobError('damagedArchive')
        yield chunk


def _failure(complaint: bytes, near: Folder) -> JobError:
    if b'No space left' in complaint or b'quota exceeded' in complaint or b'Wrote only' in complaint:
        return JobError('diskFull', path=near.path)
    return JobError('unpackFailed', reason=complaint.decode(errors='replace').strip().split('\n')[0])
