from datetime import datetime
from uuid import UUID

from pydantic import Field

from pinard.schemas import ResponseModel


class ConsultantBacklog(ResponseModel):
    consultant_id: UUID
    consultant_name: str
    pending_count: int
    overdue_count: int
    oldest_submitted_at: datetime


class DashboardResponse(ResponseModel):
    student_count: int
    consultant_count: int
    template_count: int
    newest_internship_id: UUID | None
    overdue_count: int
    open_problem_count: int = Field(description="Reports that are open or in progress.")
    unassigned_student_count: int
    unassigned_pending_count: int
    longest_queues: list[ConsultantBacklog]
