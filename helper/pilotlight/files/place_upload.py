"""Job: gives a whole upload its name, with its folder's owner or the attributes of the file it replaces."""
import os
import stat
from typing import Tuple

from pilotlight.core.attributes import copy_attributes, unlocked
from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder, open_parent, open_target
from pilotlight.files.create import take_after
from pilotlight.files.discard_upload import discard
from pilotlight.files.entries import require_free, row
from pilotlight.files.locks import USER_INI


def run(job: Job, params: Json) -> Json:
    parts, staged = open_parent(params['stagedPath'])
    folder, name = _open_place(params)
    with parts, folder, parts.open_file(staged) as file:
        if os.fstat(file.fileno()).st_size != params['sizeBytes']:
            raise JobError('uploadIncomplete')
        if not params['replace']:
            require_free(folder, name)
        _give_attributes(file.fileno(), folder, name)
        os.fsync(file.fileno())
        job.commit()
        if name == USER_INI and folder.lstat(name):
            with unlocked(folder, name):
                os.rename(parts.at(staged), folder.at(name))
        else:
            os.rename(parts.at(staged), folder.at(name))
        discard(parts.path)
    folder, name = open_parent(params['path'])
    with folder:
        return row(folder, name)


def _open_place(params: Json) -> Tuple[Folder, str]:
    """A link stays, and the file that it leads to is replaced, if that is the one the user agreed to."""
    if params['replace'] in (None, params['path']):
        return open_parent(params['path'])
    folder, name = open_target(params['path'])
    if folder.path_of(name) != params['replace']:
        folder.close()
        raise JobError('fileChanged', name=os.path.basename(params['path']))
    return folder, name


def _give_attributes(fd: int, folder: Folder, name: str) -> None:
    old = folder.lstat(name)
    if old is None:
        take_after(folder, fd, 0o644)
    elif stat.S_ISREG(old.st_mode):
        with folder.open_file(name) as replaced:
            copy_attributes(replaced.fileno(), fd)
    else:
        raise JobError('otherKind', path=folder.path_of(name))
