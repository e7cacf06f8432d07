import asyncio
from time import monotonic


async def wait_until(condition, *, timeout_seconds=60, interval_seconds=0.02):
    """Poll `condition`, for state that another process or a library changes."""
    deadline = monotonic() + timeout_seconds
    while not condition():
        assert monotonic() < deadline, f"the condition is false after {timeout_seconds} s"
        await asyncio.sleep(interval_seconds)
