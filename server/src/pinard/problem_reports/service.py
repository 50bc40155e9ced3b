from uuid import UUID

from sqlalchemy import case, func, select
from sqlalchemy.dialects.postgresql import insert

from pinard.audit.recording import record_events, update_audited_row
from pinard.database import Transaction
from pinard.errors import ForbiddenError, InaccessibleRowError
from pinard.pagination import fetch_page
from pinard.problem_reports.models import ProblemReport
from pinard.problem_reports.schemas import (
    ProblemReportCreate,
    ProblemReportQuery,
    ProblemReportResponse,
    ProblemReportUpdate,
)
from pinard.schemas import Page
from pinard.users.models import User

IMAGE_PATH = func.concat("/problem-reports/", ProblemReport.id, "/screenshot")
SELECT_REPORTS = select(
    ProblemReport.id,
    ProblemReport.reporter_id,
    User.full_name.label("reporter_name"),
    ProblemReport.category,
    ProblemReport.text,
    ProblemReport.status,
    ProblemReport.reply,
    case((ProblemReport.screenshot.is_not(None), IMAGE_PATH)).label("image_path"),
    ProblemReport.created_at,
).join(User, User.id == ProblemReport.reporter_id)


def list_own_problem_reports(transaction: Transaction) -> list[ProblemReportResponse]:
    rows = transaction.session.execute(
        SELECT_REPORTS.where(ProblemReport.reporter_id == transaction.user.id).order_by(
            ProblemReport.created_at.desc(), ProblemReport.id
        )
    )
    return [ProblemReportResponse.model_validate(row) for row in rows]


def list_problem_reports(
    transaction: Transaction, query: ProblemReportQuery
) -> Page[ProblemReportResponse]:
    conditions = [ProblemReport.status.in_(query.status)] if query.status else []
    rows, next_cursor = fetch_page(
        transaction.session,
        SELECT_REPORTS.where(*conditions),
        query,
        (ProblemReport.created_at, ProblemReport.id),
        is_ascending=False,
    )
    items = [ProblemReportResponse.model_validate(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


def get_problem_report(transaction: Transaction, report_id: UUID) -> ProblemReportResponse:
    row = transaction.session.execute(SELECT_REPORTS.where(ProblemReport.id == report_id)).first()
    if row is None:
        raise InaccessibleRowError("problem_reports", report_id)
    return ProblemReportResponse.model_validate(row)


def get_screenshot(transaction: Transaction, report_id: UUID) -> bytes:
    screenshot = transaction.get_row(ProblemReport, report_id).screenshot
    if screenshot is None:
        raise ForbiddenError(f"problem_reports id={report_id} has no screenshot")
    return screenshot


def create_problem_report(
    transaction: Transaction, request: ProblemReportCreate, screenshot: bytes | None
) -> ProblemReportResponse:
    """Store the report. A repeated `id` returns the stored report and changes nothing."""
    inserted_ids = transaction.session.scalars(
        insert(ProblemReport)
        .values(
            id=request.id,
            department_id=transaction.user.department_id,
            reporter_id=transaction.user.id,
            category=request.category,
            text=request.text,
            screenshot=screenshot,
            created_at=transaction.now,
            updated_at=transaction.now,
        )
        .on_conflict_do_nothing()
        .returning(ProblemReport.id)
    ).all()
    record_events(transaction, "problem_report", inserted_ids, "created")
    return get_problem_report(transaction, request.id)


def update_problem_report(
    transaction: Transaction, report_id: UUID, request: ProblemReportUpdate
) -> ProblemReportResponse:
    """Apply `request`. A blank or null `reply` removes the reply."""
    report = transaction.get_row(ProblemReport, report_id, lock=True)
    changes = {name: value or None for name, value in request.get_changes("reply").items()}
    update_audited_row(transaction, "problem_report", report, changes)
    transaction.update_row(report, {"updated_at": transaction.now})
    return get_problem_report(transaction, report_id)
