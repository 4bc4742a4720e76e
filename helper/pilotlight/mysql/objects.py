"""Views, triggers, routines and events, as a database holds them."""

import os
from typing import Dict, Iterable, List, NamedTuple, Set

from pilotlight.core.errors import JobError
from pilotlight.mysql.merges import DETACHED_ERROR, detached, read_merges
from pilotlight.mysql.old_client import refuse_commands
from pilotlight.mysql.server import PLAIN_CONTEXT, Server
from pilotlight.mysql.session import MysqlError, Rows, charset_switch
from pilotlight.sql.definition import Definition, Key, key_of, parse_definition
from pilotlight.sql.dialect import dialect_of, quote_name, quote_text
from pilotlight.sql.tokens import Tokens

# A view needs its functions to exist. Nothing else is checked when it is made.
CREATION_ORDER = ('TRIGGER', 'PACKAGE', 'PACKAGE BODY', 'FUNCTION', 'PROCEDURE', 'VIEW', 'EVENT')
SHOWN_COLUMNS = {
    'VIEW': ('sql', 'charset', 'collation'),
    'EVENT': ('sql_mode', 'time_zone', 'sql', 'charset', 'collation', 'database_collation'),
}
USUAL_COLUMNS = ('sql_mode', 'sql', 'charset', 'collation', 'database_collation')


class StoredObject(NamedTuple):
    kind: str
    name: str
    # A trigger's.
    table: str
    # Its CREATE statement. The bytes are in `charset`, and kept as a file name's would be.
    sql: str
    charset: str
    collation: str
    sql_mode: str = ''
    time_zone: str = 'SYSTEM'
    # The database's when it was made, which its variables keep. Empty if any will do.
    database_collation: str = ''

    @property
    def key(self) -> Key:
        return key_of(self.kind, self.name)

    @property
    def is_hidden(self) -> bool:
        """MySQL shows another account's routine only to an administrator."""
        return self.sql == 'NULL'

    @property
    def context(self) -> str:
        """The settings that it was made under, and runs under."""
        return (
            f'SET character_set_client = {self.charset}, collation_connection = {self.collation},'
            f" sql_mode = '{self.sql_mode}', time_zone = '{self.time_zone}'"
        )

    def removal(self, *database: str) -> str:
        return f'DROP {self.kind} IF EXISTS {quote_name(*database, self.name)}'

    def replacing(self) -> 'StoredObject':
        """A view is never dropped to be made again: one that has lost its table could not be."""
        if self.kind != 'VIEW':
            return self
        return self._replace(sql=self.sql.replace('CREATE', 'CREATE OR REPLACE', 1))

    def parse(self) -> Definition:
        definition = parse_definition(Tokens(os.fsencode(self.sql), dialect_of(self.charset, self.sql_mode)))
        if not definition:
            raise JobError('lacksRights', names=[self.name])
        return definition

    def edited(self, definition: Definition) -> 'StoredObject':
        return self._replace(sql=os.fsdecode(definition.tokens.render()))

    def with_definer(self, account: str) -> 'StoredObject':
        definition = self.parse()
        definition.set_definer(account)
        return self.edited(definition)


def list_objects(server: Server, database: str) -> List[List[str]]:
    """The kind, name and table of each. A table's triggers are in the order in which they fire."""
    schema = quote_text(database)
    return server.query(
        "SELECT 'TRIGGER', trigger_name, event_object_table FROM information_schema.triggers"
        f' WHERE event_object_schema = {schema} ORDER BY 3, action_timing, event_manipulation, action_order',
        "SELECT routine_type, routine_name, '' FROM information_schema.routines"
        f' WHERE routine_schema = {schema}',
        f"SELECT 'VIEW', table_name, '' FROM information_schema.views WHERE table_schema = {schema}",
        f"SELECT 'EVENT', event_name, '' FROM information_schema.events WHERE event_schema = {schema}",
    )


def invoker_functions(server: Server, database: str) -> Set[str]:
    rows = server.query(
        f'SELECT routine_name FROM information_schema.routines WHERE routine_schema = {quote_text(database)}'
        " AND routine_type = 'FUNCTION' AND security_type = 'INVOKER'"
    )
    return {name.lower() for (name,) in rows}


def count_kinds(kinds: Iterable[str]) -> Dict[str, int]:
    counts = {'views': 0, 'triggers': 0, 'routines': 0, 'events': 0}
    for kind in kinds:
        plural = kind.lower() + 's'
        counts[plural if plural in counts else 'routines'] += 1
    return counts


def read_objects(server: Server, database: str) -> List[StoredObject]:
    """Leaves out the triggers of a MERGE table that cannot be opened."""
    listed = list_objects(server, database)
    try:
        return _show(server, database, listed)
    except MysqlError as error:
        if error.number != DETACHED_ERROR:
            raise
    out_of_reach = detached(read_merges(server, database))
    return _show(server, database, [row for row in listed if row[2] not in out_of_reach])


def _show(server: Server, database: str, listed: Rows) -> List[StoredObject]:
    shown = (
        server.query(use(database), *(f'SHOW CREATE {kind} {quote_name(name)}' for kind, name, _ in listed))
        if listed
        else []
    )
    return [
        StoredObject(kind, name, table, **dict(zip(SHOWN_COLUMNS.get(kind, USUAL_COLUMNS), row[1:])))
        for (kind, name, table), row in zip(listed, shown)
    ]


def use(database: str) -> str:
    """The comment keeps an old client from taking it for a command of its own."""
    return f'/*!32300 USE */ {quote_name(database)}'


def in_creation_order(objects: List[StoredObject]) -> List[StoredObject]:
    """A view comes after those that it reads."""
    ordered: List[StoredObject] = []
    seen: Set[Key] = set()
    views = [one for one in objects if one.kind == 'VIEW']

    def add(one: StoredObject) -> None:
        if one.key not in seen:
            seen.add(one.key)
            sources = one.parse().sources() if one.kind == 'VIEW' else set()
            for view in views:
                if view.name in sources:
                    add(view)
            ordered.append(one)

    for one in sorted(objects, key=lambda one: CREATION_ORDER.index(one.kind)):
        add(one)
    return ordered


def creation(server: Server, one: StoredObject) -> List[str]:
    statements = [one.context, one.sql if server.can_set_definers else one.with_definer(server.account).sql]
    dialect = dialect_of(one.charset, one.sql_mode)
    if server.has_old_client():
        refuse_commands(one.name, one.sql, dialect)
    if dialect.is_double_byte:
        statements = [charset_switch(one.charset), *statements, charset_switch('utf8mb4')]
    return [*statements, PLAIN_CONTEXT]
