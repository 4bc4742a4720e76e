"""Makes a database hold exactly a given set of views, triggers, routines and events."""

from itertools import groupby, takewhile
from typing import Dict, Iterable, List, NamedTuple, Set, Tuple

from pilotlight.mysql import catalog
from pilotlight.mysql.objects import StoredObject, creation, in_creation_order, read_objects, use
from pilotlight.mysql.server import Server
from pilotlight.sql.definition import Key
from pilotlight.sql.dialect import quote_name


class Change(NamedTuple):
    target: StoredObject
    is_drop: bool
    statements: List[str]

    @property
    def collation(self) -> str:
        return '' if self.is_drop else self.target.database_collation


def statements_of(changes: Iterable[Change], collation: str) -> List[str]:
    """For a session in the database, which has this collation."""
    statements = []
    for needed, group in groupby(changes, lambda change: change.collation):
        statements += catalog.under_collation(needed, collation, _joined(group))
    return statements


def plan_changes(
    server: Server, database: str, current: List[StoredObject], wanted: List[StoredObject]
) -> List[Change]:
    """Leaves alone what is already right, with the rights granted on it."""
    right = _already_right(database, current, wanted)
    replaced = {one.key for one in wanted if one.kind == 'VIEW'}
    drops = [one for one in current if one.key not in right | replaced]
    missing = in_creation_order([one for one in wanted if one.key not in right])
    return [
        *(Change(one, True, [one.removal(database)]) for one in drops),
        *(Change(one, False, creation(server, one.replacing())) for one in missing),
    ]


def reconcile(
    server: Server, database: str, wanted: List[StoredObject], collation: str
) -> List[StoredObject]:
    """Also gives the database this collation. Returns the objects that MySQL refused to drop or to make."""

    def planned() -> List[Change]:
        return plan_changes(server, database, read_objects(server, database), wanted)

    def is_done(statements: List[str]) -> bool:
        if server.allows_change(use(database), *statements):
            return True
        catalog.set_collation(server, database, collation)
        return False

    catalog.set_collation(server, database, collation)
    changes = planned()
    locked = {_slot(group[0].target) for group in _by_slot(changes) if is_done(_under_lock(group, collation))}
    if any(change.target.table for change in changes):
        changes = [change for change in planned() if _slot(change.target) not in locked]
    refused = [change.target for change in changes if not is_done(statements_of([change], collation))]
    return list({one.key: one for one in refused}.values())


def _slot(one: StoredObject) -> Tuple[str, ...]:
    """Triggers share one if the same write fires them, in the order in which they were made."""
    return (one.table, *one.parse().occasion()) if one.table else one.key


def _already_right(database: str, current: List[StoredObject], wanted: List[StoredObject]) -> Set[Key]:
    unstated = {one.key for one in wanted if not one.database_collation}

    def by_slot(objects: List[StoredObject]) -> Dict[Tuple[str, ...], List[StoredObject]]:
        slots: Dict[Tuple[str, ...], List[StoredObject]] = {}
        for one in objects:
            # A view is shown with its database's name once it has lost its table.
            sql = one.sql.replace(quote_name(database) + '.', '') if one.kind == 'VIEW' else one.sql
            collation = '' if one.key in unstated else one.database_collation
            slots.setdefault(_slot(one), []).append(one._replace(sql=sql, database_collation=collation))
        return slots

    found = by_slot(current)
    right: Set[Key] = set()
    for slot, group in by_slot(wanted).items():
        # Each search goes on from the last find, so only those in the right order count.
        remaining = iter(found.get(slot, []))
        right.update(one.key for one in takewhile(lambda one: one in remaining, group))
    return right


def _by_slot(changes: List[Change]) -> List[List[Change]]:
    """The changes to triggers. Slots that only lose some come first, since another may take their names."""
    groups: Dict[Tuple[str, ...], List[Change]] = {}
    for change in changes:
        if change.target.table:
            groups.setdefault(_slot(change.target), []).append(change)
    return sorted(groups.values(), key=lambda group: not group[-1].is_drop)


def _under_lock(changes: List[Change], collation: str) -> List[str]:
    """No write finds the slot half full. The collation cannot change under a lock, so each takes a turn."""
    lock = f'LOCK TABLES {quote_name(changes[0].target.table)} WRITE'
    drops = _joined(change for change in changes if change.is_drop)
    left = [change for change in changes if not change.is_drop]
    statements = [] if left else drops
    for needed, group in groupby([*left], lambda change: change.collation):
        turn = [lock, *drops, *_joined(left), 'UNLOCK TABLES']
        statements += catalog.under_collation(needed, collation, turn)
        left = left[len([*group]):]
        drops = [change.target.removal() for change in left]
    return statements


def _joined(changes: Iterable[Change]) -> List[str]:
    return [statement for change in changes for statement in change.statements]
