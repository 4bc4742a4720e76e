"""Empties the live database and loads a file into it, or else its safety copy again."""

import time
from typing import Optional, Set

from pilotlight.core.errors import JobError, Json, describe
from pilotlight.mysql import catalog, safety_copies
from pilotlight.mysql.carry_over import Before, Loaded, carry_over
from pilotlight.mysql.dump import read_holdings, write_dump
from pilotlight.mysql.loader import Loader
from pilotlight.mysql.objects import StoredObject, read_objects, reconcile
from pilotlight.mysql.on_live import OnLive
from pilotlight.mysql.space import SpaceWatch
from pilotlight.mysql.sql_file import SqlFile
from pilotlight.sql.contents import Contents
from pilotlight.sql.dialect import quote_name

# A roll-back later than this may find work that someone has done since, so it takes a copy first.
PROMPT_SECONDS = 60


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
        tables = {*catalog.read_tables(server, name)}
        before = Before(read_objects(server, name), catalog.read_layouts(server, name))
        others = contents.lacked(tables)
        kept = others if keeps_others else set()

        self.job.progress('rollingBack' if self._is_rolling_back else 'emptying')
        self._drop_tables(tables - kept)
        if file.collation and file.collation != catalog.read_collation(server, name):
            server.change(catalog.collation_change(name, file.collation))
        spared = [one for one in before.objects if _is_spared(one, contents, kept, keeps_others)]
        loader = Loader(self.job, file, name, self.token)
        loader.protected = {one.key for one in reconcile(self.job, server, name, spared)}
        loader.run(watch, 'rollingBack' if self._is_rolling_back else 'loading')

        objects, report = carry_over(before, self._read_loaded(file, loader), kept, keeps_others)
        report['skippedObjects'] += [one.name for one in reconcile(self.job, server, name, objects)]
        return {**report, 'tables': len(contents.tables), 'removedTables': sorted(others - kept)}

    def _drop_tables(self, tables: Set[str]) -> None:
        names = ', '.join(quote_name(self.database.name, table) for table in tables)
        try:
            if names:
                self.server.change(f'DROP TABLE {names}')
        except JobError as error:
            # It waits for all the tables before it drops one, so there is nothing to roll back.
            if error.code == 'tablesBusy' and not self._is_rolling_back:
                self.note(isAsItWas=True)
            raise

    def _read_loaded(self, file: SqlFile, loader: Loader) -> Loaded:
        """Tells what the file has made from what was spared."""
        made = file.contents.objects - {('VIEW', view) for view in loader.waiting_views}
        objects = {one.key: one for one in read_objects(self.server, self.database.name) if one.key in made}
        layouts = {
            table: columns
            for table, columns in catalog.read_layouts(self.server, self.database.name).items()
            if table in file.contents.tables or ('VIEW', table) in made
        }
        wanted = list({**objects, **loader.withheld}.values())
        return Loaded(wanted, layouts, loader.waiting_views, file.says_nothing_of_triggers)


def _is_spared(one: StoredObject, contents: Contents, kept_tables: Set[str], keeps_others: bool) -> bool:
    if one.key in contents.objects:
        # Our own dumps replace a view without dropping it, so one that has lost its table survives.
        return one.kind == 'VIEW' and contents.tool == 'Pilotlight'
    if one.table:
        return one.table in kept_tables
    return one.is_hidden or keeps_others and not (one.kind == 'VIEW' and one.name in contents.tables)
