"""What a job's `run` and `recover` are handed."""
import fcntl
import os
import time
import zlib
from contextlib import ExitStack, suppress
from typing import Any, Callable, List, Optional

from pilotlight.core import journals
from pilotlight.core.claim import Claim
from pilotlight.core.errors import Cancelled, JobError, Json

REPORT_SECONDS = 0.2


class Job:
    def __init__(self, claim: Claim, name: str, on_report: Callable[['Job'], None]) -> None:
        self.id = claim.id
        self.name = name
        self.folders = claim.folders
        # Unwound when `run` ends, however it ends.
        self.cleanup = ExitStack()
        # Called from a signal handler on Cancel, to break a wait.
        self.interrupters: List[Callable[[], None]] = []
        self.staging_parents: List[str] = []
        self.is_cancelled = False
        self._claim = claim
        self._on_report = on_report
        self._locks: List[str] = []
        self._can_cancel = True
        self._state: Json = {'pid': os.getpid()}
        self._step = ''
        self._reported_at = 0.0

    def progress(
        self, step: str, done: Optional[int] = None, total: Optional[int] = None, **data: Any
    ) -> None:
        """Cheap enough to call for every file. Raises Cancelled."""
        self.check_cancelled()
        if step != self._step or time.monotonic() - self._reported_at > REPORT_SECONDS:
            self._step = step
            self.report(progress={'step': step, 'done': done, 'total': total, 'data': data})

    def check_cancelled(self) -> None:
        """Raises only once, so the code that tidies up after Cancel runs undisturbed."""
        if self.is_cancelled and self._can_cancel:
            self._can_cancel = False
            raise Cancelled()

    def commit(self) -> None:
        """The point of no return: raises Cancelled, or makes every later Cancel come too late."""
        if self._state.get('committed'):
            return
        self._can_cancel = False
        if not self._claim.decide('commit'):
            self.is_cancelled = True
            raise Cancelled()
        self.report(committed=True)

    def journal(self, data: Optional[Json], or_in_memory: bool = False, part: Optional[str] = None) -> None:
        """Syncs what the module's `recover` needs if `run` now raises or dies. None withdraws it.

        `or_in_memory` lets the job go on when the disk is full, with a journal that a reboot would lose.
        `part` names another module to recover with, which mends its own step and not the whole job.
        """
        if data is None:
            return journals.remove(self.folders, self.id)
        entry = {'job': self.name, 'data': data, 'locks': self._locks, 'staging': self.staging_parents}
        journals.write(self.folders, self.id, {**entry, 'part': part}, or_in_memory)

    def lock(self, name: str, wait_seconds: float = 0.3) -> None:
        """Keeps other jobs, from any phone, off something like 'database:shop' until this one ends."""
        if name in self._locks:
            return
        if not self._state.get('recovering'):
            self._await_recoveries(name)
        # One byte of one file stands for each name, so no lock files pile up.
        fd = os.open(os.path.join(self.folders.run, 'locks'), os.O_WRONLY | os.O_CREAT, 0o600)
        offset = zlib.crc32(os.fsencode(name)) >> 1
        deadline = time.monotonic() + wait_seconds
        while not _try_lock(fd, offset):
            if time.monotonic() >= deadline:
                raise JobError('busy', name=name)
            self.sleep(0.05)
        if not self._state.get('recovering') and self._journalled_holders(name):
            raise JobError('unrecovered', name=name)
        self._locks.append(name)

    def sleep(self, seconds: float) -> None:
        time.sleep(seconds)
        self.check_cancelled()

    def interrupt(self) -> None:
        """For the core: Cancel has arrived."""
        if self._can_cancel and not self.is_cancelled:
            self.is_cancelled = True
            for interrupter in self.interrupters:
                interrupter()

    def shield(self) -> None:
        """For the core: what follows is clean-up, which Cancel must not stop."""
        self._can_cancel = False

    def report(self, **news: Any) -> None:
        """For the core. A full /run must not stop a job halfway."""
        if os.getpid() != self._state['pid']:
            return
        self._state.update(news)
        self._reported_at = time.monotonic()
        with suppress(OSError):
            self._claim.write(self._state)
        self._on_report(self)

    def _journalled_holders(self, name: str) -> List[str]:
        return [
            other for other in journals.ids(self.folders)
            if other != self.id and name in (journals.read(self.folders, other) or {}).get('locks', [])
        ]

    def _await_recoveries(self, name: str) -> None:
        for other in self._journalled_holders(name):
            claim = Claim(self.folders, other)
            while (claim.read() or {}).get('recovering'):
                if claim.acquire():
                    claim.release()
                    break
                self.sleep(0.05)


def _try_lock(fd: int, offset: int) -> bool:
    try:
        fcntl.lockf(fd, fcntl.LOCK_EX | fcntl.LOCK_NB, 1, offset)
    except (BlockingIOError, PermissionError):
        return False
    return True


def release_locks(job: Job) -> None:
    """Closing any descriptor of a file frees all of this process's locks on it."""
    with suppress(FileNotFoundError):
        os.close(os.open(os.path.join(job.folders.run, 'locks'), os.O_WRONLY))
