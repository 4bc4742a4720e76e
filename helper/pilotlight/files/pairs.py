"""Finds the folders that a merge joins, and refuses one that would lose something."""
import os
import stat
from typing import Dict, List, NamedTuple, Optional, Sequence

from pilotlight.core.attributes import quota_of
from pilotlight.core.errors import JobError
from pilotlight.core.paths import Folder, open_folder
from pilotlight.files.entries import is_folder


class Place(NamedTuple):
    """A folder that is no longer open."""
    path: str
    device: int
    quota: Optional[int]


class Level(NamedTuple):
    """The entries that go straight from one folder into another, and whether each replaces a file."""
    source: Place
    target: Place
    replaces: Dict[str, bool]


class Pair(NamedTuple):
    """The real paths of two folders, with their levels, which stop at links."""
    source: str
    target: str
    # The link that leads to the target.
    link: Optional[str]
    levels: List[Level]


def pair_folders(source: Folder, target: Folder, link: Optional[str] = None) -> List[Pair]:
    """These two, and a pair for each folder inside that meets a link to a folder."""
    pairs = [Pair(source.path, target.path, link if link and source.names() else None, [])]
    _add_levels(source, target, pairs)
    return pairs


def pair_entries(source: Folder, name: str, target: Folder, new_name: str) -> List[Pair]:
    """Empty where the new name is free, or one file replaces another."""
    old, path = target.lstat(new_name), target.path_of(new_name)
    if old is None:
        return []
    brings_folder = is_folder(source, name)
    if not brings_folder and not stat.S_ISDIR(old.st_mode):
        return []
    link = path if stat.S_ISLNK(old.st_mode) and os.path.isdir(target.at(new_name)) else None
    if not brings_folder or not (link or stat.S_ISDIR(old.st_mode)):
        raise JobError('otherKind', path=path)
    with source.child(name) as inner, open_folder(link) if link else target.child(new_name) as inner_target:
        return pair_folders(inner, inner_target, link)


def require_agreed_links(pairs: List[Pair], agreed_targets: Sequence[str]) -> None:
    """A link leads out of the folder that the user chose, so the app asks first."""
    links = [{'path': pair.link, 'target': pair.target} for pair in pairs if pair.link]
    if any(link['target'] not in agreed_targets for link in links):
        raise JobError('linkedFolders', links=links)


def _add_levels(source: Folder, target: Folder, pairs: List[Pair]) -> None:
    ours, theirs = os.fstat(source.fd), os.fstat(target.fd)
    if os.path.samestat(ours, theirs):
        raise JobError('intoItself', name=os.path.basename(source.path))
    existing, replaces = target.kinds(), {}
    for name, brings_folder in sorted(source.kinds().items()):
        if name not in existing or not (brings_folder or existing[name]):
            replaces[name] = name in existing
        elif brings_folder and existing[name]:
            with source.child(name) as inner, target.child(name) as inner_target:
                _add_levels(inner, inner_target, pairs)
        else:
            pairs += [pair for pair in pair_entries(source, name, target, name) if pair.link]
    if replaces:
        origin = Place(source.path, ours.st_dev, quota_of(source))
        pairs[0].levels.append(Level(origin, Place(target.path, theirs.st_dev, quota_of(target)), replaces))
