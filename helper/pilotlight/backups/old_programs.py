"""Finds the programs whose working folder a swap took away, such as a Node app or a queue worker."""
import os
from contextlib import suppress
from typing import List

from pilotlight.core.paths import is_within

# PHP's workers enter the folder anew for each request, and a shell serves no one.
UNAFFECTED = ('php-fpm', 'lsphp', 'bash', 'sh', 'zsh')


def programs_inside(folder: str) -> List[str]:
    names = set()
    for pid in filter(str.isdigit, os.listdir('/proc')):
        with suppress(OSError):
            if is_within(os.readlink(f'/proc/{pid}/cwd'), folder):
                with open(f'/proc/{pid}/comm', errors='replace') as file:
                    names.add(file.read().strip().partition(' ')[0])
    return sorted(name for name in names if name.rstrip('0123456789.') not in UNAFFECTED)
