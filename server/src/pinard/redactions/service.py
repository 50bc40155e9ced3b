from uuid import UUID

from sqlalchemy import func, select

from pinard.audit.recording import record_events
from pinard.database import Transaction
from pinard.errors import InvalidInputError
from pinard.redactions.schemas import RedactionCreate
from pinard.submissions.models import Submission
from pinard.submissions.queries import load_submissions
from pinard.submissions.schemas import SubmissionResponse
from pinard.templates.models import TemplateVersion
from pinard.templates.rules import CONDITION_FIELD_TYPES
from pinard.users.roles import require_role


def validate_field_key(transaction: Transaction, submission: Submission, field_key: str) -> None:
    """Refuse the field types that a goal rule can name, so that no count can ever change."""
    fields = transaction.session.scalars(
        select(TemplateVersion.fields).filter_by(
            template_id=submission.template_id, version=submission.template_version
        )
    ).one()
    field_type = next((field["type"] for field in fields if field["key"] == field_key), None)
    if field_type is None:
        raise InvalidInputError({"field_key": "unknown_field"})
    if field_type in CONDITION_FIELD_TYPES:
        raise InvalidInputError({"field_key": "not_redactable"})


def redact_answer(
    transaction: Transaction, submission_id: UUID, request: RedactionCreate
) -> SubmissionResponse:
    require_role(transaction, "head")
    submission = transaction.get_row(Submission, submission_id, lock=True)
    validate_field_key(transaction, submission, request.field_key)
    if request.field_key not in submission.redacted_keys or request.should_clear_comments:
        redaction = func.redact_answer(
            submission_id, request.field_key, request.should_clear_comments, transaction.now
        )
        transaction.session.execute(select(redaction))
        record_events(transaction, "submission", [submission_id], "redacted", request.model_dump())
    return load_submissions(transaction, [submission_id])[submission_id]
