"""Empties the live database and loads a file into it, or else its safety copy again."""

import time
from typing import List, Optional, Set

from pilotlight.core.errors import JobError, Json, describe
from pilotlight.mysql import catalog, safety_copies
from pilotlight.mysql.aliases import Aliases, new_aliases, renaming
from pilotlight.mysql.carry_over import Before, Loaded, carry_over
from pilotlight.mysql.dump import Holdings, read_holdings, write_dump
from pilotlight.mysql.loader import Loader
from pilotlight.mysql.objects import StoredObject, read_objects, reconcile
from pilotlight.mysql.on_live import OnLive
from pilotlight.mysql.restoration import blaming_safety_copy
from pilotlight.mysql.server import SETUP, worker_setup
from pilotlight.mysql.session import Session, patiently
from pilotlight.mysql.space import SpaceWatch
from pilotlight.mysql.sql_file import SqlFile
from pilotlight.sql.contents import Contents
from pilotlight.sql.dialect import quote_name

# A roll-back later than this may find work that someone has done since, so it takes a copy first.
PROMPT_SECONDS = 60


class InPlace(OnLive):
    """For a login that cannot make a scratch database. The site is down meanwhile."""

    _is_rolling_back = False

    @property
    def _aliases(self) -> Aliases:
        return dict(self.state.get('aliases', {}))

    def run_file(self) -> Json:
        return self._replace(self._file, self._watch, self.keeps_others)

    def after_failure(self) -> Optional[Json]:
        if self.state.get('isAsItWas'):
            return None
        if not self.copy_path or not catalog.find_collation(self.server, self.database.name):
            return super().after_failure()
        if not self.state.get('isCopied'):
            self._give_tables_back()
            return None
        if time.time() - self.state.get('failedAt', 0) > PROMPT_SECONDS:
            path = safety_copies.new_path(self.job, self.database.row)
            holdings = read_holdings(self.database)._replace(aliases=self._aliases)
            write_dump(self.job, self.database, holdings, path, 'saving')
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

        leaving = tables - kept
        if self.copy_path and not self._is_rolling_back:
            leaving = self._withdraw_and_copy(leaving, before.objects, self.copy_path)
        self.job.progress('rollingBack' if self._is_rolling_back else 'emptying')
        self._drop_tables(leaving)
        if file.collation and file.collation != catalog.read_collation(server, name):
            server.change(catalog.collation_change(name, file.collation))
        spared = [one for one in before.objects if _is_spared(one, contents, kept, keeps_others)]
        loader = Loader(self.job, file, name, self.token)
        loader.protected = {one.key for one in reconcile(self.job, server, name, spared)}
        loader.run(watch, 'rollingBack' if self._is_rolling_back else 'loading')

        objects, report = carry_over(before, self._read_loaded(file, loader), kept, keeps_others)
        self._reclaim_keys()
        report['skippedObjects'] += [one.name for one in reconcile(self.job, server, name, objects)]
        return {**report, 'tables': len(contents.tables), 'removedTables': sorted(others - kept)}

    def _withdraw_and_copy(self, leaving: Set[str], objects: List[StoredObject], path: str) -> Set[str]:
        """Renames the tables first, so that no write comes after their copy. Returns their names now."""
        live, server = self.database.name, self.server
        # A column's default goes on naming a sequence that is renamed.
        sequences = {table.name for table in catalog.read_tables(server, live).values() if table.is_sequence}
        aliases = new_aliases(leaving - sequences)
        self.note(aliases=aliases)
        rename = renaming(((live, name), (live, alias)) for name, alias in aliases.items())
        # As the worker, so that a recovery waits for a rename that outlived its client.
        with Session(self.job, server.login, [*SETUP, worker_setup(self.token)]) as session:
            patiently(self.job, lambda: session.query(*rename))
        with blaming_safety_copy():
            tables = list(catalog.read_tables(server, live).values())
            holdings = Holdings(catalog.read_collation(server, live), {live: tables}, objects, aliases)
            write_dump(self.job, self.database, holdings, path, 'saving')
        self.note(isCopied=True)
        return {aliases.get(name, name) for name in leaving}

    def _reclaim_keys(self) -> None:
        """Other tables' keys followed an old table to its alias. They follow the new one back from there."""
        live = self.database.name
        found = catalog.read_tables(self.server, live)
        there = [((live, name), (live, alias)) for name, alias in self._aliases.items() if name in found]
        self.server.change(*renaming([*there, *((target, source) for source, target in there)]))

    def _give_tables_back(self) -> None:
        live = self.database.name
        found = catalog.read_tables(self.server, live)
        moves = [((live, alias), (live, name)) for name, alias in self._aliases.items() if alias in found]
        self.server.change(*renaming(moves))

    def _drop_tables(self, tables: Set[str]) -> None:
        names = ', '.join(quote_name(self.database.name, table) for table in tables)
        try:
            if names:
                self.server.change(f'DROP TABLE {names}')
        except JobError as error:
            # It waits for all the tables before it drops one, so there is nothing to roll back.
            if error.code == 'tablesBusy' and not self.copy_path:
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
