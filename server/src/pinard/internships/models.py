from datetime import date
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, Uuid, false
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from pinard.models import DepartmentRow, build_department_reference


class Internship(DepartmentRow):
    __tablename__ = "internships"
    __table_args__ = (
        UniqueConstraint("id", "department_id"),
        build_department_reference("course_id", "courses"),
        CheckConstraint("start_date <= end_date AND end_date <= late_upload_until", name="dates"),
        Index("uq_internships_department_id_code", "department_id", "code_key", unique=True),
    )

    course_id: Mapped[UUID]
    code: Mapped[str]
    # `code` without letter case, as returned by `fold_code`.
    code_key: Mapped[str]
    site_name: Mapped[str]
    unit: Mapped[str]
    start_date: Mapped[date]
    end_date: Mapped[date]
    late_upload_until: Mapped[date]
    is_closed: Mapped[bool] = mapped_column(server_default=false())
    # The enrollments that closing has completed, which reopening makes active again.
    closed_enrollment_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    active: Mapped[bool] = mapped_column(default=True)
