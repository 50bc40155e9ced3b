"""The development server: the real API, with a recording mailer and a demo department."""

import argparse
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.databases import (
    DEVELOPMENT_DATABASE_URL,
    create_database_if_missing,
    drop_database,
    has_departments,
    replace_database_name,
)
from dev.demo.seed import DEMO_LOGINS, seed_demo_department
from dev.mailbox import RecordingMailer, create_mailbox_router
from pinard.app import create_app
from pinard.clock import get_system_time
from pinard.departments.service import DepartmentCreate, create_department
from pinard.migrations.runner import UnknownSchemaError, migrate_database
from pinard.settings import Settings


def create_development_app(settings: Settings, *, is_temporary: bool) -> FastAPI:
    mailer = RecordingMailer(should_print=not is_temporary)
    api = create_app(settings, mailer, get_system_time)

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
        # A mounted app receives no lifespan events of its own.
        async with api.router.lifespan_context(api):
            yield
        if is_temporary:
            drop_database(settings.database_url)

    app = FastAPI(openapi_url=None, lifespan=run_lifespan)
    # Expo serves the web app from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    app.include_router(create_mailbox_router(mailer))

    @app.post("/dev/departments")
    def create_empty_department(body: DepartmentCreate) -> None:
        create_department(settings.database_url, body, get_system_time())

    app.mount("/", api)
    return app


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--web-directory", type=Path, help="serve this web export under /app")
    parser.add_argument("--temporary", action="store_true", help="use a new database, then drop it")
    parser.add_argument("--empty", action="store_true", help="omit the demo department")
    parser.add_argument("--prepare-only", action="store_true", help="migrate and seed, then exit")
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    database_url = DEVELOPMENT_DATABASE_URL
    if arguments.temporary:
        database_url = replace_database_name(database_url, f"pinard_test_{uuid4().hex}")
    try:
        create_database_if_missing(database_url)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL. Start it, or set DATABASE_URL to its address ({cause}).")
    try:
        migrate_database(database_url)
    except UnknownSchemaError as error:
        sys.exit(f"Drop the demo database (`dropdb pinard_dev`) and start again: {error}.")
    settings = Settings(
        _env_file=None,
        database_url=database_url,
        token_secret=SecretStr("development-only-0123456789abcdef"),
        smtp_host="127.0.0.1",
        smtp_port=25,
        smtp_from="pinard@example.edu",
        web_directory=arguments.web_directory,
    )
    if not arguments.empty and not has_departments(database_url):
        print("Creating the demo department…", flush=True)
        seed_demo_department(settings)
    if arguments.prepare_only:
        return
    if not arguments.empty:
        for role, email in DEMO_LOGINS.items():
            print(f"Sign in as the {role}: {email}")
        print(f"Codes appear here and at http://localhost:{arguments.port}/dev/mailbox", flush=True)
    app = create_development_app(settings, is_temporary=arguments.temporary)
    uvicorn.run(
        app,
        host=arguments.host,
        port=arguments.port,
        log_level="warning",
        timeout_graceful_shutdown=2,
    )


if __name__ == "__main__":
    main()
