from uuid import UUID

from sqlalchemy import select

from pinard.audit.recording import insert_audited_row, update_audited_row
from pinard.courses.models import Course
from pinard.courses.schemas import CourseCreate, CourseResponse, CourseUpdate
from pinard.database import Transaction


def list_courses(transaction: Transaction) -> list[CourseResponse]:
    courses = transaction.session.scalars(select(Course).order_by(Course.code, Course.id))
    return [CourseResponse.model_validate(course) for course in courses]


def create_course(transaction: Transaction, request: CourseCreate) -> CourseResponse:
    course = insert_audited_row(transaction, "course", Course, **request.model_dump())
    return CourseResponse.model_validate(course)


def update_course(
    transaction: Transaction, course_id: UUID, request: CourseUpdate
) -> CourseResponse:
    course = transaction.get_row(Course, course_id, lock=True)
    update_audited_row(transaction, "course", course, request.get_changes())
    return CourseResponse.model_validate(course)
