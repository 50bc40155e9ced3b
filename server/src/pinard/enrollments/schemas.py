from typing import Literal
from uuid import UUID

from pydantic import BaseModel

from pinard.schemas import ResponseModel, UpdateModel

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
