"""The account that runs a file, and the accounts that its views, triggers, routines and events run as."""

import os
import re
from typing import Optional

from pilotlight.core.errors import JobError
from pilotlight.mysql.database import Database
from pilotlight.mysql.login import Login
from pilotlight.mysql.server import Server
from pilotlight.sql.dialect import quote_account, quote_name, quote_text


class LoadAccount:
    """Lasts for one job, and has rights to one database."""

    def __init__(self, server: Server, token: str) -> None:
        self._server = server
        # MySQL 5.6 allows 16 characters.
        self._user = f'pl_load_{token}'
        self.name = quote_account(self._user, server.client_host)

    def create(self, database: str, refers_elsewhere: bool) -> Optional[Login]:
        """None where the panel's login may not make accounts, or pass on its rights."""
        password = 'Aa1-' + os.urandom(14).hex()
        pattern = (
            database if self._server.is_on('partial_revokes') else re.sub(r'[_%\\]', r'\\\g<0>', database)
        )
        if not self._server.allows(
            f"CREATE USER {self.name} IDENTIFIED BY '{password}'",
            f'GRANT ALL ON {quote_name(pattern)}.* TO {self.name}',
        ):
            return None
        if refers_elsewhere:
            self._server.allows(f'GRANT REFERENCES ON *.* TO {self.name}')
        return self._server.login._replace(user=self._user, password=password)

    def drop(self) -> None:
        self._server.allows(f'DROP USER /*!50708 IF EXISTS */ /*M!100103 IF EXISTS */ {self.name}')


class Definers:
    """An import's objects run as the database's user. A backup's keep their definers, while those exist."""

    def __init__(self, database: Database, is_import: bool) -> None:
        self._server = database.server
        self._is_import = is_import
        accounts = self._server.rows_if_allowed('SELECT user, host FROM mysql.user')
        self._existing = {quote_account(user, host) for user, host in accounts}
        users = (
            self._server.rows_if_allowed(
                f"SELECT user, host FROM mysql.db WHERE {quote_text(database.name)} LIKE db AND user <> ''"
                " AND insert_priv = 'Y' AND user NOT LIKE 'pl\\_load\\_%'"
            )
            if accounts
            else []
        )
        # The panel always keeps a user's localhost account, whatever access it is given.
        users.sort(key=lambda account: (account[0] != database.row['username'], account[1] != 'localhost'))
        self._database_user = quote_account(*users[0]) if users else None

    def choose(self, stated: Optional[str]) -> str:
        if not self._server.can_set_definers:
            return self._server.account
        if stated and not self._is_import and (stated in self._existing or not self._database_user):
            return stated
        if not self._database_user:
            raise JobError('noDatabaseUser')
        return self._database_user
