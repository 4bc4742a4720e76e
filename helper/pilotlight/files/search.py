"""Job: finds a text in the names, or in the lines, of the files in a folder. Letter case is ignored."""
import codecs
import stat
import time
from typing import Iterator, List, Optional

from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder, open_folder
from pilotlight.files.entries import is_folder, row
from pilotlight.files.tree import Node, walk

SNIFFED_BYTES = 8192
UTF16_MARKS = codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE
EXCERPT_BEFORE, EXCERPT_LENGTH = 24, 120
# The kernel's own, where reading a file can block or have an effect.
VIRTUAL = ('/proc', '/sys', '/dev')


def run(job: Job, params: Json) -> Json:
    """`limit` names the cap that ended the search, and `unread` counts the text files that were skipped."""
    text, deadline = params['text'].lower(), time.monotonic() + params['seconds']
    hits: List[Json] = []
    unread, limit = 0, None
    with open_folder(params['folder']) as folder:
        for count, node in enumerate(_nodes(folder, params['inSubfolders'])):
            job.progress('entries', count)
            lines = _matching_lines(node, text, params) if params['inContents'] else []
            unread += lines is None
            if lines or text in node.name.lower():
                parent = node.relative_path.rpartition('/')[0]
                hits.append({'parent': parent, 'entry': row(node.folder, node.name), 'lines': lines or []})
            if len(hits) > params['mostHits'] or time.monotonic() > deadline:
                limit = 'hits' if len(hits) > params['mostHits'] else 'time'
                break
    return {'hits': hits[:params['mostHits']], 'limit': limit, 'unread': unread}


def _nodes(folder: Folder, in_subfolders: bool) -> Iterator[Node]:
    """The folder's own files come first, so that no cap hides them."""
    for name in sorted(folder.names(), key=lambda name: (is_folder(folder, name), name)):
        for node in walk(folder, [name]):
            yield node
            if not in_subfolders or folder.path_of(name) in VIRTUAL:
                break


def _matching_lines(node: Node, text: str, params: Json) -> Optional[List[Json]]:
    """None for a text file that is too large or cannot be read."""
    if not stat.S_ISREG(node.stat.st_mode) or not node.stat.st_size:
        return []
    try:
        with node.folder.open_file(node.name) as file:
            head = file.read(SNIFFED_BYTES)
            if b'\0' in head and not head.startswith(UTF16_MARKS):
                return []
            if node.stat.st_size > params['largestBytes']:
                return None
            data = head + file.read(params['largestBytes'])
    except FileNotFoundError:
        return []
    except (OSError, JobError):
        return None
    content = next((one for one in _readings(data, text, params['encodings']) if text in one.lower()), '')
    lines = enumerate(content.replace('\r\n', '\n').replace('\r', '\n').split('\n'), 1)
    matching = [(number, line) for number, line in lines if text in line.lower()]
    return [_excerpt(number, line.strip(), text) for number, line in matching[:params['mostLines']]]


def _readings(data: bytes, text: str, encodings: List[str]) -> Iterator[str]:
    """A file that declares no encoding is tried in each, unless the text is the same in all of them."""
    declared = data.decode('utf-16' if data.startswith(UTF16_MARKS) else 'utf-8-sig', 'replace')
    yield declared
    if '\ufffd' in declared and len(text.encode('ascii', 'ignore')) < len(text):
        yield from (data.decode(encoding, 'replace') for encoding in encodings)


def _excerpt(number: int, line: str, text: str) -> Json:
    start = max(0, line.lower().find(text) - EXCERPT_BEFORE)
    return {'number': number, 'text': ('…' if start else '') + line[start:start + EXCERPT_LENGTH]}
