from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, LargeBinary
from sqlalchemy.orm import Mapped, mapped_column

from pinard.models import DepartmentRow, build_department_reference, build_enum_check


class ProblemReport(DepartmentRow):
    __tablename__ = "problem_reports"
    __table_args__ = (
        build_department_reference("reporter_id", "users"),
        build_enum_check("category", "app_error", "form_content", "placement", "other"),
        build_enum_check("status", "open", "in_progress", "closed"),
        CheckConstraint("length(text) <= 2000", name="text"),
        Index(None, "department_id", "created_at", "id"),
    )

    reporter_id: Mapped[UUID] = mapped_column(index=True)
    category: Mapped[str]
    text: Mapped[str]
    screenshot: Mapped[bytes | None] = mapped_column(LargeBinary, deferred=True)
    status: Mapped[str] = mapped_column(default="open")
    reply: Mapped[str | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
