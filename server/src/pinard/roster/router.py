from fastapi import APIRouter, UploadFile

from pinard.dependencies import CallerDependency
from pinard.roster import service
from pinard.roster.parsing import parse_roster
from pinard.roster.schemas import Roster, RosterRequest, RosterResponse
from pinard.users.roles import require_role

router = APIRouter(prefix="/enrol", tags=["roster"])


@router.post("")
def enrol_students(
    body: RosterRequest, caller: CallerDependency, dry_run: bool = False
) -> RosterResponse:
    with caller.begin() as transaction:
        roster = Roster(dict(enumerate(body.rows, start=1)))
        return service.enrol_students(transaction, roster, dry_run=dry_run)


@router.post("/csv")
def enrol_from_file(
    file: UploadFile, caller: CallerDependency, dry_run: bool = False
) -> RosterResponse:
    """Import a delimited text file or an .xlsx workbook. Its name and media type are ignored."""
    with caller.begin() as transaction:
        require_role(transaction, "head")
        return service.enrol_students(transaction, parse_roster(file.file.read()), dry_run=dry_run)
