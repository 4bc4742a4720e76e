"""Finds a site's files in each kind of archive that the panels make."""
import json
import os
import stat
from typing import BinaryIO, NamedTuple, Optional

from pilotlight.backups.untar import inflate, untar
from pilotlight.core.errors import JobError
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder, open_target


class StagedFiles(NamedTuple):
    folder: Folder
    made_at: float
    has_owners: bool = True
    # Otherwise a link may have been stored as a copy of what it led to.
    has_links: bool = True
    has_acls: bool = False
    is_by_task: bool = False
    # Otherwise the panel left the file out.
    has_user_ini: bool = True


class SiteArchive:
    def __init__(self, job: Job, path: str, near: Folder) -> None:
        self._job = job
        self._near = near
        self._path = path
        self._name = os.path.basename(path)
        self._unpacked: Optional[StagedFiles] = None

    def files(self) -> StagedFiles:
        outer = self._outer()
        if not self._is_full():
            return outer
        with outer.folder.open_file('files.tar.gz') as inner:
            return self._unpack(inner)

    def dump(self, database: str) -> str:
        """The path of the database's dump inside a full backup of aaPanel's."""
        folder = self._outer().folder
        if self._is_full() and folder.lstat('database.sql.gz'):
            with folder.open_file('meta.json') as meta:
                if json.load(meta).get('db_name') == database:
                    return folder.path_of('database.sql.gz')
        raise JobError('lacksDatabase', name=database)

    def _outer(self) -> StagedFiles:
        if not self._unpacked:
            parent, name = open_target(self._path)
            with parent, parent.open_file(name) as file:
                self._unpacked = self._unpack(file)
        return self._unpacked

    def _is_full(self) -> bool:
        names = set(self._outer().folder.names())
        return self._name.startswith('full_') and {'files.tar.gz', 'meta.json'} <= names

    def _unpack(self, file: BinaryIO) -> StagedFiles:
        made_at = os.fstat(file.fileno()).st_mtime
        if os.pread(file.fileno(), 2, 0) == b'PK':
            from pilotlight.archives.extraction import extract
            folder = extract(self._job, file, self._name, self._near, encoding='utf-8')
            return StagedFiles(folder, made_at, has_owners=False, has_links=False, has_user_ini=False)

        starts_at_root = next(inflate(file)).startswith((b'./\0', b'.\0'))
        folder = untar(self._job, file, self._near)
        if starts_at_root:
            # BaoTa's are in a folder for each site, unlike ours and aaPanel's.
            is_baotas = os.path.basename(os.path.dirname(self._path)) != 'site'
            return StagedFiles(folder, made_at, has_user_ini=not is_baotas)
        # A scheduled task's archive wraps the files in a folder named like the root.
        names = folder.names()
        if len(names) != 1 or not stat.S_ISDIR(os.lstat(folder.at(names[0])).st_mode):
            raise JobError('notSiteArchive')
        wrapper = self._job.cleanup.enter_context(folder.child(names[0]))
        return StagedFiles(wrapper, made_at, has_links=False, is_by_task=True)
