"""Runs an adapted file in one database, as an account that has no rights to any other."""

import os
from collections import deque
from typing import Deque, Dict, Iterator, List, Set, Tuple

from pilotlight.core.errors import JobError
from pilotlight.core.job import Job
from pilotlight.mysql import catalog, objects, old_client
from pilotlight.mysql.accounts import LoadAccount
from pilotlight.mysql.objects import StoredObject, use
from pilotlight.mysql.server import NO_TIME_LIMITS, PLAIN_CONTEXT
from pilotlight.mysql.session import MysqlError, Session, charset_switch
from pilotlight.mysql.space import SpaceWatch
from pilotlight.mysql.sql_file import SqlFile
from pilotlight.mysql.worker import worker_setup
from pilotlight.sql.adapter import Adapted
from pilotlight.sql.definition import Definition, Key, Removal, key_of
from pilotlight.sql.dialect import Dialect, quote_name
from pilotlight.sql.qualifiers import bare_or_quoted
from pilotlight.sql.reader import Statement

# Files that set no mode still hold zero dates and backslash escapes.
UNWANTED_MODES = {'NO_ZERO_DATE', 'NO_ZERO_IN_DATE', 'TRADITIONAL', 'NO_BACKSLASH_ESCAPES', ''}
# More than fit in the pipe to the client, so the one that fails is among them.
REMEMBERED_STATEMENTS = 8192
EXCERPT_BYTES = 200
# A view's table, column, function or database is not there.
MISSING_SOURCE_ERRORS = (1049, 1054, 1146, 1168, 1305, 1356, 1630)
NOT_PREPARABLE = 1295
READ_CONTEXT = 'SELECT @@character_set_client, @@collation_connection, @@sql_mode, @@time_zone LIMIT 1'


