import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import make_url

from pinard.settings import Settings

CLUSTER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql:///postgres"))


def build_database_url(database_name, **changes):
    return CLUSTER_URL.set(database=database_name, **changes).render_as_string(hide_password=False)


def execute_in_cluster(statement):
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(statement)


@contextmanager
def create_temporary_database():
    """Yield the URL of an empty database in the cluster of DATABASE_URL."""
    name = f"pinard_test_{uuid4().hex}"
    execute_in_cluster(f"CREATE DATABASE {name}")
    try:
        yield build_database_url(name)
    finally:
        execute_in_cluster(f"DROP DATABASE {name} WITH (FORCE)")


def build_settings(database_url, **overrides):
    defaults = {
        "token_secret": "0123456789abcdef0123456789abcdef",
        "smtp_host": "127.0.0.1",
        "smtp_port": 2525,
        "smtp_security": "none",
        "smtp_from": "pinard@example.edu",
    }
    return Settings(_env_file=None, database_url=database_url, **defaults | overrides)
