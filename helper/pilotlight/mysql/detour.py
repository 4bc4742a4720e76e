"""Keeps triggers firing through a swap.

A table cannot take its triggers to another database, but it can to another name. So a new table with
triggers waits in the live database under an alias, and an old one leaves by way of an alias.
"""

import re
from typing import Collection, List, NamedTuple, Set, Tuple

from pilotlight.mysql import catalog
from pilotlight.mysql.aliases import Aliases, Place, new_alias, new_aliases, renaming
from pilotlight.mysql.foreign_keys import read_foreign_keys
from pilotlight.mysql.objects import StoredObject, creation, read_objects
from pilotlight.mysql.reconcile import Change, statements_of
from pilotlight.mysql.server import Server
from pilotlight.sql.dialect import quote_text


class Detour(NamedTuple):
    live: str
    scratch: str
    arriving: Aliases
    departing: Aliases
    # The new tables' foreign keys whose names are taken in the live database.
    keys: Aliases
    # The new tables that can enter only after the rename, once an old one has made room.
    late: List[str] = []

    def waiting_place(self, table: str) -> Place:
        return (self.live, self.arriving[table]) if table in self.arriving else (self.scratch, table)

    def entry(
        self, server: Server, tables: Collection[str], objects: List[StoredObject], collation: str
    ) -> List[str]:
        """Takes new tables to their waiting places. Their triggers have aliases too, until `reconcile`."""
        aliases = {name: alias for name, alias in self.arriving.items() if name in tables}
        triggers = []
        for trigger in (one for one in objects if one.table in aliases):
            definition = trigger.parse()
            definition.rename(new_alias(), aliases[trigger.table])
            triggers.append(Change(trigger, False, creation(server, trigger.edited(definition))))
        moves = (((self.scratch, name), (self.live, alias)) for name, alias in aliases.items())
        return [*renaming(moves), *statements_of(triggers, collation)]

    def eviction(self, aliases: Aliases, triggers: List[StoredObject], database: str) -> List[str]:
        moves = (((self.live, alias), (database, name)) for name, alias in aliases.items())
        return [*(one.removal(self.live) for one in triggers), *renaming(moves)]

    def evict(self, server: Server, aliases: Aliases, database: str) -> None:
        """Moves the tables that still have these aliases to that database."""
        present = catalog.aliases_in_use(server, self.live, aliases)
        if present:
            triggers = [one for one in read_objects(server, self.live) if one.table in present.values()]
            server.change(*self.eviction(present, triggers, database))

    def rename_keys(self, server: Server, database: str, names: Aliases) -> None:
        for key in read_foreign_keys(server, database) if names else []:
            if key.name in names:
                server.change(key.renaming(database, names[key.name]))


def prepare_detour(
    server: Server, live: str, scratch: str, new: Set[str], old: Set[str], late: Set[str]
) -> Detour:
    """Takes the new and the old tables that have triggers. It changes only the scratch database."""

    def clashes(kind: str) -> List[Tuple[str, str]]:
        """A constraint's name must be unique in its database. One that MySQL chose follows its table's."""
        if not new and not old:
            return []
        taken = {name.lower(): table for name, table in _constraints(server, live, kind)}
        return [
            (name, table)
            for name, table in _constraints(server, scratch, kind)
            if name.lower() in taken
            and (table in new or taken[name.lower()] in old)
            and not (taken[name.lower()] == table and _is_derived(name, table))
        ]

    # A check gets no alias, since renaming it would copy its table. In MariaDB its name is the table's own.
    checked = set() if server.is_mariadb else {table for _, table in clashes('CHECK')}
    keys = new_aliases(name for name, _ in clashes('FOREIGN KEY'))
    detour = Detour(live, scratch, new_aliases(new), new_aliases(old), keys, sorted(late | checked))
    detour.rename_keys(server, scratch, keys)
    return detour


def _constraints(server: Server, database: str, kind: str) -> List[List[str]]:
    return server.query(
        'SELECT constraint_name, table_name FROM information_schema.table_constraints'
        f" WHERE table_schema = {quote_text(database)} AND constraint_type = '{kind}'"
    )


def _is_derived(constraint: str, table: str) -> bool:
    match = re.fullmatch(r'(\w+)_(ibfk|chk)_\d+', constraint, re.A)
    return bool(match and match.group(1) == table)
