from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pinard.models import DepartmentRow, build_department_reference


class Requirement(DepartmentRow):
    """A count over the whole degree.

    It is met by `target_count`, or by `alternative_target_count` together with
    `alternative_other_count` of the requirement `alternative_requirement_id`.
    """

    __tablename__ = "requirements"
    __table_args__ = (
        UniqueConstraint("id", "department_id"),
        UniqueConstraint("department_id", "preset_key"),
        build_department_reference("alternative_requirement_id", "requirements"),
        CheckConstraint(
            "num_nulls(alternative_target_count, alternative_requirement_id, "
            "alternative_other_count) IN (0, 3)",
            name="alternative",
        ),
    )

    title: Mapped[str]
    target_count: Mapped[int]
    is_mandatory: Mapped[bool]
    alternative_target_count: Mapped[int | None]
    alternative_requirement_id: Mapped[UUID | None]
    alternative_other_count: Mapped[int | None]
    preset_key: Mapped[str | None]
    sort_index: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)


class PriorCredit(DepartmentRow):
    """A count from a paper logbook or a transfer."""

    __tablename__ = "prior_credits"
    __table_args__ = (
        build_department_reference("student_id", "users"),
        build_department_reference("requirement_id", "requirements"),
        build_department_reference("recorded_by_id", "users"),
        CheckConstraint("credit_count > 0", name="credit_count"),
    )

    student_id: Mapped[UUID] = mapped_column(index=True)
    requirement_id: Mapped[UUID]
    credit_count: Mapped[int]
    note: Mapped[str]
    recorded_by_id: Mapped[UUID]
    created_at: Mapped[datetime]
