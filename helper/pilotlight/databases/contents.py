"""A database's tables with their rows and sizes, and the facts that decide whose dump it needs."""

from typing import Dict, List, Optional

from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.mysql.catalog import Table, read_collation, read_tables, tables_with_floats
from pilotlight.mysql.database import Database, open_database
from pilotlight.mysql.objects import count_kinds, list_objects
from pilotlight.mysql.session import MysqlError
from pilotlight.sql.dialect import quote_name, quote_text

# InnoDB only estimates, and says 0 for a table that was just loaded, so small tables are counted.
MOST_COUNTED = 10000


def run(job: Job, params: Json) -> Json:
    database = name, _, server = open_database(job, params['database'])
    collation = read_collation(server, name)
    tables = list(read_tables(server, name).values())
    charsets = server.query(
        'SELECT DISTINCT character_set_name FROM information_schema.columns'
        f' WHERE table_schema = {quote_text(name)} AND character_set_name IS NOT NULL'
    )
    counts = _count(database, [table for table in tables if table.engine and table.rows < MOST_COUNTED])
    return {
        'sizeBytes': sum(table.data_bytes + table.index_bytes for table in tables),
        'tables': [_describe(table, counts.get(table.name)) for table in tables],
        'counts': count_kinds(row[0] for row in list_objects(server, name)),
        'charset': collation.partition('_')[0],
        'columnCharsets': sorted(row[0] for row in charsets),
        'hasFloats': bool(tables_with_floats(server, name, tables)),
    }


def _count(database: Database, tables: List[Table]) -> Dict[str, int]:
    samples = (f'SELECT 1 FROM {quote_name(database.name, one.name)} LIMIT {MOST_COUNTED}' for one in tables)
    try:
        rows = database.server.query(*(f'SELECT COUNT(*) FROM ({sample}) t' for sample in samples))
    except MysqlError:
        # A table is locked or damaged, and the estimates will do.
        return {}
    return {table.name: int(row[0]) for table, row in zip(tables, rows)}


def _describe(table: Table, count: Optional[int]) -> Json:
    return {
        'name': table.name,
        'engine': table.engine,
        'rows': (table.rows if count is None else count) if table.engine else None,
        'isEstimate': count in (None, MOST_COUNTED),
        'sizeBytes': table.data_bytes + table.index_bytes,
    }
