"""Puts entries into a folder, each whole or not at all."""
import errno
import os
from typing import List, Optional, Sequence, Tuple

from pilotlight.core.disks import require_space
from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder
from pilotlight.core.staging import stage
from pilotlight.files.copier import Copier
from pilotlight.files.entries import require_free
from pilotlight.files.erasure import erase
from pilotlight.files.locks import is_panels_user_ini, rename, require_removable
from pilotlight.files.merge import merge, prune
from pilotlight.files.pairs import pair_entries, require_agreed_links
from pilotlight.files.tree import Size, measure


class Receiver:
    def __init__(self, job: Job, folder: Folder, link_targets: Sequence[str] = ()) -> None:
        self.folder = folder
        # The paths of sites' own .user.ini files, which are never replaced.
        self.kept: List[str] = []
        # What the job reports if it dies during a merge, once that has been taken back.
        self.result_if_killed: Optional[Json] = None
        self._job = job
        self._link_targets = link_targets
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
        erase(self._job, source, name)
        # A .user.ini that could not take the place of a site's own goes back.
        if staged.lstat(staged_name):
            Receiver(self._job, source).move(staged, staged_name, name)

    def copy(self, source: Folder, name: str, new_name: str, size: Size, replace: bool = False) -> None:
        self.place(*self._stage_copy(source, name, size), new_name, replace)

    def place(self, source: Folder, name: str, new_name: str, replace: bool = False) -> None:
        """From the same disk. With `replace`, a file is overwritten and a folder merged."""
        if not replace:
            require_free(self.folder, new_name)
        pairs = pair_entries(source, name, self.folder, new_name)
        if pairs:
            require_agreed_links(pairs, self._link_targets)
            self.kept += merge(self._job, pairs, self.result_if_killed)
            prune(source, name)
        elif is_panels_user_ini(self.folder, new_name):
            self.kept.append(self.folder.path_of(new_name))
        else:
            rename(source, name, self.folder, new_name)

    def _stage_copy(self, source: Folder, name: str, size: Size) -> Tuple[Folder, str]:
        require_space(self.folder.path, size.bytes, size.entries)
        self._stage = self._stage or stage(self._job, self.folder)
        self._staged_count += 1
        Copier(self._job, size.bytes).copy(source, name, self._stage, str(self._staged_count))
        return self._stage, str(self._staged_count)
