"""Keyset pagination over `(timestamp, id)`."""

from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import BaseModel, Field
from sqlalchemy import Row, Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from pinard.errors import InvalidInputError

CURSOR_TIME_FORMAT = "%Y%m%dT%H%M%S.%fZ"


class PageQuery(BaseModel):
    cursor: str | None = None
    limit: Annotated[int, Field(ge=1, le=500)] = 50


def parse_cursor(cursor: str) -> tuple[datetime, UUID]:
    timestamp, _, row_id = cursor.partition("_")
    try:
        return datetime.strptime(timestamp, CURSOR_TIME_FORMAT).replace(tzinfo=UTC), UUID(row_id)
    except ValueError as error:
        raise InvalidInputError({"cursor": "invalid"}) from error


def fetch_page(
    session: Session,
    statement: Select[*tuple[Any, ...]],
    query: PageQuery,
    sort_key: tuple[InstrumentedAttribute[datetime], InstrumentedAttribute[UUID]],
    *,
    is_ascending: bool,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of rows and the next cursor. `statement` must select `sort_key`."""
    if query.cursor:
        key, boundary = tuple_(*sort_key), parse_cursor(query.cursor)
        statement = statement.where(key > boundary if is_ascending else key < boundary)
    ordering = [column.asc() if is_ascending else column.desc() for column in sort_key]
    rows = session.execute(statement.order_by(*ordering).limit(query.limit + 1)).all()
    if len(rows) <= query.limit:
        return rows, None
    timestamp, row_id = (getattr(rows[query.limit - 1], column.key) for column in sort_key)
    return rows[: query.limit], f"{timestamp.astimezone(UTC):{CURSOR_TIME_FORMAT}}_{row_id}"
