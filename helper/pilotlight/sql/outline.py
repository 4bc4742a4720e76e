"""A whole statement without the plain values in its rows, so that even a long one is quick to read."""

import re
from functools import lru_cache
from typing import List, Pattern

from pilotlight.sql.dialect import Dialect
from pilotlight.sql.tokens import Tokens

# Longer than any name.
LONGEST_TOKEN = 400


@lru_cache(maxsize=8)
def _pattern(dialect: Dialect) -> Pattern[bytes]:
    quoted = dialect.quoted_patterns()
    value = rb'(?:_\w+\s*|[bx])?(?:%s)+|0x[\dA-Fa-f]+|-?\d+(?:\.\d+)?(?:e-?\d+)?|NULL' % quoted[0]
    return re.compile(
        rb'(?P<values>(?:(?:%s)\s*(?:,|\)\s*,\s*\()\s*){1,1000})' % value
        + rb'|(?P<closed>%s|(?:#|--(?=\s))[^\n]*\n|/\*(?!M?!).*?\*/)' % b'|'.join(quoted)
        + rb"""|(?P<open>['"`#]|--\s|/\*(?!M?!)).*|%s|.""" % dialect.word_pattern(),
        re.S,
    )


class Outline:
    def __init__(self, dialect: Dialect, start: bytes) -> None:
        self._dialect = dialect
        self._parts: List[bytes] = []
        # The last token, which may go on in the next piece.
        self._held = b''
        self.add(start)

    def add(self, piece: bytes) -> None:
        """Takes the reader's pieces, none of which ends inside an escape."""
        text, self._held = self._held + piece, b''
        for match in _pattern(self._dialect).finditer(text):
            kind, token = match.lastgroup, match.group()
            if kind == 'values':
                token = b' '
            elif len(token) > LONGEST_TOKEN:
                token = (match.group('open') or b'') + b' '
            if match.end() == len(text):
                self._held = token
            else:
                self._parts.append(token)

    def tokens(self) -> Tokens:
        return Tokens(b''.join([*self._parts, self._held]), self._dialect, stops_at_rows=False)
