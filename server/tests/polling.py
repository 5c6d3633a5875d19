import time

POLL_INTERVAL_SECONDS = 0.05


def wait_until(condition, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was false for timeout_seconds={timeout_seconds}")
        time.sleep(POLL_INTERVAL_SECONDS)
