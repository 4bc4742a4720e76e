"""Loads a file beside the live database, and swaps it in."""

import re
from typing import Optional

from pilotlight.core.errors import JobError, Json
from pilotlight.mysql import catalog
from pilotlight.mysql.aliases import renaming
from pilotlight.mysql.carry_over import Loaded, carry_over, read_before
from pilotlight.mysql.database import Database
from pilotlight.mysql.detour import prepare_detour
from pilotlight.mysql.foreign_keys import refuse_outside_references
from pilotlight.mysql.loader import Loader
from pilotlight.mysql.rehearsal import Rehearsal
from pilotlight.mysql.restoration import Restoration
from pilotlight.mysql.session import MysqlError
from pilotlight.mysql.set_aside import SetAside, drop_database, turn_into_copy
from pilotlight.mysql.sql_file import SqlFile
from pilotlight.mysql.swap import Swap
from pilotlight.mysql.swap_plan import Plan, read_plan
from pilotlight.mysql.worker import end_worker

UNKNOWN_DATABASE = 1049


def side_name(database: str, role: str, token: str) -> str:
    """Starts as the live name does, which a grant on a prefix may cover. It needs no quotes."""
    return '{:.39}_pilotlight_{}_{}'.format(
        re.sub(r'\W|^(?=\d)', '_', database, flags=re.A), role, token
    ).lower()


def can_make_scratch(database: Database) -> bool:
    """Asks without writing: MySQL checks the right before it looks for the database."""
    try:
        database.server.query(f'CREATE TABLE {side_name(database.name, "new", "0" * 8)}.t (i INT)')
    except MysqlError as error:
        if not error.is_refusal:
            raise
        return error.number == UNKNOWN_DATABASE
    return True


class BySwap(Restoration):
    @property
    def _scratch(self) -> str:
        return side_name(self.database.name, 'new', self.token)

    @property
    def _aside(self) -> str:
        return side_name(self.database.name, 'old', self.token)

    def stage(self) -> None:
        live = self.database.name
        file = self.open_file()
        holdings, watch = self.check_ahead(file.source.estimate_sql_bytes())
        self.require_rights(holdings.objects, set())
        if not self.keeps_others:
            refuse_outside_references(self.server, live, [table.name for table in holdings.tables[live]])

        self.note()
        names = (self._scratch, self._aside)
        if not self.server.allows(
            *(f'CREATE DATABASE {name} COLLATE {holdings.collation}' for name in names)
        ):
            raise JobError('noScratch')
        loader = Loader(self.job, file, self._scratch, self.token)
        loader.run(watch)
        self._prepare(file, loader)

    def apply(self) -> None:
        self.job.progress('swapping')
        swap = self._swap()
        swap.run(lambda plan: self.note(plan=plan._asdict()))
        self._settle(swap)

    def finish(self) -> Json:
        self.job.progress('saving' if self.copy_path else 'swapping')
        plan = read_plan(self.state['plan'])
        # The site goes on writing to an unchanged table, so its twin stands for it in the safety copy.
        twins = catalog.table_names(self.server, plan.scratch) & {*plan.unchanged}
        self.server.change(*renaming(((plan.scratch, name), (plan.aside, name)) for name in twins))
        self._drop_scratch()
        if not self.copy_path:
            drop_database(self.server, plan.aside)
            return self.result()
        aside = SetAside(plan.aside, self.copy_path, plan.old_collation, plan.kept, plan.old_objects)
        return self.result(
            setAside=None if turn_into_copy(self.job, self.database, aside, 'saving') else plan.aside
        )

    def recover(self) -> Optional[Json]:
        end_worker(self.server, self.token)
        if self.state.get('plan') and not self.state.get('isLive'):
            swap = self._swap()
            if swap.has_begun():
                self._settle(swap)
            else:
                swap.put_back()
                # Without the scratch tables, the plan would look as if it had been carried out.
                self.note(plan=None)
        if self.state.get('isLive'):
            return self.finish()
        self._drop_scratch()
        drop_database(self.server, self._aside)
        return None

    def _swap(self) -> Swap:
        return Swap(self.job, self.server, read_plan(self.state['plan']), self.token)

    def _settle(self, swap: Swap) -> None:
        report = self.state['report']
        self.note(isLive=True, report={**report, 'skippedObjects': report['skippedObjects'] + swap.finish()})

    def _drop_scratch(self) -> None:
        drop_database(self.server, self._scratch)
        self.account.drop()

    def _prepare(self, file: SqlFile, loader: Loader) -> None:
        """Plans from the live database as it is now, since the load may have taken an hour."""
        live, server = self.database.name, self.server
        tables, incoming = catalog.read_tables(server, live), catalog.table_names(server, self._scratch)
        before = read_before(server, live)
        self.require_rights(before.objects, file.contents.objects)
        others = file.contents.lacked(tables) - incoming
        kept = others if self.keeps_others else set()
        leaving = [table for table in tables.values() if table.name not in kept]
        layouts = catalog.read_layouts(server, self._scratch)

        refuse_outside_references(server, live, [table.name for table in leaving])
        rehearsal = Rehearsal(self.database, self._scratch, kept, incoming)
        objects = rehearsal.run(loader, before.objects if self.keeps_others else [])
        loaded = Loaded(objects, layouts, loader.waiting_views, file.says_nothing_of_triggers)
        outcome = carry_over(before, loaded, kept, self.keeps_others)

        collation = catalog.read_collation(server, live)
        damaged = [table.name for table in leaving if not table.engine and not self.copy_path]
        outgoing = [table.name for table in leaving if table.name not in damaged]
        new_with_triggers = {one.table for one in outcome.objects} & incoming
        old_with_triggers = {one.table for one in before.objects} & {*outgoing}
        plan = Plan(
            live=live,
            scratch=self._scratch,
            aside=self._aside,
            outgoing=outgoing,
            incoming=sorted(incoming),
            kept=sorted(kept),
            damaged=damaged,
            old_collation=collation,
            new_collation=file.collation or collation,
            old_objects=before.objects,
            new_objects=outcome.objects,
            keys=rehearsal.keys,
            detour=prepare_detour(
                server, live, self._scratch, new_with_triggers, old_with_triggers, incoming & {*damaged}
            ),
        )
        report = {
            **outcome.report,
            'tables': len(incoming),
            'removedTables': sorted(others - kept),
            'adaptations': file.contents.adaptations,
        }
        self.note(plan=plan._asdict(), report=report)
