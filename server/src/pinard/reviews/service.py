from collections.abc import Sequence
from typing import Literal
from uuid import UUID

from sqlalchemy import text

from pinard.audit.recording import record_events
from pinard.database import Transaction
from pinard.errors import ApiError, ConflictError, InaccessibleRowError, InvalidInputError
from pinard.reviews.schemas import ReviewRequest, ReviewTarget
from pinard.submissions.models import Submission
from pinard.submissions.queries import load_submissions
from pinard.submissions.schemas import BatchResult, SubmissionResponse
from pinard.users.roles import require_role

Decision = Literal["approved", "rejected"]

# Rows are locked in id order, so that overlapping batches cannot deadlock.
DECIDE_PENDING = text(
    """
    UPDATE submissions
    SET status = :decision, reviewer_id = get_user_id(), review_comment = :reason,
        reviewed_at = :now, updated_at = :now
    WHERE id IN (
        SELECT id FROM submissions
        JOIN unnest(
            CAST(:ids AS uuid[]), CAST(:revisions AS integer[]),
            CAST(:review_times AS timestamptz[]), CAST(:are_times_checked AS boolean[])
        ) AS target (id, revision, review_time, is_time_checked) USING (id, revision)
        WHERE status = 'pending'
            AND (NOT is_time_checked OR reviewed_at IS NOT DISTINCT FROM review_time)
        ORDER BY id
        FOR NO KEY UPDATE OF submissions
    )
    RETURNING id
    """
)


def find_review_error(
    target: ReviewTarget, stored: SubmissionResponse | None, expected: tuple[UUID, str, str | None]
) -> ApiError | None:
    """Compare the stored state with the `expected` reviewer, decision and reason.

    A retry of the reviewer's own decision therefore succeeds and changes nothing.
    """
    if stored is None:
        return InaccessibleRowError("submissions", target.id)
    if stored.revision != target.revision:
        return ConflictError(
            "revision_conflict",
            f"revision={target.revision} does not match stored revision={stored.revision}",
        )
    if stored.status == "pending":
        return ConflictError(
            "revision_conflict",
            f"reviewed_at={target.reviewed_at} does not match stored {stored.reviewed_at}",
        )
    if (stored.history[-1].actor_id, stored.status, stored.review_comment) != expected:
        return ConflictError("already_reviewed", f"submission has status={stored.status}")
    return None


def decide_submissions(
    transaction: Transaction,
    targets: Sequence[ReviewTarget],
    decision: Decision,
    reason: str | None = None,
) -> list[BatchResult]:
    require_role(transaction, "consultant", "head")
    submission_ids = [target.id for target in targets]
    decided_ids = transaction.session.scalars(
        DECIDE_PENDING,
        {
            "ids": submission_ids,
            "revisions": [target.revision for target in targets],
            "review_times": [target.reviewed_at for target in targets],
            "are_times_checked": ["reviewed_at" in target.model_fields_set for target in targets],
            "decision": decision,
            "reason": reason,
            "now": transaction.now,
        },
    ).all()
    record_events(transaction, "submission", decided_ids, decision)
    stored_by_id = load_submissions(transaction, submission_ids)
    expected = (transaction.user.id, decision, reason)
    results = []
    for target in targets:
        stored = stored_by_id.get(target.id)
        results.append(
            BatchResult.build(target.id, stored, find_review_error(target, stored, expected))
        )
    return results


def review_submission(
    transaction: Transaction, submission_id: UUID, request: ReviewRequest
) -> SubmissionResponse:
    if request.decision == "reject" and request.reason is None:
        raise InvalidInputError({"reason": "required"})
    decision: Decision = "approved" if request.decision == "approve" else "rejected"
    target = ReviewTarget(
        id=submission_id,
        **request.model_dump(include={"revision", "reviewed_at"}, exclude_unset=True),
    )
    return decide_submissions(transaction, [target], decision, request.reason)[0].get_submission()


def revert_submission(
    transaction: Transaction, submission_id: UUID, reason: str
) -> SubmissionResponse:
    require_role(transaction, "head")
    submission = transaction.get_row(Submission, submission_id, lock=True)
    if submission.status != "approved":
        raise ConflictError("not_approved", f"submission has status={submission.status}")
    transaction.update_row(
        submission,
        {
            "status": "pending",
            "reviewer_id": transaction.user.id,
            "review_comment": reason,
            "reviewed_at": transaction.now,
            "updated_at": transaction.now,
        },
    )
    record_events(transaction, "submission", [submission_id], "reverted")
    return load_submissions(transaction, [submission_id])[submission_id]
