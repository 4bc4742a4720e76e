"""The panel names an item in its bin by its path, with _bt_ for each slash, then _t_ and the time."""
import os
import re
import zlib
from typing import Optional, Tuple

LONGEST_NAME_BYTES = 255
# What the panel's list or its Restore would alter, or take for a database.
UNSAFE = re.compile(r'[@;<>&\\\x00-\x1f\udc80-\udcff]|_(?=b?t(_|/|$))|B(?=TDB)')


def stored_name(path: str, stamp: str) -> str:
    """Where that naming cannot carry the path, a near one that the panel can still list and restore."""
    name = UNSAFE.sub(lambda match: ''.join(f'%{byte:02X}' for byte in os.fsencode(match.group())), path)
    name, ending = name.replace('/', '_bt_'), f'_t_{stamp}'
    if len(name.encode()) + len(ending) > LONGEST_NAME_BYTES:
        # The checksum keeps the panel from restoring it onto something that has the shortened path.
        ending = f'~{zlib.crc32(name.encode()):08x}{ending}'
        name = name.encode()[:LONGEST_NAME_BYTES - len(ending)].decode('utf-8', 'ignore')
    return name + ending


def parse(name: str) -> Optional[Tuple[str, str]]:
    """The path and the time. None for anything else in the bin, such as a deleted database."""
    match = re.fullmatch(r'(_bt_.+)_t_([0-9]+(?:\.[0-9]+)?)', name, re.DOTALL)
    return (match.group(1).replace('_bt_', '/'), match.group(2)) if match else None
