"""A site's `project_config`, in which the panel keeps its settings as JSON."""
import json
from contextlib import contextmanager
from typing import Any, Iterator

from pilotlight.core import panel_records
from pilotlight.core.errors import Json
from pilotlight.core.job import Job


def notes_of(site: Json) -> Json:
    return dict(json.loads(site.get('project_config') or '{}'))


@contextmanager
def editing_notes(job: Job, **where: Any) -> Iterator[Json]:
    site = panel_records.find(job, 'sites', **where) or {}
    notes = notes_of(site)
    yield notes
    if notes != notes_of(site):
        with panel_records.connect(job, 'sites') as records:
            query = 'UPDATE sites SET project_config = ? WHERE id = ?'
            records.execute(query, [json.dumps(notes), site['id']])
