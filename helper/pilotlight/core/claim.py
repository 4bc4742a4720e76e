"""A job's folder under /run: who is working on it, how far it is, and how it ended."""
import fcntl
import os
import signal
import time
from contextlib import suppress
from typing import List, Optional

from pilotlight.core.errors import Json
from pilotlight.core.folders import Folders
from pilotlight.core.json_files import names_in, read_json, write_json

KEEP_READ_SECONDS = 120
KEEP_WRITE_SECONDS = 7 * 24 * 3600


def claimed_ids(folders: Folders) -> List[str]:
    return names_in(os.path.join(folders.run, 'jobs'))


def is_final(state: Optional[Json]) -> bool:
    return state is not None and ('result' in state or 'error' in state)


class Claim:
    def __init__(self, folders: Folders, job_id: str) -> None:
        self.folders = folders
        self.id = job_id
        self.path = os.path.join(folders.run, 'jobs', job_id)
        self._lock = -1

    def acquire(self) -> bool:
        """False while another process works on the job. The kernel frees the lock of one that died."""
        os.makedirs(self.path, exist_ok=True)
        self._lock = os.open(self.path, os.O_RDONLY)
        try:
            fcntl.flock(self._lock, fcntl.LOCK_EX | fcntl.LOCK_NB)
        except BlockingIOError:
            self.release()
        return self._lock >= 0

    def release(self) -> None:
        """A worker that was forked meanwhile keeps the lock."""
        os.close(self._lock)
        self._lock = -1

    def read(self) -> Optional[Json]:
        return read_json(self._file('state.json'))

    def write(self, state: Json) -> None:
        write_json(self._file('state.json'), {'id': self.id, **state})

    def finish(self, state: Json, keep_seconds: int = KEEP_WRITE_SECONDS) -> None:
        expiry = time.time() + keep_seconds
        open(self._file('expiry'), 'wb').close()
        os.utime(self._file('expiry'), (expiry, expiry))
        self.write(state)

    def expiry(self) -> Optional[float]:
        """None until the job has ended."""
        try:
            return os.stat(self._file('expiry')).st_mtime
        except FileNotFoundError:
            return None

    def decide(self, verdict: str) -> bool:
        """Settles the race between 'cancel' and 'commit': true for the first caller only."""
        try:
            os.symlink(verdict, self._file('verdict'))
        except FileExistsError:
            return False
        return True

    def is_cancelled(self) -> bool:
        return os.path.islink(self._file('verdict')) and os.readlink(self._file('verdict')) == 'cancel'

    def cancel(self) -> None:
        """Also stops a job whose request has not arrived yet."""
        is_idle = self.acquire()
        state = self.read() if self.decide('cancel') and not is_idle else None
        if state and 'pid' in state:
            with suppress(ProcessLookupError):
                os.kill(state['pid'], signal.SIGUSR1)

    def remove(self) -> None:
        with suppress(OSError):
            for name in os.listdir(self.path):
                os.unlink(self._file(name))
            os.rmdir(self.path)

    def _file(self, name: str) -> str:
        return os.path.join(self.path, name)
