"""Turns a Node project's automatic start off, or on again if it was this job that turned it off."""
from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.sites.notes import editing_notes


def run(job: Job, params: Json) -> Json:
    with editing_notes(job, name=params['name']) as notes:
        if params['isPaused'] and 'is_power_on' in notes:
            notes.update(is_power_on=0, pilotlight_paused=True)
        elif notes.pop('pilotlight_paused', None):
            notes['is_power_on'] = 1
    return {}