class Loader:
    def __init__(self, job: Job, file: SqlFile, into: str, token: str, is_patch: bool = False) -> None:
        # Views whose sources have not appeared yet.
        self.waiting_views: Dict[str, StoredObject] = {}
        self._job = job
        self._file = file
        self._live, _, self._server = file.database
        self._into = into
        self._token = token
        self._is_patch = is_patch
        self._collation = catalog.read_collation(self._server, into)
        self._account = self._server.account
        self._recent: Deque[Tuple[int, int, bytes]] = deque(maxlen=REMEMBERED_STATEMENTS)
        self._final_definers: Dict[Key, str] = {}
        self._enabled_events: Set[Key] = set()
        self._earlier_invokers = objects.invoker_functions(self._server, into)

    def run(self, watch: SpaceWatch, step: str = 'loading') -> None:
        with self._connect() as session:
            session.wait()
            session.on_wait = watch.check
            try:
                self._feed(session, step)
                session.send('COMMIT')
                session.wait()
            except MysqlError as error:
                failed = next((sent for sent in reversed(self._recent) if sent[0] <= error.line), None)
                raise self._failure(error, *failed[1:]) if failed else error
        self._override_invokers()
        self.create_waiting_views()

    def create_waiting_views(self) -> None:
        while [name for name, view in list(self.waiting_views.items()) if self._create_view(view)]:
            pass

    def read_scratch_objects(self) -> List[StoredObject]:
        """As they are to be in the live database."""
        return [self._for_live(one) for one in objects.read_objects(self._server, self._into)]

    def _connect(self) -> Session:
        account = LoadAccount(self._server, self._token)
        login = account.create(self._into, refers_elsewhere=not self._file.is_import)
        self._account = account.name if login else self._server.account
        self._file.is_confined &= bool(login)
        # Strict, so that text in the wrong encoding is an error and not question marks.
        modes = {'STRICT_TRANS_TABLES', *self._server.variables['sql_mode'].split(',')} - UNWANTED_MODES
        settings = f"SET sql_mode = '{','.join(sorted(modes))}', autocommit = 1, lock_wait_timeout = 10"
        setup = [
            worker_setup(self._token),
            use(self._into),
            f'{settings}, {NO_TIME_LIMITS}',
            'SET NAMES utf8mb4',
        ]
        return Session(self._job, login or self._server.login, setup)

    def _feed(self, session: Session, step: str) -> None:
        if not self._is_patch:
            # Not every tool writes tables in the order of their keys.
            session.send('SET foreign_key_checks = 0')
        client_charset = 'utf8mb4'
        for adapted in self._file.statements(self._into, step, self._is_patch):
            client_charset = _follow_charset(session, client_charset, adapted.dialect)
            if adapted.definition or adapted.removal:
                self._run_for_file(adapted, self._pause(session))
            else:
                self._run(session, adapted)

    def _run(self, session: Session, adapted: Adapted) -> None:
        statement = adapted.statement
        self._recent.append((session.line, statement.line, statement.text[:EXCERPT_BYTES]))
        if self._server.has_old_client():
            old_client.send_unread(session, statement.text, statement.rest and self._limited(statement))
        else:
            session.send(statement.text, self._limited(statement))

    def _limited(self, statement: Statement) -> Iterator[bytes]:
        """The server would only hang up."""
        size, limit = len(statement.text), int(self._server.variables['max_allowed_packet'])
        for piece in statement.rest or ():
            size += len(piece)
            if size < limit:
                yield piece
        if size >= limit:
            raise JobError('statementTooLarge', line=statement.line, sizeBytes=size, limitBytes=limit)

    def _pause(self, session: Session) -> List[str]:
        """Frees the tables for another connection. Returns the settings that an object made now would get."""
        session.send('COMMIT')
        session.send('UNLOCK TABLES')
        session.wait()
        # A patch's own ALTER DATABASE runs.
        return [*session.query(READ_CONTEXT)[0], '' if self._is_patch else self._file.object_collation]

    def _run_for_file(self, adapted: Adapted, context: List[str]) -> None:
        """Definers, and triggers under a binary log, take an administrator: the panel's login steps in."""
        try:
            if adapted.removal:
                self._remove(adapted.removal)
            elif adapted.definition:
                self._define(adapted.definition, context)
        except MysqlError as error:
            raise self._failure(error, adapted.statement.line, adapted.statement.text[:EXCERPT_BYTES])

    def _remove(self, removal: Removal) -> None:
        self._server.change(removal.sql(self._into))

    def _define(self, definition: Definition, context: List[str]) -> None:
        self._set_owner(definition)
        sql = os.fsdecode(definition.tokens.render())
        one = StoredObject(definition.kind, definition.name, definition.table, sql, *context)
        if one.kind == 'FUNCTION':
            self._earlier_invokers.discard(one.name.lower())
        elif one.kind in ('VIEW', 'EVENT'):
            self._override_invokers()
        if self._file.is_import and (';' in one.sql or '\\' in one.sql):
            self._require_single_statement(one)
        if one.kind == 'VIEW' and not self._is_patch:
            self._create_view(one)
        else:
            self._create(one)

    def _override_invokers(self) -> None:
        """Asks the server, since a file can also make such a function by ALTER or PREPARE."""
        if self._file.overrides_invokers:
            for name in objects.invoker_functions(self._server, self._into) - self._earlier_invokers:
                self._server.change(f'ALTER FUNCTION {quote_name(self._into, name)} SQL SECURITY DEFINER')

    def _set_owner(self, definition: Definition) -> None:
        """Until the file has run, its objects have its own rights. No event fires in a scratch database."""
        key, is_scratch = key_of(definition.kind, definition.name), self._into != self._live
        definer = self._final_definers[key] = self._file.definers.choose(definition.definer())
        if self._file.is_import and self._file.is_confined:
            definer = self._account
        elif is_scratch:
            # A backup's view may read another database, and a view on top of it needs that to work.
            definer = self._server.account if definition.kind == 'VIEW' else self._account
        definition.set_definer(definer)
        status = definition.event_status() if definition.kind == 'EVENT' and is_scratch else None
        if status:
            (self._enabled_events.add if status == 'ENABLE' else self._enabled_events.discard)(key)
            definition.set_event_status('DISABLE')

    def _require_single_statement(self, one: StoredObject) -> None:
        """A second statement would run as the panel's login. PREPARE runs nothing, and takes only one."""
        parse = [f"SET @text = x'{os.fsencode(one.sql).hex()}'", 'PREPARE alone FROM @text']
        try:
            self._server.query(use(self._into), one.context, *parse, PLAIN_CONTEXT)
        except MysqlError as error:
            if error.number not in (NOT_PREPARABLE, *MISSING_SOURCE_ERRORS):
                raise

    def _create(self, one: StoredObject) -> None:
        creation = objects.creation(self._server, one)
        self._server.change(
            use(self._into), *catalog.under_collation(one.database_collation, self._collation, creation)
        )

    def _create_view(self, view: StoredObject) -> bool:
        self.waiting_views[view.name] = view
        try:
            self._create(view)
        except MysqlError as error:
            if error.number not in MISSING_SOURCE_ERRORS:
                raise
            return False
        del self.waiting_views[view.name]
        return True

    def _for_live(self, one: StoredObject) -> StoredObject:
        # The scratch database's name is random, so it stands nowhere but where we put it.
        live = self._live
        sql = one.sql.replace(quote_name(self._into), quote_name(live)).replace(
            self._into, bare_or_quoted(live)
        )
        definition = one._replace(sql=sql).parse()
        definition.set_definer(self._final_definers.get(one.key) or self._file.definers.choose(None))
        if one.key in self._enabled_events:
            definition.set_event_status('ENABLE')
        return one.edited(definition)

    def _failure(self, error: MysqlError, line: int, start: bytes) -> JobError:
        if error.is_disconnected:
            return JobError(error.code, **error.data)
        statement = ' '.join(start.decode(errors='replace').split())
        return JobError('statementFailed', line=line, statement=statement, reason=error.reason)


def _follow_charset(session: Session, current: str, dialect: Dialect) -> str:
    """The client finds the ends of strings for itself, and does not notice a SET NAMES."""
    needed = dialect.charset if dialect.is_double_byte else 'utf8mb4'
    if needed != current:
        session.send('SET @pl_client = @@character_set_client, @pl_collation = @@collation_connection')
        session.send(charset_switch(needed))
        session.send('SET character_set_client = @pl_client, collation_connection = @pl_collation')
    return needed
