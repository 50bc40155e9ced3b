from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    Text,
    Uuid,
    column,
    func,
    select,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, column_property, mapped_column

from pinard.models import Base, DepartmentRow, build_department_reference, build_enum_check


class Submission(DepartmentRow):
    """The newest revision of a form."""

    __tablename__ = "submissions"
    __table_args__ = (
        ForeignKeyConstraint(
            ["enrollment_id", "student_id", "department_id"],
            ["enrollments.id", "enrollments.student_id", "enrollments.department_id"],
        ),
        ForeignKeyConstraint(
            ["template_id", "template_version"],
            ["template_versions.template_id", "template_versions.version"],
        ),
        build_department_reference("reviewer_id", "users"),
        build_enum_check("status", "pending", "approved", "rejected"),
        Index(None, "department_id", "submitted_at", "id"),
        Index(None, "student_id", "submitted_at", "id"),
        Index(None, "template_id", "submitted_at", "id"),
        *(
            Index(
                f"ix_submissions_{status}",
                "department_id",
                "submitted_at",
                "id",
                postgresql_where=text(f"status = '{status}'"),
            )
            for status in ("pending", "rejected")
        ),
        Index(None, "enrollment_id", "submitted_at"),
    )

    enrollment_id: Mapped[UUID]
    student_id: Mapped[UUID]
    template_id: Mapped[UUID] = mapped_column()
    template_version: Mapped[int]
    revision: Mapped[int]
    status: Mapped[str] = mapped_column(server_default="pending")
    values: Mapped[dict[str, Any]] = mapped_column()
    # Keys whose answers a head has removed. No later revision can store them again.
    redacted_keys: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    started_on: Mapped[date]
    is_late: Mapped[bool]
    submitted_at: Mapped[datetime]
    reviewer_id: Mapped[UUID | None]
    review_comment: Mapped[str | None]
    reviewed_at: Mapped[datetime | None]
    updated_at: Mapped[datetime]

    goal_ids: Mapped[list[UUID]] = column_property(
        select(column("goal_ids", ARRAY(Uuid)))
        .select_from(func.match_goal_ids(template_id, values))
        .scalar_subquery(),
        deferred=True,
    )


class SubmissionRevision(Base):
    """A revision that a resubmission has superseded. A trigger writes these rows."""

    __tablename__ = "submission_revisions"

    submission_id: Mapped[UUID] = mapped_column(ForeignKey("submissions.id"), primary_key=True)
    revision: Mapped[int] = mapped_column(primary_key=True)
    department_id: Mapped[UUID]
    enrollment_id: Mapped[UUID]
    student_id: Mapped[UUID] = mapped_column(index=True)
    values: Mapped[dict[str, Any]]
    submitted_at: Mapped[datetime]


class SubmissionCount(Base):
    """Submissions per enrollment, template and set of matched goals. Totals are sums over it.

    Only the triggers of `40_counting.sql` write it, in the transaction that changes a submission.
    """

    __tablename__ = "submission_counts"

    enrollment_id: Mapped[UUID] = mapped_column(primary_key=True)
    template_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    goal_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), primary_key=True)
    department_id: Mapped[UUID]
    student_id: Mapped[UUID] = mapped_column(index=True)
    approved_count: Mapped[int]
    pending_count: Mapped[int]
    rejected_count: Mapped[int]
