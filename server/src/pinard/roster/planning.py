"""Decides what each roster row does, without writing anything."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Any, Literal, cast
from uuid import UUID, uuid4

from pydantic import BaseModel, ValidationError
from sqlalchemy import func, select

from pinard.database import Transaction
from pinard.enrollments.models import Enrollment
from pinard.internships.models import Internship
from pinard.internships.service import fold_code
from pinard.roster.schemas import RosterRow, RowErrorCode
from pinard.schemas import Code, Email, GraduationYear, Title
from pinard.users.models import User


class ValidRow(BaseModel):
    email: Email
    full_name: Title
    student_number: Code
    internship_code: Code
    consultant_email: Email | None = None
    graduation_year: GraduationYear | None = None


class RowError(Exception):
    def __init__(self, code: RowErrorCode) -> None:
        self.code = code


def validate_row(row: RosterRow) -> ValidRow:
    cells = {name: value for name, value in row if value is not None and str(value).strip()}
    try:
        return ValidRow.model_validate(cells)
    except ValidationError as error:
        raise RowError(cast(RowErrorCode, f"invalid_{error.errors()[0]['loc'][0]}")) from error


@dataclass
class RosterPlan:
    """The department's state, plus the rows accepted so far."""

    user_by_email: dict[str, User]
    internship_by_code_key: dict[str, Internship]
    enrollment_keys: set[tuple[UUID, UUID]]
    taken_emails: set[str]
    taken_student_numbers: set[str | None]
    accepted_keys: set[tuple[UUID, UUID]] = field(default_factory=set)
    new_students: list[User] = field(default_factory=list)
    new_enrollments: list[dict[str, Any]] = field(default_factory=list)

    def add_row(self, row: ValidRow) -> Literal["created", "enrolled", "unchanged"]:
        internship = self.get_internship(row)
        consultant_id = self._find_consultant_id(row.consultant_email)
        known_student = self._find_student(row)
        is_enrolled = known_student and (known_student.id, internship.id) in self.enrollment_keys
        if internship.is_closed and not is_enrolled:
            raise RowError("internship_closed")
        student = known_student or self._add_student(row)
        key = (student.id, internship.id)
        if key in self.accepted_keys:
            raise RowError("duplicate_row")
        self.accepted_keys.add(key)
        if is_enrolled:
            return "unchanged"
        self.new_enrollments.append(
            {
                "id": uuid4(),
                "student_id": student.id,
                "internship_id": internship.id,
                "consultant_id": consultant_id,
            }
        )
        return "enrolled" if known_student else "created"

    def get_internship(self, row: ValidRow) -> Internship:
        internship = self.internship_by_code_key.get(fold_code(row.internship_code))
        if internship is None:
            raise RowError("unknown_internship")
        return internship

    def _find_consultant_id(self, email: str | None) -> UUID | None:
        if email is None:
            return None
        consultant = self.user_by_email.get(email)
        if consultant is None or consultant.role == "student" or not consultant.active:
            raise RowError("unknown_consultant")
        return consultant.id

    def _find_student(self, row: ValidRow) -> User | None:
        user = self.user_by_email.get(row.email)
        if user is None:
            return None
        if user.role != "student":
            raise RowError("email_belongs_to_staff")
        if not user.active:
            raise RowError("student_deactivated")
        if user.student_number != row.student_number:
            raise RowError("student_number_mismatch")
        return user

    def _add_student(self, row: ValidRow) -> User:
        if row.email in self.taken_emails:
            raise RowError("email_unavailable")
        if row.student_number in self.taken_student_numbers:
            raise RowError("student_number_taken")
        columns = row.model_dump(exclude={"internship_code", "consultant_email"})
        student = User(id=uuid4(), role="student", active=True, **columns)
        self.user_by_email[row.email] = student
        self.taken_student_numbers.add(row.student_number)
        self.new_students.append(student)
        return student


def start_plan(transaction: Transaction, emails: Sequence[str]) -> RosterPlan:
    session = transaction.session
    # Only a head may execute `find_taken_emails`, so this also guards a dry run.
    taken_emails = set(session.scalars(select(func.find_taken_emails(list(emails)))))
    users = session.scalars(select(User)).all()
    internships = session.scalars(select(Internship).where(Internship.active))
    enrollments = session.execute(select(Enrollment.student_id, Enrollment.internship_id))
    return RosterPlan(
        user_by_email={user.email: user for user in users},
        internship_by_code_key={internship.code_key: internship for internship in internships},
        enrollment_keys={(row.student_id, row.internship_id) for row in enrollments},
        taken_emails=taken_emails,
        taken_student_numbers={user.student_number for user in users},
    )
