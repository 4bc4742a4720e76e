"""Our dump: mysqldump's tables and then our own text for the objects, compressed and checked as it goes."""

import fcntl
import gzip
import os
import re
from contextlib import suppress
from typing import Dict, Iterator, List, NamedTuple

from pilotlight.core.errors import JobError
from pilotlight.core.job import Job
from pilotlight.core.paths import open_folder
from pilotlight.core.staging import stage
from pilotlight.mysql import catalog
from pilotlight.mysql.aliases import Aliases, with_real_names
from pilotlight.mysql.catalog import Table
from pilotlight.mysql.database import Database
from pilotlight.mysql.exact_rows import reading_rows
from pilotlight.mysql.login import start_client
from pilotlight.mysql.merges import Merges
from pilotlight.mysql.objects import StoredObject, in_creation_order, read_objects
from pilotlight.mysql.space import Need, SpaceWatch
from pilotlight.sql.contents import OWN_HEADER, TRAILER
from pilotlight.sql.dialect import quote_name

# Twice as fast as gzip's default, for a file that is a few percent larger.
COMPRESSION_LEVEL = 3
# Less than a dump usually takes, since a guess must not refuse work that would fit.
LEAST_SHARE_OF_DATA = 0.1
CHUNK_BYTES = 1024 * 1024
F_SETPIPE_SZ = 1031
TABLE_START = b'\nCREATE TABLE '
# Each release of mysqldump knows only some of the loose ones.
OPTIONS = (
    '--skip-triggers',
    '--hex-blob',
    '--no-tablespaces',
    '--loose-set-gtid-purged=OFF',
    '--loose-column-statistics=0',
    '--loose-dump-history',
)
WARNING = re.compile(r'^.*(unknown (variable|option) \W+loose-|\[Warning\]).*\n?', re.M)


class Holdings(NamedTuple):
    """What a dump is to hold."""

    collation: str
    # By the database in which they are now.
    tables: Dict[str, List[Table]]
    objects: List[StoredObject]
    aliases: Aliases = {}
    # Written as they are, since they hold no rows.
    merges: Merges = {}

    @property
    def data_bytes(self) -> int:
        return sum(table.data_bytes for tables in self.tables.values() for table in tables)

    def need(self, path: str) -> Need:
        return path, int(self.data_bytes * LEAST_SHARE_OF_DATA)


def read_holdings(database: Database) -> Holdings:
    name, _, server = database
    collation = catalog.read_collation(server, name)
    return Holdings(
        collation, {name: list(catalog.read_tables(server, name).values())}, read_objects(server, name)
    )


def write_dump(job: Job, database: Database, holdings: Holdings, path: str, step: str) -> None:
    """The file appears under its name only once it is whole, checked and on the disk."""
    catalog.refuse_unreadable(table for tables in holdings.tables.values() for table in tables)
    parent, name = os.path.split(path)
    watch = SpaceWatch([holdings.need(parent)])
    os.makedirs(parent, exist_ok=True)
    with open_folder(parent) as folder, stage(job, folder) as staging:
        try:
            with staging.create_file(name) as file:
                with gzip.GzipFile(name, 'wb', COMPRESSION_LEVEL, file) as packed:
                    total = holdings.data_bytes
                    for chunk in _sql(job, database, holdings):
                        packed.write(chunk)
                        job.progress(step, min(packed.tell(), total), total)
                        watch.check()
                file.flush()
                os.fsync(file.fileno())
            os.rename(staging.at(name), folder.at(name))
            folder.sync()
        finally:
            # While the job has a journal, its staging folder is not cleared.
            if staging.lstat(name):
                os.unlink(staging.at(name))


def _sql(job: Job, database: Database, holdings: Holdings) -> Iterator[bytes]:
    yield os.fsencode(OWN_HEADER.format(collation=holdings.collation, name=database.name))
    yield b'SET NAMES utf8mb4;\n'
    for schema, tables in holdings.tables.items():
        sql = _tables_sql(job, database, schema, tables)
        yield from with_real_names(sql, holdings.aliases) if holdings.aliases else sql
    for name, definition in holdings.merges.items():
        if definition:
            creation = f"\nSET sql_mode = '';\nDROP TABLE IF EXISTS {quote_name(name)};\n{definition};\n"
            yield from with_real_names([os.fsencode(creation)], holdings.aliases)
    for one in in_creation_order([one for one in holdings.objects if not one.is_hidden]):
        yield os.fsencode(_object_sql(one, holdings.collation))
    yield f'\n{TRAILER}\n'.encode()


def _tables_sql(job: Job, database: Database, schema: str, tables: List[Table]) -> Iterator[bytes]:
    with_floats = catalog.tables_with_floats(database.server, schema, tables)
    # MyISAM tables can only be locked. They go first, so that the snapshot starts as their lock ends.
    for has_snapshots, option in ((False, '--lock-tables'), (True, '--single-transaction')):
        group = [table for table in tables if table.has_snapshots == has_snapshots]
        if any(table.name in with_floats for table in group):
            # Two connections cannot share a snapshot, so ours reads the whole group.
            with reading_rows(job, database.server, schema, group) as rows:
                yield from _mysqldump(job, database, schema, group, '--no-data', '--skip-lock-tables')
                yield from rows
        elif group:
            yield from _mysqldump(job, database, schema, group, option)


def _mysqldump(
    job: Job, database: Database, schema: str, tables: List[Table], *options: str
) -> Iterator[bytes]:
    names = [table.name for table in tables]
    # MariaDB cannot fill a locked table whose default uses a sequence.
    locks = '--skip-add-locks' if any(table.is_sequence for table in tables) else '--add-locks'
    arguments = [*OPTIONS, *options, locks, '--', schema, *names]
    process = start_client(job, database.server.login, 'mysqldump', *arguments)
    found, end = 0, b''
    for chunk in _read_pipe(process.stdout.fileno()) if process.stdout else ():
        found += (end[1 - len(TABLE_START):] + chunk).count(TABLE_START)
        end = (end + chunk[-200:])[-200:]
        yield chunk
    errors = WARNING.sub('', process.communicate()[1].decode(errors='replace')).strip()
    job.check_cancelled()
    is_whole = TRAILER.encode() in end and found >= sum(not table.is_sequence for table in tables)
    if process.returncode or not is_whole:
        raise JobError('dumpFailed', reason=errors[:400])


def _read_pipe(fd: int) -> Iterator[bytes]:
    """With room for a whole INSERT in the pipe, mysqldump makes the next while this one is compressed."""
    with suppress(PermissionError):
        fcntl.fcntl(fd, F_SETPIPE_SZ, CHUNK_BYTES)
    return iter(lambda: os.read(fd, CHUNK_BYTES), b'')


def _object_sql(one: StoredObject, collation: str) -> str:
    removal = '' if one.kind == 'VIEW' else f'{one.removal()};\n'
    statements = catalog.under_collation(one.database_collation, collation, [one.replacing().sql])
    creation = ''.join(f'{statement}\n;;\n' for statement in statements)
    return f'\n{removal}{one.context};\nDELIMITER ;;\n{creation}DELIMITER ;\nSET NAMES utf8mb4;\n'
