"""Keeps a file to one database by reading it, where no account can be made to do that."""

from typing import Dict, Iterator, NamedTuple, Optional, Set

from pilotlight.core.errors import JobError
from pilotlight.sql.adapter import Adapted
from pilotlight.sql.definition import Definition, Key
from pilotlight.sql.outline import Outline
from pilotlight.sql.qualifiers import find_qualifiers
from pilotlight.sql.tokens import Tokens

UNREADABLE = ('EXECUTE IMMEDIATE', 'INTO OUTFILE', 'INTO DUMPFILE', 'LOAD_FILE (', 'LOAD DATA', 'LOAD XML')
BEFORE_DATABASE = ('USE', 'DATABASE', 'SCHEMA')
# After these, a name with brackets is not a call.
BEFORE_COLUMNS = ('INTO', 'TABLE', 'EXISTS', 'KEY', 'INDEX', 'REFERENCES')
# Without a SELECT, these read no view and fire no trigger.
ABOUT_STRUCTURE = ('CREATE', 'ALTER', 'DROP', 'LOCK', 'RENAME', 'TRUNCATE')


class Code(NamedTuple):
    # Another database that it names.
    other: Optional[str] = None
    # It runs text that is put together later or that this login cannot see, or uses a file.
    is_unknown: bool = False
    # The routines that it may call, and the views and tables that it may use. Names are in lower case.
    uses: Set[Key] = set()


class ReachCheck:
    def __init__(self, other_databases: Set[str]) -> None:
        self._others = {name.lower() for name in other_databases}
        # By what runs it, and then by its own name: a table runs each of its triggers.
        self._stored: Dict[Key, Dict[str, Code]] = {}

    def learn(self, kind: str, name: str, tokens: Optional[Tokens], table: str = '') -> None:
        """Of stored code that a statement may run. One that is hidden from this login has no tokens."""
        code = self._read(tokens, is_stored=True) if tokens else Code(is_unknown=True)
        key = (kind if kind in ('PROCEDURE', 'FUNCTION') else 'NAME', (table or name).lower())
        if kind != 'EVENT':
            self._stored.setdefault(key, {})[f'{kind} {name.lower()}'] = code

    def checked(self, adapted: Adapted) -> Adapted:
        """A long statement is checked as its last piece is read, which is before it can run."""
        statement = adapted.statement
        outline = Outline(adapted.dialect, statement.text)

        def watched(pieces: Iterator[bytes]) -> Iterator[bytes]:
            for piece in pieces:
                outline.add(piece)
                yield piece
            self._check(outline.tokens(), statement.line)

        if statement.rest and not adapted.definition:
            return adapted._replace(statement=statement._replace(rest=watched(statement.rest)))
        if not adapted.removal:
            self._check(outline.tokens(), statement.line, adapted.definition)
        return adapted

    def _check(self, tokens: Tokens, line: int, definition: Optional[Definition] = None) -> None:
        code = self._read(tokens, is_stored=bool(definition))
        # Other stored code runs only when a statement calls on it.
        reached = [code] if definition and definition.kind != 'EVENT' else list(self._reached(code, set()))
        other = next((one.other for one in reached if one.other), None)
        if other:
            raise JobError('reachesElsewhere', line=line, name=other)
        if definition:
            self.learn(definition.kind, definition.name, tokens, definition.table)
        elif any(one.is_unknown for one in reached):
            raise JobError('mayReachElsewhere', line=line)

    def _reached(self, code: Code, seen: Set[Key]) -> Iterator[Code]:
        yield code
        unseen = sorted(code.uses & self._stored.keys() - seen)
        seen.update(unseen)
        for key in unseen:
            for stored in self._stored[key].values():
                yield from self._reached(stored, seen)

    def _read(self, tokens: Tokens, is_stored: bool) -> Code:
        is_run = is_stored or tokens.word(0) not in ABOUT_STRUCTURE or bool({'SELECT', ';'} & {*tokens.words})
        return Code(self._other_database(tokens), _is_unknown(tokens), {*_uses(tokens)} if is_run else set())

    def _other_database(self, tokens: Tokens) -> Optional[str]:
        qualifiers = (name for name in tokens.names_before('.') if name.lower() in self._others)
        names = {name for name in qualifiers if list(find_qualifiers(tokens, name))} | {
            tokens.value(tokens.skip(at + 1, 'IF', 'EXISTS'))
            for at, word in enumerate(tokens.words)
            if word in BEFORE_DATABASE
        }
        return min((name for name in names if name.lower() in self._others), default=None)


def _is_unknown(tokens: Tokens) -> bool:
    return any(
        (word, tokens.word(at + 2)) == ('PREPARE', 'FROM') or f'{word} {tokens.word(at + 1)}' in UNREADABLE
        for at, word in enumerate(tokens.words)
    )


def _uses(tokens: Tokens) -> Iterator[Key]:
    for at in filter(tokens.is_name, range(len(tokens.words))):
        name, before = tokens.value(at).lower(), tokens.word(at - (3 if tokens.word(at - 1) == '.' else 1))
        yield 'PROCEDURE' if before == 'CALL' else 'NAME', name
        if tokens.word(at + 1) == '(' and before not in BEFORE_COLUMNS:
            yield 'FUNCTION', name
