"""Exchanges the live tables for the scratch ones, and finishes or undoes an exchange that was cut short."""

from typing import Iterable, List, NamedTuple

from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.mysql import catalog
from pilotlight.mysql.aliases import Aliases, Move, Place, renaming
from pilotlight.mysql.detour import Detour
from pilotlight.mysql.foreign_keys import ForeignKey, read_foreign_keys
from pilotlight.mysql.objects import Change, StoredObject, plan_changes, reconcile, statements_of, use
from pilotlight.mysql.server import SETUP, Server, worker_setup
from pilotlight.mysql.session import MysqlError, Session, patiently
from pilotlight.sql.dialect import quote_name, quote_text

# The site's queries wait behind our lock, and then for the swap. Together that must stay under a second.
LOCK_SECONDS = 0.4


class Plan(NamedTuple):
    live: str
    scratch: str
    aside: str
    outgoing: List[str]
    incoming: List[str]
    kept: List[str]
    # Cannot be renamed, and the user has chosen to go without a copy.
    damaged: List[str]
    old_collation: str
    new_collation: str
    old_objects: List[StoredObject]
    new_objects: List[StoredObject]
    # Those between a kept table and an incoming one.
    keys: List[ForeignKey]
    detour: Detour


def read_plan(stored: Json) -> Plan:
    plan = Plan(**stored)
    return plan._replace(
        old_objects=[StoredObject(*one) for one in plan.old_objects],
        new_objects=[StoredObject(*one) for one in plan.new_objects],
        keys=[ForeignKey(*key) for key in plan.keys],
        detour=Detour(*plan.detour),
    )


