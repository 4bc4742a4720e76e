"""The tables that a database holds."""

from typing import Dict, Iterable, List, NamedTuple, Optional, Set

from pilotlight.core.errors import JobError
from pilotlight.mysql.aliases import Aliases
from pilotlight.mysql.server import Server
from pilotlight.sql.dialect import quote_name, quote_text

SNAPSHOT_ENGINES = ('innodb', 'rocksdb', 'tokudb')
# For a table that it cannot open, MySQL 8 gives no size, and the error as its comment. Others give no engine.
READABLE_ENGINE = (
    "IF(engine IN ('InnoDB', 'MyISAM') AND data_length + index_length = 0 AND table_comment <> '',"
    " '', IFNULL(engine, ''))"
)
# MySQL prints such a column to six digits, of the nine that it can take to tell two values apart.
IS_ROUNDED = "data_type = 'float' AND numeric_scale IS NULL"

# Each table's columns, with their types.
Layouts = Dict[str, List[List[str]]]


class Table(NamedTuple):
    name: str
    is_sequence: bool
    # None if MySQL cannot open the table.
    engine: Optional[str]
    rows: int
    data_bytes: int
    index_bytes: int

    @property
    def has_snapshots(self) -> bool:
        return self.is_sequence or (self.engine or '').lower() in SNAPSHOT_ENGINES


def find_collation(server: Server, database: str) -> Optional[str]:
    """None if there is no such database."""
    rows = server.query(
        'SELECT default_collation_name FROM information_schema.schemata'
        f' WHERE schema_name = {quote_text(database)}'
    )
    return rows[0][0] if rows else None


def read_collation(server: Server, database: str) -> str:
    collation = find_collation(server, database)
    if not collation:
        raise JobError('mysqlLacksDatabase')
    return collation


def collation_change(collation: str, *database: str) -> str:
    return ' '.join(['ALTER DATABASE', *map(quote_name, database), 'COLLATE', collation])


def set_collation(server: Server, database: str, collation: str) -> None:
    if read_collation(server, database) != collation:
        server.change(collation_change(collation, database))


def under_collation(needed: str, present: str, statements: List[str]) -> List[str]:
    """A trigger, routine or event can take its collation only from the database."""
    if needed in ('', present):
        return statements
    return [collation_change(needed), *statements, collation_change(present)]


def read_tables(server: Server, database: str) -> Dict[str, Table]:
    rows = server.query(
        f'SELECT table_name, table_type, {READABLE_ENGINE}, IFNULL(table_rows, 0), IFNULL(data_length, 0),'
        ' IFNULL(index_length, 0) FROM information_schema.tables'
        f" WHERE table_schema = {quote_text(database)} AND table_type <> 'VIEW'"
    )
    return {
        name: Table(name, kind == 'SEQUENCE', engine or None, *map(int, figures))
        for name, kind, engine, *figures in sorted(rows)
    }


def table_names(server: Server, database: str, made_before: Optional[int] = None) -> Set[str]:
    rows = server.query(
        f'SELECT table_name FROM information_schema.tables WHERE table_schema = {quote_text(database)}'
        " AND table_type <> 'VIEW'"
        + (f' AND create_time < FROM_UNIXTIME({made_before})' if made_before is not None else '')
    )
    return {name for (name,) in rows}


def aliases_in_use(server: Server, database: str, aliases: Aliases) -> Aliases:
    tables = table_names(server, database) if aliases else set()
    return {name: alias for name, alias in aliases.items() if alias in tables}


def read_layouts(server: Server, database: str) -> Layouts:
    layouts: Layouts = {}
    for table, *column in server.query(
        'SELECT table_name, column_name, column_type, is_nullable FROM information_schema.columns'
        f' WHERE table_schema = {quote_text(database)} ORDER BY ordinal_position'
    ):
        layouts.setdefault(table, []).append(column)
    return layouts


def tables_with_floats(server: Server, database: str, tables: Iterable[Table]) -> Set[str]:
    """Those of the tables whose values mysqldump would round."""
    rows = server.query(
        'SELECT table_name FROM information_schema.columns'
        f' WHERE table_schema = {quote_text(database)} AND {IS_ROUNDED}'
    )
    return {name for (name,) in rows} & {table.name for table in tables}


def refuse_unreadable(tables: Iterable[Table]) -> None:
    names = [table.name for table in tables if not table.engine]
    if names:
        raise JobError('unreadableTables', names=names)
