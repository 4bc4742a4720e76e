"""The size of each of the panel's MySQL databases. One that cannot be asked has none."""

from contextlib import suppress
from typing import Dict, List, Tuple

from pilotlight.core import panel_records
from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.mysql.database import connect
from pilotlight.mysql.login import OWN_LOGIN, login_kind
from pilotlight.sql.dialect import quote_text


def run(job: Job, params: Json) -> Json:
    by_login: Dict[Tuple[int, int], List[Json]] = {}
    for row in panel_records.select(job, 'databases'):
        if (row.get('type') or 'mysql').lower() == 'mysql':
            kind = login_kind(row)
            by_login.setdefault((kind, row['id'] if kind == OWN_LOGIN else row.get('sid') or 0), []).append(
                row
            )

    sizes = {}
    for rows in by_login.values():
        with suppress(JobError):
            found = connect(job, rows[0]).server.query(*map(_size_query, rows))
            sizes.update({row_id: int(size) for row_id, size in found})
    return sizes


def _size_query(row: Json) -> str:
    name = quote_text(row['name'])
    return (
        f'SELECT {int(row["id"])}, (SELECT IFNULL(SUM(data_length + index_length), 0)'
        f' FROM information_schema.tables WHERE table_schema = {name})'
        f' FROM information_schema.schemata WHERE schema_name = {name}'
    )
