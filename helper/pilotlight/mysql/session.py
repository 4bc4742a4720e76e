"""One connection to MySQL, through its own command-line client."""

import os
import re
import select
import subprocess
from contextlib import suppress
from typing import Callable, Iterable, Iterator, List, Optional, Sequence, TypeVar, Union

from pilotlight.core.errors import JobError
from pilotlight.core.job import Job
from pilotlight.mysql.login import Login, start_client

POLL_SECONDS = 0.1
LONGEST_REASON = 400
LONGEST_ERRORS = 8192
LOCK_TRIES = 5
ERROR = re.compile(r'.*^ERROR(?: (\d+))?(?: \(\w+\))?(?: at line (\d+))?: ?(.*)', re.M | re.S)
ESCAPES = {'n': '\n', 't': '\t', '0': '\0'}

LOCK_ERRORS = (1205, 1213)
CONNECTION_ERRORS = (1040, 1053, 1927, 2002, 2003, 2005, 2006, 2013, 2026)
LOGIN_ERRORS = (1045, 1130, 1698)

Sql = Union[str, bytes]
Rows = List[List[str]]
Result = TypeVar('Result')


class MysqlError(JobError):
    def __init__(self, printed: bytes) -> None:
        text = printed.decode(errors='replace').strip()
        match = ERROR.match(text)
        number, line, reason = match.groups('0') if match else ('0', '0', text)
        self.number, self.line, self.reason = int(number), int(line), reason[:LONGEST_REASON]
        self.is_disconnected = self.number in CONNECTION_ERRORS
        # MySQL read the statement and said no, so sending it again would not help.
        self.is_refusal = self.number not in (0, *CONNECTION_ERRORS, *LOGIN_ERRORS, *LOCK_ERRORS)
        code = 'mysqlDenied' if self.number in LOGIN_ERRORS else 'mysqlFailed'
        super().__init__('mysqlUnreachable' if self.is_disconnected else code, reason=self.reason)


class Session:
    """The client ends at its first error, and leaves the rest unsent. The next query connects anew."""

    def __init__(self, job: Job, login: Login, setup: Sequence[Sql]) -> None:
        # Called while waiting for the server. It may raise.
        self.on_wait: Callable[[], None] = lambda: None
        # The client's number for the line on which the next statement starts.
        self.line = 1
        self._job = job
        self._login = login
        self._setup = setup
        # No file can hold it, so the client splits statements exactly where we do.
        self._mark = os.urandom(6).hex().encode()
        self._process: Optional['subprocess.Popen[bytes]'] = None
        self._output = bytearray()
        self._keeps_output = False
        self._errors = b''

    def __enter__(self) -> 'Session':
        return self

    def __exit__(self, *_: object) -> None:
        self.close()

    def close(self) -> None:
        """Kills the client: at the end of its input it would run a half-sent statement."""
        process, self._process = self._process, None
        if process:
            with process:
                process.kill()

    def query(self, *statements: Sql) -> Rows:
        """Runs the statements as one batch, and returns all their rows."""
        if not self._process:
            self.wait()
        self._keeps_output = True
        try:
            for statement in statements:
                self.send(statement)
            lines = os.fsdecode(self.wait()).split('\n')[:-2]
        finally:
            self._keeps_output = False
        return [[_unescape(field) for field in line.split('\t')] for line in lines]

    def stream(self, statement: Sql) -> Iterator[bytes]:
        """Its rows as the client prints them, in pieces. They end without an error only if all have come."""
        self.wait()
        end = self._mark + b'\n'
        self._keeps_output = True
        try:
            self.send(statement)
            self._ask_for_mark()
            while self._output != end:
                if not self._output.endswith(end):
                    self._exchange(memoryview(b''))
                yield bytes(self._output[: -len(end)])
                del self._output[: -len(end)]
        finally:
            self._keeps_output, self._output = False, bytearray()

    def allows(self, *statements: Sql) -> bool:
        return bool(self.rows_if_allowed(*statements, 'SELECT 1'))

    def rows_if_allowed(self, *statements: Sql) -> Rows:
        try:
            return self.query(*statements)
        except MysqlError as error:
            if not error.is_refusal:
                raise
            return []

    def send(self, statement: Sql, rest: Iterable[bytes] = ()) -> None:
        """Does not wait for the server, so an error may be that of an earlier statement."""
        if not self._process:
            self._connect()
        last = os.fsencode(statement)
        for piece in rest:
            self._write(last)
            last = piece
        self._write(b'%s\n~%s~\n' % (last, self._mark))

    def wait(self) -> bytes:
        """Until all that was sent has run."""
        self._ask_for_mark()
        while not self._output.endswith(self._mark + b'\n'):
            self._exchange(memoryview(b''))
        output, self._output = bytes(self._output), bytearray()
        return output

    def _ask_for_mark(self) -> None:
        self.send(b"SELECT '%s' LIMIT 1" % self._mark)

    def _connect(self) -> None:
        self._process = start_client(
            self._job,
            self._login,
            'mysql',
            # This turns off the client's own commands, such as `system`. MySQL 5.5 lacks it.
            '--loose-binary-mode',
            '--batch',
            '--skip-column-names',
            '--unbuffered',
            '--quick',
            '--comments',
            '--skip-reconnect',
            '--local-infile=0',
            '--connect-timeout=5',
        )
        self.line, self._output, self._errors = 1, bytearray(), b''
        for fd in self._fds():
            os.set_blocking(fd, False)
        self._write(b'DELIMITER ~%s~\n' % self._mark)
        for statement in self._setup:
            self.send(statement)

    def _fds(self) -> List[int]:
        streams = [self._process.stdin, self._process.stdout, self._process.stderr] if self._process else []
        return [stream.fileno() for stream in streams if stream]

    def _write(self, data: bytes) -> None:
        self.line += data.count(b'\n')
        left = memoryview(data)
        while left:
            left = left[self._exchange(left):]

    def _exchange(self, data: memoryview) -> int:
        """Writes what fits and reads what has come, so that neither side blocks the other."""
        stdin, stdout, stderr = self._fds()
        poll = select.poll()
        for fd, event in (
            (stdin, select.POLLOUT if data else 0),
            (stdout, select.POLLIN),
            (stderr, select.POLLIN),
        ):
            poll.register(fd, event)
        ready = dict(poll.poll(POLL_SECONDS * 1000))
        self.on_wait()
        if stderr in ready:
            printed = os.read(stderr, LONGEST_ERRORS)
            self._errors = (self._errors + printed)[-LONGEST_ERRORS:]
            if not printed:
                self.close()
                self._job.check_cancelled()
                raise MysqlError(self._errors)
        if stdout in ready:
            self._output += os.read(stdout, 65536)
            if not self._keeps_output:
                del self._output[: -len(self._mark) - 1]
        with suppress(BlockingIOError, BrokenPipeError):
            return os.write(stdin, data) if stdin in ready else 0
        return 0


def charset_switch(charset: str) -> str:
    """Has the client read what follows in this charset. It also runs SET NAMES."""
    return f'\\C {charset}\nDO 0'


def patiently(job: Job, work: Callable[[], Result]) -> Result:
    """Tries again after a lock timeout, leaving the site's own queries time to run in between."""
    for _ in range(LOCK_TRIES):
        try:
            return work()
        except MysqlError as error:
            if error.number not in LOCK_ERRORS:
                raise
        except TimeoutError:
            pass
        job.sleep(1)
    raise JobError('tablesBusy')


def _unescape(field: str) -> str:
    return re.sub(r'\\(.)', lambda match: ESCAPES.get(match.group(1), match.group(1)), field)
