"""The FastAPI dependencies that routers use."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Header
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import TypeAdapter
from sqlalchemy import Engine, text
from sqlalchemy.orm import Session

from pinard.auth.tokens import TokenClaims, decode_token
from pinard.clock import Clock
from pinard.database import Identity, Transaction
from pinard.errors import UnauthorizedError
from pinard.mail import Mailer
from pinard.schemas import Language
from pinard.settings import Settings

ASSUME_IDENTITY = text(
    """
    SELECT to_jsonb(identity), set_config('role', 'pinard_' || role, true),
           set_config('pinard.user_id', id::text, true),
           set_config('pinard.department_id', department_id::text, true),
           set_config('pinard.today', today::text, true)
    FROM resolve_auth_session(:session_id, :auth_subject, :now) AS identity
    """
)
IDENTITY_ADAPTER = TypeAdapter(Identity)


@dataclass(frozen=True)
class Resources:
    settings: Settings
    engine: Engine
    mailer: Mailer
    clock: Clock


@dataclass(frozen=True)
class Caller:
    """The holder of a correctly signed token."""

    resources: Resources
    claims: TokenClaims

    @contextmanager
    def begin(self) -> Iterator[Transaction]:
        """Open a transaction as this caller, and commit it at the end of the block.

        Handlers call this themselves. A `yield` dependency would commit after the response is
        sent, and would deadlock the thread pool under load.
        """
        now = self.resources.clock()
        with Session(self.resources.engine, expire_on_commit=False) as session, session.begin():
            identity = session.scalar(ASSUME_IDENTITY, {**vars(self.claims), "now": now})
            if identity is None:
                raise UnauthorizedError
            yield Transaction(session, IDENTITY_ADAPTER.validate_python(identity), now)


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


ResourcesDependency = Annotated[Resources, Depends(get_resources)]


async def get_caller(
    resources: ResourcesDependency,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> Caller:
    if bearer is None:
        raise UnauthorizedError
    return Caller(resources, decode_token(bearer.credentials, resources.settings))


async def get_request_language(
    accept_language: Annotated[str, Header(include_in_schema=False)] = "en",
) -> Language:
    return "tr" if accept_language.lower().startswith("tr") else "en"


CallerDependency = Annotated[Caller, Depends(get_caller)]
LanguageDependency = Annotated[Language, Depends(get_request_language)]
