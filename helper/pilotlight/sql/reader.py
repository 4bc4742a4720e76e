"""Splits SQL into statements as the mysql client does, byte for byte and in bounded memory."""

import re
from functools import lru_cache
from typing import Callable, Iterator, NamedTuple, Optional, Pattern, Tuple

from pilotlight.core.errors import JobError
from pilotlight.sql.dialect import QUOTES, Dialect

LONGEST_HEAD = 2 * 1024 * 1024
LONGEST_COMMENT = 2000
LOOKAHEAD = 200

SPACE = re.compile(rb'(?:\s|\xef\xbb\xbf)*')
REST_OF_LINE = re.compile(rb'[^\n]*')
REST_OF_COMMENT = re.compile(rb'[^*]*(?:\*(?=[^/])[^*]*)*')
LINE_COMMENT = re.compile(rb'#|--(?:\s|\Z)')
BLOCK_COMMENT = re.compile(rb'/\*(?!M?!)')
# Between statements there are also rules of dashes, the warnings that `2>&1` puts into a dump,
# and MariaDB's line for its own client.
LOOSE_COMMENT = re.compile(rb'#|--|(?:mysqldump|Warning): |/\*(?!M?!)|/\*M?!999999')
DELIMITER = re.compile(rb"""delimiter[ \t]+['"`]?([^\s'"`\\]{1,30})""", re.I)
FIRST_STATEMENT = re.compile(
    rb'/\*|[(;]|(?:alter|analyze|begin|call|change|check|commit|create|delete|do|drop|flush|grant|insert|load'
    rb'|lock|optimize|prepare|rename|repair|replace|revoke|select|set|show|start|stop|truncate|unlock|update'
    rb'|use|with)\b',
    re.I,
)
# These have no body, so a semicolon ends them under any delimiter.
PLAIN_STATEMENT = re.compile(
    rb'(?:call|delete|drop|insert|replace|set|update|use|(?:alter|create)\s+table)\b', re.I
)
# The client needs no delimiter after USE.
USE_LINE = re.compile(rb'use[ \t]+[^\s;]+[ \t\r]*\n', re.I)


class Statement(NamedTuple):
    line: int
    text: bytes
    # The pieces that follow `text` in a statement longer than LONGEST_HEAD.
    rest: Optional[Iterator[bytes]]


class Reader:
    def __init__(self, chunks: Iterator[bytes], on_comment: Callable[[bytes], None]) -> None:
        """`on_comment` gets the start of each comment between statements."""
        # May be changed between statements.
        self.dialect = Dialect()
        self._chunks = chunks
        self._on_comment = on_comment
        self._delimiter = b';'
        self._buffer = b''
        self._at = 0
        self._line = 1
        self._first_line = 1

    def __iter__(self) -> Iterator[Statement]:
        if self._find_statement() and not FIRST_STATEMENT.match(self._buffer, self._at):
            raise JobError('notSql', line=self._line)
        while self._find_statement():
            pieces = self._statement()
            text = _join(pieces, LONGEST_HEAD)
            if text:
                yield Statement(self._first_line, text, pieces if len(text) > LONGEST_HEAD else None)
            _skip(pieces)

    def _find_statement(self) -> bool:
        while True:
            _skip(self._run(SPACE))
            self._first_line = self._line
            delimiter = DELIMITER.match(self._buffer, self._at)
            if delimiter:
                self._delimiter = delimiter.group(1)
                _skip(self._run(REST_OF_LINE))
            elif LOOSE_COMMENT.match(self._buffer, self._at):
                pieces = self._comment()
                self._on_comment(_join(pieces, LONGEST_COMMENT)[:LONGEST_COMMENT])
                _skip(pieces)
            else:
                return self._at < len(self._buffer)

    def _statement(self) -> Iterator[bytes]:
        ends = self._ends()
        code = _code_pattern(self.dialect, ends)
        while True:
            yield from self._run(code)
            for end in ends:
                if self._buffer.startswith(end, self._at):
                    self._take(len(end))
                    return
            first = self._buffer[self._at:self._at + 1]
            if not first:
                return
            if first in QUOTES:
                yield from self._enclosed(1, re.compile(self.dialect.inside_pattern(first)), first)
            elif LINE_COMMENT.match(self._buffer, self._at) or BLOCK_COMMENT.match(self._buffer, self._at):
                yield from self._comment()
            else:
                yield self._take(1)

    def _ends(self) -> Tuple[bytes, ...]:
        if USE_LINE.match(self._buffer, self._at):
            return (self._delimiter, b'\n')
        is_plain = self._delimiter != b';' and PLAIN_STATEMENT.match(self._buffer, self._at)
        return (self._delimiter, b';') if is_plain else (self._delimiter,)

    def _comment(self) -> Iterator[bytes]:
        if self._buffer.startswith(b'/*', self._at):
            return self._enclosed(2, REST_OF_COMMENT, b'*/')
        return self._run(REST_OF_LINE)

    def _enclosed(self, opening_length: int, inside: Pattern[bytes], closing: bytes) -> Iterator[bytes]:
        yield self._take(opening_length)
        yield from self._run(inside)
        if not self._buffer.startswith(closing, self._at):
            raise JobError('fileCut', line=self._first_line)
        yield self._take(len(closing))

    def _run(self, pattern: Pattern[bytes]) -> Iterator[bytes]:
        """Takes all that matches, across chunks, and leaves LOOKAHEAD bytes to decide on what follows."""
        while True:
            match = pattern.match(self._buffer, self._at)
            if match and match.end() > self._at:
                yield self._take(match.end() - self._at)
            chunk = next(self._chunks, None) if len(self._buffer) - self._at < LOOKAHEAD else None
            if chunk is None:
                return
            self._buffer, self._at = self._buffer[self._at:] + chunk, 0

    def _take(self, length: int) -> bytes:
        piece = self._buffer[self._at:self._at + length]
        self._at += length
        self._line += piece.count(b'\n')
        return piece


@lru_cache(maxsize=32)
def _code_pattern(dialect: Dialect, ends: Tuple[bytes, ...]) -> Pattern[bytes]:
    """Passes over whole strings, so that a row of values costs no step in Python."""
    starts = b''.join(end[:1] for end in ends)
    operators = [
        pattern for sign, pattern in ((b'-', b'-(?=[^-])'), (b'/', b'/(?=[^*])')) if sign not in starts
    ]
    return re.compile(
        dialect.run_pattern(re.escape(b'\'"`#/-' + starts), dialect.quoted_patterns() + operators)
    )


def _join(pieces: Iterator[bytes], enough: int) -> bytes:
    taken, length = [], 0
    for piece in pieces:
        taken.append(piece)
        length += len(piece)
        if length > enough:
            break
    return b''.join(taken)


def _skip(pieces: Iterator[bytes]) -> None:
    for _ in pieces:
        pass
