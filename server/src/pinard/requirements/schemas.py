from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from pinard.exports.csv_export import ReportFormat
from pinard.schemas import GraduationYear, RequestModel, ResponseModel, Text, Title, UpdateModel

RequirementCount = Annotated[int, Field(ge=1, le=10_000)]


class Alternative(RequestModel):
    """Meets a requirement with `target_count` of it and `other_count` of another."""

    target_count: RequirementCount
    other_requirement_id: UUID
    other_count: RequirementCount


class RequirementCreate(RequestModel):
    title: Title
    target_count: RequirementCount
    is_mandatory: bool = True
    alternative: Alternative | None = None


class RequirementUpdate(UpdateModel):
    title: Title | None = None
    target_count: RequirementCount | None = None
    is_mandatory: bool | None = None
    alternative: Alternative | None = Field(default=None, description="Null removes it.")
    active: bool | None = None


class RequirementResponse(ResponseModel):
    id: UUID
    title: str
    target_count: int
    is_mandatory: bool
    alternative: Alternative | None
    active: bool


class AlternativeProgress(ResponseModel):
    target_count: int
    other_requirement_id: UUID
    other_title: str
    other_count: int
    other_total_count: int


class RequirementProgress(ResponseModel):
    id: UUID
    title: str
    target_count: int
    is_mandatory: bool
    approved_count: int
    pending_count: int
    prior_count: int
    total_count: int = Field(description="approved_count + prior_count; not capped.")
    remaining_count: int = Field(description="To target_count; 0 when the alternative is met.")
    is_met: bool
    alternative: AlternativeProgress | None


class PriorCreditCreate(RequestModel):
    requirement_id: UUID
    credit_count: RequirementCount
    note: Annotated[Text, Field(min_length=1, max_length=500)]


class PriorCreditResponse(ResponseModel):
    id: UUID
    student_id: UUID
    requirement_id: UUID
    requirement_title: str
    credit_count: int
    note: str
    created_at: datetime


class GraduationQuery(BaseModel):
    graduation_year: GraduationYear | None = None
    is_next_class: bool = Field(
        default=False,
        description="Without graduation_year, selects the first year that is not in the past.",
    )
    format: ReportFormat = "json"


class RequirementCell(ResponseModel):
    total_count: int
    prior_count: int
    is_met: bool


class GraduationRow(ResponseModel):
    id: UUID
    full_name: str
    student_number: str | None
    graduation_year: int | None
    short_count: int = Field(description="Mandatory requirements that are not met.")
    cells: list[RequirementCell] = Field(description="In the order of `requirements`.")


class GraduationReport(ResponseModel):
    graduation_year: int | None = Field(description="The applied filter; null is every student.")
    graduation_years: list[int]
    requirements: list[RequirementResponse]
    students: list[GraduationRow]


class GraduationSummary(ResponseModel):
    graduation_year: int | None
    student_count: int
    short_student_count: int
