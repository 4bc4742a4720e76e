"""A statement as words, names, strings and signs, which can be edited without touching the rest."""

import re
from functools import lru_cache
from typing import Callable, Dict, Iterator, List, NamedTuple, Pattern, Set

from pilotlight.sql.dialect import QUOTES, Dialect

# Whether the server runs a comment such as /*!50003 … */, given (is it /*M!, its version).
RunsComment = Callable[[bool, int], bool]


class Token(NamedTuple):
    # A bare word in capitals, a sign, or the opening quote of a name or string.
    word: str
    start: int
    end: int


@lru_cache(maxsize=8)
def _pattern(dialect: Dialect) -> Pattern[bytes]:
    quoted = b'|'.join(b'(?:%s)+' % pattern for pattern in dialect.quoted_patterns())
    return re.compile(
        rb'(?P<opens>/\*(?P<mariadb>M?)!(?P<version>\d{5,6})?)|(?P<comment>(?:#|--(?=\s|\Z))[^\n]*|/\*.*?\*/)'
        rb'|(?P<quoted>%s)|%s|\*/(?!\*)|@@|:=|\S' % (quoted, dialect.word_pattern()),
        re.S,
    )


def scan(text: bytes, dialect: Dialect, runs: RunsComment, start: int = 0) -> Iterator[Token]:
    """Leaves out comments, but not the inside of a versioned one that the server would run."""
    is_skipping = False
    for match in _pattern(dialect).finditer(text, start):
        if match.lastgroup == 'opens':
            is_skipping = not runs(bool(match.group('mariadb')), int(match.group('version') or 0))
        elif match.group() == b'*/':
            is_skipping = False
        elif match.group() in QUOTES:
            # The start of a long statement can end inside a value.
            return
        elif not is_skipping and match.lastgroup != 'comment':
            word = match.group()[: 1 if match.lastgroup == 'quoted' else 64]
            yield Token(word.upper().decode('latin1'), match.start(), match.end())


class Tokens:
    def __init__(
        self, text: bytes, dialect: Dialect, runs: RunsComment = lambda *_: True, stops_at_rows: bool = True
    ) -> None:
        """The rows after the VALUES of an INSERT are most of a dump, and must stay as they are."""
        self.text = text
        self.dialect = dialect
        self.has_rows = False
        self._tokens: List[Token] = []
        self._edits: Dict[int, bytes] = {}
        for token in scan(text, dialect, runs):
            self._tokens.append(token)
            if stops_at_rows and token.word == 'VALUES' and self._tokens[0].word in ('INSERT', 'REPLACE'):
                # After UPDATE it is the function of that name.
                self.has_rows = all(earlier.word != 'UPDATE' for earlier in self._tokens)
                break
        self.words = [token.word for token in self._tokens]

    @property
    def end(self) -> int:
        return self._tokens[-1].end

    def word(self, at: int) -> str:
        return self.words[at] if 0 <= at < len(self.words) else ''

    def is_name(self, at: int) -> bool:
        return bool(re.match(r'[`"\w$\x80-\xff]', self.word(at)))

    def value(self, at: int) -> str:
        """A name or a short string, without its quotes."""
        raw = self._raw(at) if self.word(at) else b''
        quote = raw[:1]
        return self.dialect.decode(raw[1:-1].replace(quote * 2, quote) if quote in QUOTES else raw)

    def names_before(self, sign: str) -> Set[str]:
        return {self.value(at - 1) for at, word in enumerate(self.words) if word == sign}

    def skip(self, at: int, *words: str) -> int:
        while self.word(at) in words:
            at += 1
        return at

    def find(self, at: int, *words: str) -> int:
        """The next of these words outside brackets that open from here on, or else the end."""
        depth = 0
        while at < len(self.words) and (depth or self.words[at] not in words):
            depth += {'(': 1, ')': -1}.get(self.words[at], 0)
            at += 1
        return at

    def items(self, at: int) -> Iterator[range]:
        """The parts of a list with commas, up to its closing bracket."""
        while True:
            end = self.find(at, ',', ')')
            yield range(at, end)
            if self.word(end) != ',':
                return
            at = end + 1

    def last_part(self, at: int) -> int:
        """The place of the name itself in `database.name` or `name`."""
        return at + 2 if self.word(at + 1) == '.' else at

    def replace(self, at: int, text: str) -> None:
        self._edits[at] = text.encode(self.dialect.codec(), 'replace')

    def remove(self, places: range) -> None:
        self._edits.update((at, b'') for at in places)

    def prepend(self, at: int, text: str) -> None:
        self.replace(at, text + ' ')
        self._edits[at] += self._raw(at)

    def render(self) -> bytes:
        parts, done = [], 0
        for at, text in sorted(self._edits.items()):
            parts += [self.text[done:self._tokens[at].start], text]
            done = self._tokens[at].end
        return b''.join([*parts, self.text[done:]])

    def _raw(self, at: int) -> bytes:
        return self.text[self._tokens[at].start:self._tokens[at].end]
