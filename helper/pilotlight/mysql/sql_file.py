"""A file of SQL on the server, as it will run in one database."""

import os
import re
from typing import Iterator, Optional

from pilotlight.core.errors import JobError
from pilotlight.core.job import Job
from pilotlight.core.paths import open_target
from pilotlight.mysql.accounts import Definers
from pilotlight.mysql.catalog import table_names
from pilotlight.mysql.database import Database
from pilotlight.mysql.objects import read_objects
from pilotlight.mysql.safety_copies import first_release_folder
from pilotlight.sql.adapter import Adapted, Adapter
from pilotlight.sql.contents import Contents
from pilotlight.sql.reach import ReachCheck
from pilotlight.sql.source import Source

# A table made while a dump was running is older than its file, and yet not in it.
DUMP_SECONDS = 3600


class SqlFile:
    def __init__(
        self, job: Job, database: Database, path: str, is_import: bool, must_be_complete: bool
    ) -> None:
        folder, name = open_target(path)
        with folder:
            self.source = Source(job.cleanup.enter_context(folder.open_file(name)))
        self.database = database
        self.is_import = is_import
        self.definers = Definers(database, is_import)
        self.engine = database.server.read_engine()
        # Whole once the statements have been read.
        self.contents = Contents(database.name)
        # Whether it runs, triggers and routines too, as accounts with rights to this database alone.
        self.is_confined = database.server.can_make_accounts and database.server.can_set_definers
        self._job = job
        self._must_be_complete = must_be_complete
        self._is_first_release_copy = os.path.dirname(path) == first_release_folder(job, database.row)

    @property
    def collation(self) -> Optional[str]:
        """The default that the database had when this backup of it was made, if that is known."""
        stated = self.contents.collation
        return self.engine.nearest_collation(stated) if stated and not self.is_import else None

    @property
    def object_collation(self) -> str:
        """For the trigger, routine or event that has just been read. Empty if the file does not say."""
        stated = self.engine.nearest_collation(self.contents.object_collation or self.collation or '')
        # The panel's login runs this name.
        return stated if re.fullmatch(r'\w+', stated) else ''

    @property
    def says_nothing_of_triggers(self) -> bool:
        """Our own dumps hold every trigger. Another file may come from a tool that leaves them out."""
        return not self._is_own and all(kind != 'TRIGGER' for kind, _ in self.contents.objects)

    @property
    def _is_own(self) -> bool:
        return self.contents.tool == 'Pilotlight' or self._is_first_release_copy

    @property
    def overrides_invokers(self) -> bool:
        """These engines can call a view's functions as the administrator who only makes or reads the view."""
        return self.is_import and self.is_confined and (self.engine.is_mariadb or self.engine.version < 50700)

    def statements(self, into: str, step: str, is_patch: bool = False) -> Iterator[Adapted]:
        adapter = Adapter(self.engine, self.database.name, into, is_patch)
        contents = self.contents = adapter.contents
        self.source.on_read = lambda position: self._job.progress(step, position, self.source.size)
        reach = self._reach_check(into)
        for adapted in adapter.adapt(self.source):
            if reach:
                adapted = reach.checked(adapted)
            if adapted.definition:
                stated = adapted.definition.definer()
                chosen = self.definers.choose(stated)
                if stated and chosen != stated:
                    contents.note_adaptation('definer', _plain(stated), _plain(chosen))
                if self.overrides_invokers and adapted.definition.is_invoker_function():
                    contents.note_adaptation('security', adapted.definition.name)
            yield adapted
        if self._must_be_complete and not contents.is_complete:
            raise JobError('fileIncomplete')
        # The panel can pack a file for each table. Any other set of files is several dumps, or has an order.
        if len(contents.files) > 1 and (contents.has_rival_files or contents.is_patch):
            raise JobError('severalFiles', names=contents.files[:20])
        if self._must_be_complete and not self.is_import and not self._is_own:
            self._refuse_partial_backup()

    def survey(self, step: str = 'checking') -> Contents:
        for adapted in self.statements(self.database.name, step, is_patch=True):
            for _ in adapted.statement.rest or ():
                pass
        return self.contents

    def _refuse_partial_backup(self) -> None:
        """The panel can back up chosen tables, and restoring that would remove all the others."""
        name, _, server = self.database
        lacked = self.contents.lacked(table_names(server, name, self.source.modified_at - DUMP_SECONDS))
        if lacked:
            raise JobError('partialBackup', names=sorted(lacked)[:20])

    def _reach_check(self, into: str) -> Optional[ReachCheck]:
        if self.is_confined or not self.is_import:
            return None
        name, _, server = self.database
        others = server.visible_databases() - {into, 'information_schema', 'performance_schema'}
        if not others - {name}:
            return None
        check = ReachCheck(others)
        # A live trigger runs as its definer whoever writes, so an account would not confine it either.
        for one in read_objects(server, into):
            if not one.table:
                check.learn(one.kind, one.name, None if one.is_hidden else one.parse().tokens)
        return check


def _plain(account: str) -> str:
    return account.replace('`', '')
