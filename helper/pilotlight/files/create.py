"""Job: makes an empty file or a folder, which takes its folder's owner."""
import os
import stat

from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder, open_folder, open_parent
from pilotlight.files.entries import row
from pilotlight.files.owners import owner_of


def run(job: Job, params: Json) -> Json:
    folder, name = open_parent(params['path'])
    with folder:
        if params['isDir']:
            _make_folder(folder, name).close()
        else:
            with folder.create_file(name) as file:
                take_after(folder, file.fileno(), 0o644)
        return row(folder, name)


def take_after(folder: Folder, fd: int, mode: int) -> None:
    os.fchown(fd, *owner_of(folder))
    os.fchmod(fd, mode | os.fstat(fd).st_mode & stat.S_ISGID)


def open_or_make_folder(path: str) -> Folder:
    try:
        return open_folder(path)
    except FileNotFoundError:
        with open_or_make_folder(os.path.dirname(path)) as parent:
            return _make_folder(parent, os.path.basename(path))


def _make_folder(parent: Folder, name: str) -> Folder:
    os.mkdir(parent.at(name), 0o700)
    folder = parent.child(name)
    take_after(parent, folder.fd, 0o755)
    return folder
