from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from pinard.schemas import MAX_BATCH_SIZE, Reason, RequestModel, ResponseModel, Revision


class ReviewRequest(RequestModel):
    decision: Literal["approve", "reject"]
    revision: Revision
    reason: Reason | None = None


class ReviewTarget(RequestModel):
    id: UUID
    revision: Revision


class ReviewBatchRequest(RequestModel):
    items: Annotated[list[ReviewTarget], Field(max_length=MAX_BATCH_SIZE)]


class RevertRequest(RequestModel):
    reason: Reason


class QueueSummary(ResponseModel):
    """The pending submissions, and how many of them each `filter` selects."""

    pending_count: int
    overdue_count: int
    resubmitted_count: int
    late_count: int
    unassigned_count: int
    oldest_submitted_at: datetime | None
