from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from pinard.models import Base, build_department_reference, build_enum_check


class Review(Base):
    """One decision on one revision. A trigger writes these rows, and nothing deletes them."""

    __tablename__ = "reviews"
    __table_args__ = (
        build_department_reference("reviewer_id", "users"),
        build_enum_check("action", "approved", "rejected", "reverted"),
        Index(None, "department_id", "reviewed_at"),
        Index(None, "student_id", "reviewer_id"),
        # Covers the reports, including the column that the row policies read.
        Index(
            None,
            "enrollment_id",
            "reviewed_at",
            postgresql_include=["department_id", "action", "reviewer_id", "submitted_at"],
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    department_id: Mapped[UUID]
    submission_id: Mapped[UUID] = mapped_column(ForeignKey("submissions.id"), index=True)
    enrollment_id: Mapped[UUID]
    student_id: Mapped[UUID]
    revision: Mapped[int]
    action: Mapped[str]
    reviewer_id: Mapped[UUID]
    comment: Mapped[str | None]
    submitted_at: Mapped[datetime]
    reviewed_at: Mapped[datetime]
