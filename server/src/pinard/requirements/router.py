from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from pinard.dependencies import CallerDependency, LanguageDependency
from pinard.exports.csv_export import CSV_RESPONSES
from pinard.requirements import prior_credits, report, service, totals
from pinard.requirements.schemas import (
    GraduationQuery,
    GraduationReport,
    GraduationSummary,
    PriorCreditCreate,
    PriorCreditResponse,
    RequirementCreate,
    RequirementProgress,
    RequirementResponse,
    RequirementUpdate,
)
from pinard.schemas import Page

router = APIRouter(tags=["requirements"])


@router.get("/requirements")
def list_requirements(caller: CallerDependency) -> Page[RequirementResponse]:
    with caller.begin() as transaction:
        return Page(items=service.list_requirements(transaction))


@router.post("/requirements")
def create_requirement(body: RequirementCreate, caller: CallerDependency) -> RequirementResponse:
    with caller.begin() as transaction:
        return service.create_requirement(transaction, body)


@router.patch("/requirements/{requirement_id}")
def update_requirement(
    requirement_id: UUID, body: RequirementUpdate, caller: CallerDependency
) -> RequirementResponse:
    with caller.begin() as transaction:
        return service.update_requirement(transaction, requirement_id, body)


@router.get("/students/{student_id}/requirements")
def list_requirement_progress(
    student_id: UUID, caller: CallerDependency
) -> Page[RequirementProgress]:
    with caller.begin() as transaction:
        return Page(items=totals.list_requirement_progress(transaction, student_id))


@router.get("/students/{student_id}/prior-credits")
def list_prior_credits(student_id: UUID, caller: CallerDependency) -> Page[PriorCreditResponse]:
    with caller.begin() as transaction:
        return Page(items=prior_credits.list_prior_credits(transaction, student_id))


@router.post("/students/{student_id}/prior-credits")
def create_prior_credit(
    student_id: UUID, body: PriorCreditCreate, caller: CallerDependency
) -> PriorCreditResponse:
    with caller.begin() as transaction:
        return prior_credits.create_prior_credit(transaction, student_id, body)


@router.delete("/prior-credits/{credit_id}")
def delete_prior_credit(credit_id: UUID, caller: CallerDependency) -> PriorCreditResponse:
    with caller.begin() as transaction:
        return prior_credits.delete_prior_credit(transaction, credit_id)


@router.get("/reports/graduation", response_model=GraduationReport, responses=CSV_RESPONSES)
def get_graduation_report(
    query: Annotated[GraduationQuery, Query()],
    caller: CallerDependency,
    language: LanguageDependency,
) -> GraduationReport | Response:
    with caller.begin() as transaction:
        result = report.build_graduation_report(transaction, query)
    return report.export_graduation_report(result, language) if query.format == "csv" else result


@router.get("/reports/graduation/summary")
def get_graduation_summary(caller: CallerDependency) -> GraduationSummary:
    with caller.begin() as transaction:
        return report.summarize_next_class(transaction)