class Swap:
    def __init__(self, job: Job, server: Server, plan: Plan, token: str) -> None:
        self._job = job
        self._server = server
        self._plan = plan
        self._token = token

    def run(self) -> None:
        """Returns once tables have moved. `finish` then sees to whatever the batch did not get to."""
        patiently(self._job, self._attempt)

    def has_begun(self) -> bool:
        moves = self._moves(self._plan.outgoing, self._plan.incoming)
        return not moves or self._remaining_moves() != moves

    def finish(self) -> List[str]:
        """Safe to repeat. Returns the names of the objects that MySQL refused."""
        plan = self._plan
        if not catalog.find_collation(self._server, plan.live):
            return []
        # Before MySQL 8, a crash of the server can stop a rename halfway.
        self._server.change(*renaming(self._remaining_moves()))
        self._repair_sequence_defaults()
        plan.detour.finish(self._job, self._server, plan.aside, plan.new_objects)
        refused = reconcile(self._job, self._server, plan.live, plan.new_objects)
        self._repair_keys()
        return [one.name for one in refused]

    def put_back(self) -> None:
        plan = self._plan
        collation = catalog.find_collation(self._server, plan.live)
        if not collation:
            return
        if collation != plan.old_collation:
            self._server.change(catalog.collation_change(plan.live, plan.old_collation))
        refused = reconcile(self._job, self._server, plan.live, plan.old_objects)
        plan.detour.turn_back(self._server)
        if refused:
            raise JobError('lacksRights', names=[one.name for one in refused])

    def _attempt(self) -> None:
        setup = [*SETUP, worker_setup(self._token), use(self._plan.live)]
        changes = self._object_changes()
        try:
            with Session(self._job, self._server.login, setup) as session:
                session.query(*self._preparations(changes))
                # No trigger is dropped until the lock shows that nothing else holds the tables.
                renames_under_lock = self._lock(session)
                session.query(*self._batch(changes, renames_under_lock))
        except (MysqlError, TimeoutError):
            self._server.end_worker(self._token)
            if not self.has_begun():
                self.put_back()
                raise

    def _object_changes(self) -> List[Change]:
        plan = self._plan
        # A table cannot take its triggers to another database.
        leaving = [one for one in plan.old_objects if one.table and one.table not in plan.kept]
        staying = [one for one in plan.old_objects if one not in leaving]
        dropped = [one for one in leaving if one.table in {*plan.outgoing} - {*plan.detour.departing}]
        wanted = [one for one in plan.new_objects if one.table not in plan.detour.arriving]
        return [
            *plan_changes(self._server, plan.live, dropped, []),
            *plan_changes(self._server, plan.live, staying, wanted),
        ]

    def _is_in_the_way(self, change: Change) -> bool:
        one = change.target
        takes_a_table_name = one.kind == 'VIEW' and one.name in self._plan.incoming
        return change.is_drop and (takes_a_table_name or one.table in self._plan.kept)

    def _preparations(self, changes: List[Change]) -> List[str]:
        """What must precede the rename, and cannot run under the lock."""
        plan = self._plan
        statements = plan.detour.enter(self._server, plan.new_objects)
        statements += statements_of(filter(self._is_in_the_way, changes))
        if plan.new_collation != plan.old_collation:
            statements.append(catalog.collation_change(plan.live, plan.new_collation))
        return statements

    def _lock(self, session: Session) -> bool:
        """True if the lock can be held across the rename, so that no write finds a table without triggers."""
        plan, server = self._plan, self._server
        related = {table for key in plan.keys for table in (key.table, key.parent)} & {*plan.kept}
        names = {plan.live: {*plan.outgoing, *related}}
        # Only MySQL 8 renames under a lock. That takes half as long again, so the detour is preferred.
        has_triggers = not (plan.detour.arriving or plan.detour.departing) and any(
            one.table and one.table not in plan.kept for one in [*plan.old_objects, *plan.new_objects]
        )
        if has_triggers and server.version >= 80013 and not server.is_mariadb and not plan.damaged:
            names[plan.scratch] = {*plan.incoming}
        # With GTID on, MySQL refuses to lock InnoDB and MyISAM tables together.
        can_mix = not server.is_on('enforce_gtid_consistency')
        lockable = [
            quote_name(database, table.name)
            for database in names
            for table in catalog.read_tables(server, database).values()
            if table.name in names[database] and table.engine and (can_mix or table.has_snapshots)
        ]
        try:
            session.query(*_lock(lockable), timeout=LOCK_SECONDS)
        except MysqlError as error:
            # The lock takes in the tables that triggers use, and one may be MyISAM or damaged.
            if error.is_refusal:
                return False
            raise
        return plan.scratch in names and len(lockable) == sum(map(len, names.values()))

    def _batch(self, changes: List[Change], renames_under_lock: bool) -> List[str]:
        plan = self._plan
        left = [change for change in changes if not self._is_in_the_way(change)]
        new_triggers = [change for change in left if change.target.table and not change.is_drop]
        keys = [key for key in plan.keys if key.name not in plan.detour.keys]
        rename = renaming(self._moves(plan.outgoing, plan.incoming))
        if not renames_under_lock:
            drops = [f'DROP TABLE IF EXISTS {quote_name(table)}' for table in plan.damaged]
            lock = _lock({quote_name(change.target.table) for change in new_triggers})
            rename = ['UNLOCK TABLES', *drops, *rename, *lock]
        return [
            *statements_of(change for change in left if change.target.table and change.is_drop),
            *rename,
            *statements_of(new_triggers),
            'UNLOCK TABLES',
            *(edit(plan.live) for key in keys for edit in (key.removal, key.addition)),
            *statements_of(change for change in left if not change.target.table),
        ]

    def _moves(self, outgoing: Iterable[str], incoming: Iterable[str]) -> List[Move]:
        (live, scratch, aside), detour = self._plan[:3], self._plan.detour

        def place(table: str, database: str, aliases: Aliases) -> Place:
            return (live, aliases[table]) if table in aliases else (database, table)

        return [
            *(((live, table), place(table, aside, detour.departing)) for table in outgoing),
            *((place(table, scratch, detour.arriving), (live, table)) for table in incoming),
        ]

    def _remaining_moves(self) -> List[Move]:
        plan, detour = self._plan, self._plan.detour
        live, scratch, aside = (catalog.read_tables(self._server, name) for name in plan[:3])
        return self._moves(
            [name for name in plan.outgoing if name not in aside and detour.departing.get(name) not in live],
            [name for name in plan.incoming if name in scratch or detour.arriving.get(name) in live],
        )

    def _repair_keys(self) -> None:
        live = self._plan.live
        present = {key[:2]: key for key in read_foreign_keys(self._server, live)} if self._plan.keys else {}
        for key in self._plan.keys:
            found = present.get(key[:2])
            if not found or found.parent_database != live:
                if found:
                    self._server.change(key.removal(live))
                self._server.change(key.addition(live))

    def _repair_sequence_defaults(self) -> None:
        """MariaDB writes the database's name into a default such as NEXTVAL(ids)."""
        live, scratch, _ = self._plan[:3]
        for table, column, default in (
            self._server.query(
                'SELECT table_name, column_name, column_default FROM information_schema.columns'
                f' WHERE table_schema = {quote_text(live)} AND LOCATE({quote_text(scratch)}, column_default)'
            )
            if self._server.is_mariadb
            else []
        ):
            fixed = default.replace(quote_name(scratch), quote_name(live))
            self._server.change(
                f'ALTER TABLE {quote_name(live, table)} ALTER {quote_name(column)} SET DEFAULT ({fixed})'
            )


def _lock(tables: Iterable[str]) -> List[str]:
    locks = ', '.join(f'{table} WRITE' for table in tables)
    return [f'LOCK TABLES {locks}'] if locks else []
