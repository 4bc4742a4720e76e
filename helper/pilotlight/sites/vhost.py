"""What a site's nginx file says. The panel keeps that file up to date under every web server."""
import os
import re
from contextlib import suppress
from typing import List, NamedTuple, Optional

from pilotlight.core.job import Job
from pilotlight.webserver import config

LISTEN = r'(?:(?P<address>[\d.]+|\[[\da-f:]+\]|\*):)?(?P<port>\d+)$'
ON_LOOPBACK = {None: '127.0.0.1', '*': '127.0.0.1', '0.0.0.0': '127.0.0.1', '[::]': '::1'}


class Listener(NamedTuple):
    address: str
    port: int
    scheme: str


class Vhost(NamedTuple):
    names: List[str]
    listeners: List[Listener]
    root: Optional[str]
    documents: List[str]
    error_logs: List[str]


def read_vhost(path: str) -> Vhost:
    with open(path, 'rb') as file:
        text = re.sub(r'(?m)(^|\s)#.*', '', os.fsdecode(file.read()))

    def directives(name: str) -> List[List[str]]:
        found = re.findall(rf'[;{{}}]\s*{name}\s+([^\s;][^;]*)', text)
        return [[word.strip('"\'') for word in words.split()] for words in found]

    listeners = [listener for listener in map(_listener, directives('listen')) if listener]
    return Vhost(
        names=[name.lower() for words in directives('server_name') for name in words],
        listeners=sorted(listeners, key=lambda one: (one.scheme, ':' in one.address)),
        root=next((words[0] for words in directives('root')), None),
        documents=next(iter(directives('index')), ['index.html']),
        error_logs=[words[0] for words in directives('error_log')],
    )


def served_path(job: Job, name: str) -> Optional[str]:
    """From the file of the web server that is installed, since an edit by hand changes only that one."""
    for server in (config.vhost_folder(job), 'nginx'):
        path = os.path.join(job.folders.panel, 'vhost', server, name + '.conf')
        with suppress(FileNotFoundError), open(path, 'rb') as file:
            found = re.search(r'(?m)^\s*(?:DocumentRoot|vhRoot)\s+(.*\S)', os.fsdecode(file.read()))
            return found.group(1).strip('"') if found else read_vhost(path).root
    return None


def _listener(words: List[str]) -> Optional[Listener]:
    found = re.match(LISTEN, words[0])
    if not found or 'quic' in words or 'proxy_protocol' in words:
        return None
    address = ON_LOOPBACK.get(found.group('address')) or found.group('address').strip('[]')
    return Listener(address, int(found.group('port')), 'https' if 'ssl' in words else 'http')
