from wabi.celery_app import JOBS

JOBS_BY_NAME = {job.name: job for job in JOBS}


def take_queued_jobs(resources):
    """Remove the messages of the in-memory broker and return each as (job name, arguments)."""
    with resources.job_queue.celery_app.connection_for_read() as connection:
        queue = connection.SimpleQueue("celery", no_ack=True)
        messages = [queue.get_nowait() for _ in range(queue.qsize())]
    return [(message.headers["task"], message.payload[1]) for message in messages]


async def run_queued_jobs(resources):
    for job_name, arguments in take_queued_jobs(resources):
        await JOBS_BY_NAME[job_name].function(resources, **arguments)
