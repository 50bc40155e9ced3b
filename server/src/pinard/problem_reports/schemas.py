from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, field_validator

from pinard.pagination import PageQuery
from pinard.schemas import RequestModel, ResponseModel, Text, UpdateModel

MAX_TEXT_LENGTH = 2000

ProblemCategory = Literal["app_error", "form_content", "placement", "other"]
ProblemStatus = Literal["open", "in_progress", "closed"]


class ProblemReportCreate(RequestModel):
    id: UUID
    category: ProblemCategory
    text: Annotated[Text, Field(min_length=1, max_length=MAX_TEXT_LENGTH)]
    screenshot: UploadFile | None = None

    @field_validator("text", mode="before")
    @classmethod
    def normalize_line_breaks(cls, text: object) -> object:
        """Multipart encoding turns LF into CRLF, which must not count against `max_length`."""
        return text.replace("\r\n", "\n") if isinstance(text, str) else text


class ProblemReportUpdate(UpdateModel):
    status: ProblemStatus | None = None
    reply: Annotated[Text, Field(max_length=MAX_TEXT_LENGTH)] | None = None


class ProblemReportQuery(PageQuery):
    status: list[ProblemStatus] = Field(default_factory=list)


class ProblemReportResponse(ResponseModel):
    id: UUID
    reporter_id: UUID
    reporter_name: str
    category: ProblemCategory
    text: str
    status: ProblemStatus
    reply: str | None
    image_path: str | None
    created_at: datetime
