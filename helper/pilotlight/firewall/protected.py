"""Job: finds the ports and addresses that a firewall change must leave alone."""
import glob
import os
import re
from typing import Iterator, List

from pilotlight.core.errors import Json
from pilotlight.core.folders import Folders
from pilotlight.core.job import Job
from pilotlight.core.json_files import read_json
from pilotlight.firewall.network import listening_ports, own_addresses

SSH_SERVERS = ('sshd', 'dropbear')
# sshd's own limit.
DEEPEST_INCLUDE = 16


def run(job: Job, params: Json) -> Json:
    panel = job.folders.panel
    # The file also holds the API key, which stays here.
    api_settings = read_json(os.path.join(panel, 'config/api.json')) or {}
    configured = set(_config_ports(job.folders, job.folders.path('/etc/ssh/sshd_config'))) or {22}
    return {
        'whitelist': api_settings.get('limit_addr', []),
        # Behind NAT, the public address is on no interface, and only the panel knows it.
        'addresses': sorted({*own_addresses(), *_read(os.path.join(panel, 'data/iplist.txt')).split()}),
        'panelPort': int(_read(os.path.join(panel, 'data/port.pl')).strip() or 8888),
        # The config counts as much as the process, since either can be ahead of the other.
        'sshPorts': sorted({*configured, *_socket_unit_ports(job.folders), *listening_ports(SSH_SERVERS)}),
    }


def _read(path: str) -> str:
    try:
        with open(path, errors='replace') as file:
            return file.read()
    except (FileNotFoundError, IsADirectoryError):
        return ''


def _config_ports(folders: Folders, path: str, depth: int = 0) -> Iterator[int]:
    for keyword, value in re.findall(r'(?m)^[ \t]*(\w+)[ \t=]+([^#\n]*)', _read(path)):
        words = value.replace('"', '').split()
        if keyword.lower() in ('port', 'listenaddress') and words:
            yield from _port_in(words[0])
        elif keyword.lower() == 'include' and depth < DEEPEST_INCLUDE:
            for pattern in words:
                for included in glob.glob(folders.path(os.path.join('/etc/ssh', pattern))):
                    yield from _config_ports(folders, included, depth + 1)


def _socket_unit_ports(folders: Folders) -> Iterator[int]:
    """Ubuntu lets systemd listen, and starts sshd only at the first connection."""
    for pattern in ('ssh*.socket', 'ssh*.socket.d/*.conf'):
        for path in glob.glob(folders.path('/etc/systemd/system/' + pattern)):
            for place in re.findall(r'(?m)^ListenStream *= *(\S+)', _read(path)):
                yield from _port_in(place)


def _port_in(place: str) -> List[int]:
    """Takes `22`, `0.0.0.0:22` and `[::]:22`, but not the end of a bare IPv6 address."""
    return [int(port) for port in re.findall(r'^(?:[^:]*:|\[.*\]:)?(\d+)$', place)]
