"""What a file has been found to hold, so far."""

import re
from typing import Dict, Iterable, List, Optional, Set, Tuple

from pilotlight.core.errors import Json
from pilotlight.sql.definition import KINDS, Key, key_of

# The first line of our own dumps, which later releases must go on reading.
OWN_HEADER = '-- Pilotlight backup 1, collation {collation}, database {name}\n'
OWN_HEADER_PATTERN = re.compile(r'-- Pilotlight backup 1, collation (\w+), database (.+?)\r?$')
TRAILER = '-- Dump completed'
TOOLS = {
    'Pilotlight': r'-- Pilotlight backup ',
    'mysqldump': r'-- (MySQL|MariaDB) dump \d',
    'phpMyAdmin': r'-- phpMyAdmin SQL Dump',
    'Adminer': r'-- Adminer \d',
    'HeidiSQL': r'-- HeidiSQL ',
    'Navicat': r'/\*\s*Navicat ',
    'SQLyog': r'/\*\s*SQLyog ',
    'Sequel Ace': r'# Sequel (Pro|Ace) SQL dump',
    'WordPress': r'# WordPress MySQL database ',
    'Duplicator': r'/\* DUPLICATOR[- ]',
}
TOOLS_WITH_TRAILER = ('Pilotlight', 'mysqldump')
SOURCE_NAME = re.compile(
    r'^(?:-- Host: \S* +Database|-- Database|-- 数据库| ?Source (?:Schema|Database) *)[:：] *`?([^`\r\n]*[^`\s])',
    re.M,
)
SERVER_VERSION = re.compile(r'^(?:-- | ?Source )Server version[\s:]+(\d[\w.-]*)', re.M | re.I)
MOST_ADAPTATIONS = 50


class Contents:
    def __init__(self, target: str) -> None:
        self.tool: Optional[str] = None
        self.server_version: Optional[str] = None
        # The database's default, which only our own dumps record.
        self.collation: Optional[str] = None
        # What the database's default was when the triggers, routines and events that follow were made.
        self.object_collation: Optional[str] = None
        # The database that a name without one belongs to.
        self.current_database = target
        self.databases: List[str] = []
        self.tables: Set[str] = set()
        # Those of them that get their name by a rename.
        self.renamed_tables: Set[str] = set()
        self.trigger_tables: Set[str] = set()
        self.objects: Set[Key] = set()
        self.statements = 0
        self.sql_bytes = 0
        self.files: List[str] = []
        self.has_rival_files = False
        self._adaptations: Dict[Tuple[str, str], Optional[str]] = {}
        self._files_by_table: Dict[str, str] = {}
        self._dropped: Set[str] = set()
        self._needs_live_tables = False
        self._unfinished_dumps = 0

    @property
    def is_complete(self) -> bool:
        return self._unfinished_dumps <= 0

    @property
    def is_patch(self) -> bool:
        """It has no tables of its own, or works on others besides them."""
        # An export drops a broken view, and then does not make it.
        drops_others = not self.tool and not all(map(self._defines, self._dropped))
        return not self.tables or self._needs_live_tables or drops_others

    @property
    def adaptations(self) -> List[Json]:
        return [{'kind': kind, 'from': old, 'to': new} for (kind, old), new in self._adaptations.items()]

    def lacked(self, tables: Iterable[str]) -> Set[str]:
        """Those of the tables for which it has neither a table nor a view."""
        return {name for name in tables if name not in self.tables and ('VIEW', name) not in self.objects}

    def note_comment(self, comment: bytes) -> None:
        text = comment.decode(errors='replace')
        tool = next((name for name, pattern in TOOLS.items() if re.match(pattern, text)), None)
        self.tool = self.tool or tool
        self._unfinished_dumps += (tool in TOOLS_WITH_TRAILER) - text.startswith(TRAILER)
        own, name, version = (
            OWN_HEADER_PATTERN.match(text),
            SOURCE_NAME.search(text),
            SERVER_VERSION.search(text),
        )
        if own:
            self.collation, self.current_database = own.groups()
        # In a safety copy, mysqldump's header names the set-aside database.
        elif name and self.tool not in (None, 'Pilotlight'):
            self.current_database = name.group(1)
        if version:
            self.server_version = version.group(1)

    def note_adaptation(self, kind: str, old: str, new: Optional[str] = None) -> None:
        if len(self._adaptations) < MOST_ADAPTATIONS:
            self._adaptations[kind, old[:100]] = new

    def note_database(self, name: str) -> None:
        if name not in self.databases:
            self.databases.append(name)

    def note_created(self, table: str, is_temporary: bool, spares_existing: bool) -> None:
        self.has_rival_files |= self._files_by_table.setdefault(table, self.files[-1]) != self.files[-1]
        if not is_temporary:
            self.tables.add(table)
            # An installer's IF NOT EXISTS means to keep the table's rows. An export's is only a habit.
            self._needs_live_tables |= spares_existing and table not in self._dropped and not self.tool

    def note_renamed(self, old: str, new: str) -> None:
        if old in self.tables:
            self.tables.add(new)
            self.renamed_tables.add(new)

    def note_dropped(self, name: str) -> None:
        self._dropped.add(name)

    def note_used(self, name: str) -> None:
        self._needs_live_tables |= not self._defines(name)

    def _defines(self, name: str) -> bool:
        return name in self._files_by_table or any(key_of(kind, name) in self.objects for kind in KINDS)
