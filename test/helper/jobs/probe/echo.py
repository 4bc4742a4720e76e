"""Answers with what it was sent."""


def run(job, params):
    return {'text': params['text'] * params.get('times', 1)}
