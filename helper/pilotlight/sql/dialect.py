"""How MySQL tells text from code, which depends on the session's charset and mode."""

from typing import List, NamedTuple

# In these charsets the second byte of a character can be a backslash or a backtick.
FIRST_AND_SECOND_BYTES = {
    'big5': (rb'\xa1-\xf9', rb'\x40-\x7e\xa1-\xfe'),
    'gbk': (rb'\x81-\xfe', rb'\x40-\x7e\x80-\xfe'),
    'gb18030': (rb'\x81-\xfe', rb'\x40-\x7e\x80-\xfe'),
    'sjis': (rb'\x81-\x9f\xe0-\xfc', rb'\x40-\x7e\x80-\xfc'),
    'cp932': (rb'\x81-\x9f\xe0-\xfc', rb'\x40-\x7e\x80-\xfc'),
}
QUOTES = (b"'", b'"', b'`')


class Dialect(NamedTuple):
    charset: str = 'utf8mb4'
    has_backslash_escapes: bool = True

    @property
    def is_double_byte(self) -> bool:
        return self.charset in FIRST_AND_SECOND_BYTES

    def decode(self, text: bytes) -> str:
        return text.decode(self.codec(), 'replace')

    def codec(self) -> str:
        return self.charset if self.is_double_byte or self.charset == 'latin1' else 'utf-8'

    def run_pattern(self, stops: bytes, passes: List[bytes]) -> bytes:
        """Matches up to the first of the `stops` bytes at which none of the `passes` patterns starts."""
        if self.is_double_byte:
            first, second = FIRST_AND_SECOND_BYTES[self.charset]
            stops += first
            passes = [*passes, b'[%s](?:[%s]|(?=[^%s]))' % (first, second, second)]
        plain = b'[^%s]*' % stops
        return b'%s(?:(?:%s)%s)*' % (plain, b'|'.join(passes), plain) if passes else plain

    def inside_pattern(self, quote: bytes) -> bytes:
        """Matches up to the closing quote."""
        if quote == b'`' or not self.has_backslash_escapes:
            return self.run_pattern(quote, [])
        return self.run_pattern(quote + rb'\\', [rb'\\[\s\S]'])

    def word_pattern(self) -> bytes:
        if self.is_double_byte:
            return rb'(?:[\w$]+|[%s][%s])+' % FIRST_AND_SECOND_BYTES[self.charset]
        return rb'[\w$\x80-\xff]+'

    def quoted_patterns(self) -> List[bytes]:
        return [quote + self.inside_pattern(quote) + quote for quote in QUOTES]


def dialect_of(charset: str, sql_mode: str) -> Dialect:
    return Dialect(charset.lower(), 'NO_BACKSLASH_ESCAPES' not in sql_mode.upper())


def quote_name(*parts: str) -> str:
    return '.'.join('`' + part.replace('`', '``') + '`' for part in parts)


def quote_text(text: str) -> str:
    return "'" + text.replace('\\', '\\\\').replace("'", "''") + "'"


def quote_account(user: str, host: str) -> str:
    """A MariaDB role has no host."""
    return f'{quote_name(user)}@{quote_name(host)}' if host else quote_name(user)
