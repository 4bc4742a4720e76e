"""One of the panel's databases, and the server that holds it."""

from typing import NamedTuple

from pilotlight.core import panel_records
from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.mysql.login import find_login
from pilotlight.mysql.server import Server

# The panel's row without its passwords, so that a journal can hold it.
KEPT_COLUMNS = ('id', 'name', 'username', 'db_type', 'sid')


class Database(NamedTuple):
    name: str
    row: Json
    server: Server


def lock_database(job: Job, reference: Json, wait_seconds: float = 0) -> None:
    job.lock(f'database:{reference["id"]}', wait_seconds)


def open_database(job: Job, reference: Json) -> Database:
    row = panel_records.find(job, 'databases', id=reference['id'], name=reference['name'])
    if not row:
        raise JobError('databaseGone')
    return connect(job, {column: row.get(column) for column in KEPT_COLUMNS})


def connect(job: Job, row: Json) -> Database:
    return Database(row['name'], row, Server(job, find_login(job, row)))
