"""Exchanges the live tables for the scratch ones, and finishes or undoes an exchange that was cut short."""

from typing import Callable, Collection, Iterable, List

from pilotlight.core.errors import JobError
from pilotlight.core.job import Job
from pilotlight.mysql import catalog
from pilotlight.mysql.aliases import Move, Place, new_alias, new_aliases, renaming
from pilotlight.mysql.foreign_keys import drop_spare_keys, point_keys_home
from pilotlight.mysql.objects import use
from pilotlight.mysql.reconcile import plan_changes, reconcile, statements_of
from pilotlight.mysql.server import Server
from pilotlight.mysql.session import MysqlError, Session, patiently
from pilotlight.mysql.swap_plan import Plan
from pilotlight.mysql.unchanged import holding_unchanged
from pilotlight.mysql.worker import ImpatientWorker
from pilotlight.sql.dialect import quote_name, quote_text


class Swap:
    def __init__(self, job: Job, server: Server, plan: Plan, token: str) -> None:
        self._job = job
        self._server = server
        self._plan = plan
        self._token = token

    def run(self, save: Callable[[Plan], None]) -> None:
        """Returns once tables have moved. `finish` then sees to whatever the batch did not get to."""
        # Where the live database has the sequences already, the defaults are then right from the rename on.
        self._server.allows_change(*self._sequence_repairs(self._plan.scratch))
        patiently(self._job, lambda: self._attempt(save))

    def has_begun(self) -> bool:
        moves = self._moves(self._plan.outgoing, self._plan.incoming)
        return self._remaining_moves() != moves if moves else self._plan.is_due

    def finish(self) -> List[str]:
        """Safe to repeat. Returns the names of the objects that MySQL refused."""
        plan, detour, server = self._plan, self._plan.detour, self._server
        if not catalog.find_collation(server, plan.live):
            return []
        # Before MySQL 8, a crash of the server can stop a rename halfway.
        server.change(*renaming(self._remaining_moves()))
        detour.evict(server, detour.departing, plan.aside)
        detour.evict(server, detour.arriving, plan.scratch)
        waiting = catalog.table_names(server, plan.scratch) & {*detour.late}
        # Such a name is still a damaged table's, or a placeholder's.
        unwanted = waiting | {*plan.damaged} - {*plan.incoming}
        server.change(*(f'DROP TABLE IF EXISTS {quote_name(plan.live, name)}' for name in unwanted))
        server.query(use(plan.live), *self._late_arrival(waiting, []))
        server.change(*self._sequence_repairs(plan.live))
        detour.rename_keys(server, plan.live, {alias: name for name, alias in detour.keys.items()})
        point_keys_home(server, plan.live, plan.keys)
        return [one.name for one in reconcile(server, plan.live, plan.new_objects, plan.new_collation)]

    def put_back(self) -> None:
        plan, server = self._plan, self._server
        if not catalog.find_collation(server, plan.live):
            return
        plan.detour.evict(server, plan.detour.arriving, plan.scratch)
        for database in (plan.live, plan.scratch):
            drop_spare_keys(server, database, plan.keys)
        refused = reconcile(server, plan.live, plan.old_objects, plan.old_collation)
        if refused:
            raise JobError('lacksRights', names=[one.name for one in refused])

    def _attempt(self, save: Callable[[Plan], None]) -> None:
        try:
            with ImpatientWorker(self._job, self._server, self._plan.live, self._token) as worker:
                self._exchange(worker, save)
        except (MysqlError, TimeoutError):
            if not self.has_begun():
                self.put_back()
                raise

    def _exchange(self, worker: Session, save: Callable[[Plan], None]) -> None:
        plan, server = self._plan, self._server
        old, new = ([one for one in group if not one.table] for group in (plan.old_objects, plan.new_objects))
        afterwards = [
            *(key.removal(plan.live) for key in plan.keys if key.table in plan.kept),
            *statements_of(plan_changes(server, plan.live, old, new), plan.new_collation),
        ]
        placeholders = self._make_placeholders()
        worker.query(*self._preparations())
        with holding_unchanged(self._job, server, plan, self._token) as unchanged:
            self._plan = plan._replace(unchanged=unchanged, is_due=True)
            save(self._plan)
            worker.query(*self._spare_keys())
            self._rename(worker, placeholders)
        worker.query(*afterwards)

    def _preparations(self) -> List[str]:
        plan, detour = self._plan, self._plan.detour
        in_the_way = [one for one in plan.old_objects if one.kind == 'VIEW' and one.name in plan.incoming]
        early = {*detour.arriving} - {*detour.late}
        is_new_collation = plan.new_collation != plan.old_collation
        return [
            *([catalog.collation_change(plan.new_collation)] if is_new_collation else []),
            *detour.entry(self._server, early, plan.new_objects, plan.new_collation),
            *(view.removal(plan.live) for view in in_the_way),
        ]

    def _spare_keys(self) -> List[str]:
        """A key follows its tables through a rename, so these check every write from the swap on."""
        statements = []
        for key in self._plan.keys:
            (database, table), (parent_database, parent) = map(self._start_of, (key.table, key.parent))
            spare = key.within(parent_database)._replace(table=table, name=new_alias(), parent=parent)
            statements.append(spare.addition(database))
        return statements

    def _make_placeholders(self) -> List[Move]:
        """MySQL 8 renames under a lock. The site can then wait at these until the late tables are there."""
        plan, server, late = self._plan, self._server, self._plan.detour.late
        # Another collation takes ALTER DATABASE, which a lock rules out.
        collations = {one.database_collation for one in plan.new_objects if one.table in late}
        if not late or plan.damaged or collations - {plan.new_collation} or not server.is_mysql_from(80016):
            return []
        tables, aliases = catalog.read_tables(server, plan.scratch), new_aliases(late)
        for name, alias in aliases.items():
            server.query(
                f'CREATE TABLE {quote_name(plan.scratch, alias)} (being_restored INT, CHECK (FALSE))'
                f' ENGINE = {tables[name].engine}'
            )
        return [((plan.scratch, alias), (plan.live, name)) for name, alias in aliases.items()]

    def _rename(self, worker: Session, placeholders: List[Move]) -> None:
        plan, detour = self._plan, self._plan.detour
        moves = self._moves(plan.outgoing, plan.incoming)
        others = [*detour.late, *(table for key in plan.keys for table in (key.table, key.parent))]
        places = {*(source for source, _ in moves + placeholders), *map(self._start_of, others)}
        lock = 'LOCK TABLES ' + ', '.join(f'{quote_name(*place)} WRITE' for place in places)
        if placeholders and worker.allows(lock):
            triggers = [one for one in plan.old_objects if one.table in detour.departing]
            worker.query(
                *renaming(moves + placeholders),
                *detour.eviction(detour.departing, triggers, plan.aside),
                *self._late_arrival(detour.late, [(target, source) for source, target in placeholders]),
                'UNLOCK TABLES',
            )
        else:
            worker.query(*renaming(moves))

    def _late_arrival(self, tables: Collection[str], making_room: List[Move]) -> List[str]:
        plan, detour = self._plan, self._plan.detour
        return [
            *detour.entry(self._server, tables, plan.new_objects, plan.new_collation),
            *renaming([*making_room, *((detour.waiting_place(name), (plan.live, name)) for name in tables)]),
        ]

    def _start_of(self, table: str) -> Place:
        """Where a table that will be live is just before the rename."""
        plan = self._plan
        if table in plan.detour.late:
            return plan.scratch, table
        return plan.detour.waiting_place(table) if table in plan.incoming else (plan.live, table)

    def _moves(self, outgoing: Iterable[str], incoming: Iterable[str]) -> List[Move]:
        plan, detour, live = self._plan, self._plan.detour, self._plan.live
        leaving = sorted({*outgoing} - {*plan.unchanged})
        arriving = sorted({*incoming} - {*plan.unchanged, *detour.late})
        exits = {name: (live, alias) for name, alias in detour.departing.items()}
        return [
            *(((live, name), exits.get(name, (plan.aside, name))) for name in leaving),
            *((detour.waiting_place(name), (live, name)) for name in arriving),
        ]

    def _remaining_moves(self) -> List[Move]:
        plan, detour = self._plan, self._plan.detour
        live, scratch, aside = (catalog.table_names(self._server, name) for name in plan[:3])
        return self._moves(
            [name for name in plan.outgoing if name not in aside and detour.departing.get(name) not in live],
            [name for name in plan.incoming if name in scratch or detour.arriving.get(name) in live],
        )

    def _sequence_repairs(self, database: str) -> List[str]:
        """MariaDB writes the database's name into a default such as NEXTVAL(ids)."""
        if not self._server.is_mariadb:
            return []
        live, scratch, _ = self._plan[:3]
        return [
            f'ALTER TABLE {quote_name(database, table)} ALTER {quote_name(column)}'
            f' SET DEFAULT ({default.replace(quote_name(scratch), quote_name(live))})'
            for table, column, default in self._server.query(
                'SELECT table_name, column_name, column_default FROM information_schema.columns'
                f' WHERE table_schema = {quote_text(database)}'
                f' AND LOCATE({quote_text(scratch)}, column_default)'
            )
        ]
