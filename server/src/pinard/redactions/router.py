from uuid import UUID

from fastapi import APIRouter

from pinard.dependencies import CallerDependency
from pinard.redactions import service
from pinard.redactions.schemas import RedactionCreate
from pinard.submissions.schemas import SubmissionResponse

router = APIRouter(tags=["redactions"])


@router.post("/submissions/{submission_id}/redactions")
def redact_answer(
    submission_id: UUID, body: RedactionCreate, caller: CallerDependency
) -> SubmissionResponse:
    """Remove one answer from every revision, and its words from the review comments."""
    with caller.begin() as transaction:
        return service.redact_answer(transaction, submission_id, body)
