"""Decides which of the live views, triggers, routines and events outlast a restore or an import."""

from typing import Dict, Iterable, List, NamedTuple, Set

from pilotlight.core.errors import Json
from pilotlight.mysql.catalog import Layouts, read_layouts
from pilotlight.mysql.objects import StoredObject, read_objects
from pilotlight.mysql.server import Server


class Before(NamedTuple):
    objects: List[StoredObject]
    layouts: Layouts


class Loaded(NamedTuple):
    objects: List[StoredObject]
    layouts: Layouts
    # The file's views that could not be made.
    broken_views: Dict[str, StoredObject]
    # A file without triggers may come from a tool that leaves them out, as the panel does.
    says_nothing_of_triggers: bool


class Outcome(NamedTuple):
    objects: List[StoredObject]
    report: Json


def read_before(server: Server, database: str) -> Before:
    return Before(read_objects(server, database), read_layouts(server, database))


def carry_over(before: Before, loaded: Loaded, kept_tables: Iterable[str], keeps_others: bool) -> Outcome:
    taken = {one.key for one in loaded.objects} | {('VIEW', table) for table in loaded.layouts}
    left = [one for one in before.objects if one.key not in taken]
    carried = [
        one
        for one in left
        if one.kind != 'TRIGGER'
        and (keeps_others or one.is_hidden or _is_same_view(one, loaded.broken_views))
    ]
    wanted = {one.key: one for one in [*loaded.objects, *carried]}

    kept = set(kept_tables)
    untouched = kept | {one.name for one in carried}
    changed = {table for table, columns in before.layouts.items() if loaded.layouts.get(table) != columns}
    gone = {one.name for one in left if one.kind != 'TRIGGER'}
    unfit = _with_users({name.lower() for name in (changed | gone) - untouched}, before.objects)
    kept_triggers, dropped_triggers = [], []
    for trigger in (one for one in left if one.kind == 'TRIGGER'):
        if trigger.table in kept:
            wanted[trigger.key] = trigger
        elif loaded.says_nothing_of_triggers and not trigger.parse().mentions() & unfit:
            wanted[trigger.key] = trigger
            kept_triggers.append(trigger.name)
        elif loaded.says_nothing_of_triggers or keeps_others:
            dropped_triggers.append(trigger.name)
    # A kept table loses a trigger whose name the file uses for one of its own.
    dropped_triggers += [one.name for one in before.objects if one.table in kept and wanted[one.key] != one]

    skipped = {*loaded.broken_views} - {
        one.name for one in carried if _is_same_view(one, loaded.broken_views)
    }
    report = {
        'keptTables': sorted(kept),
        'keptTriggers': kept_triggers,
        'droppedTriggers': dropped_triggers,
        'skippedObjects': sorted(skipped),
    }
    return Outcome(list(wanted.values()), report)


def _with_users(names: Set[str], objects: List[StoredObject]) -> Set[str]:
    """Adds the views and routines through which these are reached."""
    mentions = {
        one.name.lower(): one.parse().mentions()
        for one in objects
        if names and one.kind not in ('TRIGGER', 'EVENT') and not one.is_hidden
    }
    while True:
        users = {name for name, mentioned in mentions.items() if mentioned & names} - names
        if not users:
            return names
        names = names | users


def _is_same_view(live: StoredObject, broken_views: Dict[str, StoredObject]) -> bool:
    """A view without its table cannot be made, but where it is there already it can stay."""
    return (
        live.kind == 'VIEW' and live.name in broken_views and _query(live) == _query(broken_views[live.name])
    )


def _query(view: StoredObject) -> List[str]:
    """Without qualifiers, which the server prints differently for a broken view."""
    definition = view.parse()
    tokens = definition.tokens
    places = range(definition.body_at, len(tokens.words))
    return [tokens.value(at) for at in places if '.' not in (tokens.word(at), tokens.word(at + 1))]
