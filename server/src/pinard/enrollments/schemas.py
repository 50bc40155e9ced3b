from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field

from pinard.schemas import RequestModel, ResponseModel, UpdateModel

MAX_ASSIGNMENT_COUNT = 2000

EnrollmentStatus = Literal["active", "completed", "withdrawn"]


class EnrollmentQuery(BaseModel):
    student_id: UUID | None = None
    internship_id: UUID | None = None
    consultant_id: UUID | None = None


class EnrollmentUpdate(UpdateModel):
    consultant_id: UUID | None = None
    status: EnrollmentStatus | None = None


class EnrollmentResponse(ResponseModel):
    id: UUID
    student_id: UUID
    internship_id: UUID
    consultant_id: UUID | None
    consultant_name: str | None
    status: EnrollmentStatus


class AssignmentRequest(RequestModel):
    enrollment_ids: Annotated[set[UUID], Field(min_length=1, max_length=MAX_ASSIGNMENT_COUNT)]
    consultant_id: UUID | None


class TransferRequest(RequestModel):
    from_consultant_id: UUID
    to_consultant_id: UUID


class AssignmentResponse(ResponseModel):
    changed_count: int
