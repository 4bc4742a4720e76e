"""Finds the folders that a merge joins, and refuses one that would lose something."""
import os
import stat
from typing import Dict, List, NamedTuple, Optional, Sequence

from pilotlight.core.errors import JobError
from pilotlight.core.paths import Folder, open_folder
from pilotlight.files.entries import is_folder


class Pair(NamedTuple):
    """The real paths of two folders. It stands for their subfolders too, other than linked ones."""
    source: str
    target: str
    # The link that leads to the target.
    link: Optional[str]


def pair_folders(source: Folder, target: Folder, link: Optional[str] = None) -> List[Pair]:
    """These two, and a pair for each folder inside that meets a link to a folder."""
    if os.path.samestat(os.fstat(source.fd), os.fstat(target.fd)):
        raise JobError('intoItself', name=os.path.basename(source.path))
    entries, existing = kinds(source), kinds(target)
    pairs = [Pair(source.path, target.path, link if entries else None)]
    for name in sorted(entries.keys() & existing.keys()):
        if entries[name] or existing[name]:
            pairs += [pair for pair in pair_entries(source, name, target, name) if pair.link]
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


def kinds(folder: Folder) -> Dict[str, bool]:
    """Whether each entry is a folder, without a call for each."""
    return {entry.name: entry.is_dir(follow_symlinks=False) for entry in os.scandir(folder.at())}
