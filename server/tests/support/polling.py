import asyncio

TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.01


async def wait_until(predicate):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not predicate():  # noqa: ASYNC110 (an arbitrary predicate has no event to await)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
