from datetime import date, datetime

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pinard.models import DepartmentRow, build_enum_check


class User(DepartmentRow):
    __tablename__ = "users"
    __table_args__ = (
        UniqueConstraint("id", "department_id"),
        UniqueConstraint("department_id", "student_number"),
        CheckConstraint("email = lower(email)", name="email"),
        build_enum_check("role", "student", "consultant", "head"),
        build_enum_check("language", "en", "tr"),
    )

    email: Mapped[str] = mapped_column(unique=True)
    full_name: Mapped[str]
    role: Mapped[str]
    student_number: Mapped[str | None]
    graduation_year: Mapped[int | None]
    language: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)
    is_digest_enabled: Mapped[bool] = mapped_column(default=True)
    digest_sent_on: Mapped[date | None]
    auth_subject: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[datetime]
