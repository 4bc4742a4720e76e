"""Empties the live database and loads a file into it, or else its safety copy again."""

import time
from typing import List, Optional, Set

from pilotlight.core.errors import JobError, Json, describe
from pilotlight.mysql import catalog, safety_copies
from pilotlight.mysql.aliases import Aliases, is_alias, new_aliases, renaming
from pilotlight.mysql.carry_over import Before, Loaded, carry_over, read_before
from pilotlight.mysql.curtain import Curtain, give_names
from pilotlight.mysql.dump import Holdings, write_dump
from pilotlight.mysql.in_place_loader import InPlaceLoader
from pilotlight.mysql.merges import Merges, detached, read_merges
from pilotlight.mysql.objects import StoredObject, read_objects
from pilotlight.mysql.on_live import OnLive
from pilotlight.mysql.reconcile import reconcile
from pilotlight.mysql.restoration import blaming_safety_copy
from pilotlight.mysql.session import patiently
from pilotlight.mysql.space import SpaceWatch
from pilotlight.mysql.sql_file import SqlFile
from pilotlight.mysql.worker import ImpatientWorker
from pilotlight.sql.contents import Contents
from pilotlight.sql.dialect import quote_name

# A roll-back later than this may find work that someone has done since, so it takes a copy first.
PROMPT_SECONDS = 60


class InPlace(OnLive):
    """For a login that cannot make a scratch database. The site is down meanwhile."""

    @property
    def _old_aliases(self) -> Aliases:
        return dict(self.state.get('aliases', {}))

    @property
    def _present_aliases(self) -> Aliases:
        """The old tables have gone before a file's get theirs."""
        return dict(self.state.get('newAliases', self._old_aliases))

    def run_file(self) -> Json:
        name, server = self.database.name, self.server
        tables, before = catalog.table_names(server, name), read_before(server, name)
        others = self._file.contents.lacked(tables)
        kept = others if self.keeps_others else set()
        leaving = tables - kept
        if self.copy_path:
            leaving = self._withdraw_and_copy(leaving, before.objects, self.copy_path)
            self.note(isCopied=True, kept=sorted(kept))
        self.job.progress('emptying')
        self._drop_tables(leaving)
        report = self._load(self._file, before, kept, self._watch, 'loading')
        return {**report, 'tables': len(self._file.contents.tables), 'removedTables': sorted(others - kept)}

    def after_failure(self) -> Optional[Json]:
        name, server = self.database.name, self.server
        if self.state.get('isAsItWas'):
            return None
        if not self.copy_path or not catalog.find_collation(server, name):
            result = super().after_failure()
        else:
            result = self._roll_back(self.copy_path) if self.state.get('isCopied') else None
        give_names(server, name, self._present_aliases)
        return result

    def _withdraw_and_copy(self, leaving: Set[str], objects: List[StoredObject], path: str) -> Set[str]:
        """Renames the tables first, so that no write comes after their copy. Returns their names now."""
        live, server = self.database.name, self.server
        # A column's default goes on naming a sequence that is renamed.
        sequences = {table.name for table in catalog.read_tables(server, live).values() if table.is_sequence}
        aliases = new_aliases(leaving - sequences)
        merges = read_merges(server, live)
        with blaming_safety_copy():
            if detached(merges):
                raise JobError('unreadableTables', names=detached(merges))
        self.note(aliases=aliases)

        def withdraw() -> None:
            names = catalog.table_names(server, live) & {*aliases}
            with ImpatientWorker(self.job, server, live, self.token) as worker:
                worker.query(*renaming(((live, name), (live, aliases[name])) for name in names))

        patiently(self.job, withdraw)
        with blaming_safety_copy():
            self._copy(objects, merges, path)
        return {aliases.get(name, name) for name in leaving}

    def _copy(self, objects: List[StoredObject], merges: Merges, path: str) -> None:
        name, server = self.database.name, self.server
        aliases = self._present_aliases
        rowless = {*merges, *map(aliases.get, merges)}
        tables = [table for table in catalog.read_tables(server, name).values() if table.name not in rowless]
        holdings = Holdings(catalog.read_collation(server, name), {name: tables}, objects, aliases, merges)
        write_dump(self.job, self.database, holdings, path, 'saving')

    def _roll_back(self, path: str) -> Optional[Json]:
        """The kept tables keep the site's newer writes, unless the file's code may have written too."""
        name, server = self.database.name, self.server
        tables, before = catalog.table_names(server, name), read_before(server, name)
        kept = tables & {*self.state.get('kept', [])}
        untouched = set() if self.state.get('hasRunCode') else kept
        if kept != untouched or time.time() - self.state.get('failedAt', 0) > PROMPT_SECONDS:
            objects = [one for one in before.objects if not is_alias(one.name)]
            merges = read_merges(server, name)
            self._copy(objects, merges, safety_copies.new_path(self.job, self.database.row))
        try:
            copy = SqlFile(self.job, self.database, path, is_import=False, must_be_complete=True)
            copy.survey('rollingBack')
            self._drop_tables(tables - untouched)
            self._load(copy, before, untouched, SpaceWatch([]), 'rollingBack')
        except (JobError, OSError) as error:
            cause = describe(error)
            if cause['code'] in ('mysqlUnreachable', 'tablesBusy'):
                raise
            return self.result(failure={'code': 'rollbackFailed', 'data': {'cause': cause}})
        finally:
            self.drop_account()
        self.note(isAsItWas=True)
        return None

    def _load(self, file: SqlFile, before: Before, kept: Set[str], watch: SpaceWatch, step: str) -> Json:
        name, server = self.database.name, self.server
        keeps_others = self.keeps_others and file.is_import
        collation = file.collation or catalog.read_collation(server, name)
        spared = [one for one in before.objects if _is_spared(one, file.contents, kept, keeps_others)]
        out_of_reach = detached(read_merges(server, name))
        in_reach = [one for one in spared if one.table not in out_of_reach]
        protected = {one.key for one in reconcile(server, name, in_reach, collation)}
        protected |= {one.key for one in spared if one.table}
        curtain = Curtain(file, before.objects, skipped=kept)
        self.note(newAliases=curtain.aliases)
        loader = InPlaceLoader(self.job, file, self.token, curtain, protected)
        if file.is_import:
            loader.before_code = lambda: self.note(hasRunCode=True)
        loader.run(watch, step)
        loader.reveal(self._old_aliases)

        objects, report = carry_over(before, self._read_loaded(file, loader), kept, keeps_others)
        report['skippedObjects'] += [one.name for one in reconcile(server, name, objects, collation)]
        return report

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

    def _read_loaded(self, file: SqlFile, loader: InPlaceLoader) -> Loaded:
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
    # A safety copy holds the kept tables too, and they keep their triggers throughout.
    if one.key in contents.objects and one.table not in kept_tables & contents.tables:
        # Our own dumps replace a view without dropping it, so one that has lost its table survives.
        return one.kind == 'VIEW' and contents.tool == 'Pilotlight'
    if one.table:
        return one.table in kept_tables
    return one.is_hidden or keeps_others and not (one.kind == 'VIEW' and one.name in contents.tables)
