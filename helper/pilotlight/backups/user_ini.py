"""Gives a deleted served folder its .user.ini again, which keeps the site's PHP out of other sites."""
import os
import re
from contextlib import suppress
from typing import Optional

from pilotlight.backups.site_archive import StagedFiles
from pilotlight.backups.site_root import SiteRoot
from pilotlight.core.errors import JobError
from pilotlight.core.paths import is_within, open_folder
from pilotlight.core.removal import remove
from pilotlight.files.locks import USER_INI, is_panels_user_ini, lock_user_ini

BASEDIR = re.compile(rb'^\s*open_basedir\s*=', re.MULTILINE)


def restore_user_ini(root: SiteRoot, files: StagedFiles) -> None:
    inner = root.served_folder()
    # Where the live folder has files and no .user.ini, the administrator has turned that setting off.
    path = None if inner is None or root.has_files_in(inner) else _follow(root, files.folder.path, inner)
    if path is None:
        return
    text = _read(path)
    if files.has_user_ini and not BASEDIR.search(text + b'\n' + _read(files.folder.path)):
        return
    with open_folder(path) as served:
        if not (BASEDIR.search(text) and is_panels_user_ini(served, USER_INI)):
            line = os.fsencode(f'open_basedir={root.recorded_path.rstrip("/")}/:/tmp/')
            remove(served, USER_INI)
            with served.create_file(USER_INI) as file:
                file.write(text if BASEDIR.search(text) else b'\n'.join(filter(None, [text.rstrip(), line])))
                os.fchown(file.fileno(), os.geteuid(), os.getegid())
                os.fchmod(file.fileno(), 0o644)
        lock_user_ini(served, USER_INI)


def _follow(root: SiteRoot, staged: str, inner: str) -> Optional[str]:
    """The staged folder that this path will lead to, also through a link such as `current`."""
    path = staged
    for name in inner.split('/'):
        path = os.path.realpath(os.path.join(path, name))
        if is_within(path, root.path) and not is_within(path, staged):
            path = os.path.realpath(os.path.join(staged, os.path.relpath(path, root.path)))
    return path if is_within(path, staged) and os.path.isdir(path) else None


def _read(path: str) -> bytes:
    with suppress(OSError, JobError), open_folder(path) as folder, folder.open_file(USER_INI) as file:
        return file.read()
    return b''
