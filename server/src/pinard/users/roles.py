from pinard.database import Transaction
from pinard.errors import ForbiddenError
from pinard.schemas import Role


def require_role(transaction: Transaction, role: Role) -> None:
    """Refuse a route that has no meaning for the other roles, whatever rows they can read."""
    if transaction.user.role != role:
        raise ForbiddenError(f"role={transaction.user.role} is not the required role={role}")
