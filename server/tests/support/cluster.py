"""A private PostgreSQL cluster that a test may stop, start and fill with roles."""

import os
import shutil
import subprocess
import tempfile
from contextlib import contextmanager
from pathlib import Path

import psycopg

from tests.support.network import find_free_port

# PostgreSQL refuses to run as root.
SERVER_USER = "postgres" if os.geteuid() == 0 else None


def find_program(name):
    directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    return str(Path(directory, name))


class Cluster:
    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        self.run_program("initdb", "--auth=trust", "--username=postgres", "-E", "UTF8", "--no-sync")

    def run_program(self, name, *arguments):
        command = [find_program(name), "-D", f"{self.directory}/data", *arguments]
        subprocess.run(command, user=SERVER_USER, cwd="/", check=True, stdout=subprocess.DEVNULL)

    def start(self):
        options = f"-p {self.port} -k {self.directory} -c listen_addresses=127.0.0.1"
        self.run_program("pg_ctl", "start", "-o", options, "-l", f"{self.directory}/log")

    def stop(self):
        if Path(self.directory, "data", "postmaster.pid").exists():
            self.run_program("pg_ctl", "stop", "-m", "immediate")

    def create_owned_database(self):
        """Return the URL of a new database whose owner is not a superuser."""
        address = f"127.0.0.1:{self.port}"
        with psycopg.connect(f"postgresql://postgres@{address}", autocommit=True) as connection:
            connection.execute("CREATE ROLE pinard LOGIN CREATEROLE")
            connection.execute("CREATE DATABASE pinard OWNER pinard")
        return f"postgresql://pinard@{address}/pinard"


@contextmanager
def run_cluster():
    with tempfile.TemporaryDirectory() as directory:
        if SERVER_USER:
            shutil.chown(directory, SERVER_USER)
        cluster = Cluster(directory)
        cluster.start()
        try:
            yield cluster
        finally:
            cluster.stop()
