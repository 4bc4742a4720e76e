"""Completes staged files with what their archive could not hold, taken from the live site."""
import filecmp
import os
import stat
from contextlib import suppress
from typing import List, Set

from pilotlight.backups.site_archive import StagedFiles
from pilotlight.backups.zip_owners import web_user
from pilotlight.core.attributes import ACLS, is_immutable, set_immutable
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder, is_within
from pilotlight.core.removal import remove
from pilotlight.files.copier import Copier
from pilotlight.files.locks import USER_INI, is_panels_user_ini


def carry_over(job: Job, live: Folder, files: StagedFiles) -> List[str]:
    """Returns the links that were not kept, and come back as the archive's copies."""
    carrier = _Carrier(job, live.path, files)
    carrier.visit(live, files.folder)
    return carrier.flattened


class _Carrier:
    def __init__(self, job: Job, root: str, files: StagedFiles) -> None:
        self._job = job
        self._root = root
        self._files = files
        self._worth_visiting: Set[str] = set()
        self._survey(root)
        self.flattened: List[str] = []

    def visit(self, live: Folder, staged: Folder) -> None:
        self._job.check_cancelled()
        has_acls = not self._files.has_acls and _copy_acls(live, staged, '.')
        for entry in list(os.scandir(live.at())):
            # Most names are in one tree only, or are not of the same kind in both.
            with suppress(FileNotFoundError, NotADirectoryError):
                if entry.is_symlink():
                    self._keep_link(live, staged, entry.name)
                elif entry.is_dir() and live.path_of(entry.name) in self._worth_visiting:
                    with staged.child(entry.name) as staged_inner, live.child(entry.name) as live_inner:
                        self.visit(live_inner, staged_inner)
                elif entry.name == USER_INI and entry.is_file():
                    self._keep_user_ini(live, staged)
                elif has_acls and stat.S_ISREG(os.lstat(staged.at(entry.name)).st_mode):
                    _copy_acls(live, staged, entry.name)

    def _survey(self, path: str) -> bool:
        """Few folders have a link, a .user.ini or an ACL, and reading by path is twice as fast."""
        is_worth = False
        with suppress(OSError, RecursionError):
            for entry in list(os.scandir(path)):
                if entry.is_dir(follow_symlinks=False):
                    is_worth |= self._survey(entry.path)
                elif entry.is_symlink() or entry.name == USER_INI:
                    is_worth = True
            is_worth = is_worth or any(name in ACLS for name in os.listxattr(path))
        if is_worth:
            self._worth_visiting.add(path)
        return is_worth

    def _keep_user_ini(self, live: Folder, staged: Folder) -> None:
        """The panel's is a setting. A site's own stays only if the archive left it out, as BaoTa's do."""
        is_left_out = not staged.lstat(USER_INI) and self._predates_backup(live, USER_INI)
        if is_left_out or is_panels_user_ini(live, USER_INI):
            self._replace(live, staged, USER_INI)
            with live.open_file(USER_INI) as old, staged.open_file(USER_INI) as new:
                set_immutable(new.fileno(), is_immutable(old.fileno()))

    def _keep_link(self, live: Folder, staged: Folder, name: str) -> None:
        if self._files.has_links or stat.S_ISLNK(os.lstat(staged.at(name)).st_mode):
            return
        if self._was_flattened(live, staged, name):
            self._replace(live, staged, name)
        else:
            self.flattened.append(os.path.relpath(live.path_of(name), self._root))

    def _was_flattened(self, live: Folder, staged: Folder, name: str) -> bool:
        """False for a link that an intruder has added, or that leads to a release which is about to go."""
        target = os.path.realpath(live.path_of(name))
        if not is_within(target, self._root):
            return self._predates_backup(live, name) or os.lstat(live.at(name)).st_uid != web_user()[0]
        restored = os.path.join(self._files.folder.path, os.path.relpath(target, self._root))
        return os.path.exists(restored) and (
            self._predates_backup(live, name) or _is_copy(staged.at(name), restored)
        )

    def _predates_backup(self, live: Folder, name: str) -> bool:
        return os.lstat(live.at(name)).st_mtime <= self._files.made_at

    def _replace(self, live: Folder, staged: Folder, name: str) -> None:
        remove(staged, name)
        Copier(self._job, 0).copy(live, name, staged, name)


def _is_copy(one: str, other: str) -> bool:
    if os.path.isdir(one) and os.path.isdir(other):
        return set(os.listdir(one)) == set(os.listdir(other))
    return filecmp.cmp(one, other, shallow=False)


def _copy_acls(live: Folder, staged: Folder, name: str) -> bool:
    """Whether it has any. Setting one also sets the mode, which stays the archive's."""
    source, target = live.at(name), staged.at(name)
    with suppress(OSError):
        acls = set(os.listxattr(source, follow_symlinks=False)).intersection(ACLS)
        for acl in acls:
            mode = stat.S_IMODE(os.lstat(target).st_mode)
            os.setxattr(target, acl, os.getxattr(source, acl, follow_symlinks=False))
            os.chmod(target, mode)
        return bool(acls)
    return False
