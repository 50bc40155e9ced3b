"""`docs/reports.md` defines each figure."""

from datetime import date, datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import BaseModel, Field, model_validator
from pydantic_core import PydanticCustomError

from pinard.exports.csv_export import ReportFormat
from pinard.schemas import CalendarDate, ResponseModel, Title


class ReportQuery(BaseModel):
    format: ReportFormat = "json"


class InternshipReportQuery(ReportQuery):
    internship_id: UUID


class StudentReportQuery(ReportQuery):
    """Without `internship_id` or `student_id`, selects each student's current enrollments."""

    internship_id: UUID | None = None
    student_id: UUID | None = None


class PeriodQuery(ReportQuery):
    """`start_date` and `end_date` are inclusive, and limit the figures about decisions."""

    term: Title | None = None
    internship_id: UUID | None = None
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None

    @model_validator(mode="after")
    def validate_period(self) -> Self:
        if self.start_date and self.end_date and self.end_date < self.start_date:
            raise PydanticCustomError("end_before_start", "end_date must not precede start_date")
        return self


class SubmissionExportQuery(BaseModel):
    template_id: UUID
    format: Literal["csv"] = "csv"


class InternshipOption(ResponseModel):
    id: UUID
    code: str
    site_name: str
    unit: str
    term: str
    start_date: date
    end_date: date


class TemplateOption(ResponseModel):
    id: UUID
    internship_id: UUID
    title: str


class ConsultantOption(ResponseModel):
    id: UUID
    full_name: str


class FilterOptions(ResponseModel):
    internships: list[InternshipOption] = Field(description="Latest start_date first.")
    templates: list[TemplateOption]
    consultants: list[ConsultantOption]


class StudentReportRow(ResponseModel):
    enrollment_id: UUID
    status: Literal["active", "completed", "withdrawn"]
    student_id: UUID
    full_name: str
    student_number: str | None
    email: str
    internship_id: UUID
    internship_code: str
    site_name: str
    unit: str
    start_date: date
    end_date: date
    consultant_name: str | None
    goal_count: int
    met_goal_count: int
    behind_goal_count: int
    goals_met_percent: int
    progress_percent: int
    approved_count: int
    pending_count: int
    rejected_count: int
    other_pending_count: int = Field(description="In her other enrollments that the user can see.")
    approved_count_by_goal_id: dict[str, int] = Field(description="Empty without `internship_id`.")
    last_submitted_on: date | None
    inactive_day_count: int | None = Field(description="Null unless the student is inactive.")


class GoalReportRow(ResponseModel):
    id: UUID
    title: str
    target_count: int
    student_count: int
    met_student_count: int
    approved_count: int
    pending_count: int


class WeeklyReviewRow(ResponseModel):
    week_start: date
    approved_count: int = 0
    rejected_count: int = 0


class WeeklySubmissionRow(WeeklyReviewRow):
    pending_count: int = 0


class DecisionFigures(ResponseModel):
    reviewed_count: int
    rejection_percent: float | None


class InternshipReportRow(InternshipOption, DecisionFigures):
    student_count: int
    behind_student_count: int
    progress_percent: int
    approved_count: int
    pending_count: int


class ConsultantReportRow(DecisionFigures):
    id: UUID | None = Field(description="Null for the enrollments without a consultant.")
    full_name: str | None
    student_count: int
    pending_count: int
    oldest_submitted_at: datetime | None
    median_review_hours: float | None
