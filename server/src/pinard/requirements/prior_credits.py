from uuid import UUID

from sqlalchemy import ColumnElement, select

from pinard.audit.recording import record_events
from pinard.database import Transaction
from pinard.requirements.access import require_visible_student
from pinard.requirements.models import PriorCredit, Requirement
from pinard.requirements.schemas import PriorCreditCreate, PriorCreditResponse
from pinard.users.roles import require_role


def select_prior_credits(
    transaction: Transaction, condition: ColumnElement[bool]
) -> list[PriorCreditResponse]:
    rows = transaction.session.execute(
        select(PriorCredit.__table__, Requirement.title.label("requirement_title"))
        .join(Requirement, Requirement.id == PriorCredit.requirement_id)
        .where(condition)
        .order_by(Requirement.sort_index, PriorCredit.created_at, PriorCredit.id)
    )
    return [PriorCreditResponse.model_validate(row) for row in rows]


def record_credit_event(transaction: Transaction, credit: PriorCredit, action: str) -> None:
    """The event names the student and the count, because it outlives a deleted row."""
    details = {
        "student_id": str(credit.student_id),
        "requirement_id": str(credit.requirement_id),
        "credit_count": credit.credit_count,
    }
    record_events(transaction, "prior_credit", [credit.id], action, details)


def list_prior_credits(transaction: Transaction, student_id: UUID) -> list[PriorCreditResponse]:
    require_visible_student(transaction, student_id)
    return select_prior_credits(transaction, PriorCredit.student_id == student_id)


def create_prior_credit(
    transaction: Transaction, student_id: UUID, request: PriorCreditCreate
) -> PriorCreditResponse:
    require_visible_student(transaction, student_id)
    credit = transaction.insert_row(
        PriorCredit,
        **request.model_dump(),
        student_id=student_id,
        recorded_by_id=transaction.user.id,
        created_at=transaction.now,
    )
    record_credit_event(transaction, credit, "created")
    return select_prior_credits(transaction, PriorCredit.id == credit.id)[0]


def delete_prior_credit(transaction: Transaction, credit_id: UUID) -> PriorCreditResponse:
    require_role(transaction, "head")
    credit = transaction.get_row(PriorCredit, credit_id)
    deleted = select_prior_credits(transaction, PriorCredit.id == credit_id)[0]
    record_credit_event(transaction, credit, "deleted")
    transaction.session.delete(credit)
    return deleted
