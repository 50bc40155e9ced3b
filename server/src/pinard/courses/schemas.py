from uuid import UUID

from pinard.schemas import Code, RequestModel, ResponseModel, Title, UpdateModel


class CourseCreate(RequestModel):
    code: Code
    title: Title
    term: Code


class CourseUpdate(UpdateModel):
    code: Code | None = None
    title: Title | None = None
    term: Code | None = None
    active: bool | None = None


class CourseResponse(ResponseModel):
    id: UUID
    code: str
    title: str
    term: str
    active: bool
