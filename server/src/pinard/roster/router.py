from fastapi import APIRouter, UploadFile
from fastapi.responses import StreamingResponse

from pinard.dependencies import CallerDependency, LanguageDependency
from pinard.exports.csv_export import CSV_RESPONSES, build_csv_response
from pinard.roster import service
from pinard.roster.parsing import parse_roster
from pinard.roster.sample import SAMPLE_HEADER_BY_LANGUAGE, build_sample_row
from pinard.roster.schemas import Roster, RosterRequest, RosterResponse
from pinard.schemas import Code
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
    file: UploadFile,
    caller: CallerDependency,
    dry_run: bool = False,
    default_internship_code: Code | None = None,
) -> RosterResponse:
    """Import a delimited text file or an .xlsx workbook. Its name and media type are ignored.

    `default_internship_code` applies to each row that has no internship code.
    """
    with caller.begin() as transaction:
        require_role(transaction, "head")
        roster = parse_roster(file.file.read(), default_internship_code)
        return service.enrol_students(transaction, roster, dry_run=dry_run)


@router.get("/sample", response_class=StreamingResponse, responses=CSV_RESPONSES)
def get_sample_roster(caller: CallerDependency, language: LanguageDependency) -> StreamingResponse:
    with caller.begin() as transaction:
        require_role(transaction, "head")
        rows = [build_sample_row(transaction)]
    return build_csv_response("roster", SAMPLE_HEADER_BY_LANGUAGE[language], rows, language)
