from pinard.database import Transaction
from pinard.errors import ForbiddenError
from pinard.schemas import Role


def require_role(transaction: Transaction, *roles: Role) -> None:
    """Refuse a route that has no meaning for the other roles, whatever rows they can read."""
    if transaction.user.role not in roles:
        raise ForbiddenError(f"role={transaction.user.role} is not one of roles={roles}")
