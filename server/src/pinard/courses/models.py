from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pinard.models import DepartmentRow


class Course(DepartmentRow):
    __tablename__ = "courses"
    __table_args__ = (UniqueConstraint("id", "department_id"),)

    code: Mapped[str]
    title: Mapped[str]
    term: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)
