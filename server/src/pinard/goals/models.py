from uuid import UUID

from sqlalchemy import (
    Boolean,
    CheckConstraint,
    Integer,
    Text,
    UniqueConstraint,
    Uuid,
    column,
    table,
)
from sqlalchemy.orm import Mapped, mapped_column

from pinard.models import DepartmentRow, build_department_reference


class Goal(DepartmentRow):
    __tablename__ = "goals"
    __table_args__ = (
        UniqueConstraint("id", "department_id"),
        build_department_reference("internship_id", "internships"),
        build_department_reference("requirement_id", "requirements"),
        CheckConstraint("target_count BETWEEN 1 AND 500", name="target_count"),
    )

    internship_id: Mapped[UUID] = mapped_column(index=True)
    requirement_id: Mapped[UUID | None]
    title: Mapped[str]
    target_count: Mapped[int]
    sort_index: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)


# A view of `40_counting.sql`: one row per enrollment and active goal of its internship.
goal_progress = table(
    "goal_progress",
    column("id", Uuid),
    column("internship_id", Uuid),
    column("requirement_id", Uuid),
    column("enrollment_id", Uuid),
    column("student_id", Uuid),
    column("title", Text),
    column("sort_index", Integer),
    column("target_count", Integer),
    column("approved_count", Integer),
    column("pending_count", Integer),
    column("progress_percent", Integer),
    column("is_met", Boolean),
    column("is_behind_schedule", Boolean),
    column("weekly_pace", Integer),
)
