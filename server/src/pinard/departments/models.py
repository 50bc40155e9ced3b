from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from pinard.models import Base, build_enum_check


class Department(Base):
    __tablename__ = "departments"
    __table_args__ = (build_enum_check("language", "en", "tr"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    timezone: Mapped[str]
    language: Mapped[str]
