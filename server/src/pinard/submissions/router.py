from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pinard.dependencies import CallerDependency
from pinard.schemas import Page
from pinard.submissions import queries, upload
from pinard.submissions.schemas import (
    BatchResponse,
    SubmissionDetail,
    SubmissionQuery,
    SubmissionResponse,
    SubmissionSummary,
    SubmissionUpload,
    SubmissionWrite,
    UploadBatchRequest,
)

router = APIRouter(prefix="/submissions", tags=["submissions"])


@router.get("")
def list_submissions(
    query: Annotated[SubmissionQuery, Query()], caller: CallerDependency
) -> Page[SubmissionSummary]:
    """List oldest first for `status=pending`, and newest first otherwise."""
    with caller.begin() as transaction:
        return queries.list_submissions(transaction, query)


@router.post("/batch")
def upload_submission_batch(body: UploadBatchRequest, caller: CallerDependency) -> BatchResponse:
    with caller.begin() as transaction:
        return BatchResponse(items=upload.upload_submissions(transaction, body.items))


@router.get("/{submission_id}")
def get_submission(submission_id: UUID, caller: CallerDependency) -> SubmissionDetail:
    with caller.begin() as transaction:
        return queries.get_submission_detail(transaction, submission_id)


@router.put("/{submission_id}")
def upload_submission(
    submission_id: UUID, body: SubmissionWrite, caller: CallerDependency
) -> SubmissionResponse:
    """Store a revision. A 409 carries the stored copy in `details.submission`."""
    item = SubmissionUpload(id=submission_id, **dict(body))
    with caller.begin() as transaction:
        return upload.upload_submissions(transaction, [item])[0].get_submission()
