"""Which tables, or which procedure, a statement creates, drops or uses."""

from typing import Iterator, Tuple

from pilotlight.sql.tokens import Tokens

MODIFIERS = (
    'OR',
    'REPLACE',
    'TEMPORARY',
    'ONLINE',
    'IGNORE',
    'LOW_PRIORITY',
    'HIGH_PRIORITY',
    'DELAYED',
    'QUICK',
    'UNIQUE',
    'FULLTEXT',
    'SPATIAL',
)
TABLE_KINDS = ('TABLE', 'TABLES', 'SEQUENCE')


def find_targets(tokens: Tokens) -> Iterator[Tuple[str, int]]:
    """Gives 'create', 'drop' or 'use', with the place where the table's name starts."""
    verb, at = tokens.word(0), tokens.skip(1, *MODIFIERS)
    if verb in ('INSERT', 'REPLACE', 'UPDATE', 'DELETE', 'TRUNCATE', 'CALL'):
        yield 'use', tokens.skip(at, 'INTO', 'FROM', 'TABLE')
    elif verb in ('CREATE', 'DROP') and tokens.word(at) == 'INDEX':
        yield 'use', tokens.find(at, 'ON') + 1
    elif tokens.word(at) in TABLE_KINDS:
        yield from _of_table_statement(tokens, tokens.skip(at + 1, 'IF', 'NOT', 'EXISTS'))


def find_sources(tokens: Tokens) -> Iterator[int]:
    """The places of the tables that it reads."""
    if 'SELECT' in tokens.words or tokens.word(0) in ('UPDATE', 'DELETE'):
        for at, word in enumerate(tokens.words):
            if word in ('FROM', 'JOIN') and tokens.is_name(at + 1) and tokens.word(at + 1) != 'DUAL':
                yield at + 1


def find_renames(tokens: Tokens) -> Iterator[Tuple[int, int]]:
    """The places of each renamed table's old name and new name."""
    places = [at for _, at in find_targets(tokens)] if 'RENAME' in tokens.words else []
    if tokens.word(0) == 'RENAME':
        yield from zip(places[::2], places[1::2])
    elif tokens.word(0) == 'ALTER' and places:
        for at, word in enumerate(tokens.words):
            if word == 'RENAME' and tokens.word(at + 1) not in ('COLUMN', 'INDEX', 'KEY'):
                yield places[0], tokens.skip(at + 1, 'TO', 'AS')


def _of_table_statement(tokens: Tokens, at: int) -> Iterator[Tuple[str, int]]:
    verb = tokens.word(0)
    if verb == 'CREATE':
        like = tokens.skip(tokens.last_part(at) + 1, '(')
        if tokens.word(like) == 'LIKE':
            yield 'use', like + 1
        yield 'create', at
    elif verb == 'DROP':
        yield from (('drop', item.start) for item in tokens.items(at))
    elif verb == 'RENAME':
        for item in tokens.items(at):
            yield from (('use', item.start), ('use', tokens.find(item.start, 'TO') + 1))
    elif verb == 'ALTER':
        yield 'use', at
