"""What the three ways of restoring share: the journal, the checks and the result."""

import os
from abc import ABC, abstractmethod
from contextlib import contextmanager
from typing import Any, Callable, Iterator, List, Optional, Set, Tuple

from pilotlight.core.errors import JobError, Json, describe
from pilotlight.core.job import Job
from pilotlight.mysql import catalog, safety_copies
from pilotlight.mysql.accounts import LoadAccount
from pilotlight.mysql.backup_rows import describe_file
from pilotlight.mysql.database import Database
from pilotlight.mysql.dump import Holdings, read_holdings
from pilotlight.mysql.objects import StoredObject
from pilotlight.mysql.space import SpaceWatch, load_needs
from pilotlight.mysql.sql_file import SqlFile
from pilotlight.sql.definition import Key
from pilotlight.sql.dialect import quote_name

# Puts the state into the job's journal.
Save = Callable[[Json], None]

EMPTY_REPORT: Json = {
    'tables': 0,
    'removedTables': [],
    'keptTables': [],
    'keptTriggers': [],
    'droppedTriggers': [],
    'skippedObjects': [],
    'adaptations': [],
    'setAside': None,
    'failure': None,
}


class Restoration(ABC):
    def __init__(self, job: Job, database: Database, state: Json, save: Save) -> None:
        self.job = job
        self.database = database
        self.server = database.server
        self.state = state
        self.request: Json = state['request']
        self.token: str = state['token']
        self.copy_path: Optional[str] = state['copyPath']
        self.keeps_others = bool(self.request.get('import', {}).get('keepsOtherTables'))
        self.account = LoadAccount(self.server, self.token)
        self._save = save

    @abstractmethod
    def stage(self) -> None:
        """All that can be done without changing the live database."""

    @abstractmethod
    def apply(self) -> None:
        """Changes the live database."""

    @abstractmethod
    def finish(self) -> Json:
        """Clears up and returns the result. Safe to repeat."""

    @abstractmethod
    def recover(self) -> Optional[Json]:
        """After an error or a kill: the result, or None once everything is as it was."""

    def note(self, **news: Any) -> None:
        self._save({**self.state, **news})
        self.state.update(news)

    def open_file(self) -> SqlFile:
        self.job.progress('checking')
        request, is_import = self.request, 'import' in self.request
        file = SqlFile(
            self.job, self.database, request['path'], is_import, not request.get('acceptsIncomplete')
        )
        if is_import and request['import']['fingerprint'] != file.source.fingerprint:
            raise JobError('fileChanged')
        return file

    def check_ahead(self, sql_bytes: int) -> Tuple[Holdings, SpaceWatch]:
        if self.server.is_replica():
            raise JobError('replica')
        if not catalog.find_collation(self.server, self.database.name):
            # Someone dropped it behind the panel's back, which is a reason to restore.
            self.server.query(f'CREATE DATABASE {quote_name(self.database.name)} CHARACTER SET utf8mb4')
        holdings = read_holdings(self.database)
        needs = load_needs(self.server, sql_bytes)
        watch = SpaceWatch(needs)
        if self.copy_path:
            with blaming_safety_copy():
                catalog.refuse_unreadable(holdings.tables[self.database.name])
                SpaceWatch([*needs, holdings.need(self.copy_path)])
        return holdings, watch

    def require_rights(self, live: List[StoredObject], defined: Set[Key]) -> None:
        """Refuses to take away what this login could not put back."""
        names = {one.name for one in live if one.is_hidden and one.key in defined}
        if not self.server.can_create_triggers:
            keys = defined | {one.key for one in live if not one.is_hidden}
            names |= {name for kind, name in keys if kind in ('TRIGGER', 'FUNCTION')}
        if names:
            raise JobError('lacksRights', names=sorted(names))

    def result(self, **more: Any) -> Json:
        copy = describe_file(self.copy_path) if self.copy_path and os.path.exists(self.copy_path) else None
        safety_copies.prune_and_list(self.job, self.database.row)
        return {
            **EMPTY_REPORT,
            **self.state.get('report', {}),
            'way': self.request['way'],
            'safetyCopy': copy,
            **more,
        }


@contextmanager
def blaming_safety_copy() -> Iterator[None]:
    """Marks a failure that going without the safety copy would avoid."""
    try:
        yield
    except (JobError, OSError) as error:
        raise JobError('safetyCopyFailed', cause=describe(error))
