"""Runs the `pinard` command as an operator does."""

import os
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path

import httpx2

from tests.support.network import find_free_port

PINARD = str(Path(sys.executable).parent / "pinard")
TOKEN_SECRET = "0123456789abcdef0123456789abcdef"


def build_environment(database_url, smtp_port=2525):
    return os.environ | {
        "DATABASE_URL": database_url,
        "TOKEN_SECRET": TOKEN_SECRET,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_FROM": "Pinard <pinard@example.edu>",
    }


def run_pinard(environment, *arguments, program=PINARD):
    command = [program, *arguments]
    return subprocess.run(
        command, env=environment, cwd="/", capture_output=True, text=True, timeout=120
    )


def wait_until_healthy(client, process):
    while process.poll() is None:
        try:
            return client.get("/health").raise_for_status()
        except httpx2.TransportError:
            time.sleep(0.1)
    raise RuntimeError(f"pinard serve ended with returncode={process.returncode}")


@contextmanager
def run_server(environment, log_path, program=PINARD, worker_count=1):
    """Yield a client of `pinard serve`, which logs to `log_path`."""
    port = find_free_port()
    with (
        open(log_path, "w") as log,
        subprocess.Popen(
            [program, "serve", f"--port={port}", f"--workers={worker_count}"],
            env=environment,
            cwd="/",
            stderr=log,
        ) as process,
        httpx2.Client(
            base_url=f"http://127.0.0.1:{port}",
            timeout=60,
            limits=httpx2.Limits(max_keepalive_connections=0),
        ) as client,
    ):
        try:
            wait_until_healthy(client, process)
            yield client
        finally:
            process.terminate()
