"""The logins that the panel keeps, and starting MySQL's programs with one."""

import json
import os
import re
import subprocess
from contextlib import suppress
from typing import NamedTuple

from pilotlight.core import panel_records
from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.core.programs import find_program, start_program

LOCAL, OWN_LOGIN, SERVER_LOGIN = 0, 1, 2


class Login(NamedTuple):
    user: str
    password: str
    socket: str = ''
    host: str = ''
    port: int = 0


def login_kind(row: Json) -> int:
    """Older panels have neither column."""
    return SERVER_LOGIN if int(row.get('sid') or 0) else int(row.get('db_type') or LOCAL)


def find_login(job: Job, row: Json) -> Login:
    """The login with which the panel reaches the database of this row."""
    if login_kind(row) == LOCAL:
        return Login('root', _secrets(job, 'config', 1)['mysql_root'] or '', socket=_local_socket(job))
    if login_kind(row) == OWN_LOGIN:
        kept = json.loads(_secrets(job, 'databases', row['id'], 'conn_config')['conn_config'])
    else:
        kept = _secrets(job, 'database_servers', row['sid'])
    return Login(kept['db_user'], kept['db_password'], host=kept['db_host'], port=int(float(kept['db_port'])))


def start_client(job: Job, login: Login, program: str, *arguments: str) -> 'subprocess.Popen[bytes]':
    """Its only option file is a pipe, so the password shows nowhere and no my.cnf alters the result."""
    place = {'socket': login.socket} if login.socket else {'host': login.host, 'port': str(login.port)}
    options = {
        **place,
        'protocol': 'socket' if login.socket else 'tcp',
        'user': login.user,
        'password': login.password,
        'default-character-set': 'utf8mb4',
        'max-allowed-packet': '1G',
    }
    lines = ['[client]', *(f'{name}="{_escape(value)}"' for name, value in options.items()), '']
    path = find_program(program, os.path.join(job.folders.server, 'mysql', 'bin'))
    reader, writer = os.pipe()
    with open(reader, 'rb'):
        with open(writer, 'wb') as file:
            file.write(os.fsencode('\n'.join(lines)))
        argv, pipe = [path, f'--defaults-file=/dev/fd/{reader}', *arguments], subprocess.PIPE
        return start_program(job, argv, stdin=pipe, stdout=pipe, stderr=pipe, pass_fds=[reader])


def _escape(value: str) -> str:
    return value.replace('\\', '\\\\').replace('"', '\\"').replace('\n', '\\n')


def _secrets(job: Job, table: str, row_id: int, *only: str) -> Json:
    row = panel_records.find(job, table, id=row_id)
    if not row:
        raise JobError('databaseGone')
    return panel_records.decrypt(job, table, {name: row[name] for name in ('id', *only)} if only else row)


def _local_socket(job: Job) -> str:
    """Found as the panel finds it."""
    with suppress(FileNotFoundError), open(job.folders.path('/etc/my.cnf'), 'rb') as file:
        named = re.search(rb"""^\s*socket\s*=\s*['"]?([^\s'"#]+)""", file.read(), re.M)
        if named:
            return os.fsdecode(named.group(1))
    return job.folders.path('/tmp/mysql.sock')
