"""What the kernel says of this machine's addresses and listening ports."""
import glob
import os
import re
from contextlib import suppress
from typing import List, Sequence, Set

LISTENING = '0A'


def own_addresses() -> List[str]:
    """IPv4 only, since no other address can be blocked."""
    return re.findall(r'(\S+)\n\s+/32 host LOCAL', _read('/proc/net/fib_trie'))


def listening_ports(programs: Sequence[str]) -> Set[int]:
    sockets = set()
    for process in glob.glob('/proc/[0-9]*'):
        if _read(process + '/comm').strip() in programs:
            for descriptor in glob.glob(process + '/fd/*'):
                with suppress(OSError):
                    sockets.add(os.readlink(descriptor))
    rows = [line.split() for table in ('tcp', 'tcp6') for line in _read('/proc/net/' + table).splitlines()]
    return {
        int(row[1].split(':')[1], 16) for row in rows
        if row[3] == LISTENING and f'socket:[{row[9]}]' in sockets
    }


def _read(path: str) -> str:
    """A process can end meanwhile, and a kernel without IPv6 has no table for it."""
    with suppress(OSError), open(path, errors='replace') as file:
        return file.read()
    return ''
