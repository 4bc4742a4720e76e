"""MySQL 5.5's client has no --binary-mode: it alters NUL and CR, and obeys commands such as `\\!`."""

import os
import re
from itertools import chain
from typing import Iterable, Optional

from pilotlight.core.errors import JobError
from pilotlight.core.job import Job
from pilotlight.mysql.login import Login, start_client
from pilotlight.mysql.session import Session
from pilotlight.sql.dialect import Dialect

SPECIAL_BYTES = re.compile(rb'[\\\0\r]')
# As commands, these escapes of SQL's neither run a program nor touch a file.
HARMLESS_ESCAPE = rb'\\[\\0\'"bnrtZ%_]'


def is_old_client(job: Job, login: Login) -> bool:
    return b'--binary-mode' not in start_client(job, login, 'mysql', '--help').communicate()[0]


def send_unread(session: Session, text: bytes, rest: Optional[Iterable[bytes]]) -> None:
    """In a form in which the client finds nothing to act on."""
    if rest or SPECIAL_BYTES.search(text):
        digits = (piece.hex().encode() for piece in chain([text], rest or ()))
        session.send("SET @pl_text = x'", chain(digits, [b"'"]))
        session.send('PREPARE pl_statement FROM @pl_text')
        session.send('EXECUTE pl_statement')
    else:
        # A command such as `system` counts only as the first word.
        session.send(b'/*!*/ ' + text)


def refuse_commands(name: str, definition: str, dialect: Dialect) -> None:
    """A definition cannot be prepared, so the client reads it."""
    if not re.fullmatch(dialect.run_pattern(rb'\\\0', [HARMLESS_ESCAPE]), os.fsencode(definition)):
        raise JobError('oldClient', name=name)
