"""The panel's own SQLite tables: one file on aaPanel, and several with encrypted passwords on BaoTa."""
import json
import os
import sqlite3
from contextlib import closing, contextmanager
from typing import Any, Iterator, List, Optional

from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job

BAOTA_FILES = {
    'config': 'panel.db',
    'sites': 'site.db',
    'domain': 'site.db',
    'binding': 'site.db',
    'ftps': 'ftp.db',
    'databases': 'database.db',
    'database_servers': 'database.db',
    'backup': 'backup.db',
    'crontab': 'crontab.db',
    'logs': 'log.db',
}
ENCRYPTED = 'BT-0x:'
READ_THROUGH_PANEL = '''
import json, sys
sys.path.insert(0, 'class')
import public
print('\\n' + json.dumps(public.M(sys.argv[1]).where('id=?', (int(sys.argv[2]),)).find()))
'''


@contextmanager
def connect(job: Job, table: str) -> Iterator[sqlite3.Connection]:
    """One transaction on the file that holds a table."""
    data = os.path.join(job.folders.panel, 'data')
    # BaoTa keeps a stale default.db beside the files that it uses.
    is_split = os.path.exists(os.path.join(data, 'db', 'panel.db'))
    path = os.path.join(data, 'db', BAOTA_FILES[table]) if is_split else os.path.join(data, 'default.db')
    if not os.path.isfile(path):
        raise JobError('notFound', path=path)
    try:
        with closing(sqlite3.connect(path, timeout=10)) as connection, connection:
            connection.row_factory = sqlite3.Row
            connection.text_factory = os.fsdecode
            yield connection
    except sqlite3.Error as error:
        raise JobError('panelRecords', reason=str(error))


def select(job: Job, table: str, **where: Any) -> List[Json]:
    """Rows as they are stored. Pass one through `decrypt` before using its password."""
    with connect(job, table) as connection:
        query = f'SELECT * FROM `{table}` WHERE {_conditions(where)}'
        return [dict(row) for row in connection.execute(query, list(where.values()))]


def find(job: Job, table: str, **where: Any) -> Optional[Json]:
    return next(iter(select(job, table, **where)), None)


def insert(job: Job, table: str, row: Json) -> int:
    columns, marks = ', '.join(f'`{name}`' for name in row), ', '.join('?' for _ in row)
    with connect(job, table) as connection:
        query = f'INSERT INTO `{table}` ({columns}) VALUES ({marks})'
        return connection.execute(query, list(row.values())).lastrowid or 0


def delete(job: Job, table: str, row_id: int) -> None:
    with connect(job, table) as connection:
        connection.execute(f'DELETE FROM `{table}` WHERE id = ?', [row_id])


def decrypt(job: Job, table: str, row: Json) -> Json:
    """The row with its passwords in the clear. Where they are encrypted, this takes about 200 ms."""
    hidden = [name for name, value in row.items() if isinstance(value, str) and value.startswith(ENCRYPTED)]
    if not hidden:
        return row
    from pilotlight.core.programs import run_program
    argv = [job.folders.python, '-c', READ_THROUGH_PANEL, table, str(row['id'])]
    # Unchecked, since the error would quote output that can hold the password.
    finished = run_program(job, argv, timeout=30, check=False, cwd=job.folders.panel, env={'PYTHONUTF8': '1'})
    try:
        clear = json.loads(finished.stdout.splitlines()[-1])
        passwords = {name: clear[name] for name in hidden}
    except (LookupError, TypeError, ValueError):
        raise JobError('panelPassword')
    # The panel hands back what it could not decrypt.
    if any(passwords[name] == row[name] for name in hidden):
        raise JobError('panelPassword')
    return {**row, **passwords}


def _conditions(where: Json) -> str:
    return ' AND '.join(f'`{name}` = ?' for name in where) or '1'
