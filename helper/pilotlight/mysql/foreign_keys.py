"""Foreign keys, which follow the table that they refer to when it is renamed."""

from typing import Collection, Dict, List, NamedTuple, Tuple

from pilotlight.core.errors import JobError
from pilotlight.mysql.server import Server
from pilotlight.sql.dialect import quote_name, quote_text

SYSTEM_DATABASES = ('mysql', 'sys', 'information_schema', 'performance_schema')


class ForeignKey(NamedTuple):
    table: str
    name: str
    parent_database: str
    parent: str
    rules: str
    columns: List[str]
    parent_columns: List[str]

    def addition(self, database: str) -> str:
        """Adds it with both of its tables in this database."""
        return f'ALTER TABLE {quote_name(database, self.table)} {self.clause(database)}'

    def removal(self, database: str) -> str:
        return f'ALTER TABLE {quote_name(database, self.table)} DROP FOREIGN KEY {quote_name(self.name)}'

    def replacement(self, database: str, other: 'ForeignKey') -> str:
        """In one statement, for which the other needs a different name."""
        return f'{self.removal(database)}, {other.clause(other.parent_database)}'

    def clause(self, parent_database: str) -> str:
        columns, parent_columns = (', '.join(map(quote_name, names)) for names in self[-2:])
        return (
            f'ADD CONSTRAINT {quote_name(self.name)} FOREIGN KEY ({columns})'
            f' REFERENCES {quote_name(parent_database, self.parent)} ({parent_columns}){self.rules}'
        )


def read_foreign_keys(server: Server, database: str) -> List[ForeignKey]:
    schema = quote_text(database)
    unstated = 'NO ACTION' if server.version >= 80000 and not server.is_mariadb else 'RESTRICT'
    keys: Dict[Tuple[str, str], ForeignKey] = {}
    for table, name, parent_database, parent, *actions in server.query(
        'SELECT table_name, constraint_name, unique_constraint_schema, referenced_table_name, delete_rule,'
        f' update_rule FROM information_schema.referential_constraints WHERE constraint_schema = {schema}'
    ):
        rules = [
            f' ON {on} {action}' for on, action in zip(('DELETE', 'UPDATE'), actions) if action != unstated
        ]
        keys[table, name] = ForeignKey(table, name, parent_database, parent, ''.join(rules), [], [])
    for table, name, column, parent_column in (
        server.query(
            'SELECT table_name, constraint_name, column_name, referenced_column_name'
            f' FROM information_schema.key_column_usage WHERE table_schema = {schema}'
            ' AND referenced_table_name IS NOT NULL ORDER BY ordinal_position'
        )
        if keys
        else []
    ):
        keys[table, name].columns.append(column)
        keys[table, name].parent_columns.append(parent_column)
    return list(keys.values())


def refuse_outside_references(server: Server, database: str, tables: Collection[str]) -> None:
    """Another database's key would follow our table into the set-aside database, and be left with none."""
    schema = quote_text(database)
    rows = server.query(
        'SELECT constraint_schema, table_name, referenced_table_name'
        f' FROM information_schema.referential_constraints WHERE unique_constraint_schema = {schema}'
        f' AND constraint_schema <> {schema} AND constraint_schema NOT IN {SYSTEM_DATABASES}'
    )
    names = sorted({f'{other}.{table}' for other, table, parent in rows if parent in tables})
    if names:
        raise JobError('referencedElsewhere', names=names)
