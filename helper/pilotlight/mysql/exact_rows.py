"""Writes tables' rows in place of mysqldump, which cannot ask for more than six digits of a FLOAT."""

import os
import re
from contextlib import contextmanager
from typing import Dict, Iterable, Iterator, List, NamedTuple

from pilotlight.core.errors import JobError
from pilotlight.core.job import Job
from pilotlight.mysql.catalog import IS_ROUNDED, Table
from pilotlight.mysql.server import NO_TIME_LIMITS, Server
from pilotlight.mysql.session import MysqlError, Session
from pilotlight.sql.dialect import quote_name, quote_text

# Below 1 MB, the smallest default of max_allowed_packet.
INSERT_BYTES = 1000 * 1000
# Their rows belong to other tables or servers, and mysqldump leaves them out too.
ROWLESS_ENGINES = ('mrg_myisam', 'federated', 'connect', 'oqgraph', 'spider', 'vp')
BINARY_TYPE = re.compile('binary|blob|bit|geom|point|linestring|polygon|vector')
GENERATED = re.compile('VIRTUAL|STORED|PERSISTENT')
READING = (
    "SET NAMES utf8mb4, sql_mode = '', time_zone = '+00:00', sql_select_limit = 18446744073709551615,"
    f' net_write_timeout = 86400, {NO_TIME_LIMITS}',
    'SET SESSION TRANSACTION ISOLATION LEVEL REPEATABLE READ',
)
LOADING = {
    'TIME_ZONE': "'+00:00'",
    'UNIQUE_CHECKS': '0',
    'FOREIGN_KEY_CHECKS': '0',
    'SQL_MODE': "'NO_AUTO_VALUE_ON_ZERO'",
}
# From what `_select` prints to SQL. The client has escaped each value's backslashes, NULs, tabs and newlines.
REPLACEMENTS = ((b"'", b"\\'"), (b'\r', b'\\r'), (b'\x1a', b'\\Z'), (b'?\tNULL\t', b'NULL'), (b'\t', b"'"))


class Column(NamedTuple):
    name: str
    is_binary: bool = False
    is_rounded: bool = False
    # The start or end of a row's life in a system-versioned table.
    is_period: bool = False


@contextmanager
def reading_rows(job: Job, server: Server, schema: str, tables: List[Table]) -> Iterator[Iterator[bytes]]:
    """Gives the SQL that fills the tables as they were on entry."""
    try:
        with Session(job, server.login, READING) as session:
            if all(table.has_snapshots for table in tables):
                session.query('START TRANSACTION WITH CONSISTENT SNAPSHOT', 'SAVEPOINT unlocked')
            else:
                locks = ', '.join(f'{quote_name(schema, table.name)} READ LOCAL' for table in tables)
                session.query(f'LOCK TABLES {locks}')
            yield _rows_sql(session, schema, tables, _read_columns(server, schema))
    except MysqlError as error:
        raise JobError('dumpFailed', reason=error.reason) from error


def _read_columns(server: Server, schema: str) -> Dict[str, List[Column]]:
    """Those that take a value, by table."""
    in_schema = f'table_schema = {quote_text(schema)}'
    loads_history = server.is_mariadb and server.version >= 101100
    period = "generation_expression IN ('ROW START', 'ROW END')" if loads_history else 'FALSE'
    columns: Dict[str, List[Column]] = {}
    for table, name, kind, extra, is_rounded, is_period in server.query(
        f'SELECT table_name, column_name, data_type, extra, {IS_ROUNDED}, {period}'
        f' FROM information_schema.columns WHERE {in_schema} ORDER BY ordinal_position'
    ):
        found = columns.setdefault(table, [])
        if is_period == '1' or not GENERATED.search(extra):
            found.append(Column(name, bool(BINARY_TYPE.search(kind)), is_rounded == '1', is_period == '1'))
    if loads_history:
        for (table,) in server.query(
            'SELECT table_name FROM information_schema.tables'
            f" WHERE {in_schema} AND table_type = 'SYSTEM VERSIONED'"
        ):
            # Unless the table names them, they are not listed.
            if table in columns and not any(column.is_period for column in columns[table]):
                columns[table] += [Column(name, is_period=True) for name in ('row_start', 'row_end')]
    return columns


def _rows_sql(
    session: Session, schema: str, tables: List[Table], columns: Dict[str, List[Column]]
) -> Iterator[bytes]:
    for name, value in LOADING.items():
        yield f'SET @OLD_{name}=@@{name}, {name}={value};\n'.encode()
    for table in tables:
        if table.is_sequence or (table.engine or '').lower() in ROWLESS_ENGINES:
            continue
        if table.name not in columns:
            raise JobError('unreadableTables', names=[table.name])
        yield from _table_sql(session, schema, table, columns[table.name])
    for name in LOADING:
        yield f'SET {name}=@OLD_{name};\n'.encode()


def _table_sql(session: Session, schema: str, table: Table, columns: List[Column]) -> Iterator[bytes]:
    name, source = quote_name(table.name), quote_name(schema, table.name)
    if any(column.is_period for column in columns):
        source += ' FOR SYSTEM_TIME ALL'
        yield b'/*M!101100 SET system_versioning_insert_history=1 */;\n'
    start = f'INSERT INTO {name} ({",".join(quote_name(column.name) for column in columns)}) VALUES\n'
    inserts = _inserts(os.fsencode(start), session.stream(_select(columns, source)))
    if table.has_snapshots:
        yield from inserts
        # An ALTER that waited for this table would stall its writers until the dump ends.
        session.query('ROLLBACK TO unlocked')
    else:
        yield os.fsencode(f'ALTER TABLE {name} DISABLE KEYS;\n')
        yield from inserts
        yield os.fsencode(f'ALTER TABLE {name} ENABLE KEYS;\n')


def _select(columns: List[Column], source: str) -> str:
    """Values alternate with the SQL between them, so that each tab which the client prints is a quote.

    No value goes through a string function, which would turn a long one into NULL.
    """
    fields = []
    for place, column in enumerate(columns):
        name, before = quote_name(column.name), ',' if place else '('
        introducer = '_binary' if column.is_binary else ''
        fields.append(f"IF({name} <=> NULL, '{before}?', '{before}{introducer}')")
        # Adding zero would widen it too, but lose the sign of -0.
        fields.append(f'{name} * 1e0' if column.is_rounded else name)
    fields.append("')'" if columns else "'()'")
    return f'SELECT /*!40001 SQL_NO_CACHE */ {", ".join(fields)} FROM {source}'


def _inserts(start: bytes, printed: Iterable[bytes]) -> Iterator[bytes]:
    size = 0
    for rows in _whole_lines(printed):
        for old, new in REPLACEMENTS:
            rows = rows.replace(old, new)
        rows = rows.replace(b'\n', b',')
        if size and size + len(rows) > INSERT_BYTES:
            yield b';\n'
            size = 0
        rows = (b',' if size else start) + rows
        size += len(rows)
        yield rows
    if size:
        yield b';\n'


def _whole_lines(chunks: Iterable[bytes]) -> Iterator[bytes]:
    """Several at a time, without the last newline. A long one comes alone, as it may fill a packet."""
    held = []
    for chunk in chunks:
        first, newline, rest = chunk.partition(b'\n')
        held.append(first)
        if newline:
            lines, _, last = rest.rpartition(b'\n')
            line, held = b''.join(held), [last]
            yield from filter(None, (line, lines))
