from uuid import UUID

from sqlalchemy import select

from pinard.audit.recording import record_events, update_audited_row
from pinard.database import Transaction
from pinard.enrollments.models import Enrollment
from pinard.enrollments.schemas import EnrollmentQuery, EnrollmentResponse, EnrollmentUpdate
from pinard.errors import InvalidInputError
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


def require_active_reviewer(transaction: Transaction, consultant_id: UUID) -> None:
    consultant = transaction.get_row(User, consultant_id)
    if consultant.role == "student" or not consultant.active:
        raise InvalidInputError({"consultant_id": "not_active_staff"})


def update_enrollment(
    transaction: Transaction, enrollment_id: UUID, request: EnrollmentUpdate
) -> EnrollmentResponse:
    enrollment = transaction.get_row(Enrollment, enrollment_id, lock=True)
    if request.consultant_id:
        require_active_reviewer(transaction, request.consultant_id)
    changes = request.get_changes("consultant_id")
    status = changes.pop("status", enrollment.status)
    update_audited_row(transaction, "enrollment", enrollment, changes)
    if transaction.update_row(enrollment, {"status": status}):
        action = "reactivated" if status == "active" else status
        record_events(transaction, "enrollment", [enrollment.id], action)
    query = EnrollmentQuery(
        student_id=enrollment.student_id, internship_id=enrollment.internship_id
    )
    return list_enrollments(transaction, query)[0]
