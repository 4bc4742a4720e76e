"""What a file has besides its bytes: owner, mode, ACLs, and the lock that the panel puts on .user.ini."""
import errno
import fcntl
import os
import stat
import struct
from contextlib import contextmanager, suppress
from typing import Iterator, List, Optional

from pilotlight.core.paths import Folder

_LONG = struct.calcsize('l')
FS_IOC_GETFLAGS = 0x80006601 | _LONG << 16
FS_IOC_SETFLAGS = 0x40006602 | _LONG << 16
FS_IMMUTABLE_FL = 0x10
FS_APPEND_FL = 0x20
LOCKS = FS_IMMUTABLE_FL | FS_APPEND_FL
FS_IOC_FSGETXATTR = 0x801C581F
FS_IOC_FSSETXATTR = 0x401C5820
FS_XFLAG_PROJINHERIT = 0x200
# The flags and the project id of a `struct fsxattr`.
FSXATTR = struct.Struct('I8xI12x')
ACLS = ('system.posix_acl_access', 'system.posix_acl_default')


def _flags(fd: int) -> int:
    try:
        return int(struct.unpack_from('I', fcntl.ioctl(fd, FS_IOC_GETFLAGS, bytes(_LONG)))[0])
    except OSError:
        # This kind of disk has no flags.
        return 0


def _set_flags(fd: int, flags: int) -> None:
    fcntl.ioctl(fd, FS_IOC_SETFLAGS, struct.pack('I', flags).ljust(_LONG, b'\0'))


def is_immutable(fd: int) -> bool:
    return bool(_flags(fd) & FS_IMMUTABLE_FL)


def set_immutable(fd: int, immutable: bool) -> None:
    flags = _flags(fd)
    if bool(flags & FS_IMMUTABLE_FL) != immutable:
        _set_flags(fd, flags ^ FS_IMMUTABLE_FL)


def is_locked(fd: int) -> bool:
    """Immutable or append-only. Either keeps even root from deleting it, or from deleting inside it."""
    return bool(_flags(fd) & LOCKS)


def unlock(fd: int) -> None:
    _set_flags(fd, _flags(fd) & ~LOCKS)


@contextmanager
def unlocked(folder: Folder, name: str) -> Iterator[None]:
    """Lifts a file's immutable flag, and afterwards puts it on whichever file then has that name."""
    with folder.open_file(name) as file:
        was_locked = is_immutable(file.fileno())
        set_immutable(file.fileno(), False)
    try:
        yield
    finally:
        if was_locked and folder.lstat(name):
            with folder.open_file(name) as file:
                set_immutable(file.fileno(), True)


def copy_attributes(source_fd: int, target_fd: int) -> None:
    """Owner, group, mode, ACLs and other extended attributes; not the times or the immutable flag."""
    source = os.fstat(source_fd)
    os.fchown(target_fd, source.st_uid, source.st_gid)
    for name in set(_attribute_names(target_fd)).intersection(ACLS):
        os.removexattr(target_fd, name)
    for name in _attribute_names(source_fd):
        try:
            os.setxattr(target_fd, name, os.getxattr(source_fd, name))
        except OSError as error:
            if error.errno not in (errno.ENOTSUP, errno.EPERM, errno.EACCES):
                raise
    os.fchmod(target_fd, stat.S_IMODE(source.st_mode))


def quota_of(folder: Folder) -> Optional[int]:
    """The panel's site quota is an XFS project, and nothing can be renamed into one from outside it."""
    with suppress(OSError):
        flags, project = FSXATTR.unpack(fcntl.ioctl(folder.fd, FS_IOC_FSGETXATTR, bytes(FSXATTR.size)))
        if flags & FS_XFLAG_PROJINHERIT:
            return int(project)
    return None


def copy_quota(source: Folder, target: Folder) -> None:
    project = quota_of(source)
    if project is not None:
        with suppress(OSError):
            fcntl.ioctl(target.fd, FS_IOC_FSSETXATTR, FSXATTR.pack(FS_XFLAG_PROJINHERIT, project))


def _attribute_names(fd: int) -> List[str]:
    with suppress(OSError):
        return os.listxattr(fd)
    return []
