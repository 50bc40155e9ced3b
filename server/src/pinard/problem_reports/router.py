from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query, Response

from pinard.dependencies import CallerDependency
from pinard.problem_reports import service
from pinard.problem_reports.schemas import (
    ProblemReportCreate,
    ProblemReportQuery,
    ProblemReportResponse,
    ProblemReportUpdate,
)
from pinard.problem_reports.screenshots import MAX_SCREENSHOT_BYTES, encode_screenshot
from pinard.schemas import Page

MAX_TEXT_PARTS_BYTES = 16 * 1024

router = APIRouter(prefix="/problem-reports", tags=["problem_reports"])


@router.post("", max_body_size=MAX_SCREENSHOT_BYTES + MAX_TEXT_PARTS_BYTES)
def create_problem_report(
    body: Annotated[ProblemReportCreate, Form(media_type="multipart/form-data")],
    caller: CallerDependency,
) -> ProblemReportResponse:
    # Encoding comes first, so that it holds no database connection.
    screenshot = encode_screenshot(body.screenshot.file) if body.screenshot else None
    with caller.begin() as transaction:
        return service.create_problem_report(transaction, body, screenshot)


@router.get("")
def list_problem_reports(
    query: Annotated[ProblemReportQuery, Query()], caller: CallerDependency
) -> Page[ProblemReportResponse]:
    with caller.begin() as transaction:
        return service.list_problem_reports(transaction, query)


@router.get("/{report_id}")
def get_problem_report(report_id: UUID, caller: CallerDependency) -> ProblemReportResponse:
    with caller.begin() as transaction:
        return service.get_problem_report(transaction, report_id)


@router.get(
    "/{report_id}/screenshot",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}}}},
)
def get_screenshot(report_id: UUID, caller: CallerDependency) -> Response:
    with caller.begin() as transaction:
        return Response(service.get_screenshot(transaction, report_id), media_type="image/jpeg")


@router.patch("/{report_id}")
def update_problem_report(
    report_id: UUID, body: ProblemReportUpdate, caller: CallerDependency
) -> ProblemReportResponse:
    with caller.begin() as transaction:
        return service.update_problem_report(transaction, report_id, body)
