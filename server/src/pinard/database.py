"""Database engines, and the transaction that runs under a user's row policies."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Engine, NullPool, create_engine, text
from sqlalchemy.orm import Session

from pinard.errors import InaccessibleRowError
from pinard.models import DepartmentRow, import_all_models
from pinard.schemas import Language, Role

RowType = TypeVar("RowType", bound=DepartmentRow)

CONNECT_TIMEOUT_SECONDS = 5
LOCK_KEY = text("SELECT lock_key(:key)")

import_all_models()


def create_request_engine(database_url: str) -> Engine:
    """Create the pool for requests. Its connections start in a role that can read no table."""
    return create_engine(
        database_url,
        connect_args={
            "options": "-c role=pinard_anonymous -c jit=off -c timezone=UTC -c work_mem=32MB",
            # A database host that stops answering gives an error instead of a hung request.
            "tcp_user_timeout": 10_000,
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
        },
        pool_size=10,
        max_overflow=0,
        pool_timeout=12,
        pool_pre_ping=True,
        hide_parameters=True,
    )


def create_owner_engine(database_url: str) -> Engine:
    """Create an engine that row policies do not restrict, for migrations and commands."""
    return create_engine(
        database_url,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        poolclass=NullPool,
        hide_parameters=True,
    )


@dataclass(frozen=True)
class Identity:
    id: UUID
    email: str
    full_name: str
    role: Role
    student_number: str | None
    language: Language
    is_digest_enabled: bool
    department_id: UUID
    department_name: str
    department_timezone: str
    department_language: Language
    today: date


@dataclass(frozen=True)
class Transaction:
    """An open transaction whose queries are filtered by the row policies of `user`."""

    session: Session
    user: Identity
    now: datetime

    @property
    def today(self) -> date:
        """The date in the department's time zone."""
        return self.user.today

    def lock_department(self, lock_name: str) -> None:
        """Serialise the department's transactions that use the same `lock_name`."""
        self.session.execute(LOCK_KEY, {"key": f"{lock_name}:{self.user.department_id}"})

    def get_row(self, model: type[RowType], row_id: UUID, *, lock: bool = False) -> RowType:
        """Raise `InaccessibleRowError` if the row is hidden, or with `lock` if it is read-only."""
        row = self.session.get(model, row_id, with_for_update={"key_share": True} if lock else None)
        if row is None:
            raise InaccessibleRowError(model.__tablename__, row_id)
        return row

    def insert_row(self, model: type[RowType], **values: Any) -> RowType:
        row = model(department_id=self.user.department_id, **values)
        self.session.add(row)
        self.session.flush()
        return row

    def update_row(self, row: DepartmentRow, changes: dict[str, Any]) -> list[str]:
        """Write `changes`, and return the names of the columns whose value changed."""
        changed_names = [name for name, value in changes.items() if getattr(row, name) != value]
        for name in changed_names:
            setattr(row, name, changes[name])
        self.session.flush()
        return changed_names
