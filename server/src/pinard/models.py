"""The declarative base and the column conventions of every table."""

import importlib
import pkgutil
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, DateTime, ForeignKey, ForeignKeyConstraint, MetaData, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

import pinard


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
        list[dict[str, Any]]: JSONB,
    }


class DepartmentRow(Base):
    """A row with its own id that belongs to one department."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    department_id: Mapped[UUID] = mapped_column(ForeignKey("departments.id"), sort_order=-1)


def import_all_models() -> None:
    """Register every table. Foreign keys name their tables as text, which imports nothing."""
    for module in pkgutil.walk_packages(pinard.__path__, "pinard."):
        if module.name.endswith(".models"):
            importlib.import_module(module.name)


def build_department_reference(column_name: str, table_name: str) -> ForeignKeyConstraint:
    """Build a foreign key that cannot point into another department."""
    return ForeignKeyConstraint(
        [column_name, "department_id"], [f"{table_name}.id", f"{table_name}.department_id"]
    )


def build_enum_check(column_name: str, *values: str) -> CheckConstraint:
    """Restrict a text column. A PostgreSQL enum cannot be an index condition under row policies."""
    quoted_values = ", ".join(f"'{value}'" for value in values)
    return CheckConstraint(f"{column_name} IN ({quoted_values})", name=column_name)
