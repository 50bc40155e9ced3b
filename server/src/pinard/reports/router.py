"""Reports for staff. Row policies limit a consultant's figures to her own students."""

from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from typing import Annotated, TypeVar
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Query, Response
from fastapi.responses import StreamingResponse
from pydantic import BaseModel

from pinard.database import Transaction
from pinard.dependencies import Caller, CallerDependency, LanguageDependency
from pinard.exports import submissions
from pinard.exports.csv_export import CSV_RESPONSES
from pinard.reports import department, options, students, tables, weeks
from pinard.reports.schemas import (
    ConsultantReportRow,
    FilterOptions,
    GoalReportRow,
    InternshipReportQuery,
    InternshipReportRow,
    PeriodQuery,
    ReportQuery,
    StudentReportQuery,
    StudentReportRow,
    SubmissionExportQuery,
    WeeklyReviewRow,
    WeeklySubmissionRow,
)
from pinard.schemas import Language, Page
from pinard.users.roles import require_role

router = APIRouter(prefix="/reports", tags=["reports"])

ReportRow = TypeVar("ReportRow", bound=BaseModel)
PeriodParameters = Annotated[PeriodQuery, Query()]
InternshipParameters = Annotated[InternshipReportQuery, Query()]


@contextmanager
def begin_report(caller: Caller) -> Iterator[Transaction]:
    with caller.begin() as transaction:
        require_role(transaction, "consultant", "head")
        yield transaction


def create_table_writer(transaction: Transaction, language: Language) -> tables.TableWriter:
    return tables.TableWriter(language, ZoneInfo(transaction.user.department_timezone))


def render_report(
    caller: Caller,
    query: ReportQuery,
    language: Language,
    table: tables.Table,
    list_rows: Callable[[Transaction], Sequence[ReportRow]],
) -> Page[ReportRow] | Response:
    with begin_report(caller) as transaction:
        rows = list_rows(transaction)
    if query.format == "csv":
        return create_table_writer(transaction, language).export_table(table, rows)
    return Page(items=list(rows))


@router.get("/filters")
def list_filter_options(caller: CallerDependency) -> FilterOptions:
    with begin_report(caller) as transaction:
        return options.list_filter_options(transaction)


@router.get("/students", response_model=Page[StudentReportRow], responses=CSV_RESPONSES)
def report_students(
    query: Annotated[StudentReportQuery, Query()],
    caller: CallerDependency,
    language: LanguageDependency,
) -> Page[StudentReportRow] | Response:
    """One row per enrollment. With `internship_id`, the CSV has a column for each goal."""
    with begin_report(caller) as transaction:
        rows = students.list_student_rows(transaction, query, language)
        if query.format == "json":
            return Page(items=rows)
        internship_id = query.internship_id
        goals = students.list_goal_rows(transaction, internship_id) if internship_id else []
    return create_table_writer(transaction, language).export_students(rows, goals)


@router.get("/goals", response_model=Page[GoalReportRow], responses=CSV_RESPONSES)
def report_goals(
    query: InternshipParameters, caller: CallerDependency, language: LanguageDependency
) -> Page[GoalReportRow] | Response:
    return render_report(
        caller,
        query,
        language,
        tables.GOAL_TABLE,
        lambda transaction: students.list_goal_rows(transaction, query.internship_id),
    )


@router.get(
    "/weekly-submissions", response_model=Page[WeeklySubmissionRow], responses=CSV_RESPONSES
)
def report_weekly_submissions(
    query: InternshipParameters, caller: CallerDependency, language: LanguageDependency
) -> Page[WeeklySubmissionRow] | Response:
    return render_report(
        caller,
        query,
        language,
        tables.WEEKLY_SUBMISSION_TABLE,
        lambda transaction: weeks.list_weekly_submissions(transaction, query.internship_id),
    )


@router.get("/weekly-reviews", response_model=Page[WeeklyReviewRow], responses=CSV_RESPONSES)
def report_weekly_reviews(
    query: PeriodParameters, caller: CallerDependency, language: LanguageDependency
) -> Page[WeeklyReviewRow] | Response:
    return render_report(
        caller,
        query,
        language,
        tables.WEEKLY_REVIEW_TABLE,
        lambda transaction: weeks.list_weekly_reviews(transaction, query),
    )


@router.get("/internships", response_model=Page[InternshipReportRow], responses=CSV_RESPONSES)
def report_internships(
    query: PeriodParameters, caller: CallerDependency, language: LanguageDependency
) -> Page[InternshipReportRow] | Response:
    return render_report(
        caller,
        query,
        language,
        tables.INTERNSHIP_TABLE,
        lambda transaction: department.list_internship_rows(transaction, query),
    )


@router.get("/consultants", response_model=Page[ConsultantReportRow], responses=CSV_RESPONSES)
def report_consultants(
    query: PeriodParameters, caller: CallerDependency, language: LanguageDependency
) -> Page[ConsultantReportRow] | Response:
    return render_report(
        caller,
        query,
        language,
        tables.CONSULTANT_TABLE,
        lambda transaction: department.list_consultant_rows(transaction, query, language),
    )


@router.get("/submissions", response_class=StreamingResponse, responses=CSV_RESPONSES)
def export_submissions(
    query: Annotated[SubmissionExportQuery, Query()],
    caller: CallerDependency,
    language: LanguageDependency,
) -> StreamingResponse:
    with begin_report(caller) as transaction:
        return submissions.export_submissions(transaction, query.template_id, language)
