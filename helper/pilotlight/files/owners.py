"""Users and groups by name and by number."""
import grp
import os
import pwd
from functools import lru_cache
from typing import Optional, Tuple

from pilotlight.core.paths import Folder

# A user and a group.
Owner = Tuple[int, int]


def owner_of(folder: Folder) -> Owner:
    found = os.fstat(folder.fd)
    return found.st_uid, found.st_gid


@lru_cache(maxsize=None)
def find_user(name: str) -> Optional[Owner]:
    """The user, with that user's own group."""
    try:
        user = pwd.getpwnam(name)
    except (KeyError, ValueError):
        return None
    return user.pw_uid, user.pw_gid


@lru_cache(maxsize=None)
def find_group(name: str) -> Optional[int]:
    try:
        return grp.getgrnam(name).gr_gid
    except (KeyError, ValueError):
        return None


@lru_cache(maxsize=None)
def user_name(uid: int) -> str:
    try:
        return pwd.getpwuid(uid).pw_name
    except KeyError:
        return str(uid)


@lru_cache(maxsize=None)
def group_name(gid: int) -> str:
    try:
        return grp.getgrgid(gid).gr_name
    except KeyError:
        return str(gid)
