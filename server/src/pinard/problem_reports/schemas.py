from datetime import datetime
from typing import Literal
from uuid import UUID

from pinard.schemas import ResponseModel

ProblemCategory = Literal["app_error", "form_content", "placement", "other"]
ProblemStatus = Literal["open", "in_progress", "closed"]


class ProblemReportResponse(ResponseModel):
    id: UUID
    reporter_id: UUID
    category: ProblemCategory
    text: str
    status: ProblemStatus
    reply: str | None
    created_at: datetime
