"""Runs a file on the live database, after a safety copy."""

import time
from abc import abstractmethod
from typing import Optional

from pilotlight.core.errors import Json, describe
from pilotlight.mysql.accounts import Definers
from pilotlight.mysql.catalog import read_collation
from pilotlight.mysql.dump import read_holdings, write_dump
from pilotlight.mysql.loader import Loader
from pilotlight.mysql.objects import StoredObject, read_objects
from pilotlight.mysql.reconcile import reconcile
from pilotlight.mysql.restoration import Restoration, blaming_safety_copy
from pilotlight.mysql.worker import end_worker

INTERRUPTED = {'code': 'interrupted', 'data': {}}


class OnLive(Restoration):
    def stage(self) -> None:
        self._file = self.open_file()
        contents = self._file.survey()
        holdings, self._watch = self.check_ahead(contents.sql_bytes)
        self.require_rights(holdings.objects if self.request['way'] == 'inPlace' else [], contents.objects)

    def apply(self) -> None:
        self.note()
        try:
            report = self.run_file()
        except Exception as error:
            self.note(failure=describe(error), failedAt=time.time())
            raise
        self.note(report={**report, 'adaptations': self._file.contents.adaptations})

    @abstractmethod
    def run_file(self) -> Json:
        """Returns the report."""

    def finish(self) -> Json:
        self.drop_account()
        return self.result()

    def recover(self) -> Optional[Json]:
        end_worker(self.server, self.token)
        self.drop_account()
        return self.result() if 'report' in self.state else self.after_failure()

    def after_failure(self) -> Optional[Json]:
        return self.result(failure=self.state.get('failure', INTERRUPTED))

    def drop_account(self) -> None:
        """An import's objects belong to the account so far, and would stop working without it."""

        def handed_over(one: StoredObject) -> StoredObject:
            return (
                one.with_definer(Definers(self.database, True).choose(None)) if self.token in one.sql else one
            )

        name, _, server = self.database
        objects = read_objects(server, name)
        if any(self.token in one.sql for one in objects):
            reconcile(server, name, list(map(handed_over, objects)), read_collation(server, name))
        self.account.drop()


class Patch(OnLive):
    """Is not rolled back when it fails, since that would erase the site's newer writes."""

    def stage(self) -> None:
        super().stage()
        if self.copy_path:
            with blaming_safety_copy():
                write_dump(self.job, self.database, read_holdings(self.database), self.copy_path, 'saving')

    def run_file(self) -> Json:
        Loader(self.job, self._file, self.database.name, self.token, is_patch=True).run(self._watch)
        return {'tables': len(self._file.contents.tables)}
