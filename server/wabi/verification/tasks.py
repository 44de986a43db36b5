from datetime import timedelta

from wabi.core.jobs import Job
from wabi.verification import decisions, retention

JOBS = [
    Job(decisions.decide_verification),
    Job(decisions.requeue_undecided_verifications, interval=decisions.REQUEUE_DELAY),
    Job(retention.delete_unconfirmed_submissions, interval=timedelta(minutes=1)),
    Job(retention.delete_registry_photos, interval=timedelta(minutes=1)),
    Job(retention.delete_expired_images, interval=timedelta(minutes=10)),
    Job(retention.delete_orphaned_images, interval=timedelta(hours=6)),
]
