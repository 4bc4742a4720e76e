"""Reads each .user.ini that the panel would delete if it made a site on this folder."""
import os
import stat
from typing import Iterator, List

from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.files.locks import USER_INI
from pilotlight.files.owners import user_name
from pilotlight.sites.read_configs import text_of

# As deep as the panel goes.
LEVELS = 4


def run(job: Job, params: Json) -> List[Json]:
    found = []
    for path in sorted(set(_paths(job, params['path'], LEVELS))):
        status = os.lstat(path)
        like = {'owner': user_name(status.st_uid), 'perms': f'{stat.S_IMODE(status.st_mode):o}'}
        found.append({'path': path, 'text': text_of(path), 'like': like})
    return found


def _paths(job: Job, folder: str, levels: int) -> Iterator[str]:
    """Like the panel, it follows links to folders."""
    job.check_cancelled()
    for entry in list(os.scandir(folder)):
        if entry.name == USER_INI and entry.is_file(follow_symlinks=False):
            yield os.path.realpath(entry.path)
        elif levels and not entry.is_file(follow_symlinks=False) and os.path.isdir(entry.path):
            yield from _paths(job, entry.path, levels - 1)
