"""Finds where a statement names a database in front of a table, and points that at another."""

import re
from typing import Iterator, List

from pilotlight.sql.dialect import quote_name
from pilotlight.sql.tokens import Tokens

BEFORE_TABLE = (
    'FROM',
    'JOIN',
    'STRAIGHT_JOIN',
    'INTO',
    'UPDATE',
    'TABLE',
    'TABLES',
    'EXISTS',
    'REFERENCES',
    'CALL',
    'TO',
)
# In these, a column follows FROM.
FUNCTIONS_WITH_FROM = ('EXTRACT', 'TRIM', 'SUBSTRING', 'SUBSTR')


def as_qualifier(database: str) -> str:
    return database if re.fullmatch(r'[A-Za-z_]\w*', database, re.A) else quote_name(database)


def set_qualifier(tokens: Tokens, at: int, database: str) -> None:
    """Keeps the quoting, so that a routine's text comes back from the scratch database as it went in."""
    tokens.replace(at, quote_name(database) if tokens.word(at) in '`"' else as_qualifier(database))


def find_qualifiers(tokens: Tokens, database: str) -> Iterator[int]:
    if database.encode(tokens.dialect.codec(), 'replace') not in tokens.text:
        return
    places = {at for at in range(len(tokens.words)) if tokens.is_name(at) and tokens.value(at) == database}
    # `shop.id` is a column where shop is also a table, an alias, or a trigger's row.
    is_ambiguous = database.upper() in ('NEW', 'OLD') or any(tokens.word(at + 1) != '.' for at in places)
    functions: List[str] = []
    keyword = ''
    for at, word in enumerate(tokens.words):
        if at in places and tokens.word(at + 1) == '.' and tokens.word(at - 1) not in ('.', '@', '@@'):
            follows_keyword = keyword in BEFORE_TABLE and not (
                functions and functions[-1] in FUNCTIONS_WITH_FROM
            )
            if not is_ambiguous or follows_keyword or tokens.word(at + 3) in ('.', '('):
                yield at
        if word == '(':
            functions.append(tokens.word(at - 1))
        else:
            keyword = word
            if word == ')':
                del functions[-1:]
