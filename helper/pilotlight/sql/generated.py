"""MariaDB and some tools dump the values of generated columns, which MySQL refuses."""

from typing import Dict, List, Set

from pilotlight.sql.dialect import Dialect
from pilotlight.sql.tokens import Tokens, scan

NOT_COLUMNS = ('PRIMARY', 'KEY', 'INDEX', 'UNIQUE', 'FULLTEXT', 'SPATIAL', 'CONSTRAINT', 'FOREIGN', 'CHECK')

# A table's columns in order, and whether each is generated.
Columns = Dict[str, bool]


def read_columns(create: Tokens, name_at: int) -> Columns:
    return (
        {
            create.value(item.start).lower(): create.find(item.start, 'AS', ',', ')') < item.stop
            for item in create.items(name_at + 2)
            if create.word(item.start) not in NOT_COLUMNS
        }
        if create.word(name_at + 1) == '(' and 'SELECT' not in create.words
        else {}
    )


def generated_places(insert: Tokens, name_at: int, columns: Columns) -> Set[int]:
    names = list(columns)
    if insert.word(name_at + 1) == '(':
        names = [insert.value(item.start).lower() for item in insert.items(name_at + 2)]
    return {place for place, name in enumerate(names) if columns.get(name)}


def with_defaults(rows: bytes, dialect: Dialect, places: Set[int]) -> bytes:
    """Puts DEFAULT at those places of each row."""
    parts: List[bytes] = []
    depth = place = done = value_start = 0
    for word, start, end in scan(rows, dialect, lambda *_: True):
        if depth == 0 and word not in ('(', ','):
            break
        if depth == 1 and word in (',', ')'):
            if place in places:
                parts += [rows[done:value_start], b'DEFAULT']
                done = start
            place, value_start = place + 1, end
        elif depth == 0:
            place, value_start = 0, end
        depth += {'(': 1, ')': -1}.get(word, 0)
    return b''.join([*parts, rows[done:]])
