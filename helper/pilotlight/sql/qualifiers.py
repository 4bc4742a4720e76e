"""Finds where a statement names a database in front of a table, and points that at another."""

import re
from typing import Iterator, List, Tuple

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
# These start a list of tables or of columns, in which a comma stands for the word.
LISTS = ('FROM', 'UPDATE', 'TABLES', 'SELECT', 'SET', 'BY', 'VALUES', ';')
# In these, a column follows FROM.
FUNCTIONS_WITH_FROM = ('EXTRACT', 'TRIM', 'SUBSTRING', 'SUBSTR')


def bare_or_quoted(name: str) -> str:
    return name if re.fullmatch(r'[A-Za-z_]\w*', name, re.A) else quote_name(name)


def set_name(tokens: Tokens, at: int, name: str) -> None:
    """Keeps the quoting, so that putting the first name back gives the first text."""
    tokens.replace(at, quote_name(name) if tokens.word(at) in '`"' else bare_or_quoted(name))


def find_qualifiers(tokens: Tokens, database: str) -> Iterator[int]:
    if database.encode(tokens.dialect.codec(), 'replace') not in tokens.text:
        return
    places = {at for at in range(len(tokens.words)) if tokens.is_name(at) and tokens.value(at) == database}
    # `shop.id` is a column where shop is also a table, an alias, or a trigger's row.
    is_ambiguous = database.upper() in ('NEW', 'OLD') or any(tokens.word(at + 1) != '.' for at in places)
    for at, is_table in enumerate(_table_positions(tokens)):
        if at in places and tokens.word(at + 1) == '.' and tokens.word(at - 1) not in ('.', '@', '@@'):
            if not is_ambiguous or is_table or tokens.word(at + 3) in ('.', '('):
                yield at


def _table_positions(tokens: Tokens) -> Iterator[bool]:
    """For each token, whether a table's name starts there if any name does."""
    # For each open bracket: the word in front of it, and the list that it interrupts.
    brackets: List[Tuple[str, str]] = []
    keyword = current_list = ''
    for at, word in enumerate(tokens.words):
        yield keyword in BEFORE_TABLE and not (brackets and brackets[-1][0] in FUNCTIONS_WITH_FROM)
        if word == '(':
            brackets.append((tokens.word(at - 1), current_list))
            current_list = keyword
        else:
            # ON DUPLICATE KEY UPDATE sets columns.
            keyword = current_list if word == ',' else 'SET' if (keyword, word) == ('KEY', 'UPDATE') else word
            if word == ')' and brackets:
                current_list = brackets.pop()[1]
            elif keyword in LISTS:
                current_list = keyword
