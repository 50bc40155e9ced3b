from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pinard.dependencies import CallerDependency
from pinard.goals import service
from pinard.goals.schemas import (
    GoalCreate,
    GoalProgressResponse,
    GoalQuery,
    GoalResponse,
    GoalUpdate,
)
from pinard.schemas import Page

router = APIRouter(prefix="/goals", tags=["goals"])


@router.get("")
def list_goals(
    query: Annotated[GoalQuery, Query()], caller: CallerDependency
) -> Page[GoalProgressResponse] | Page[GoalResponse]:
    """List progress for a student, `student_id` or `enrollment_id`; otherwise the definitions."""
    with caller.begin() as transaction:
        if transaction.user.role == "student" or query.student_id or query.enrollment_id:
            return Page[GoalProgressResponse](items=service.list_goal_progress(transaction, query))
        return Page[GoalResponse](items=service.list_goals(transaction, query.internship_id))


@router.post("")
def create_goal(body: GoalCreate, caller: CallerDependency) -> GoalResponse:
    with caller.begin() as transaction:
        return service.create_goal(transaction, body)


@router.patch("/{goal_id}")
def update_goal(goal_id: UUID, body: GoalUpdate, caller: CallerDependency) -> GoalResponse:
    with caller.begin() as transaction:
        return service.update_goal(transaction, goal_id, body)
