"""Packs files as zip or tar.gz. A link is stored as a link; sockets, pipes and devices are left out."""
import os
import stat
from typing import BinaryIO, Iterator, List

from pilotlight.archives.member import Content, Member
from pilotlight.archives.space import SpaceGuard
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder
from pilotlight.files.tree import measure, walk

# A smaller job ends sooner without a count of all that it has to do.
MEASURED_FROM_BYTES = 64 * 1024 * 1024


def pack(job: Job, folder: Folder, names: List[str], output: BinaryIO, kind: str, prefix: str = '') -> None:
    """Writes to a new file, which should be a staged one. `prefix` goes before each name, as in 'site/'."""
    members = read_members(job, folder, names, output, prefix)
    if kind == 'zip':
        from pilotlight.archives.zip_writer import write_zip
        write_zip(members, output)
    else:
        from pilotlight.archives.tar_writer import write_tar
        write_tar(members, output)
    output.flush()
    os.fsync(output.fileno())


def read_members(
    job: Job, folder: Folder, names: List[str], output: BinaryIO, prefix: str = ''
) -> Iterator[Member]:
    total = done = 0
    space = SpaceGuard(f'/proc/self/fd/{output.fileno()}')

    def on_read(size: int) -> None:
        nonlocal done, total
        done += size
        space.take(size)
        if done > MEASURED_FROM_BYTES and not total:
            total = measure(job, folder, names).bytes
        job.progress('packing', done, max(done, total) if total else None)

    for holder, name, path, found in walk(folder, names, prefix):
        try:
            if stat.S_ISDIR(found.st_mode):
                yield Member(path, found)
            elif stat.S_ISLNK(found.st_mode):
                yield Member(path, found, link_target=os.readlink(name, dir_fd=holder.fd))
            elif stat.S_ISREG(found.st_mode):
                with Content(holder, name, on_read) as content:
                    yield Member(path, content.stat, content=content)
        except FileNotFoundError:
            continue
