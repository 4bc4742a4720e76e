"""Turns a file made anywhere into statements for one database on this server. It never edits a value."""

import re
from typing import Dict, Iterator, NamedTuple, Optional, Set

from pilotlight.core.errors import JobError
from pilotlight.sql import generated
from pilotlight.sql.contents import Contents
from pilotlight.sql.definition import KINDS, Definition, Removal, key_of, parse_definition
from pilotlight.sql.dialect import Dialect, quote_name
from pilotlight.sql.engine import Engine
from pilotlight.sql.qualifiers import find_qualifiers, set_name
from pilotlight.sql.reader import Reader, Statement
from pilotlight.sql.settings import Settings, adapt_collation
from pilotlight.sql.source import Source
from pilotlight.sql.targets import find_renames, find_sources, find_targets
from pilotlight.sql.tokens import Tokens

SERVER_WIDE = re.compile(
    r'(GRANT|REVOKE|FLUSH|RESET|PURGE|(UN)?INSTALL|SHUTDOWN|KILL|CHANGE \w+'
    r'|(START|STOP) (SLAVE|REPLICA|ALL)|(CREATE|ALTER|DROP|RENAME) (OR REPLACE )?(USER|ROLE))\b'
)
ABOUT_DATABASE = re.compile(r'(USE|(CREATE|ALTER|DROP) (OR REPLACE )?(DATABASE|SCHEMA))\b')
DATABASE_OPTIONS = ('DEFAULT', 'CHARACTER', 'CHARSET', 'COLLATE')


class Adapted(NamedTuple):
    statement: Statement
    dialect: Dialect
    definition: Optional[Definition] = None
    removal: Optional[Removal] = None


class InsertHead(NamedTuple):
    """An INSERT up to its rows. The next statement usually starts the same, and then needs no reading."""

    original: bytes
    adapted: bytes
    generated_places: Set[int]


