"""MERGE tables, which name the tables that they unite, and cannot be opened while one is renamed or gone."""

from typing import Dict, List, Optional

from pilotlight.mysql.server import Server
from pilotlight.sql.dialect import quote_name, quote_text

DETACHED_ERROR = 1168

# Each one's definition, or None if it cannot be opened.
Merges = Dict[str, Optional[str]]


def read_merges(server: Server, database: str) -> Merges:
    merges: Merges = {}
    for (name,) in server.query(
        'SELECT table_name FROM information_schema.tables'
        f" WHERE table_schema = {quote_text(database)} AND UPPER(engine) = 'MRG_MYISAM'"
    ):
        shown = server.rows_if_allowed(f'SHOW CREATE TABLE {quote_name(database, name)}')
        merges[name] = shown[0][1] if shown else None
    return merges


def detached(merges: Merges) -> List[str]:
    return [name for name, definition in merges.items() if not definition]
