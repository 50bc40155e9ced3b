from datetime import date, datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import BaseModel, Field

from pinard.errors import ApiError, ErrorResponse
from pinard.goals.schemas import GoalProgressResponse
from pinard.pagination import PageQuery
from pinard.schemas import MAX_BATCH_SIZE, RequestModel, ResponseModel, Revision, Text
from pinard.templates.fields import FieldDefinition
from pinard.templates.schemas import TemplateIcon

SubmissionStatus = Literal["pending", "approved", "rejected"]
SubmissionFilter = Literal["overdue", "resubmitted", "late", "unassigned"]


class SubmissionWrite(RequestModel):
    enrollment_id: UUID
    template_id: UUID
    template_version: Revision
    revision: Revision
    started_on: date
    values: dict[str, Any]


class SubmissionUpload(SubmissionWrite):
    id: UUID


class UploadBatchRequest(RequestModel):
    items: Annotated[list[SubmissionUpload], Field(max_length=MAX_BATCH_SIZE)]


class SubmissionScope(BaseModel):
    search: Annotated[Text, Field(max_length=100)] = ""
    internship_id: UUID | None = None
    consultant_id: UUID | None = None
    student_id: UUID | None = None
    enrollment_id: UUID | None = None
    template_id: UUID | None = None


class SubmissionQuery(SubmissionScope, PageQuery):
    status: SubmissionStatus | None = None
    filter: SubmissionFilter | None = None


class HistoryEntry(ResponseModel):
    action: Literal["submitted", "resubmitted", "approved", "rejected", "reverted"]
    at: datetime
    revision: int
    actor_id: UUID | None = None
    actor_name: str | None = None
    comment: str | None = None


class SubmissionBase(ResponseModel):
    id: UUID
    enrollment_id: UUID
    student_id: UUID
    template_id: UUID
    template_version: int
    revision: int
    status: SubmissionStatus
    started_on: date
    is_late: bool
    submitted_at: datetime
    reviewed_at: datetime | None
    review_comment: str | None


class SubmissionResponse(SubmissionBase):
    values: dict[str, Any]
    redacted_keys: list[str]
    goal_ids: list[UUID]
    history: list[HistoryEntry] = Field(description="Oldest first.")


class SubmissionSummary(SubmissionBase):
    title: str
    icon: TemplateIcon
    student_name: str


class SubmissionDetail(SubmissionResponse, SubmissionSummary):
    internship_code: str
    site_name: str
    unit: str
    fields: list[FieldDefinition]
    previous_values: dict[str, Any] | None = Field(description="Of the preceding revision.")
    goals: list[GoalProgressResponse] = Field(description="The goals that the answers match.")


class BatchResult(ResponseModel):
    """The outcome of one item. A 409 carries both `error` and the stored `submission`."""

    id: UUID
    status_code: int
    submission: SubmissionResponse | None
    error: ErrorResponse | None

    @classmethod
    def build(
        cls, item_id: UUID, submission: SubmissionResponse | None, error: ApiError | None
    ) -> "BatchResult":
        return cls(
            id=item_id,
            status_code=error.status_code if error else 200,
            submission=submission,
            error=error.to_response() if error else None,
        )

    def get_submission(self) -> SubmissionResponse:
        """Return the submission, or raise the error as the single-item routes report it."""
        if self.error is None:
            assert self.submission is not None
            return self.submission
        details = self.error.details
        if self.submission:
            details = details | {"submission": self.submission.model_dump(mode="json")}
        error = ApiError(self.error.code, self.error.message, details)
        error.status_code = self.status_code
        raise error


class BatchResponse(ResponseModel):
    items: list[BatchResult]
