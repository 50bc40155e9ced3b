import time

TIMEOUT_SECONDS = 20


def wait_until_blocking(connection):
    """Wait until another connection waits for a lock that `connection` holds."""
    query = (
        "SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))"
    )
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not connection.execute(query).rowcount:
        assert time.monotonic() < deadline, "no connection is blocked"
        time.sleep(0.02)
