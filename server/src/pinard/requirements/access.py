from uuid import UUID

from pinard.database import Transaction
from pinard.errors import InaccessibleRowError
from pinard.users.models import User


def require_visible_student(transaction: Transaction, student_id: UUID) -> None:
    if transaction.user.role == "student":
        is_visible = student_id == transaction.user.id
    else:
        is_visible = transaction.get_row(User, student_id).role == "student"
    if not is_visible:
        raise InaccessibleRowError("users", student_id)
