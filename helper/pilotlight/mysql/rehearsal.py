"""Tries out, on empty twins in the scratch database, whatever joins the file's tables to the kept ones."""

from typing import List, Set

from pilotlight.core.errors import JobError
from pilotlight.mysql.database import Database
from pilotlight.mysql.foreign_keys import ForeignKey, read_foreign_keys
from pilotlight.mysql.loader import Loader
from pilotlight.mysql.objects import StoredObject, creation, in_creation_order, use
from pilotlight.mysql.session import MysqlError
from pilotlight.sql.definition import Key
from pilotlight.sql.dialect import quote_name


class Rehearsal:
    def __init__(self, database: Database, scratch: str, kept: Set[str], incoming: Set[str]) -> None:
        self._live, _, self._server = database
        self._scratch = scratch
        self._kept = kept
        # The rename would leave these pointing into the scratch or the set-aside database.
        self.keys = [*self._keys_out_of(self._live, kept), *self._keys_out_of(scratch, incoming)]

    def run(self, loader: Loader, kept_objects: List[StoredObject]) -> List[StoredObject]:
        """Returns the file's objects, and leaves the scratch tables ready to be renamed."""
        scratch, query = self._scratch, self._server.query
        joined = {table for key in self.keys for table in (key.table, key.parent)}
        twins = [quote_name(name) for name in (self._kept if loader.waiting_views else self._kept & joined)]
        query(use(scratch), *(f'CREATE TABLE {name} LIKE {quote_name(self._live)}.{name}' for name in twins))
        self._add_kept_keys()

        borrowed = self._borrow(kept_objects, {*loader.waiting_views}) if loader.waiting_views else set()
        loader.create_waiting_views()
        objects = [one for one in loader.read_scratch_objects() if one.key not in borrowed]

        triggers = [one.removal(scratch) for one in objects if one.table]
        keys = [key.removal(scratch) for key in self.keys if key.table not in self._kept]
        query(use(scratch), *triggers, *keys, *(f'DROP TABLE {name}' for name in twins))
        return objects

    def _keys_out_of(self, database: str, tables: Set[str]) -> List[ForeignKey]:
        return [
            key
            for key in (read_foreign_keys(self._server, database) if tables else [])
            if key.table in tables and key.parent_database == database and key.parent not in tables
        ]

    def _add_kept_keys(self) -> None:
        for key in self.keys:
            try:
                if key.table in self._kept:
                    self._server.query(key.within(self._scratch).addition(self._scratch))
            except MysqlError as error:
                if error.is_refusal:
                    raise JobError('keptTableKey', table=key.table, reason=error.reason)
                raise

    def _borrow(self, objects: List[StoredObject], replaced_views: Set[str]) -> Set[Key]:
        """Makes the live views and functions that the file lacks, since its views may read them."""
        server = self._server
        sources = [
            one.with_definer(server.account)
            for one in objects
            if one.kind in ('VIEW', 'FUNCTION') and not one.is_hidden and one.name not in replaced_views
        ]
        return {
            one.key
            for one in in_creation_order(sources)
            if server.allows(use(self._scratch), *creation(server, one))
        }
