from dataclasses import replace
from uuid import UUID

from sqlalchemy import select, update

from pinard.audit.recording import insert_audited_row, update_audited_row
from pinard.database import Identity, Transaction
from pinard.errors import ConflictError
from pinard.schemas import Role
from pinard.users.models import User
from pinard.users.schemas import (
    DepartmentResponse,
    ProfileResponse,
    ProfileUpdate,
    UserCreate,
    UserResponse,
    UserUpdate,
)


def build_profile(user: Identity) -> ProfileResponse:
    department = DepartmentResponse(
        id=user.department_id,
        name=user.department_name,
        timezone=user.department_timezone,
        language=user.department_language,
    )
    return ProfileResponse.model_validate({**vars(user), "department": department})


def update_profile(transaction: Transaction, request: ProfileUpdate) -> ProfileResponse:
    changes = request.get_changes()
    if changes:
        transaction.session.execute(
            update(User).where(User.id == transaction.user.id).values(changes)
        )
    return build_profile(replace(transaction.user, **changes))


def list_users(transaction: Transaction, role: Role | None) -> list[UserResponse]:
    statement = select(User).order_by(User.full_name, User.id)
    if role:
        statement = statement.where(User.role == role)
    return [UserResponse.model_validate(user) for user in transaction.session.scalars(statement)]


def create_user(transaction: Transaction, request: UserCreate) -> UserResponse:
    user = insert_audited_row(
        transaction,
        "user",
        User,
        **request.model_dump(),
        language=transaction.user.department_language,
        created_at=transaction.now,
    )
    return UserResponse.model_validate(user)


def require_another_active_head(transaction: Transaction, user_id: UUID) -> None:
    """Lock the active heads, so that two of them cannot deactivate each other concurrently."""
    head_ids = transaction.session.scalars(
        select(User.id)
        .where(User.role == "head", User.active)
        .order_by(User.id)
        .with_for_update(key_share=True)
    ).all()
    if list(head_ids) == [user_id]:
        raise ConflictError("last_head", f"user id={user_id} is the last active head")


def update_user(transaction: Transaction, user_id: UUID, request: UserUpdate) -> UserResponse:
    if request.active is False:
        require_another_active_head(transaction, user_id)
    user = transaction.get_row(User, user_id, lock=True)
    update_audited_row(transaction, "user", user, request.get_changes("graduation_year"))
    return UserResponse.model_validate(user)
