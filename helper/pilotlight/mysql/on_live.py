"""The two ways that run a file on the live database, after a safety copy."""

import time
from abc import abstractmethod
from typing import List, Optional

from pilotlight.core.errors import JobError, Json, describe
from pilotlight.mysql import catalog, safety_copies
from pilotlight.mysql.accounts import Definers
from pilotlight.mysql.carry_over import Before, Loaded, carry_over
from pilotlight.mysql.dump import read_holdings, write_dump
from pilotlight.mysql.loader import Loader
from pilotlight.mysql.objects import StoredObject, key_of, read_objects, reconcile
from pilotlight.mysql.restoration import Restoration, blaming_safety_copy
from pilotlight.mysql.space import SpaceWatch
from pilotlight.mysql.sql_file import SqlFile
from pilotlight.sql.dialect import quote_name

INTERRUPTED = {'code': 'interrupted', 'data': {}}
# A roll-back later than this may find work that someone has done since.
PROMPT_SECONDS = 60


class OnLive(Restoration):
    def stage(self) -> None:
        self._file = self.open_file()
        contents = self._file.survey()
        holdings, self._watch = self.check_ahead(contents.sql_bytes)
        self.require_rights(holdings.objects if self.request['way'] == 'inPlace' else [], contents.objects)
        if self.copy_path:
            with blaming_safety_copy():
                write_dump(self.job, self.database, holdings, self.copy_path, 'saving')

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
        self.server.end_worker(self.token)
        self.drop_account()
        return self.result() if 'report' in self.state else self.after_failure()

    def after_failure(self) -> Optional[Json]:
        return self.result(failure=self.state.get('failure', INTERRUPTED))

    def drop_account(self) -> None:
        """What the file made through PREPARE belongs to the account, and would stop working without it."""

        def handed_over(one: StoredObject) -> StoredObject:
            return (
                one.with_definer(Definers(self.database, True).choose(None)) if self.token in one.sql else one
            )

        objects = read_objects(self.server, self.database.name)
        if any(self.token in one.sql for one in objects):
            reconcile(self.job, self.server, self.database.name, list(map(handed_over, objects)))
        self.account.drop()


class Patch(OnLive):
    """Is not rolled back when it fails, since that would erase the site's newer writes."""

    def run_file(self) -> Json:
        Loader(self.job, self._file, self.database.name, self.token).run(self._watch, is_patch=True)
        return {'tables': len(self._file.contents.tables)}


class InPlace(OnLive):
    """For a login that cannot make a scratch database. The site is down meanwhile."""

    _is_rolling_back = False

    def run_file(self) -> Json:
        return self._replace(self._file, self._watch, self.keeps_others)

    def after_failure(self) -> Optional[Json]:
        if self.state.get('isAsItWas'):
            return None
        if not self.copy_path or not catalog.find_collation(self.server, self.database.name):
            return super().after_failure()
        if time.time() - self.state.get('failedAt', 0) > PROMPT_SECONDS:
            path = safety_copies.new_path(self.job, self.database.row)
            write_dump(self.job, self.database, read_holdings(self.database), path, 'saving')
        try:
            copy = SqlFile(self.job, self.database, self.copy_path, is_import=False, must_be_complete=True)
            copy.survey('rollingBack')
            self._is_rolling_back = True
            self._replace(copy, SpaceWatch([]), keeps_others=False)
        except (JobError, OSError) as error:
            cause = describe(error)
            if cause['code'] in ('mysqlUnreachable', 'tablesBusy'):
                raise
            return self.result(failure={'code': 'rollbackFailed', 'data': {'cause': cause}})
        finally:
            self.drop_account()
        self.note(isAsItWas=True)
        return None

    def _replace(self, file: SqlFile, watch: SpaceWatch, keeps_others: bool) -> Json:
        name, server, contents = self.database.name, self.server, file.contents
        tables = catalog.read_tables(server, name)
        before = Before(read_objects(server, name), catalog.read_layouts(server, name))
        others = contents.lacked(tables)
        kept = others if keeps_others else set()
        defined = {key_of(*one) for one in contents.objects}

        self.job.progress('rollingBack' if self._is_rolling_back else 'emptying')
        # Our own dumps replace a view without dropping it, so one that has lost its table survives.
        spared = [
            one
            for one in before.objects
            if (
                one.kind == 'VIEW' and contents.tool == 'Pilotlight'
                if one.key in defined
                else one.is_hidden or keeps_others and one.name not in contents.tables
            )
        ]
        self._empty([table for table in tables if table not in kept], spared, file.collation)
        loader = Loader(self.job, file, name, self.token)
        loader.run(watch, 'rollingBack' if self._is_rolling_back else 'loading')

        made = defined - {('VIEW', view) for view in loader.waiting_views}
        layouts = catalog.read_layouts(server, name)
        loaded = Loaded(
            [one for one in read_objects(server, name) if one.key in made],
            {
                table: layouts[table]
                for table in layouts
                if table in contents.tables or ('VIEW', table) in made
            },
            loader.waiting_views,
            file.says_nothing_of_triggers,
        )
        objects, report = carry_over(before, loaded, kept, keeps_others)
        report['skippedObjects'] += [one.name for one in reconcile(self.job, server, name, objects)]
        return {
            **report,
            'tables': len(contents.tables),
            'keptTables': sorted(kept),
            'removedTables': sorted(others - kept),
        }

    def _empty(self, tables: List[str], spared: List[StoredObject], collation: Optional[str]) -> None:
        name = self.database.name
        try:
            if tables:
                self.server.change('DROP TABLE ' + ', '.join(quote_name(name, table) for table in tables))
        except JobError as error:
            # It waits for all the tables before it drops one, so there is nothing to roll back.
            if error.code == 'tablesBusy' and not self._is_rolling_back:
                self.note(isAsItWas=True)
            raise
        if collation and collation != catalog.read_collation(self.server, name):
            self.server.change(catalog.collation_change(name, collation))
        reconcile(self.job, self.server, name, [one for one in spared if one.table not in tables])
