from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from pinard.audit.recording import AuditEntity
from pinard.pagination import PageQuery
from pinard.schemas import CalendarDate, Code, ResponseModel


class AuditQuery(PageQuery):
    entity: AuditEntity | None = None
    entity_id: UUID | None = None
    action: Code | None = None
    actor_id: UUID | None = None
    from_date: CalendarDate | None = None
    to_date: CalendarDate | None = None


class AuditEventResponse(ResponseModel):
    id: UUID
    at: datetime
    actor_id: UUID
    actor_name: str
    entity: AuditEntity
    entity_id: UUID
    action: str
    details: dict[str, Any]
    entity_name: str | None = Field(description="The current name, title or code of the entity.")
    student_id: UUID | None
    student_name: str | None
    consultant_name: str | None = Field(description="The new consultant of `action=assigned`.")
