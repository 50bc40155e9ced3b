from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pinard.models import DepartmentRow, build_department_reference, build_enum_check


class Enrollment(DepartmentRow):
    __tablename__ = "enrollments"
    __table_args__ = (
        UniqueConstraint("id", "student_id", "department_id"),
        UniqueConstraint("student_id", "internship_id"),
        build_department_reference("student_id", "users"),
        build_department_reference("internship_id", "internships"),
        build_department_reference("consultant_id", "users"),
        build_enum_check("status", "active", "completed", "withdrawn"),
        Index(None, "department_id", "internship_id"),
    )

    student_id: Mapped[UUID]
    internship_id: Mapped[UUID]
    consultant_id: Mapped[UUID | None] = mapped_column(index=True)
    status: Mapped[str] = mapped_column(default="active")
    created_at: Mapped[datetime]
