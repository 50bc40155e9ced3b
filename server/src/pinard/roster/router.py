from fastapi import APIRouter

from pinard.dependencies import CallerDependency
from pinard.roster import service
from pinard.roster.schemas import RosterRequest, RosterResponse

router = APIRouter(prefix="/enrol", tags=["roster"])


@router.post("")
def enrol_students(
    body: RosterRequest, caller: CallerDependency, dry_run: bool = False
) -> RosterResponse:
    with caller.begin() as transaction:
        rows = dict(enumerate(body.rows, start=1))
        return service.enrol_students(transaction, rows, dry_run=dry_run)
