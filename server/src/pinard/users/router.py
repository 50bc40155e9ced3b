from uuid import UUID

from fastapi import APIRouter

from pinard.dependencies import CallerDependency
from pinard.schemas import Page, Role
from pinard.users import service
from pinard.users.schemas import (
    ProfileResponse,
    ProfileUpdate,
    UserCreate,
    UserResponse,
    UserUpdate,
)

router = APIRouter(tags=["users"])


@router.get("/me")
def get_profile(caller: CallerDependency) -> ProfileResponse:
    with caller.begin() as transaction:
        return service.build_profile(transaction.user)


@router.patch("/me")
def update_profile(body: ProfileUpdate, caller: CallerDependency) -> ProfileResponse:
    with caller.begin() as transaction:
        return service.update_profile(transaction, body)


@router.get("/users")
def list_users(caller: CallerDependency, role: Role | None = None) -> Page[UserResponse]:
    with caller.begin() as transaction:
        return Page(items=service.list_users(transaction, role))


@router.post("/users")
def create_user(body: UserCreate, caller: CallerDependency) -> UserResponse:
    with caller.begin() as transaction:
        return service.create_user(transaction, body)


@router.patch("/users/{user_id}")
def update_user(user_id: UUID, body: UserUpdate, caller: CallerDependency) -> UserResponse:
    with caller.begin() as transaction:
        return service.update_user(transaction, user_id, body)
