"""Adapts SET statements, and follows the two settings that change how the rest of a file is read."""

import re
from typing import Dict, Optional, Tuple

from pilotlight.sql.contents import Contents
from pilotlight.sql.dialect import Dialect, dialect_of, quote_text
from pilotlight.sql.engine import Engine
from pilotlight.sql.tokens import Tokens

SERVER_SCOPES = ('GLOBAL', 'PERSIST', 'PERSIST_ONLY')
# Settings of a session that steer replication, or that only an administrator may change.
PRIVILEGED = re.compile(
    r'sql_log_(bin|off)|(gtid|binlog|wsrep|pseudo)_\w+|server_id|sql_require_primary_key'
    r'|password|role|default'
)


def adapt_collation(tokens: Tokens, at: int, engine: Engine, contents: Contents) -> None:
    name = tokens.value(at)
    nearest = engine.nearest_collation(name)
    if nearest != name:
        tokens.replace(at, nearest)
        contents.note_adaptation('collation', name, nearest)


class Settings:
    def __init__(self, engine: Engine, contents: Contents) -> None:
        self._engine = engine
        self._contents = contents
        # Also holds the user variables in which a dump saves these two.
        self._values: Dict[str, str] = {'character_set_client': 'utf8mb4', 'sql_mode': ''}

    @property
    def dialect(self) -> Dialect:
        return dialect_of(self._values['character_set_client'], self._values['sql_mode'])

    def adapt(self, tokens: Tokens) -> bool:
        """False if nothing of the statement is left to run."""
        is_any_left = False
        for item in tokens.items(1):
            scope, name, value_at = _variable(tokens, item.start)
            if scope in SERVER_SCOPES or PRIVILEGED.fullmatch(name):
                self._contents.note_adaptation('setting', name)
                has_comma = tokens.word(item.stop) == ','
                tokens.remove(
                    range(item.start - 1, item.stop)
                    if is_any_left
                    else range(item.start, item.stop + has_comma)
                )
            else:
                self._assign(tokens, name, range(tokens.skip(value_at, '=', ':=', 'SET'), item.stop))
                is_any_left = True
        return is_any_left

    def _assign(self, tokens: Tokens, name: str, value: range) -> None:
        if name in ('names', 'charset', 'character'):
            name, value = 'character_set_client', value[:1]
        if len(value) == 1 and name.startswith('collation_'):
            adapt_collation(tokens, value.start, self._engine, self._contents)
        if len(value) == 1 and name == 'sql_mode' and tokens.word(value.start) in '\'"':
            self._drop_unknown_modes(tokens, value.start)
        known = self._evaluate(tokens, value)
        if known is not None and (name in self._values or len(value) > 1):
            self._values[name] = known

    def _evaluate(self, tokens: Tokens, value: range) -> Optional[str]:
        if len(value) == 1:
            return tokens.value(value.start)
        _, name, end = _variable(tokens, value.start)
        return self._values.get(name) if end == value.stop else None

    def _drop_unknown_modes(self, tokens: Tokens, at: int) -> None:
        if self._engine.knows_mode(tokens.value(at)):
            return
        known = []
        for mode in map(str.strip, tokens.value(at).split(',')):
            if self._engine.knows_mode(mode):
                known.append(mode)
            else:
                self._contents.note_adaptation('mode', mode)
        tokens.replace(at, quote_text(','.join(known)))


def _variable(tokens: Tokens, at: int) -> Tuple[str, str, int]:
    """The scope, name and end of `GLOBAL x`, `@@session.x`, `@x` or `x`."""
    if tokens.word(at) == '@':
        return '', '@' + tokens.value(at + 1).lower(), at + 2
    at = tokens.skip(at, '@@')
    name_at = tokens.skip(at, 'SESSION', 'LOCAL', '.', *SERVER_SCOPES)
    return tokens.word(at), tokens.value(name_at).lower(), name_at + 1
