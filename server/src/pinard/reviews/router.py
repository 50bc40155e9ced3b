from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pinard.dependencies import CallerDependency
from pinard.reviews import queue, service
from pinard.reviews.schemas import QueueSummary, RevertRequest, ReviewBatchRequest, ReviewRequest
from pinard.submissions.schemas import BatchResponse, SubmissionResponse, SubmissionScope

router = APIRouter(tags=["reviews"])


@router.post("/submissions/{submission_id}/review")
def review_submission(
    submission_id: UUID, body: ReviewRequest, caller: CallerDependency
) -> SubmissionResponse:
    with caller.begin() as transaction:
        return service.review_submission(transaction, submission_id, body)


@router.post("/submissions/{submission_id}/revert")
def revert_submission(
    submission_id: UUID, body: RevertRequest, caller: CallerDependency
) -> SubmissionResponse:
    with caller.begin() as transaction:
        return service.revert_submission(transaction, submission_id, body.reason)


@router.get("/reviews/summary")
def summarize_queue(
    scope: Annotated[SubmissionScope, Query()], caller: CallerDependency
) -> QueueSummary:
    with caller.begin() as transaction:
        return queue.summarize_queue(transaction, scope)


@router.post("/reviews/batch")
def approve_submission_batch(body: ReviewBatchRequest, caller: CallerDependency) -> BatchResponse:
    with caller.begin() as transaction:
        return BatchResponse(items=service.decide_submissions(transaction, body.items, "approved"))
