from uuid import UUID

from fastapi import APIRouter

from pinard.dependencies import CallerDependency
from pinard.internships import lifecycle, service
from pinard.internships.schemas import (
    InternshipClose,
    InternshipCreate,
    InternshipResponse,
    InternshipUpdate,
)
from pinard.schemas import Page

router = APIRouter(prefix="/internships", tags=["internships"])


@router.get("")
def list_internships(caller: CallerDependency) -> Page[InternshipResponse]:
    with caller.begin() as transaction:
        return Page(items=service.list_internships(transaction))


@router.post("")
def create_internship(body: InternshipCreate, caller: CallerDependency) -> InternshipResponse:
    with caller.begin() as transaction:
        return service.create_internship(transaction, body)


@router.patch("/{internship_id}")
def update_internship(
    internship_id: UUID, body: InternshipUpdate, caller: CallerDependency
) -> InternshipResponse:
    with caller.begin() as transaction:
        return service.update_internship(transaction, internship_id, body)


@router.post("/{internship_id}/copy")
def copy_internship(
    internship_id: UUID, body: InternshipCreate, caller: CallerDependency
) -> InternshipResponse:
    """Create an internship with the active goals, templates and rules of this one."""
    with caller.begin() as transaction:
        return lifecycle.copy_internship(transaction, internship_id, body)


@router.post("/{internship_id}/close")
def close_internship(
    internship_id: UUID, body: InternshipClose, caller: CallerDependency
) -> InternshipResponse:
    with caller.begin() as transaction:
        return lifecycle.close_internship(transaction, internship_id, body)
