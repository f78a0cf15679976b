import asyncio
import inspect

# Only bounds a failing test. It exceeds a payout's 30 s lease by a wide margin.
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1


async def wait_until(check_condition):
    """Poll a sync or async `check_condition`, and return its first truthy result."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = check_condition()
            if inspect.isawaitable(result):
                result = await result
            if result:
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
