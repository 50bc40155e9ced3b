"""The `pinard` command."""

import argparse
import asyncio
import gc
import json
import sys

import uvicorn
from fastapi import FastAPI
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from pinard.app import create_api, create_app
from pinard.clock import get_system_time
from pinard.departments.service import DepartmentCreate, create_department
from pinard.digests.service import send_digests
from pinard.errors import ApiError
from pinard.log_format import LOG_CONFIG
from pinard.mail import SmtpMailer
from pinard.migrations.runner import (
    UnknownSchemaError,
    create_roles,
    is_schema_current,
    migrate_database,
)
from pinard.settings import DatabaseSettings, Settings

MAX_WEBSOCKET_MESSAGE_BYTES = 4096


def create_production_app() -> FastAPI:
    settings = Settings()
    app = create_app(settings, SmtpMailer(settings), get_system_time)
    # Objects from start-up live forever; without this, every full collection scans them again.
    gc.freeze()
    return app


def run_migrate(_: argparse.Namespace) -> None:
    migrate_database(DatabaseSettings().database_url)
    print("The database schema is current.")


def run_create_roles(_: argparse.Namespace) -> None:
    create_roles(DatabaseSettings().database_url)
    print("The database roles exist.")


def require_current_schema(database_url: str) -> None:
    if not is_schema_current(database_url):
        sys.exit("pinard: the schema at DATABASE_URL is not current; run `pinard migrate`")


def run_create_department(arguments: argparse.Namespace) -> None:
    database_url = DatabaseSettings().database_url
    department = DepartmentCreate.model_validate(arguments, from_attributes=True)
    require_current_schema(database_url)
    create_department(database_url, department, get_system_time())
    print(f"Created {department.name}. Its head signs in as {department.head_email}.")


def run_serve(arguments: argparse.Namespace) -> None:
    require_current_schema(Settings().database_url)
    uvicorn.run(
        "pinard.cli:create_production_app",
        factory=True,
        host=arguments.host,
        port=arguments.port,
        workers=arguments.workers,
        log_config=LOG_CONFIG,
        access_log=False,
        server_header=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=10,
        # On a busy machine a worker needs more than the default 5 s to import the app.
        timeout_worker_healthcheck=60,
    )


def run_send_digests(_: argparse.Namespace) -> None:
    settings = Settings()
    require_current_schema(settings.database_url)
    outcome = asyncio.run(send_digests(settings, SmtpMailer(settings), get_system_time()))
    print(f"Digests sent: {outcome.sent_count}.")
    if outcome.failed_count:
        sys.exit(f"pinard: SMTP delivery failed with failed_count={outcome.failed_count}")


def run_openapi(_: argparse.Namespace) -> None:
    print(json.dumps(create_api().openapi(), indent=2, ensure_ascii=False))


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="pinard")
    commands = parser.add_subparsers(required=True, metavar="command")

    migrate = commands.add_parser("migrate", help="create the roles and upgrade the schema")
    migrate.set_defaults(run=run_migrate)

    roles = commands.add_parser("create-roles", help="create only the roles, before a restore")
    roles.set_defaults(run=run_create_roles)

    department = commands.add_parser("create-department", help="create a department and its head")
    department.add_argument("--name", required=True)
    department.add_argument("--timezone", required=True, help="IANA name, such as Europe/Istanbul")
    department.add_argument("--language", required=True, choices=["en", "tr"])
    department.add_argument("--head-email", required=True)
    department.add_argument("--head-name", required=True)
    department.set_defaults(run=run_create_department)

    serve = commands.add_parser("serve", help="run the production server")
    serve.add_argument("--host", default="127.0.0.1")
    serve.add_argument("--port", type=int, default=8000)
    serve.add_argument("--workers", type=int, default=1)
    serve.set_defaults(run=run_serve)

    digests = commands.add_parser("send-digests", help="mail the daily summaries; run from cron")
    digests.set_defaults(run=run_send_digests)

    openapi = commands.add_parser("openapi", help="print the OpenAPI document")
    openapi.set_defaults(run=run_openapi)
    return parser


def describe_validation_error(error: ValidationError) -> str:
    """Name each invalid value as the operator typed it: `TOKEN_SECRET` or `--head-email`."""
    lines = []
    for entry in error.errors():
        name = str(entry["loc"][0])
        label = name.upper() if name in Settings.model_fields else f"--{name.replace('_', '-')}"
        lines.append(f"pinard: {label}: {entry['msg']}")
    return "\n".join(lines)


def main() -> None:
    arguments = build_parser().parse_args()
    try:
        arguments.run(arguments)
    except ValidationError as error:
        sys.exit(describe_validation_error(error))
    except OperationalError as error:
        sys.exit(f"pinard: cannot use the database at DATABASE_URL: {error.orig}")
    except (ApiError, UnknownSchemaError) as error:
        sys.exit(f"pinard: {error}")
