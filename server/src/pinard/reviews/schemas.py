from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from pinard.schemas import MAX_BATCH_SIZE, Reason, RequestModel, ResponseModel, Revision


class ReviewedState(RequestModel):
    """The submission as the reviewer saw it. If it has changed since, the review gets 409."""

    revision: Revision
    reviewed_at: AwareDatetime | None = Field(
        default=None,
        description="Detects a reverted approval, which keeps its revision. Unchecked if omitted.",
    )


class ReviewRequest(ReviewedState):
    decision: Literal["approve", "reject"]
    reason: Reason | None = None


class ReviewTarget(ReviewedState):
    id: UUID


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
