"""Reads the config of nginx or Apache, with every file that it includes."""
import glob
import os
import re
from contextlib import suppress
from typing import Iterator, List, NamedTuple

QUOTED = r'''"(?:\\.|[^"\\])*"|'(?:\\.|[^'\\])*\''''
NGINX_TOKEN = re.compile(r'#.*|' + QUOTED + r'|[;{}]|(?:\$\{\w+\}|[^\s;{}])+')
APACHE_TOKEN = re.compile(QUOTED + r'|\S+')


class Directive(NamedTuple):
    # The file whose `server` or `<VirtualHost>` block it is in; empty where it holds for every site.
    vhost: str
    name: str
    words: List[str]


def nginx_directives(folder: str, paths: List[str], vhost: str = '') -> Iterator[Directive]:
    """`paths` ends with the file to read, after those that include it. Includes start from `folder`."""
    blocks = [vhost]
    words: List[str] = []
    for token in NGINX_TOKEN.findall(read_config(paths[-1])):
        if token not in (';', '{', '}'):
            words += [] if token.startswith('#') else [_unquoted(token)]
            continue
        if token == '{':
            blocks.append(paths[-1] if words == ['server'] else blocks[-1])
        elif token == '}':
            blocks = blocks[:-1] or [vhost]
        elif words[:-1] == ['include']:
            for included in _included(folder, words[1], paths):
                yield from nginx_directives(folder, [*paths, included], blocks[-1])
        elif words:
            yield Directive(blocks[-1], words[0], words[1:])
        words = []


def apache_directives(folder: str, paths: List[str], vhost: str = '') -> Iterator[Directive]:
    """Names come in lower case."""
    for line in read_config(paths[-1]).replace('\\\n', '').splitlines():
        first, *words = [_unquoted(token) for token in APACHE_TOKEN.findall(line)] or ['#']
        name = first.lower()
        if name in ('<virtualhost', '</virtualhost>'):
            vhost = paths[-1] if name == '<virtualhost' else ''
        elif name in ('include', 'includeoptional') and words:
            for included in _included(folder, words[0], paths):
                yield from apache_directives(folder, [*paths, included], vhost)
        elif not name.startswith('#'):
            yield Directive(vhost, name, words)


def _included(folder: str, pattern: str, includers: List[str]) -> List[str]:
    """A file that includes itself is read once."""
    return [path for path in sorted(glob.glob(os.path.join(folder, pattern))) if path not in includers]


def _unquoted(token: str) -> str:
    return re.sub(r'''\\(["'])''', r'\1', token[1:-1]) if token[0] in '"\'' else token


def read_config(path: str) -> str:
    with suppress(OSError), open(path, 'rb') as file:
        return os.fsdecode(file.read())
    return ''
