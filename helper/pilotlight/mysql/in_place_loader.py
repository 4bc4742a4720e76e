"""Runs a file in the emptied live database, behind a curtain."""

from typing import Callable, Dict, List, Set, Tuple

from pilotlight.core.errors import JobError
from pilotlight.core.job import Job
from pilotlight.mysql.aliases import Aliases, with_real_names
from pilotlight.mysql.curtain import PASSES_GUARDS, Curtain
from pilotlight.mysql.loader import Loader
from pilotlight.mysql.objects import StoredObject
from pilotlight.mysql.session import MysqlError, Session
from pilotlight.mysql.sql_file import SqlFile
from pilotlight.sql.adapter import Adapted
from pilotlight.sql.definition import Key, Removal, key_of


class InPlaceLoader(Loader):
    def __init__(self, job: Job, file: SqlFile, token: str, curtain: Curtain, protected: Set[Key]) -> None:
        """The `protected` objects stay. MySQL 8 lets only an administrator drop what runs as one."""
        super().__init__(job, file, file.database.name, token)
        # Called before a statement that may do more than make and fill the file's own tables.
        self.before_code: Callable[[], None] = lambda: None
        # The file's versions of the protected objects.
        self.withheld: Dict[Key, StoredObject] = {}
        self._protected = protected
        self._curtain = curtain
        # A rename would alter a trigger's text, so each waits for its table's name, with its context.
        self._triggers: List[Tuple[Adapted, List[str]]] = []

    def reveal(self, former_aliases: Aliases) -> None:
        self._curtain.lift(former_aliases)
        while self._triggers:
            super()._run_for_file(*self._triggers.pop(0))
        self.create_waiting_views()

    def _feed(self, session: Session, step: str) -> None:
        session.send(PASSES_GUARDS)
        super()._feed(session, step)

    def _run(self, session: Session, adapted: Adapted) -> None:
        if (self._curtain.has_new_tables or self._triggers) and self._curtain.is_in_the_way(adapted):
            self._pause(session)
            self.before_code()
            self.reveal({})
        statement = self._curtain.cover(adapted)
        if statement:
            super()._run(session, adapted._replace(statement=statement))

    def _run_for_file(self, adapted: Adapted, context: List[str]) -> None:
        subject = adapted.definition or adapted.removal
        if subject and subject.kind == 'TRIGGER':
            self._triggers.append((adapted, context))
        else:
            super()._run_for_file(adapted, context)

    def _remove(self, removal: Removal) -> None:
        names = [name for name in removal.names if key_of(removal.kind, name) not in self._protected]
        if names:
            super()._remove(removal._replace(names=names))

    def _create(self, one: StoredObject) -> None:
        if one.key in self._protected:
            self.withheld[one.key] = one
        else:
            super()._create(one)

    def _failure(self, error: MysqlError, line: int, start: bytes) -> JobError:
        def uncovered(text: bytes) -> bytes:
            return b''.join(with_real_names([text], self._curtain.aliases))

        error.reason = uncovered(error.reason.encode()).decode(errors='replace')
        return super()._failure(error, line, uncovered(start))
