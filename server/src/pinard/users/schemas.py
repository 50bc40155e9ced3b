from typing import Literal
from uuid import UUID

from pinard.schemas import (
    Code,
    Email,
    GraduationYear,
    Language,
    RequestModel,
    ResponseModel,
    Role,
    Title,
    UpdateModel,
)


class DepartmentResponse(ResponseModel):
    id: UUID
    name: str
    timezone: str
    language: Language


class PersonResponse(ResponseModel):
    id: UUID
    email: str
    full_name: str
    role: Role
    student_number: str | None


class ProfileResponse(PersonResponse):
    language: Language
    is_digest_enabled: bool
    department: DepartmentResponse


class ProfileUpdate(UpdateModel):
    language: Language | None = None
    is_digest_enabled: bool | None = None


class UserResponse(PersonResponse):
    graduation_year: int | None
    active: bool


class UserCreate(RequestModel):
    email: Email
    full_name: Title
    role: Literal["consultant", "head"]


class UserUpdate(UpdateModel):
    active: bool | None = None
    full_name: Title | None = None
    email: Email | None = None
    student_number: Code | None = None
    graduation_year: GraduationYear | None = None
