"""Keeps a file to one database by reading it, where no account can be made to do that."""

from typing import Optional, Set

from pilotlight.core.errors import JobError
from pilotlight.sql.adapter import Adapted
from pilotlight.sql.qualifiers import find_qualifiers
from pilotlight.sql.tokens import Tokens


class ReachCheck:
    def __init__(self, other_databases: Set[str]) -> None:
        self._others = {name.lower() for name in other_databases}
        self._has_dynamic_routine = False

    def check(self, adapted: Adapted) -> None:
        tokens, line = Tokens(adapted.statement.text, adapted.dialect), adapted.statement.line
        other = self._other_database(tokens)
        if other:
            raise JobError('reachesElsewhere', line=line, name=other)
        is_unknown = _is_dynamic(tokens) or (self._has_dynamic_routine and 'CALL' in tokens.words)
        if is_unknown and not adapted.definition:
            raise JobError('mayReachElsewhere', line=line)
        self._has_dynamic_routine |= is_unknown

    def _other_database(self, tokens: Tokens) -> Optional[str]:
        names = {tokens.value(at - 1) for at, word in enumerate(tokens.words) if word == '.'}
        others = sorted(name for name in names if name.lower() in self._others)
        return next((name for name in others if list(find_qualifiers(tokens, name))), None)


def _is_dynamic(tokens: Tokens) -> bool:
    """It runs text that is put together later, or writes a file."""
    return any(
        (word, tokens.word(at + 2)) == ('PREPARE', 'FROM')
        or f'{word} {tokens.word(at + 1)}' in ('EXECUTE IMMEDIATE', 'INTO OUTFILE', 'INTO DUMPFILE')
        for at, word in enumerate(tokens.words)
    )
