"""What a swap is to do. Journals hold it, so a new field needs a default."""

from typing import List, NamedTuple

from pilotlight.core.errors import Json
from pilotlight.mysql.detour import Detour
from pilotlight.mysql.foreign_keys import ForeignKey
from pilotlight.mysql.objects import StoredObject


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
    # Both outgoing and incoming, and equal at the moment of the swap, so they do not move.
    unchanged: List[str] = []
    # Set just before the rename. Where no table moves, only this shows that the swap has begun.
    is_due: bool = False


def read_plan(stored: Json) -> Plan:
    plan = Plan(**stored)
    return plan._replace(
        old_objects=[StoredObject(*one) for one in plan.old_objects],
        new_objects=[StoredObject(*one) for one in plan.new_objects],
        keys=[ForeignKey(*key) for key in plan.keys],
        detour=Detour(*plan.detour),
    )
