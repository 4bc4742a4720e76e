"""A MySQL server, as the panel's login sees it."""

import re
from functools import lru_cache
from typing import Dict, List, Optional, Set

from pilotlight.core.job import Job
from pilotlight.mysql.login import Login
from pilotlight.mysql.old_client import is_old_client
from pilotlight.mysql.session import Session, Sql, patiently
from pilotlight.sql.dialect import quote_account, quote_text
from pilotlight.sql.engine import Engine

# With binary results, a routine's text comes back in the bytes in which it was written.
PLAIN_CONTEXT = "SET NAMES utf8mb4, character_set_results = binary, sql_mode = '', time_zone = DEFAULT"
NO_TIME_LIMITS = (
    'wait_timeout = 604800 /*!50708 , max_execution_time = 0 */ /*M!100101 , max_statement_time = 0 */'
)
# A statement that waits for a table stalls every query behind it, so ours wait only a second.
SETUP = (
    PLAIN_CONTEXT,
    'SET autocommit = 1, foreign_key_checks = 0, sql_quote_show_create = 1, lock_wait_timeout = 1,'
    f' innodb_lock_wait_timeout = 1, {NO_TIME_LIMITS} /*!80003 , information_schema_stats_expiry = 0 */',
)
VARIABLES = (
    'version',
    'datadir',
    'log_bin',
    'log_bin_basename',
    'log_bin_trust_function_creators',
    'sql_mode',
    'max_allowed_packet',
    'lower_case_table_names',
    'partial_revokes',
    'read_only',
)
ADMINISTRATOR_RIGHTS = {'ALL PRIVILEGES', 'SUPER'}
DEFINER_RIGHTS = {*ADMINISTRATOR_RIGHTS, 'SET USER', 'SET_USER_ID', 'SET_ANY_DEFINER'}


class Server:
    def __init__(self, job: Job, login: Login) -> None:
        self._job = job
        self._has_old_client: Optional[bool] = None
        self.login = login
        session = Session(job, login, SETUP)
        self.query, self.allows, self.rows_if_allowed = session.query, session.allows, session.rows_if_allowed
        rows = self.query(f'SHOW GLOBAL VARIABLES WHERE variable_name IN {VARIABLES}')
        self.variables: Dict[str, str] = {name: value for name, value in rows}
        major, minor, patch = map(int, re.findall(r'\d+', self.variables['version'])[:3])
        self.version = major * 10000 + minor * 100 + min(patch, 99)
        self.is_mariadb = 'MariaDB' in self.variables['version']
        self.restricts_functions = self.is_on('log_bin') and not self.is_on('log_bin_trust_function_creators')

        (account, client), *grants = self.query('SELECT CURRENT_USER(), USER()', 'SHOW GRANTS')
        self.account = quote_account(*account.rsplit('@', 1))
        self.client_host = client.rpartition('@')[2]
        granted = ','.join(re.findall(r'^GRANT (.*?) ON \*\.\* ', '\n'.join(row[0] for row in grants), re.M))
        rights = {right.strip() for right in granted.split(',')}
        can_grant = any('WITH GRANT OPTION' in row[0] for row in grants)
        self.can_make_accounts = can_grant and bool(rights & {'ALL PRIVILEGES', 'CREATE USER'})
        self.can_set_definers = bool(rights & DEFINER_RIGHTS)
        self.can_create_triggers = not self.restricts_functions or bool(rights & ADMINISTRATOR_RIGHTS)

    def has_old_client(self) -> bool:
        if self._has_old_client is None:
            self._has_old_client = is_old_client(self._job, self.login)
        return self._has_old_client

    def is_mysql_from(self, version: int) -> bool:
        return not self.is_mariadb and self.version >= version

    def is_at_least(self, mysql: int, mariadb: int) -> bool:
        return self.version >= (mariadb if self.is_mariadb else mysql)

    def is_on(self, variable: str) -> bool:
        return self.variables.get(variable) == 'ON'

    def change(self, *statements: Sql) -> None:
        """For statements that wait for tables which the site is using."""
        patiently(self._job, lambda: self.query(*statements))

    def allows_change(self, *statements: Sql) -> bool:
        return patiently(self._job, lambda: self.allows(*statements))

    def read_engine(self) -> Engine:
        @lru_cache(maxsize=100)
        def knows_mode(mode: str) -> bool:
            return self.allows(f'SET sql_mode = {quote_text(mode)}', PLAIN_CONTEXT)

        collations = {row[0] for row in self.query('SHOW COLLATION')}
        lowers_names = self.variables['lower_case_table_names'] == '1'
        return Engine(
            self.version, self.is_mariadb, collations, knows_mode, self.restricts_functions, lowers_names
        )

    def visible_databases(self) -> Set[str]:
        return {row[0] for row in self.query('SELECT schema_name FROM information_schema.schemata')}

    def is_replica(self) -> bool:
        """A login that may not see the replication's status can still see that the server is read-only."""
        source = 'ALL SLAVES' if self.is_mariadb else 'REPLICA' if self.version >= 80022 else 'SLAVE'
        return self.is_on('read_only') or bool(self.rows_if_allowed(f'SHOW {source} STATUS'))

    def connected_replicas(self) -> List[str]:
        rows = self.query("SELECT host FROM information_schema.processlist WHERE command LIKE 'Binlog Dump%'")
        return sorted({re.sub(r':\d+$', '', host) for (host,) in rows})