class Adapter:
    def __init__(self, engine: Engine, database: str, into: str, is_patch: bool = False) -> None:
        """The statements are meant for `database`, and will run in `into`."""
        self.contents = Contents(database)
        self._engine = engine
        self._database = database
        self._into = into
        self._is_patch = is_patch
        self._settings = Settings(engine, self.contents)
        self._dialect = Dialect()
        self._columns: Dict[str, generated.Columns] = {}
        self._insert: Optional[InsertHead] = None
        self._is_in_metadata = False

    def adapt(self, source: Source) -> Iterator[Adapted]:
        contents = self.contents
        for name, chunks in source.files():
            contents.files.append(name)
            reader = Reader(self._counted(chunks), contents.note_comment)
            reader.dialect = self._dialect
            for statement in reader:
                adapted = self._adapt(statement)
                reader.dialect = self._dialect
                # Once a second database appears, the file is read on only to name them all.
                if adapted and len(contents.databases) < 2:
                    contents.statements += 1
                    yield adapted
        if len(contents.databases) > 1:
            raise JobError('severalDatabases', names=contents.databases)
        if not contents.statements:
            raise JobError('fileEmpty')

    def _counted(self, chunks: Iterator[bytes]) -> Iterator[bytes]:
        for chunk in chunks:
            self.contents.sql_bytes += len(chunk)
            yield chunk

    def _adapt(self, statement: Statement) -> Optional[Adapted]:
        if self._insert and statement.text.startswith(self._insert.original):
            return self._adapt_insert(statement, self._insert)
        self._insert = None
        tokens = Tokens(statement.text, self._dialect, self._engine.runs_comment)
        if not tokens.words or self._is_phpmyadmin_extra(tokens) or not self._confine(tokens):
            return None
        if tokens.word(0) == 'DROP' and tokens.word(1) in KINDS:
            return Adapted(statement, tokens.dialect, removal=self._read_removal(tokens))

        definition = parse_definition(tokens)
        if definition:
            self._read_definition(definition)
        places = set() if definition else self._read_targets(tokens)
        text = self._adapt_names(tokens)
        if not tokens.has_rows:
            return Adapted(statement._replace(text=text), tokens.dialect, definition)
        rows_length = len(statement.text) - tokens.end
        self._insert = InsertHead(statement.text[: tokens.end], text[: len(text) - rows_length], places)
        return self._adapt_insert(statement, self._insert)

    def _adapt_names(self, tokens: Tokens) -> bytes:
        own_names = {self._database, self.contents.current_database, *self.contents.databases}
        for database in own_names - {self._into}:
            for at in find_qualifiers(tokens, database):
                set_name(tokens, at, self._into)
        for at, word in enumerate(tokens.words):
            if word == 'COLLATE':
                adapt_collation(tokens, tokens.skip(at + 1, '='), self._engine, self.contents)
        return tokens.render()

    def _adapt_insert(self, statement: Statement, head: InsertHead) -> Adapted:
        if head.adapted == head.original and not head.generated_places:
            return Adapted(statement, self._dialect)
        rows = statement.text[len(head.original):]
        if head.generated_places and not statement.rest:
            rows = generated.with_defaults(rows, self._dialect, head.generated_places)
        return Adapted(statement._replace(text=head.adapted + rows), self._dialect)

    def _is_phpmyadmin_extra(self, tokens: Tokens) -> bool:
        """It writes a table without columns for a broken view, and can add rows for its own database."""
        if self.contents.tool != 'phpMyAdmin':
            return False
        if ABOUT_DATABASE.match(' '.join(tokens.words[:4])):
            is_switch = tokens.word(0) == 'USE' and bool(self.contents.tables)
            self._is_in_metadata = is_switch and tokens.value(1) == 'phpmyadmin'
        is_empty_table = tokens.words[:2] + tokens.words[-2:] == ['CREATE', 'TABLE', '(', ')']
        return is_empty_table or self._is_in_metadata

    def _confine(self, tokens: Tokens) -> bool:
        """Takes out what reaches beyond one database. False if that is the whole statement."""
        start = ' '.join(tokens.words[:4])
        server_wide, about_database = SERVER_WIDE.match(start), ABOUT_DATABASE.match(start)
        if server_wide:
            self.contents.note_adaptation('setting', server_wide.group())
            return False
        if about_database:
            return self._confine_database(tokens, len(about_database.group().split()))
        if tokens.word(0) != 'SET' or tokens.word(1) == 'STATEMENT':
            return True
        is_any_left = self._settings.adapt(tokens)
        self._dialect = self._settings.dialect
        return is_any_left

    def _confine_database(self, tokens: Tokens, at: int) -> bool:
        at = tokens.skip(at, 'IF', 'NOT', 'EXISTS')
        if tokens.word(0) == 'USE':
            # The client takes a name with a hyphen without quotes.
            self.contents.current_database = ''.join(map(tokens.value, range(at, len(tokens.words))))
            self._note_database(self.contents.current_database)
        elif tokens.is_name(at) and tokens.word(at) not in DATABASE_OPTIONS:
            self._note_database(tokens.value(at))
            tokens.replace(at, quote_name(self._into))
        if tokens.word(0) == 'ALTER':
            self.contents.object_collation = tokens.value(tokens.skip(tokens.find(at, 'COLLATE') + 1, '='))
        return tokens.word(0) == 'ALTER' and self._is_patch

    def _read_removal(self, tokens: Tokens) -> Removal:
        kind = 'PACKAGE BODY' if tokens.words[1:3] == ['PACKAGE', 'BODY'] else tokens.word(1)
        start = tokens.skip(1 + len(kind.split()), 'IF', 'EXISTS')
        names = []
        for item in tokens.items(start):
            self.contents.note_dropped(self._place(tokens, item.start))
            names.append(tokens.value(tokens.last_part(item.start)))
        return Removal(kind, names, 'IF' in tokens.words[:start])

    def _read_definition(self, definition: Definition) -> None:
        for at in definition.placed_names():
            name = self._place(definition.tokens, at)
            if at == definition.table_at:
                self.contents.note_used(name)
                self.contents.trigger_tables.add(name)
        name = self._engine.fold(definition.name) if definition.kind == 'VIEW' else definition.name
        if not definition.is_new:
            self.contents.note_used(name)
        self.contents.objects.add(key_of(definition.kind, name))
        if (
            definition.kind == 'FUNCTION'
            and self._engine.restricts_functions
            and definition.declare_data_access()
        ):
            self.contents.note_adaptation('function', definition.name)

    def _read_targets(self, tokens: Tokens) -> Set[int]:
        """For an INSERT, returns the places of the values that the server would refuse."""
        places: Set[int] = set()
        for action, at in find_targets(tokens):
            table = self._place(tokens, at)
            if action == 'create':
                self.contents.note_created(table, 'TEMPORARY' in tokens.words[:at], 'IF' in tokens.words[:at])
                self._columns[table] = generated.read_columns(tokens, tokens.last_part(at))
            elif action == 'drop':
                self.contents.tables.discard(table)
                self.contents.note_dropped(table)
            else:
                self.contents.note_used(table)
            if tokens.has_rows and not self._engine.is_mariadb:
                places = generated.generated_places(
                    tokens, tokens.last_part(at), self._columns.get(table, {})
                )
                if places:
                    self.contents.note_adaptation('generated', table)
        for at in find_sources(tokens):
            if tokens.word(at + 1) != '.' or tokens.value(at) in self.contents.databases:
                self.contents.note_used(self._table_at(tokens, at))
        for old, new in find_renames(tokens):
            self.contents.note_renamed(self._table_at(tokens, old), self._table_at(tokens, new))
        return places

    def _place(self, tokens: Tokens, at: int) -> str:
        """Moves what is named here into our database, and returns its own name."""
        is_qualified = tokens.word(at + 1) == '.'
        self._note_database(tokens.value(at) if is_qualified else self.contents.current_database)
        if is_qualified:
            set_name(tokens, at, self._into)
        return self._table_at(tokens, at)

    def _table_at(self, tokens: Tokens, at: int) -> str:
        return self._engine.fold(tokens.value(tokens.last_part(at)))

    def _note_database(self, name: str) -> None:
        self.contents.note_database(name)
        if name != self._database:
            self.contents.note_adaptation('database', name, self._database)
