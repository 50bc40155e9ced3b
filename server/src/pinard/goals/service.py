from uuid import UUID

from sqlalchemy import func, select

from pinard.audit.recording import insert_audited_row, update_audited_row
from pinard.database import Transaction
from pinard.goals.models import Goal, goal_progress
from pinard.goals.schemas import (
    GoalCreate,
    GoalProgressResponse,
    GoalQuery,
    GoalResponse,
    GoalUpdate,
)


def list_goals(transaction: Transaction, internship_id: UUID | None) -> list[GoalResponse]:
    statement = select(Goal).order_by(Goal.sort_index, Goal.id)
    if internship_id:
        statement = statement.where(Goal.internship_id == internship_id)
    return [GoalResponse.model_validate(goal) for goal in transaction.session.scalars(statement)]


def list_goal_progress(transaction: Transaction, query: GoalQuery) -> list[GoalProgressResponse]:
    rows = transaction.session.execute(
        select(goal_progress)
        .filter_by(**query.model_dump(exclude_none=True))
        .order_by(goal_progress.c.sort_index, goal_progress.c.id)
    )
    return [GoalProgressResponse.model_validate(row) for row in rows]


def create_goal(transaction: Transaction, request: GoalCreate) -> GoalResponse:
    goal_count = transaction.session.scalar(
        select(func.count()).where(Goal.internship_id == request.internship_id)
    )
    goal = insert_audited_row(
        transaction, "goal", Goal, **request.model_dump(), sort_index=goal_count
    )
    return GoalResponse.model_validate(goal)


def update_goal(transaction: Transaction, goal_id: UUID, request: GoalUpdate) -> GoalResponse:
    goal = transaction.get_row(Goal, goal_id, lock=True)
    update_audited_row(transaction, "goal", goal, request.get_changes("requirement_id"))
    return GoalResponse.model_validate(goal)
