from datetime import date
from uuid import UUID

from pinard.schemas import CalendarDate, Code, RequestModel, ResponseModel, Title, UpdateModel


class InternshipCreate(RequestModel):
    course_id: UUID
    code: Code
    site_name: Title
    unit: Title
    start_date: CalendarDate
    end_date: CalendarDate
    late_upload_until: CalendarDate | None = None


class InternshipUpdate(UpdateModel):
    course_id: UUID | None = None
    code: Code | None = None
    site_name: Title | None = None
    unit: Title | None = None
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    late_upload_until: CalendarDate | None = None
    active: bool | None = None


class InternshipClose(RequestModel):
    late_upload_until: CalendarDate | None = None


class InternshipResponse(ResponseModel):
    id: UUID
    course_id: UUID
    code: str
    site_name: str
    unit: str
    start_date: date
    end_date: date
    late_upload_until: date
    is_closed: bool
    active: bool
