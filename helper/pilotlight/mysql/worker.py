"""The connection that changes a database. Its statement outlives its client, so a named lock marks it."""

import time
from contextlib import suppress

from pilotlight.core.errors import JobError
from pilotlight.core.job import Job
from pilotlight.mysql.objects import use
from pilotlight.mysql.server import SETUP, Server
from pilotlight.mysql.session import POLL_SECONDS, MysqlError, Session

# The site's queries wait behind a statement of ours that waits, and then for its work.
LOCK_SECONDS = 0.4


def worker_setup(token: str) -> str:
    return f"DO GET_LOCK('pilotlight_{token}', 60)"


def end_worker(server: Server, token: str) -> None:
    name = 'pilotlight_' + token
    holder = server.query(f"SELECT IS_USED_LOCK('{name}')")[0][0]
    if holder.isdigit():
        with suppress(MysqlError):
            server.query(f'KILL {holder}')
        if server.query(f"SELECT GET_LOCK('{name}', 600)", f"DO RELEASE_LOCK('{name}')") != [['1']]:
            raise JobError('tablesBusy')


class ImpatientWorker(Session):
    """Raises TimeoutError once a statement has waited LOCK_SECONDS. MySQL's own limit is in whole seconds."""

    def __init__(self, job: Job, server: Server, database: str, token: str) -> None:
        super().__init__(job, server.login, [*SETUP, worker_setup(token), use(database)])
        self._server = server
        self._token = token
        self._looked_at = time.monotonic()
        self._waited = 0.0
        self.on_wait = self._look

    def __exit__(self, *_: object) -> None:
        self.close()
        end_worker(self._server, self._token)

    def _look(self) -> None:
        now = time.monotonic()
        if now - self._looked_at < POLL_SECONDS:
            return
        is_waiting = self._server.query(
            'SELECT 1 FROM information_schema.processlist'
            f" WHERE id = IS_USED_LOCK('pilotlight_{self._token}') AND state LIKE 'Waiting for % lock'"
        )
        self._waited = self._waited + POLL_SECONDS if is_waiting else 0
        self._looked_at = now
        if self._waited >= LOCK_SECONDS:
            raise TimeoutError()
