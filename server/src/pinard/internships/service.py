from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select

from pinard.audit.recording import insert_audited_row, record_events, update_audited_row
from pinard.database import Transaction
from pinard.enrollments.models import Enrollment
from pinard.enrollments.service import replace_enrollment_status
from pinard.errors import InvalidInputError
from pinard.internships.models import Internship
from pinard.internships.schemas import InternshipCreate, InternshipResponse, InternshipUpdate

DEFAULT_GRACE_PERIOD = timedelta(days=30)


def fold_code(code: str) -> str:
    """Remove letter case. The Turkish dotted and dotless i both become `i`."""
    return code.replace("İ", "i").replace("ı", "i").casefold()


def validate_dates(start_date: date, end_date: date, late_upload_until: date) -> None:
    if end_date < start_date:
        raise InvalidInputError({"end_date": "before_start_date"})
    if late_upload_until < end_date:
        raise InvalidInputError({"late_upload_until": "before_end_date"})


def list_internships(transaction: Transaction) -> list[InternshipResponse]:
    statement = select(Internship).order_by(Internship.start_date.desc(), Internship.code)
    return [
        InternshipResponse.model_validate(row) for row in transaction.session.scalars(statement)
    ]


def create_internship(transaction: Transaction, request: InternshipCreate) -> InternshipResponse:
    late_upload_until = request.late_upload_until or request.end_date + DEFAULT_GRACE_PERIOD
    validate_dates(request.start_date, request.end_date, late_upload_until)
    internship = insert_audited_row(
        transaction,
        "internship",
        Internship,
        **request.model_dump(exclude={"late_upload_until"}),
        code_key=fold_code(request.code),
        late_upload_until=late_upload_until,
    )
    return InternshipResponse.model_validate(internship)


def reopen_internship(transaction: Transaction, internship: Internship) -> None:
    was_active = Enrollment.id.in_(internship.closed_enrollment_ids)
    replace_enrollment_status(transaction, was_active, "completed", "active")
    transaction.update_row(internship, {"is_closed": False, "closed_enrollment_ids": []})
    record_events(transaction, "internship", [internship.id], "reopened")


def compute_upload_deadline(internship: Internship, end_date: date) -> date:
    """Keep the length of the grace period, unless closing has extended it by ending early."""
    if not internship.is_closed:
        return end_date + (internship.late_upload_until - internship.end_date)
    if end_date <= internship.end_date:
        return internship.late_upload_until
    return max(internship.late_upload_until, end_date + DEFAULT_GRACE_PERIOD)


def update_internship(
    transaction: Transaction, internship_id: UUID, request: InternshipUpdate
) -> InternshipResponse:
    """Apply `request`. An `end_date` after today reopens a closed internship."""
    internship = transaction.get_row(Internship, internship_id, lock=True)
    end_date = request.end_date or internship.end_date
    late_upload_until = request.late_upload_until or compute_upload_deadline(internship, end_date)
    validate_dates(request.start_date or internship.start_date, end_date, late_upload_until)
    changes = request.get_changes() | {
        "late_upload_until": late_upload_until,
        "code_key": fold_code(request.code or internship.code),
    }
    update_audited_row(transaction, "internship", internship, changes)
    if internship.is_closed and end_date > transaction.today:
        reopen_internship(transaction, internship)
    return InternshipResponse.model_validate(internship)
