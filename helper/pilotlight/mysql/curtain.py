"""Keeps the site away from the tables that a file is loading into the live database.

They are loaded under aliases. A table gets its name when the file ends or runs code that may need it,
and from then until it has all its triggers, guards refuse every write but the file's.
"""

import re
from typing import Iterator, List, Optional, Set

from pilotlight.mysql import catalog
from pilotlight.mysql.aliases import Aliases, is_alias, new_alias, new_aliases, renaming
from pilotlight.mysql.objects import StoredObject, list_objects, use
from pilotlight.mysql.server import Server
from pilotlight.mysql.sql_file import SqlFile
from pilotlight.sql.adapter import Adapted
from pilotlight.sql.dialect import quote_name
from pilotlight.sql.outline import Outline
from pilotlight.sql.qualifiers import set_name
from pilotlight.sql.reader import Statement
from pilotlight.sql.targets import find_targets
from pilotlight.sql.tokens import Tokens

PASSES_GUARDS = 'SET @pl_loader = 1'
GUARD = (
    "IF @pl_loader IS NULL THEN SIGNAL SQLSTATE '45000'"
    " SET MESSAGE_TEXT = 'This database is being restored'; END IF"
)
# What dumps are made of. Without one of CODE_WORDS, these name a table only where `_table_places` looks.
PLAIN = re.compile(
    r'(SET|START|COMMIT|ROLLBACK|(UN)?LOCK|TRUNCATE|INSERT|REPLACE|(CREATE|ALTER|DROP) TABLE)\b'
    r'|CREATE (\w+ )?INDEX|(BEGIN|DELETE FROM \S+)$'
)
CODE_WORDS = {'SELECT', 'RENAME', 'EXCHANGE', 'STATEMENT'}


class Curtain:
    def __init__(self, file: SqlFile, live_objects: List[StoredObject], skipped: Set[str]) -> None:
        """The file's statements about the `skipped` tables do not run."""
        self._name, _, self._server = file.database
        self._file = file
        self._engine = file.engine
        self._skipped = skipped & file.contents.tables
        self.aliases = new_aliases(file.contents.tables - file.contents.renamed_tables - skipped)
        self._hidden = dict(self.aliases)
        self._guarded = file.contents.trigger_tables | {one.table for one in live_objects}
        keys = file.contents.objects | {one.key for one in live_objects}
        self._functions = {name for kind, name in keys if kind == 'FUNCTION'}
        # A MERGE table cannot be opened until the tables that it unites have their names.
        self._merges: Set[str] = set()
        self.has_new_tables = False

    def is_in_the_way(self, adapted: Adapted) -> bool:
        """Whether this statement, or a trigger that it fires or drops, needs the tables' real names."""
        tokens = Outline(adapted.dialect, adapted.statement.text).tokens()
        if not PLAIN.match(' '.join(tokens.words[:4])) or CODE_WORDS & {*tokens.words}:
            return True
        places = [*_table_places(tokens)]
        tables = {self._table_at(tokens, at) for at in places}
        is_write = tokens.word(0) not in ('ALTER', 'CREATE', 'LOCK')
        return bool(
            {name.lower() for name in tokens.names_before('(')} & self._functions
            or {*map(self._engine.fold, tokens.names_before('.'))} & tables
            # MySQL 8's short form of SELECT.
            or places and 'TABLE' in tokens.words[min(places):]
            or tables & self._merges
            or _relies_on_derived_names(tokens)
            # While the file runs, these are the tables of the triggers so far.
            or is_write and tables & self._file.contents.trigger_tables
        )

    def cover(self, adapted: Adapted) -> Optional[Statement]:
        """The statement with the aliases of the tables that have no name yet."""
        tokens = Tokens(adapted.statement.text, adapted.dialect, self._engine.runs_comment)
        places = {at: self._table_at(tokens, at) for at in _table_places(tokens)}
        if places and places[min(places)] in self._skipped:
            return None
        if tokens.word(0) == 'CREATE' and 'UNION' in tokens.words and 'SELECT' not in tokens.words:
            self._merges.update(places.values())
        for at, table in places.items():
            if 'SEQUENCE' in tokens.words[:at]:
                # A column's default goes on naming a sequence that is renamed.
                self._hidden.pop(table, None)
            elif table in self._hidden:
                set_name(tokens, tokens.last_part(at), self._hidden[table])
                self.has_new_tables |= tokens.word(0) == 'CREATE'
        return adapted.statement._replace(text=tokens.render())

    def lift(self, former_aliases: Aliases) -> None:
        """Other tables' keys followed an old table to its alias. They follow the new one back from there."""
        server, live = self._server, self._name
        ready = catalog.aliases_in_use(server, live, self._hidden)
        # Before these releases, a guard would take the place of the table's own trigger.
        if server.is_at_least(mysql=50702, mariadb=100203):
            guarded = self._guarded & {*ready} - self._merges
            server.query(use(live), *_guards(ready[table] for table in guarded))
        named = catalog.table_names(server, live) & {*former_aliases} if former_aliases else set()
        paths = [
            [name for name in (ready.get(table, table), former_aliases.get(table), table) if name]
            for table in {*ready} | named
        ]
        server.change(*renaming(((live, a), (live, b)) for path in paths for a, b in zip(path, path[1:])))
        self._hidden = {table: alias for table, alias in self._hidden.items() if table not in ready}
        self.has_new_tables = False

    def _table_at(self, tokens: Tokens, at: int) -> str:
        return self._engine.fold(tokens.value(tokens.last_part(at)))


def give_names(server: Server, database: str, aliases: Aliases) -> None:
    """After a failure: lets the site at the tables that are there, as they are."""
    present = catalog.aliases_in_use(server, database, aliases)
    guards = [name for _, name, table in list_objects(server, database) if table and is_alias(name)]
    server.change(
        *(f'DROP TRIGGER IF EXISTS {quote_name(database, name)}' for name in guards),
        *renaming(((database, alias), (database, name)) for name, alias in present.items()),
    )


def _guards(tables: Iterator[str]) -> List[str]:
    return [
        f'CREATE TRIGGER {new_alias()} BEFORE {write} ON {table} FOR EACH ROW {GUARD}'
        for table in tables
        for write in ('INSERT', 'UPDATE', 'DELETE')
    ]


def _relies_on_derived_names(tokens: Tokens) -> bool:
    """MySQL numbers an unnamed key or check after those that start with its table's present name."""
    return tokens.word(0) == 'ALTER' and any(
        word in ('FOREIGN', 'CHECK') and tokens.word(at - 2) != 'CONSTRAINT'
        or word == 'CONSTRAINT' and tokens.word(at - 1) in ('DROP', 'ALTER')
        for at, word in enumerate(tokens.words)
    )


def _table_places(tokens: Tokens) -> Iterator[int]:
    if tokens.word(0) == 'LOCK':
        yield from (item.start for item in tokens.items(2))
    elif tokens.word(0) != 'CALL':
        yield from (at for _, at in find_targets(tokens))
    yield from (at + 1 for at, word in enumerate(tokens.words) if word == 'REFERENCES')
