"""The statements that make, alter or drop a view, trigger, routine or event."""

from typing import List, NamedTuple, Optional, Set, Tuple

from pilotlight.sql.dialect import quote_account, quote_name
from pilotlight.sql.tokens import Tokens

KINDS = ('VIEW', 'TRIGGER', 'PROCEDURE', 'FUNCTION', 'EVENT', 'PACKAGE')
TYPE_WORDS = (
    'UNSIGNED',
    'SIGNED',
    'ZEROFILL',
    'BINARY',
    'ASCII',
    'UNICODE',
    'PRECISION',
    'VARYING',
    'CHAR',
    'VARCHAR',
)
# What can stand between a function's type and its body, by first word and length in words.
CHARACTERISTICS = {
    'CHARSET': 2,
    'CHARACTER': 3,
    'COLLATE': 2,
    'COMMENT': 2,
    'LANGUAGE': 2,
    'NOT': 2,
    'SQL': 3,
    'DETERMINISTIC': 1,
    'NO': 2,
    'READS': 3,
    'CONTAINS': 2,
    'MODIFIES': 3,
}

Key = Tuple[str, str]


def key_of(kind: str, name: str) -> Key:
    """Letter case counts only in the names of views and triggers."""
    return kind, name if kind in ('VIEW', 'TRIGGER') else name.lower()


class Removal(NamedTuple):
    """A DROP of such objects."""

    kind: str
    names: List[str]
    if_exists: bool

    def sql(self, database: str) -> str:
        """Written anew, so nothing comes along. A bare name could mean a function of the whole server's."""
        names = ', '.join(quote_name(database, name) for name in self.names)
        return f'DROP {self.kind} IF EXISTS {names}' if self.if_exists else f'DROP {self.kind} {names}'


class Definition:
    def __init__(self, tokens: Tokens, definer: range, kind_at: int) -> None:
        self.tokens = tokens
        self.is_new = tokens.word(0) == 'CREATE'
        is_package_body = tokens.words[kind_at:kind_at + 2] == ['PACKAGE', 'BODY']
        self.kind = 'PACKAGE BODY' if is_package_body else tokens.word(kind_at)
        self._definer = definer
        self._name_at = tokens.skip(kind_at + 1 + is_package_body, 'IF', 'NOT', 'EXISTS')
        self.body_at = tokens.last_part(self._name_at) + 1
        self.name = tokens.value(self.body_at - 1)
        self.table_at = tokens.find(self.body_at, 'ON') + 1 if self.kind == 'TRIGGER' else None
        self.table = tokens.value(tokens.last_part(self.table_at)) if self.table_at else ''

    def placed_names(self) -> List[int]:
        """The names whose database decides where the object lands."""
        places = [self._name_at, self.table_at]
        if self.kind == 'EVENT':
            rename = self.tokens.find(self.body_at, 'RENAME', 'DO')
            places.append(rename + 2 if self.tokens.word(rename) == 'RENAME' else None)
        return [at for at in places if at]

    def rename(self, *names: str) -> None:
        """Takes its own name, and then its table's."""
        for at, name in zip(self.placed_names(), names):
            self.tokens.replace(self.tokens.last_part(at), quote_name(name))

    def occasion(self) -> List[str]:
        """When a trigger fires, such as BEFORE INSERT."""
        return self.tokens.words[self.body_at:self.body_at + 2]

    def mentions(self) -> Set[str]:
        """Every word of the body that could name a table or another object, in lower case."""
        places = range(self.body_at, len(self.tokens.words))
        return {self.tokens.value(at).lower() for at in places if self.tokens.is_name(at)}

    def sources(self) -> Set[str]:
        """What a view reads. The server writes every join out, so no table follows a comma."""
        tokens = self.tokens
        starts = (at + 1 for at, word in enumerate(tokens.words) if word in ('FROM', 'JOIN', 'STRAIGHT_JOIN'))
        return {tokens.value(tokens.last_part(tokens.skip(at, '('))) for at in starts}

    def definer(self) -> Optional[str]:
        account = self._definer[2:]
        if not account or self.tokens.word(account[0]) in ('CURRENT_USER', 'CURRENT_ROLE'):
            return None
        return quote_account(self.tokens.value(account[0]), ''.join(map(self.tokens.value, account[2:])))

    def set_definer(self, account: str) -> None:
        self.tokens.remove(self._definer)
        edit = self.tokens.replace if self._definer else self.tokens.prepend
        edit(self._definer.start, f'DEFINER={account}')

    def is_invoker_function(self) -> bool:
        return self.kind == 'FUNCTION' and 'SQL SECURITY INVOKER' in ' '.join(self.tokens.words)

    def event_status(self) -> Optional[str]:
        word = self.tokens.word(self._status_at())
        return word if word in ('ENABLE', 'DISABLE') else 'ENABLE' if self.is_new else None

    def set_event_status(self, status: str) -> None:
        at = self._status_at()
        if self.tokens.word(at) in ('ENABLE', 'DISABLE'):
            self.tokens.replace(at, status)
        elif self.tokens.word(at):
            self.tokens.prepend(at, status)

    def declare_data_access(self) -> bool:
        """Under a binary log a function must say that it only reads. True if it had to be told to."""
        tokens = self.tokens
        at = tokens.skip(tokens.find(self.body_at, 'RETURNS') + 2, *TYPE_WORDS)
        if tokens.word(at) == '(':
            at = tokens.skip(tokens.find(at + 1, ')') + 1, *TYPE_WORDS)
        stated = {}
        while tokens.word(at) in CHARACTERISTICS:
            stated[tokens.word(at)] = range(at, at + CHARACTERISTICS[tokens.word(at)])
            at = stated[tokens.word(at)].stop
        if stated.keys() & {'DETERMINISTIC', 'NO', 'READS'} or not tokens.word(at):
            return False
        for word in stated.keys() & {'CONTAINS', 'MODIFIES'}:
            tokens.remove(stated[word])
        tokens.prepend(at, 'READS SQL DATA')
        return True

    def _status_at(self) -> int:
        return self.tokens.find(self.body_at, 'ENABLE', 'DISABLE', 'COMMENT', 'DO')


def parse_definition(tokens: Tokens) -> Optional[Definition]:
    if tokens.word(0) not in ('CREATE', 'ALTER'):
        return None
    start = tokens.skip(1, 'OR', 'REPLACE')
    start += 3 if tokens.word(start) == 'ALGORITHM' else 0
    at = start
    if tokens.word(at) == 'DEFINER':
        at += 5 if tokens.word(at + 3) == '@' else 3
        at = tokens.find(at, 'SQL', 'AGGREGATE', *KINDS)
    definer = range(start, at)
    at = tokens.skip(at, 'SQL', 'SECURITY', 'DEFINER', 'INVOKER', 'AGGREGATE')
    # ALTER of a routine leaves its definer and body alone.
    kinds = KINDS if tokens.word(0) == 'CREATE' else ('VIEW', 'EVENT')
    return Definition(tokens, definer, at) if tokens.word(at) in kinds else None
