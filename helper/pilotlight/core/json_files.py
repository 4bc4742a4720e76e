"""Small JSON files that a reader sees whole or not at all."""
import json
import os
from contextlib import suppress
from typing import List, Optional

from pilotlight.core.errors import Json

DRAFT_ENDING = '.new'


def encode(value: Json) -> str:
    """ASCII, without the "tail: " that makes the panel's socket drop a line."""
    return json.dumps(value, separators=(',', ':'), allow_nan=False).replace('tail: ', 'tail:\\u0020')


def read_json(path: str) -> Optional[Json]:
    try:
        with open(path, 'rb') as file:
            value: Json = json.loads(file.read())
            return value
    except FileNotFoundError:
        return None


def write_json(path: str, value: Json, durable: bool = False) -> None:
    """A durable file survives a power cut from the moment this returns."""
    draft = path + DRAFT_ENDING
    try:
        with open(draft, 'wb') as file:
            file.write(encode(value).encode())
            if durable:
                file.flush()
                os.fsync(file.fileno())
        os.rename(draft, path)
    finally:
        with suppress(FileNotFoundError):
            os.unlink(draft)
    if durable:
        sync_folder(os.path.dirname(path))


def sync_folder(path: str) -> None:
    fd = os.open(path, os.O_RDONLY | os.O_DIRECTORY)
    try:
        os.fsync(fd)
    finally:
        os.close(fd)


def names_in(folder: str) -> List[str]:
    try:
        return os.listdir(folder)
    except FileNotFoundError:
        return []
