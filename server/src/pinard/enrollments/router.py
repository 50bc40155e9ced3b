from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pinard.dependencies import CallerDependency
from pinard.enrollments import service
from pinard.enrollments.schemas import EnrollmentQuery, EnrollmentResponse, EnrollmentUpdate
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
