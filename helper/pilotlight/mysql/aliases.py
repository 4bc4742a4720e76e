"""Random names that a table, key or trigger has for a moment, while its own name is needed for another."""

import os
import re
from typing import Dict, Iterable, Iterator, List, Tuple

from pilotlight.sql.dialect import quote_name

ALIAS = re.compile(rb'pilotlight_[0-9a-f]{16}')

# By the real name.
Aliases = Dict[str, str]
# A database and a table.
Place = Tuple[str, str]
Move = Tuple[Place, Place]


def new_alias() -> str:
    return 'pilotlight_' + os.urandom(8).hex()


def is_alias(name: str) -> bool:
    return bool(ALIAS.fullmatch(os.fsencode(name)))


def new_aliases(names: Iterable[str]) -> Aliases:
    return {name: new_alias() for name in names}


def renaming(moves: Iterable[Move]) -> List[str]:
    """One statement, so that the site sees all of the moves or none."""
    pairs = ', '.join(f'{quote_name(*source)} TO {quote_name(*target)}' for source, target in moves)
    return [f'RENAME TABLE {pairs}'] if pairs else []


def with_real_names(dump: Iterable[bytes], aliases: Aliases) -> Iterator[bytes]:
    """An alias is random, so it stands only for its table, and in the names that MySQL derives from that."""
    names = {alias.encode(): os.fsencode(quote_name(name)[1:-1]) for name, alias in aliases.items()}
    length, held = len(new_alias()), b''
    for chunk in dump:
        text = ALIAS.sub(lambda match: names.get(match.group(), match.group()), held + chunk)
        held = text[-length:]
        yield text[:-length]
    yield held
