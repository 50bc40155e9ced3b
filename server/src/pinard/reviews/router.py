from uuid import UUID

from fastapi import APIRouter

from pinard.dependencies import CallerDependency
from pinard.reviews import service
from pinard.reviews.schemas import RevertRequest, ReviewBatchRequest, ReviewRequest
from pinard.submissions.schemas import BatchResponse, SubmissionResponse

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


@router.post("/reviews/batch")
def approve_submission_batch(body: ReviewBatchRequest, caller: CallerDependency) -> BatchResponse:
    with caller.begin() as transaction:
        return BatchResponse(items=service.decide_submissions(transaction, body.items, "approved"))
