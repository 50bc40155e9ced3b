from dataclasses import dataclass, field
from typing import Annotated, Literal

from pydantic import Field

from pinard.schemas import RequestModel, ResponseModel

MAX_ROSTER_ROWS = 500

RowErrorCode = Literal[
    "invalid_email",
    "invalid_full_name",
    "invalid_student_number",
    "invalid_internship_code",
    "invalid_consultant_email",
    "invalid_graduation_year",
    "unknown_internship",
    "internship_closed",
    "unknown_consultant",
    "duplicate_row",
    "email_unavailable",
    "email_belongs_to_staff",
    "student_deactivated",
    "student_number_taken",
    "student_number_mismatch",
    "damaged_student_number",
    "damaged_full_name",
    "extra_cells",
]


class RosterRow(RequestModel):
    """Cells are unvalidated text, so that an invalid row does not fail the request."""

    email: str
    full_name: str
    student_number: str
    internship_code: str
    consultant_email: str | None = None
    graduation_year: int | str | None = None


@dataclass(frozen=True)
class Roster:
    """The rows of a request or a file, with the errors that reading the file has found."""

    row_by_line_number: dict[int, RosterRow]
    error_code_by_line_number: dict[int, RowErrorCode] = field(default_factory=dict)
    ignored_columns: list[str] = field(default_factory=list)


class RosterRequest(RequestModel):
    rows: Annotated[list[RosterRow], Field(max_length=MAX_ROSTER_ROWS)]


class RosterRowResult(ResponseModel):
    row_number: int
    line_number: int
    status: Literal["created", "enrolled", "unchanged", "error"]
    error_code: RowErrorCode | None
    email: str
    full_name: str
    student_number: str
    internship_code: str
    consultant_email: str | None


class RosterResponse(ResponseModel):
    rows: list[RosterRowResult]
    ignored_columns: list[str] = Field(
        default_factory=list, description="The headers of a file that name no known column."
    )
