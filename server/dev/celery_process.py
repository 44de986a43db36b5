import os
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager

# The solo pool does not fork, which is unsafe on macOS.
WORKER_ARGUMENTS = ("worker", "--pool", "solo")


@contextmanager
def run_celery(*arguments: str, **environment: str) -> Iterator[subprocess.Popen[bytes]]:
    command = [sys.executable, "-m", "celery", "--quiet", "--app", "dev.worker", *arguments]
    with subprocess.Popen(command, env={**os.environ, **environment}) as process:
        try:
            yield process
        finally:
            process.terminate()
