"""Puts entries into a folder, each whole or not at all."""
import errno
import os
from typing import List, Optional, Tuple

from pilotlight.core.disks import require_space
from pilotlight.core.errors import JobError
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder
from pilotlight.core.removal import remove
from pilotlight.core.staging import stage
from pilotlight.files.copier import Copier
from pilotlight.files.entries import is_folder, require_free
from pilotlight.files.locks import is_panels_user_ini, rename, require_removable
from pilotlight.files.merge import merge, prune
from pilotlight.files.tree import Size, measure


class Receiver:
    def __init__(self, job: Job, folder: Folder) -> None:
        self.folder = folder
        # The paths of sites' own .user.ini files, which are never replaced.
        self.kept: List[str] = []
        self._job = job
        self._stage: Optional[Folder] = None
        self._staged_count = 0

    def move(self, source: Folder, name: str, new_name: str, replace: bool = False) -> None:
        try:
            return self.place(source, name, new_name, replace)
        except OSError as error:
            if error.errno != errno.EXDEV:
                raise
        require_removable(self._job, source, name)
        staged, staged_name = self._stage_copy(source, name, measure(self._job, source, [name]))
        self.place(staged, staged_name, new_name, replace)
        # The copy must have reached its disk before the original goes.
        os.sync()
        remove(source, name)
        if staged.lstat(staged_name):
            Receiver(self._job, source).move(staged, staged_name, name)

    def copy(self, source: Folder, name: str, new_name: str, size: Size, replace: bool = False) -> None:
        self.place(*self._stage_copy(source, name, size), new_name, replace)

    def place(self, source: Folder, name: str, new_name: str, replace: bool = False) -> None:
        """From the same disk. With `replace`, a file is overwritten and a folder merged."""
        if not replace:
            require_free(self.folder, new_name)
        self.refuse_other_kind(source, name, new_name)
        if is_folder(self.folder, new_name):
            with source.child(name) as inner, self.folder.child(new_name) as target:
                self.kept += merge(inner, target, stage(self._job, target))
            prune(source, name)
        elif is_panels_user_ini(self.folder, new_name):
            self.kept.append(self.folder.path_of(new_name))
        else:
            rename(source, name, self.folder, new_name)

    def refuse_other_kind(self, source: Folder, name: str, new_name: str) -> None:
        if self.folder.lstat(new_name) and is_folder(self.folder, new_name) != is_folder(source, name):
            raise JobError('otherKind', path=self.folder.path_of(new_name))

    def _stage_copy(self, source: Folder, name: str, size: Size) -> Tuple[Folder, str]:
        require_space(self.folder.path, size.bytes, size.entries)
        self._stage = self._stage or stage(self._job, self.folder)
        self._staged_count += 1
        Copier(self._job, size.bytes).copy(source, name, self._stage, str(self._staged_count))
        return self._stage, str(self._staged_count)
