"""Whether the web server's user can reach a site's front page on the disk."""
import os
from contextlib import contextmanager
from typing import Iterator, List, Optional

from pilotlight.core.errors import Json
from pilotlight.files.owners import find_user

# The panel's own web servers run as www, and Debian's as www-data.
WEB_USERS = ('www', 'www-data')


def find_path_fault(root: str, documents: List[str]) -> Optional[Json]:
    if not os.path.isdir(root):
        return {'kind': 'missing', 'path': root}
    paths = [os.path.join(root, name) for name in documents]
    document = next((path for path in paths if os.path.isfile(path)), None)
    steps = _steps_to(os.path.realpath(document or root))
    with _as_web_user():
        closed = next((step for step in steps if not _is_open(step)), None)
    if closed:
        return {'kind': 'denied', 'path': closed}
    return None if document else {'kind': 'noDocument', 'path': root}


def _steps_to(path: str) -> List[str]:
    return [] if path == '/' else [*_steps_to(os.path.dirname(path)), path]


def _is_open(path: str) -> bool:
    """Tries it, so that ACLs count too. A folder only has to be passed through."""
    try:
        if os.path.isdir(path):
            os.stat(os.path.join(path, '.'))
        else:
            os.close(os.open(path, os.O_RDONLY | os.O_NONBLOCK))
    except PermissionError:
        return False
    return True


@contextmanager
def _as_web_user() -> Iterator[None]:
    name = next(filter(find_user, WEB_USERS), '')
    user = find_user(name)
    if user is None or os.geteuid() != 0:
        yield
        return
    groups, group = os.getgroups(), os.getegid()
    os.setgroups(os.getgrouplist(name, user[1]))
    os.setegid(user[1])
    os.seteuid(user[0])
    try:
        yield
    finally:
        os.seteuid(0)
        os.setegid(group)
        os.setgroups(groups)
