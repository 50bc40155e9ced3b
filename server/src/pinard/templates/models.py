from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pinard.models import DepartmentRow, build_department_reference


class Template(DepartmentRow):
    __tablename__ = "templates"
    __table_args__ = (
        UniqueConstraint("id", "department_id"),
        UniqueConstraint("internship_id", "preset_key"),
        build_department_reference("internship_id", "internships"),
    )

    internship_id: Mapped[UUID]
    current_version: Mapped[int]
    icon: Mapped[str]
    preset_key: Mapped[str | None]
    active: Mapped[bool] = mapped_column(default=True)


class TemplateVersion(DepartmentRow):
    """Immutable: no role may update or delete a version."""

    __tablename__ = "template_versions"
    __table_args__ = (
        UniqueConstraint("template_id", "version"),
        build_department_reference("template_id", "templates"),
    )

    template_id: Mapped[UUID]
    version: Mapped[int]
    title: Mapped[str]
    fields: Mapped[list[dict[str, Any]]]
    created_at: Mapped[datetime]


class GoalRule(DepartmentRow):
    """A submission of the template counts toward the goal when `values @> conditions`."""

    __tablename__ = "goal_rules"
    __table_args__ = (
        build_department_reference("template_id", "templates"),
        build_department_reference("goal_id", "goals"),
    )

    template_id: Mapped[UUID] = mapped_column(index=True)
    goal_id: Mapped[UUID]
    conditions: Mapped[dict[str, Any]]
