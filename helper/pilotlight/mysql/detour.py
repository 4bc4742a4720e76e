"""Keeps triggers firing through a swap.

A table cannot take its triggers to another database, but it can to another name. So a new table with
triggers waits in the live database under an alias, and an old one leaves by way of an alias.
"""

import re
from typing import List, NamedTuple, Set

from pilotlight.core.job import Job
from pilotlight.mysql import catalog
from pilotlight.mysql.aliases import Aliases, new_alias, new_aliases, renaming
from pilotlight.mysql.foreign_keys import read_foreign_keys
from pilotlight.mysql.objects import StoredObject, creation, plan_changes, read_objects, statements_of, use
from pilotlight.mysql.server import Server
from pilotlight.mysql.session import patiently
from pilotlight.sql.dialect import quote_name, quote_text


class Detour(NamedTuple):
    live: str
    scratch: str
    arriving: Aliases
    departing: Aliases
    # The new tables' foreign keys whose names are taken in the live database.
    keys: Aliases

    def enter(self, server: Server, objects: List[StoredObject]) -> List[str]:
        """The statements that come before the swap. They touch no table of the site's."""
        statements = renaming(((self.scratch, name), (self.live, at)) for name, at in self.arriving.items())
        for trigger in (one for one in objects if one.table in self.arriving):
            definition = trigger.parse()
            definition.rename(new_alias(), self.arriving[trigger.table])
            statements += creation(server, trigger.edited(definition))
        return statements

    def turn_back(self, server: Server) -> None:
        """The waiting tables must have lost their triggers by now."""
        found = catalog.read_tables(server, self.live)
        moves = [((self.live, at), (self.scratch, name)) for name, at in self.arriving.items() if at in found]
        server.change(*renaming(moves))

    def finish(self, job: Job, server: Server, aside: str, objects: List[StoredObject]) -> None:
        """Gives everything its own name after the swap. Safe to repeat."""
        if not self.arriving and not self.departing:
            return
        live = self.live
        tables, found = catalog.read_tables(server, live), read_objects(server, live)
        server.change(
            *(one.removal(live) for one in found if one.table in self.departing.values()),
            *renaming(((live, at), (aside, name)) for name, at in self.departing.items() if at in tables),
        )
        self.rename_keys(server, live, {alias: name for name, alias in self.keys.items()})
        for table in self.arriving:
            current, wanted = ([one for one in group if one.table == table] for group in (found, objects))
            changes = statements_of(plan_changes(server, live, current, wanted))
            lock = f'LOCK TABLES {quote_name(table)} WRITE'
            patiently(job, lambda: server.allows(use(live), lock, *changes, 'UNLOCK TABLES'))

    def rename_keys(self, server: Server, database: str, names: Aliases) -> None:
        for key in read_foreign_keys(server, database) if names else []:
            if key.name in names:
                parent_database = database if key.parent_database == self.scratch else key.parent_database
                renamed = key._replace(name=names[key.name], parent_database=parent_database)
                server.change(key.replacement(database, renamed))


def prepare_detour(server: Server, live: str, scratch: str, new: Set[str], old: Set[str]) -> Detour:
    """Takes the tables that have triggers. It changes only the scratch database."""

    def clashes(kind: str) -> List[str]:
        """A constraint's name must be unique in its database. One that MySQL chose follows its table's."""
        taken = {name.lower(): table for name, table in _constraints(server, live, kind)}
        return [
            name
            for name, table in _constraints(server, scratch, kind)
            if name.lower() in taken
            and (table in new or taken[name.lower()] in old)
            and not (taken[name.lower()] == table and _is_derived(name, table))
        ]

    # Renaming a check would copy the table. Only MySQL 8 has that clash, and it can rename under a lock.
    if not (new or old) or (not server.is_mariadb and clashes('CHECK')):
        return Detour(live, scratch, {}, {}, {})
    detour = Detour(live, scratch, new_aliases(new), new_aliases(old), new_aliases(clashes('FOREIGN KEY')))
    detour.rename_keys(server, scratch, detour.keys)
    return detour


def _constraints(server: Server, database: str, kind: str) -> List[List[str]]:
    return server.query(
        'SELECT constraint_name, table_name FROM information_schema.table_constraints'
        f" WHERE table_schema = {quote_text(database)} AND constraint_type = '{kind}'"
    )


def _is_derived(constraint: str, table: str) -> bool:
    match = re.fullmatch(r'(\w+)_(ibfk|chk)_\d+', constraint, re.A)
    return bool(match and match.group(1) == table)
