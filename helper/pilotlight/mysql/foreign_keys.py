"""Foreign keys, which follow the table that they refer to when it is renamed."""

from typing import Collection, Dict, List, NamedTuple, Tuple

from pilotlight.core.errors import JobError
from pilotlight.mysql.aliases import is_alias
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
    # The indexes that could serve it.
    indexes: List[str] = []

    def addition(self, database: str) -> str:
        return f'ALTER TABLE {quote_name(database, self.table)} {self._clause()}'

    def removal(self, database: str) -> str:
        return f'ALTER TABLE {quote_name(database, self.table)} DROP FOREIGN KEY {quote_name(self.name)}'

    def renaming(self, database: str, name: str) -> str:
        return f'{self.removal(database)}, {self._replace(name=name)._clause()}'

    def within(self, database: str) -> 'ForeignKey':
        return self._replace(parent_database=database)

    def _clause(self) -> str:
        columns, parent_columns = (
            ', '.join(map(quote_name, names)) for names in (self.columns, self.parent_columns)
        )
        # MySQL would build an index that it made for a key again, under the new key's name.
        kept = ''.join(f'RENAME INDEX {name} TO {name}, ' for name in map(quote_name, self.indexes))
        return (
            f'{kept}ADD CONSTRAINT {quote_name(self.name)} FOREIGN KEY ({columns})'
            f' REFERENCES {quote_name(self.parent_database, self.parent)} ({parent_columns}){self.rules}'
        )


def read_foreign_keys(server: Server, database: str) -> List[ForeignKey]:
    schema = quote_text(database)
    unstated = 'NO ACTION' if server.is_mysql_from(80000) else 'RESTRICT'
    keys: Dict[Tuple[str, str], ForeignKey] = {}
    for table, name, parent_database, parent, *actions in server.query(
        'SELECT table_name, constraint_name, unique_constraint_schema, referenced_table_name, delete_rule,'
        f' update_rule FROM information_schema.referential_constraints WHERE constraint_schema = {schema}'
    ):
        rules = [
            f' ON {on} {action}' for on, action in zip(('DELETE', 'UPDATE'), actions) if action != unstated
        ]
        keys[table, name] = ForeignKey(table, name, parent_database, parent, ''.join(rules), [], [])
    if not keys:
        return []
    for table, name, column, parent_column in server.query(
        'SELECT table_name, constraint_name, column_name, referenced_column_name'
        f' FROM information_schema.key_column_usage WHERE table_schema = {schema}'
        ' AND referenced_table_name IS NOT NULL ORDER BY ordinal_position'
    ):
        keys[table, name].columns.append(column)
        keys[table, name].parent_columns.append(parent_column)
    indexes = _renamable_indexes(server, database)
    return [key._replace(indexes=indexes.get((key.table, key.columns[0]), [])) for key in keys.values()]


def _renamable_indexes(server: Server, database: str) -> Dict[Tuple[str, str], List[str]]:
    """By their table and first column."""
    indexes: Dict[Tuple[str, str], List[str]] = {}
    if server.is_at_least(mysql=50700, mariadb=100502):
        for table, column, name in server.query(
            'SELECT table_name, column_name, index_name FROM information_schema.statistics'
            f" WHERE table_schema = {quote_text(database)} AND seq_in_index = 1 AND non_unique"
            " AND index_type = 'BTREE'"
        ):
            indexes.setdefault((table, column), []).append(name)
    return indexes


def point_keys_home(server: Server, database: str, keys: List[ForeignKey]) -> None:
    """Makes each lead to its parent in this database, in place of its spare. Safe to repeat."""
    present = {key[:2]: key for key in read_foreign_keys(server, database)} if keys else {}
    for key in keys:
        found = present.get(key[:2])
        if not found or found.parent_database != database:
            if found:
                server.change(key.removal(database))
            server.change(key.within(database).addition(database))
    drop_spare_keys(server, database, keys)


def drop_spare_keys(server: Server, database: str, keys: List[ForeignKey]) -> None:
    """A spare stands in for one of these keys during a swap."""
    joined = {(key.table, key.parent) for key in keys}
    for spare in read_foreign_keys(server, database) if keys else []:
        if is_alias(spare.name) and (spare.table, spare.parent) in joined:
            server.change(spare.removal(database))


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
