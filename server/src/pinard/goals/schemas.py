from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from pinard.schemas import RequestModel, ResponseModel, Title, UpdateModel

TargetCount = Annotated[int, Field(ge=1, le=500)]


class GoalCreate(RequestModel):
    internship_id: UUID
    title: Title
    target_count: TargetCount
    requirement_id: UUID | None = None


class GoalUpdate(UpdateModel):
    title: Title | None = None
    target_count: TargetCount | None = None
    requirement_id: UUID | None = None
    active: bool | None = None


class GoalQuery(BaseModel):
    internship_id: UUID | None = None
    student_id: UUID | None = None
    enrollment_id: UUID | None = None


class GoalBase(ResponseModel):
    id: UUID
    internship_id: UUID
    requirement_id: UUID | None
    title: str
    target_count: int


class GoalResponse(GoalBase):
    active: bool


class GoalProgressResponse(GoalBase):
    enrollment_id: UUID
    approved_count: int
    pending_count: int
    progress_percent: int
    is_met: bool
    is_behind_schedule: bool
    weekly_pace: int | None = Field(
        description="Forms per week that reach the target by end_date; null after end_date."
    )
