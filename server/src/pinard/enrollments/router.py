from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pinard.dependencies import CallerDependency
from pinard.enrollments import assignment, service
from pinard.enrollments.schemas import (
    AssignmentRequest,
    AssignmentResponse,
    EnrollmentQuery,
    EnrollmentResponse,
    EnrollmentUpdate,
    TransferRequest,
)
from pinard.schemas import Page

router = APIRouter(prefix="/enrollments", tags=["enrollments"])


@router.get("")
def list_enrollments(
    query: Annotated[EnrollmentQuery, Query()], caller: CallerDependency
) -> Page[EnrollmentResponse]:
    with caller.begin() as transaction:
        return Page(items=service.list_enrollments(transaction, query))


@router.patch("/{enrollment_id}")
def update_enrollment(
    enrollment_id: UUID, body: EnrollmentUpdate, caller: CallerDependency
) -> EnrollmentResponse:
    with caller.begin() as transaction:
        return service.update_enrollment(transaction, enrollment_id, body)


@router.post("/assign")
def assign_consultant(body: AssignmentRequest, caller: CallerDependency) -> AssignmentResponse:
    with caller.begin() as transaction:
        return assignment.assign_consultant(transaction, body)


@router.post("/transfer")
def transfer_enrollments(body: TransferRequest, caller: CallerDependency) -> AssignmentResponse:
    with caller.begin() as transaction:
        return assignment.transfer_enrollments(transaction, body)
