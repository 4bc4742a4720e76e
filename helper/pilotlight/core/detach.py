"""Starts work in a process that outlives the socket, whose closing kills the panel's children."""
import os
import signal
from typing import Callable

from pilotlight.core.worker import Notify


def detach(work: Callable[[Notify], None]) -> int:
    """Returns a pipe that becomes readable whenever the work has news, and when it ends."""
    news, writer = os.pipe()
    child = os.fork()
    if child:
        os.close(writer)
        os.waitpid(child, 0)
        return news

    def notify() -> bool:
        try:
            os.write(writer, b'.')
        except OSError as error:
            return isinstance(error, BlockingIOError)
        return True

    try:
        os.setsid()
        if os.fork() == 0:
            signal.signal(signal.SIGUSR1, lambda *_: None)
            os.close(news)
            os.set_blocking(writer, False)
            nothing = os.open(os.devnull, os.O_RDWR)
            for stream in range(3):
                os.dup2(nothing, stream)
            work(notify)
    finally:
        os._exit(0)
