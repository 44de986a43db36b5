"""Builds the Celery application that runs and schedules every feature's jobs."""

import asyncio
from contextvars import copy_context

from celery import Celery

from wabi.auth.tasks import JOBS as AUTH_JOBS
from wabi.connections.tasks import JOBS as CONNECTION_JOBS
from wabi.core.jobs import Job
from wabi.core.settings import Settings
from wabi.notifications.tasks import JOBS as NOTIFICATION_JOBS
from wabi.resources import Adapters, Resources
from wabi.safety.tasks import JOBS as SAFETY_JOBS
from wabi.system.tasks import JOBS as SYSTEM_JOBS
from wabi.verification.tasks import JOBS as VERIFICATION_JOBS

JOBS = (
    *AUTH_JOBS,
    *CONNECTION_JOBS,
    *NOTIFICATION_JOBS,
    *SAFETY_JOBS,
    *SYSTEM_JOBS,
    *VERIFICATION_JOBS,
)


def create_worker_app(settings: Settings, adapters: Adapters) -> Celery:
    resources = Resources(settings, adapters)
    celery_app = resources.job_queue.celery_app
    # Pooled connections belong to one event loop. The runner creates its loop at the first job,
    # which is after the worker has forked.
    runner = asyncio.Runner()

    def register_job(job: Job) -> None:
        @celery_app.task(name=job.name, ignore_result=True, shared=False)
        def run_job(**ids: str) -> None:
            # By default the runner reuses the first job's context, and with it that request id.
            runner.run(job.function(resources, **ids), context=copy_context())

        if job.interval:
            seconds = job.interval.total_seconds()
            celery_app.add_periodic_task(seconds, run_job.s(), name=job.name, expires=seconds)

    for job in JOBS:
        register_job(job)
    # Periodic jobs query for due work, so the schedule needs no state file.
    celery_app.conf.beat_scheduler = "wabi.core.broker:ReconnectingScheduler"
    return celery_app
