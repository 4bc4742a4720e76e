"""Makes an exact copy in a staged folder, as `cp -a` does."""
import os
import stat
from contextlib import suppress
from typing import Dict, Tuple

from pilotlight.core.attributes import copy_attributes
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder

CHUNK_BYTES = 1024 * 1024


class Copier:
    def __init__(self, job: Job, total_bytes: int) -> None:
        self._job = job
        self._total = total_bytes
        self._done = 0
        self._first_names: Dict[Tuple[int, int], str] = {}

    def copy(self, source: Folder, name: str, target: Folder, new_name: str) -> None:
        self._job.check_cancelled()
        found, copy = os.lstat(source.at(name)), target.at(new_name)
        inode = found.st_dev, found.st_ino
        if stat.S_ISDIR(found.st_mode):
            os.mkdir(copy, 0o700)
            with source.child(name) as inner, target.child(new_name) as inner_copy:
                self._copy_folder(inner, inner_copy)
        elif inode in self._first_names:
            os.link(self._first_names[inode], copy)
        elif stat.S_ISREG(found.st_mode):
            self._copy_file(source, name, target, new_name)
            if found.st_nlink > 1:
                self._first_names[inode] = target.path_of(new_name)
        elif stat.S_ISLNK(found.st_mode):
            os.symlink(os.readlink(source.at(name)), copy)
            os.lchown(copy, found.st_uid, found.st_gid)
        else:
            os.mknod(copy, found.st_mode, found.st_rdev)
            os.chown(copy, found.st_uid, found.st_gid)
            os.chmod(copy, stat.S_IMODE(found.st_mode))
        os.utime(copy, ns=(found.st_atime_ns, found.st_mtime_ns), follow_symlinks=False)

    def _copy_folder(self, source: Folder, target: Folder) -> None:
        for name in source.names():
            # A live site removes files all the time.
            with suppress(FileNotFoundError):
                self.copy(source, name, target, name)
        copy_attributes(source.fd, target.fd)

    def _copy_file(self, source: Folder, name: str, target: Folder, new_name: str) -> None:
        with source.open_file(name) as file, target.create_file(new_name) as copy:
            for chunk in iter(lambda: file.read(CHUNK_BYTES), b''):
                copy.write(chunk)
                self._done += len(chunk)
                if self._done > CHUNK_BYTES:
                    self._job.progress('copying', min(self._done, self._total), self._total)
            copy.flush()
            copy_attributes(file.fileno(), copy.fileno())
