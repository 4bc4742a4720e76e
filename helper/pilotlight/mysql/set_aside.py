"""The tables that a swap took out. They are dropped only once their safety copy is on the disk."""

import os
from contextlib import suppress
from typing import List, NamedTuple

from pilotlight.core.errors import JobError, describe
from pilotlight.core.job import Job
from pilotlight.core.json_files import names_in, read_json, write_json
from pilotlight.mysql import catalog
from pilotlight.mysql.database import Database
from pilotlight.mysql.dump import Holdings, write_dump
from pilotlight.mysql.objects import StoredObject
from pilotlight.mysql.server import Server
from pilotlight.sql.dialect import quote_name

FOLDER = 'set-aside'


class SetAside(NamedTuple):
    name: str
    copy_path: str
    collation: str
    # Still in the live database. Undo removes what the copy lacks, so it holds these too.
    kept_tables: List[str]
    objects: List[StoredObject]


def drop_database(server: Server, name: str) -> None:
    server.allows_change(f'DROP DATABASE IF EXISTS {quote_name(name)}')


def turn_into_copy(job: Job, database: Database, aside: SetAside, step: str) -> bool:
    """False if no copy could be made. The tables then stay, and a note keeps the old objects."""
    server = database.server
    note = os.path.join(job.folders.home, FOLDER, f'{database.row["id"]}-{aside.name}.json')
    try:
        if not os.path.exists(aside.copy_path) and catalog.find_collation(server, aside.name):
            live = catalog.read_tables(server, database.name)
            tables = {
                database.name: [live[name] for name in aside.kept_tables if name in live],
                aside.name: list(catalog.read_tables(server, aside.name).values()),
            }
            write_dump(job, database, Holdings(aside.collation, tables, aside.objects), aside.copy_path, step)
    except (JobError, OSError) as error:
        job.folders.private(FOLDER)
        write_json(note, {'aside': aside, 'cause': describe(error)}, durable=True)
        return False
    drop_database(server, aside.name)
    with suppress(FileNotFoundError):
        os.unlink(note)
    return True


def retry_set_aside(job: Job, database: Database, step: str) -> None:
    """Makes the copies that failed earlier."""
    folder = os.path.join(job.folders.home, FOLDER)
    for name in names_in(folder):
        is_own = name.startswith(f'{database.row["id"]}-') and name.endswith('.json')
        note = read_json(os.path.join(folder, name)) if is_own else None
        # Reading a damaged table again can crash the server.
        if note and note['cause']['code'] not in ('dumpFailed', 'unreadableTables'):
            aside = SetAside(*note['aside'])
            turn_into_copy(
                job, database, aside._replace(objects=[StoredObject(*one) for one in aside.objects]), step
            )
