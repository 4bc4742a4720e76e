"""What adapting a file needs to know of the server that will run it."""

import re
from typing import Callable, NamedTuple, Set


class Engine(NamedTuple):
    # As in a versioned comment: 80033 for 8.0.33.
    version: int
    is_mariadb: bool
    collations: Set[str]
    knows_mode: Callable[[str], bool]
    # The binary log is on, and those who create functions are not trusted.
    restricts_functions: bool
    lowers_names: bool

    def fold(self, table: str) -> str:
        return table.lower() if self.lowers_names else table

    def runs_comment(self, is_for_mariadb: bool, version: int) -> bool:
        if is_for_mariadb:
            return self.is_mariadb and version <= self.version
        # MariaDB leaves these numbers to MySQL.
        return version <= self.version and not (self.is_mariadb and 50700 <= version <= 99999)

    def nearest_collation(self, name: str) -> str:
        """Tells apart at least the letter cases and accents that the unknown one did, so keys stay unique."""
        charset, _, rules = name.lower().partition('_')
        # MariaDB lists its newest collations without a charset, and newer servers list utf8 as utf8mb3.
        if {name.lower(), rules, name.lower().replace('utf8_', 'utf8mb3_')} & self.collations:
            return name
        nearest = (
            ['bin']
            if re.search(r'(bin|_cs|_as_ci|_ks)$', rules)
            else ['0900_ai_ci', 'unicode_520_ci', 'unicode_ci', 'general_ci']
        )
        charsets = ['utf8mb3', 'utf8'] if charset in ('utf8', 'utf8mb3') else [charset]
        candidates = (f'{one}_{rule}' for rule in [rules.replace('nopad_', ''), *nearest] for one in charsets)
        return next((candidate for candidate in candidates if candidate in self.collations), name)
