from datetime import datetime
from zoneinfo import ZoneInfo

from pydantic import BaseModel
from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from pinard.database import create_owner_engine
from pinard.departments.models import Department
from pinard.errors import ConflictError
from pinard.schemas import Email, Language, Title
from pinard.users.models import User


class DepartmentCreate(BaseModel):
    name: Title
    timezone: ZoneInfo
    language: Language
    head_email: Email
    head_name: Title


def create_department(database_url: str, request: DepartmentCreate, now: datetime) -> None:
    with Session(create_owner_engine(database_url)) as session, session.begin():
        if session.scalar(select(exists().where(User.email == request.head_email))):
            raise ConflictError("email_unavailable", f"email={request.head_email} is in use")
        department = Department(
            name=request.name, timezone=request.timezone.key, language=request.language
        )
        session.add(department)
        session.flush()
        session.add(
            User(
                department_id=department.id,
                email=request.head_email,
                full_name=request.head_name,
                role="head",
                language=request.language,
                created_at=now,
            )
        )
