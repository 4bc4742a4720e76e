"""Reads small config files byte for byte, which the panel's own call does not."""
import os
from typing import Optional

from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.editor.snapshot import content_of


def run(job: Job, params: Json) -> Json:
    return {'texts': [text_of(path) for path in params['paths']]}


def text_of(path: str) -> Optional[str]:
    try:
        return os.fsdecode(content_of(path))
    except FileNotFoundError:
        return None
