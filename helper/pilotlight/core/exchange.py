"""Makes two entries change places in one step, so that neither name is ever missing."""
import os
from functools import lru_cache, partial
from typing import Callable, Optional

from pilotlight.core.paths import Folder

# By number, since glibc has had a function for it only since 2018.
RENAMEAT2_BY_MACHINE = {'x86_64': 316, 'aarch64': 276}
RENAME_EXCHANGE = 2


def exchange(first: Folder, second: Folder, name: str) -> bool:
    """False if nothing was done, for whatever reason: an old kernel, a network share or a locked file."""
    renameat2, raw = _renameat2(), os.fsencode(name)
    return renameat2 is not None and renameat2(first.fd, raw, second.fd, raw, RENAME_EXCHANGE) == 0


@lru_cache(maxsize=None)
def _renameat2() -> Optional[Callable[..., int]]:
    try:
        import ctypes
    except ImportError:
        return None
    number = RENAMEAT2_BY_MACHINE.get(os.uname().machine)
    is_64_bit = ctypes.sizeof(ctypes.c_void_p) == 8
    return partial(ctypes.CDLL(None).syscall, number) if number and is_64_bit else None
