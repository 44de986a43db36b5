from wabi.core.jobs import Job

JOBS: list[Job] = []
