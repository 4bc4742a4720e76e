"""Spares a swap the small tables that already equal the file's: each rename costs several syncs."""

import re
from contextlib import contextmanager
from typing import Dict, Iterator, List, Set

from pilotlight.core.job import Job
from pilotlight.mysql import catalog
from pilotlight.mysql.foreign_keys import read_foreign_keys
from pilotlight.mysql.server import Server
from pilotlight.mysql.session import Session
from pilotlight.mysql.swap_plan import Plan
from pilotlight.mysql.worker import ImpatientWorker
from pilotlight.sql.dialect import quote_name

# This many are renamed quickly enough.
FEW_TABLES = 10
# A larger table is renamed sooner than it is read.
MOST_ROWS = 500
MOST_BYTES = 256 * 1024
# These hold their own rows.
ENGINES = ('InnoDB', 'MyISAM', 'Aria')
# As text, a FLOAT has only six digits, and an invalid ENUM looks like an empty member.
READ_AS_NUMBERS = ('float', 'enum', 'set')


@contextmanager
def holding_unchanged(job: Job, server: Server, plan: Plan, token: str) -> Iterator[List[str]]:
    """Gives their names, and keeps writers off them meanwhile."""
    names = _lookalikes(server, plan)
    if not names:
        yield []
        return
    layouts = catalog.read_layouts(server, plan.scratch)
    with ImpatientWorker(job, server, plan.live, token + '_reader') as reader:
        # In local time, two instants can look alike.
        reader.query("SET time_zone = '+00:00'")
        loaded = _digests(reader, plan.scratch, {name: layouts[name] for name in names})

        def equal(tables: List[str]) -> List[str]:
            found = _digests(reader, plan.live, {name: layouts[name] for name in tables})
            return [name for name in found if found[name] == loaded[name]]

        # First without a lock, so that the tables which the site is writing to get none.
        names = equal([*loaded])
        while names and reader.allows('LOCK TABLES ' + ', '.join(f'{quote_name(one)} READ' for one in names)):
            locked, names = names, equal(names)
            if names == locked:
                yield names
                return
    yield []


def _lookalikes(server: Server, plan: Plan) -> List[str]:
    """The small, sound tables with one definition on both sides, which no key or trigger ties to others."""
    both = {*plan.outgoing} & {*plan.incoming}
    if len(both) <= FEW_TABLES:
        return []
    tables = catalog.read_tables(server, plan.live).values()
    small = {one.name for one in tables if one.engine in ENGINES and one.data_bytes <= MOST_BYTES}
    names = sorted(both & small - _tied(server, plan, both))
    old, new = (_definitions(server, database, names) for database in (plan.live, plan.scratch))
    names = [name for name, a, b in zip(names, old, new) if a == b and 'SYSTEM VERSIONING' not in a]
    checks = server.query(*(f'CHECK TABLE {quote_name(plan.live, name)}' for name in names))
    faulty = {table for table, _, _, verdict in checks if verdict != 'OK'}
    return [name for name in names if f'{plan.live}.{name}' not in faulty]


def _definitions(server: Server, database: str, names: List[str]) -> List[str]:
    """Once a table has been through a dump, MySQL 8 spells out the charset that a collation implies."""
    rows = server.query(*(f'SHOW CREATE TABLE {quote_name(database, name)}' for name in names))
    return [re.sub(r' CHARACTER SET \w+(?= COLLATE )', '', definition) for _, definition in rows]


def _tied(server: Server, plan: Plan, names: Set[str]) -> Set[str]:
    keys = [*read_foreign_keys(server, plan.live), *read_foreign_keys(server, plan.scratch), *plan.keys]
    code = ' '.join(one.sql.lower() for one in [*plan.old_objects, *plan.new_objects] if one.kind != 'VIEW')
    mentioned = {name for name in names if quote_name(name)[1:-1].lower() in code}
    return mentioned | {table for key in keys for table in (key.table, key.parent)}


def _digests(session: Session, database: str, layouts: catalog.Layouts) -> Dict[str, str]:
    """Leaves out a table that turns out to be large. One statement, since a lock may be waiting for it."""
    queries = []
    for place, (table, layout) in enumerate(layouts.items()):
        columns = [_exact_value(name, column_type) for name, column_type, _ in layout]
        length = ' + '.join(f'IFNULL(LENGTH({column}), 0)' for column in columns)
        row = ', '.join(f"IFNULL(SHA2({column}, 256), '-')" for column in columns)
        queries.append(
            f'SELECT {place}, COUNT(*) <= LEAST(COUNT(digest), {MOST_ROWS})'
            f' AND IFNULL(SUM(length), 0) <= {MOST_BYTES}, SUM(CAST(CONV(digest, 16, 10) AS UNSIGNED))'
            f' FROM (SELECT {length} AS length, LEFT(SHA2(CONCAT({row}), 256), 16) AS digest'
            f' FROM {quote_name(database, table)} LIMIT {MOST_ROWS + 1}) sample'
        )
    rows = session.rows_if_allowed(' UNION ALL '.join(queries)) if queries else []
    names = [*layouts]
    return {names[int(place)]: digest for place, is_small, digest in rows if is_small == '1'}


def _exact_value(column: str, column_type: str) -> str:
    return quote_name(column) + (' + 0e0' if column_type.startswith(READ_AS_NUMBERS) else '')
