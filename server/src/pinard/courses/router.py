from uuid import UUID

from fastapi import APIRouter

from pinard.courses import service
from pinard.courses.schemas import CourseCreate, CourseResponse, CourseUpdate
from pinard.dependencies import CallerDependency
from pinard.schemas import Page

router = APIRouter(prefix="/courses", tags=["courses"])


@router.get("")
def list_courses(caller: CallerDependency) -> Page[CourseResponse]:
    with caller.begin() as transaction:
        return Page(items=service.list_courses(transaction))


@router.post("")
def create_course(body: CourseCreate, caller: CallerDependency) -> CourseResponse:
    with caller.begin() as transaction:
        return service.create_course(transaction, body)


@router.patch("/{course_id}")
def update_course(course_id: UUID, body: CourseUpdate, caller: CallerDependency) -> CourseResponse:
    with caller.begin() as transaction:
        return service.update_course(transaction, course_id, body)
