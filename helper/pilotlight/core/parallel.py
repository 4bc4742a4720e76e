"""Shares work among forked processes. Threads would spend their time waiting for Python's lock."""
import os
import signal
from contextlib import suppress
from itertools import takewhile
from typing import Callable, Dict, Iterable, Sequence, TypeVar

Item = TypeVar('Item')


def in_parallel(shares: Sequence[Sequence[Item]], work: Callable[[Iterable[Item]], None]) -> None:
    """This process does the first share. It then redoes any that failed, and so meets the error itself."""
    children: Dict[int, int] = {}
    try:
        with suppress(OSError):
            for index in range(1, len(shares)):
                children[index] = _start(shares[index], work)
        for index, share in enumerate(shares):
            if index not in children or os.waitpid(children.pop(index), 0)[1] != 0:
                work(share)
    finally:
        for child in children.values():
            os.kill(child, signal.SIGKILL)
            os.waitpid(child, 0)


def _start(share: Sequence[Item], work: Callable[[Iterable[Item]], None]) -> int:
    """The child stops if its parent dies. Until then it holds the job's claim, so no recovery starts."""
    parent, child = os.getpid(), os.fork()
    if child:
        return child
    try:
        work(takewhile(lambda _: os.getppid() == parent, share))
        os._exit(0)
    finally:
        os._exit(1)
