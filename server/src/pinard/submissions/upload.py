"""Idempotent upload. A single PUT is a batch of one."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import timedelta
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import select, text

from pinard.audit.recording import record_events
from pinard.database import Transaction
from pinard.errors import (
    ApiError,
    ConflictError,
    ForbiddenError,
    InaccessibleRowError,
    InvalidInputError,
)
from pinard.submissions.acceptance import (
    TargetKey,
    UploadTarget,
    get_target_key,
    load_targets,
    require_open_enrollment,
    validate_answers,
    validate_started_on,
)
from pinard.submissions.models import Submission, SubmissionRevision
from pinard.submissions.queries import load_submissions
from pinard.submissions.schemas import BatchResult, SubmissionUpload
from pinard.templates.values import keep_answers
from pinard.users.roles import require_role

BEGIN_UPLOAD = text("SELECT begin_upload(CAST(:ids AS uuid[]))")
# `DO NOTHING` skips an id that belongs to another user; that item is then reported as 403.
INSERT_SUBMISSIONS = text(
    """
    INSERT INTO submissions (id, department_id, student_id, enrollment_id, template_id,
        template_version, revision, "values", started_on, is_late, submitted_at, updated_at)
    SELECT id, get_department_id(), get_user_id(), enrollment_id, template_id,
        template_version, revision, "values", started_on, is_late, submitted_at, :now
    FROM jsonb_populate_recordset(NULL::submissions, CAST(:rows AS jsonb))
    ON CONFLICT (id) DO NOTHING
    RETURNING id
    """
)
UPDATE_SUBMISSIONS = text(
    """
    UPDATE submissions
    SET revision = upload.revision, "values" = upload."values", is_late = upload.is_late,
        status = 'pending', reviewer_id = NULL, review_comment = NULL, reviewed_at = NULL,
        submitted_at = upload.submitted_at, updated_at = :now
    FROM jsonb_populate_recordset(NULL::submissions, CAST(:rows AS jsonb)) AS upload
    WHERE submissions.id = upload.id
    RETURNING submissions.id
    """
)


@dataclass
class StoredSubmission:
    row: Submission
    # False if the row was approved when the lock was taken, even if a head has reverted it since.
    is_locked: bool
    values_by_revision: dict[int, dict[str, Any]] = field(default_factory=dict)


def lock_stored_submissions(
    transaction: Transaction, submission_ids: Sequence[UUID]
) -> dict[UUID, StoredSubmission]:
    session = transaction.session
    is_requested = Submission.id.in_(submission_ids)
    # The row policy hides approved rows from FOR UPDATE, so a second query reads all of them.
    locked_ids = session.scalars(
        select(Submission.id)
        .where(is_requested)
        .order_by(Submission.id)
        .with_for_update(key_share=True)
    ).all()
    stored = {
        row.id: StoredSubmission(row, row.id in locked_ids, {row.revision: row.values})
        for row in session.scalars(select(Submission).where(is_requested))
    }
    for earlier in session.scalars(
        select(SubmissionRevision).where(SubmissionRevision.submission_id.in_(stored))
    ):
        stored[earlier.submission_id].values_by_revision[earlier.revision] = earlier.values
    return stored


def build_row(
    transaction: Transaction,
    upload: SubmissionUpload,
    stored: StoredSubmission | None,
    targets: dict[TargetKey, UploadTarget],
) -> dict[str, Any] | None:
    """Return the row to write, or `None` for a replay. Raise `ApiError` for a refusal."""
    redacted_keys = stored.row.redacted_keys if stored else []
    answers = keep_answers(upload.values, redacted_keys)
    if stored:
        is_same_form = get_target_key(upload) == get_target_key(stored.row)
        if is_same_form and stored.values_by_revision.get(upload.revision) == answers:
            return None
        is_newer = upload.revision > stored.row.revision
        if not is_same_form or not is_newer or not stored.is_locked:
            raise ConflictError(
                "revision_conflict",
                f"revision={upload.revision} cannot replace stored "
                f"revision={stored.row.revision} with status={stored.row.status}",
            )
    target = targets.get(get_target_key(upload))
    if target is None:
        raise ForbiddenError(
            f"template_id={upload.template_id} version={upload.template_version} "
            f"is not available to enrollment_id={upload.enrollment_id}"
        )
    require_open_enrollment(target, transaction.today)
    if stored is None:
        validate_started_on(target, upload.started_on, transaction.today)
    validate_answers(target, answers, transaction.today, redacted_keys)
    return dict(upload) | {"values": answers, "is_late": transaction.today > target.end_date}


def write_rows(transaction: Transaction, rows: list[dict[str, Any]], *, are_new: bool) -> None:
    if rows:
        statement = INSERT_SUBMISSIONS if are_new else UPDATE_SUBMISSIONS
        parameters = {"rows": to_json(rows).decode(), "now": transaction.now}
        written_ids = transaction.session.scalars(statement, parameters).all()
        action = "submitted" if are_new else "resubmitted"
        record_events(transaction, "submission", written_ids, action)


def upload_submissions(
    transaction: Transaction, uploads: Sequence[SubmissionUpload]
) -> list[BatchResult]:
    require_role(transaction, "student")
    submission_ids = [upload.id for upload in uploads]
    is_any_stored = transaction.session.scalar(BEGIN_UPLOAD, {"ids": submission_ids})
    stored_by_id = lock_stored_submissions(transaction, submission_ids) if is_any_stored else {}
    targets = load_targets(transaction, uploads)

    errors: dict[int, ApiError] = {}
    rows: list[dict[str, Any]] = []
    for index, upload in enumerate(uploads):
        try:
            if submission_ids.index(upload.id) != index:
                raise InvalidInputError({"id": "duplicate"})
            if row := build_row(transaction, upload, stored_by_id.get(upload.id), targets):
                # Distinct times keep the order of the batch in the review queue.
                rows.append(row | {"submitted_at": transaction.now + timedelta(microseconds=index)})
        except ApiError as error:
            errors[index] = error
    write_rows(transaction, [row for row in rows if row["id"] not in stored_by_id], are_new=True)
    write_rows(transaction, [row for row in rows if row["id"] in stored_by_id], are_new=False)

    submissions = load_submissions(transaction, submission_ids)
    results = []
    for index, submission_id in enumerate(submission_ids):
        submission = submissions.get(submission_id)
        missing_error = None if submission else InaccessibleRowError("submissions", submission_id)
        results.append(
            BatchResult.build(submission_id, submission, errors.get(index, missing_error))
        )
    return results
