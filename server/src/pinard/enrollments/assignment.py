"""Sets the consultant of many enrollments in one statement."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update

from pinard.audit.recording import record_events
from pinard.database import Transaction
from pinard.enrollments.models import Enrollment
from pinard.enrollments.schemas import AssignmentRequest, AssignmentResponse, TransferRequest
from pinard.errors import ForbiddenError, InvalidInputError
from pinard.submissions.models import Submission
from pinard.users.models import User


def require_active_reviewer(transaction: Transaction, consultant_id: UUID) -> None:
    consultant = transaction.get_row(User, consultant_id)
    if consultant.role == "student" or not consultant.active:
        raise InvalidInputError({"consultant_id": "not_active_staff"})


def set_consultant(
    transaction: Transaction, consultant_id: UUID | None, *conditions: ColumnElement[bool]
) -> AssignmentResponse:
    if consultant_id:
        require_active_reviewer(transaction, consultant_id)
    changed_ids = transaction.session.scalars(
        update(Enrollment)
        .where(Enrollment.consultant_id.is_distinct_from(consultant_id), *conditions)
        .values(consultant_id=consultant_id)
        .returning(Enrollment.id)
    ).all()
    if consultant_id:
        details = {"consultant_id": str(consultant_id)}
        record_events(transaction, "enrollment", changed_ids, "assigned", details)
    else:
        record_events(transaction, "enrollment", changed_ids, "unassigned")
    return AssignmentResponse(changed_count=len(changed_ids))


def assign_consultant(transaction: Transaction, request: AssignmentRequest) -> AssignmentResponse:
    is_requested = Enrollment.id.in_(request.enrollment_ids)
    visible_count = transaction.session.scalar(select(func.count()).where(is_requested))
    if visible_count != len(request.enrollment_ids):
        raise ForbiddenError("enrollment_ids contains an id that is missing or forbidden")
    return set_consultant(transaction, request.consultant_id, is_requested)


def transfer_enrollments(transaction: Transaction, request: TransferRequest) -> AssignmentResponse:
    """Move the enrollments that are active or have pending submissions. The rest are history."""
    transaction.get_row(User, request.from_consultant_id)
    pending_enrollment_ids = select(Submission.enrollment_id).where(Submission.status == "pending")
    return set_consultant(
        transaction,
        request.to_consultant_id,
        Enrollment.consultant_id == request.from_consultant_id,
        (Enrollment.status == "active") | Enrollment.id.in_(pending_enrollment_ids),
    )
