from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from pinard.audit.recording import record_events
from pinard.database import Transaction
from pinard.enrollments.assignment import set_consultant
from pinard.enrollments.models import Enrollment
from pinard.enrollments.schemas import (
    EnrollmentQuery,
    EnrollmentResponse,
    EnrollmentStatus,
    EnrollmentUpdate,
)
from pinard.users.models import User


def list_enrollments(transaction: Transaction, query: EnrollmentQuery) -> list[EnrollmentResponse]:
    statement = (
        select(Enrollment.__table__, User.full_name.label("consultant_name"))
        .filter_by(**query.model_dump(exclude_none=True))
        .outerjoin(User, User.id == Enrollment.consultant_id)
        .order_by(Enrollment.created_at, Enrollment.id)
    )
    return [
        EnrollmentResponse.model_validate(row) for row in transaction.session.execute(statement)
    ]


def record_status_events(
    transaction: Transaction, enrollment_ids: Sequence[UUID], status: EnrollmentStatus
) -> None:
    action = "reactivated" if status == "active" else status
    record_events(transaction, "enrollment", enrollment_ids, action)


def replace_enrollment_status(
    transaction: Transaction,
    condition: ColumnElement[bool],
    old_status: EnrollmentStatus,
    new_status: EnrollmentStatus,
) -> Sequence[UUID]:
    """Return the ids of the changed enrollments."""
    changed_ids = transaction.session.scalars(
        update(Enrollment)
        .where(condition, Enrollment.status == old_status)
        .values(status=new_status)
        .returning(Enrollment.id)
    ).all()
    record_status_events(transaction, changed_ids, new_status)
    return changed_ids


def update_enrollment(
    transaction: Transaction, enrollment_id: UUID, request: EnrollmentUpdate
) -> EnrollmentResponse:
    enrollment = transaction.get_row(Enrollment, enrollment_id, lock=True)
    if "consultant_id" in request.model_fields_set:
        set_consultant(transaction, request.consultant_id, Enrollment.id == enrollment_id)
    if request.status and transaction.update_row(enrollment, {"status": request.status}):
        record_status_events(transaction, [enrollment_id], request.status)
    query = EnrollmentQuery(
        student_id=enrollment.student_id, internship_id=enrollment.internship_id
    )
    return list_enrollments(transaction, query)[0]
