"""An entry as a row of the Files list."""
import os
import stat

from pilotlight.core.errors import JobError, Json
from pilotlight.core.paths import Folder
from pilotlight.files.owners import user_name

# Of a change's result. The listing that follows it brings the rest.
MOST_ROWS = 200
BROKEN = {'isDir': False, 'sizeBytes': 0, 'modifiedAt': 0, 'perms': '000', 'owner': ''}


def row(folder: Folder, name: str) -> Json:
    """As in the panel's listing, a link's figures are those of what it leads to."""
    path = folder.at(name)
    entry = {'name': name, 'linkTarget': os.readlink(path) if os.path.islink(path) else None}
    try:
        found = os.stat(path)
    except OSError:
        return {**entry, **BROKEN}
    return {
        **entry,
        'isDir': stat.S_ISDIR(found.st_mode),
        'sizeBytes': found.st_size,
        'modifiedAt': int(found.st_mtime) * 1000,
        'perms': f'{found.st_mode & 0o777:03o}',
        'owner': user_name(found.st_uid),
    }


def require(folder: Folder, name: str) -> os.stat_result:
    found = None if name == '.' else folder.lstat(name)
    if found is None:
        raise JobError('notFound', path=folder.path_of(name))
    return found


def require_free(folder: Folder, name: str) -> None:
    if folder.lstat(name):
        raise JobError('exists', path=folder.path_of(name))


def is_folder(folder: Folder, name: str) -> bool:
    """False for a link to one."""
    found = folder.lstat(name)
    return found is not None and stat.S_ISDIR(found.st_mode)
