"""A zip stores no owners. Each entry takes its live namesake's, or else its folder's."""
import os
import stat
from contextlib import ExitStack
from typing import Optional

from pilotlight.core.attributes import copy_attributes
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder
from pilotlight.files.owners import Owner, find_user, owner_of
from pilotlight.sites.access import WEB_USERS


def web_user() -> Owner:
    return next(filter(None, map(find_user, WEB_USERS)), (os.geteuid(), os.getegid()))


def give_owners(job: Job, live: Optional[Folder], staged: Folder) -> None:
    if live:
        copy_attributes(live.fd, staged.fd)
    else:
        os.fchown(staged.fd, *web_user())
    _give_inside(job, live, staged)


def _give_inside(job: Job, live: Optional[Folder], staged: Folder) -> None:
    job.check_cancelled()
    # Some releases leave a site's folder to root, whose private files PHP could not read.
    usual = owner_of(staged) if owner_of(staged)[0] else web_user()
    for entry in list(os.scandir(staged.at())):
        found = live.lstat(entry.name) if live else None
        if found and stat.S_ISLNK(found.st_mode):
            found = None
        owner = (found.st_uid, found.st_gid) if found else usual
        os.chown(entry.name, *owner, dir_fd=staged.fd, follow_symlinks=False)
        if entry.is_dir(follow_symlinks=False):
            with ExitStack() as opened:
                is_live = found and stat.S_ISDIR(found.st_mode)
                inner = opened.enter_context(live.child(entry.name)) if live and is_live else None
                _give_inside(job, inner, opened.enter_context(staged.child(entry.name)))
