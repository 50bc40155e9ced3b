from sqlalchemy import insert

from pinard.audit.recording import record_events
from pinard.database import Transaction
from pinard.enrollments.models import Enrollment
from pinard.roster.planning import RosterPlan, RowError, ValidRow, start_plan, validate_row
from pinard.roster.schemas import Roster, RosterResponse, RosterRowResult


def apply_plan(transaction: Transaction, plan: RosterPlan) -> None:
    department_id = transaction.user.department_id
    for student in plan.new_students:
        student.department_id = department_id
        student.language = transaction.user.department_language
        student.created_at = transaction.now
    transaction.session.add_all(plan.new_students)
    transaction.session.flush()
    if plan.new_enrollments:
        shared_columns = {"department_id": department_id, "created_at": transaction.now}
        transaction.session.execute(
            insert(Enrollment), [row | shared_columns for row in plan.new_enrollments]
        )
    record_events(transaction, "user", [student.id for student in plan.new_students], "created")
    record_events(transaction, "enrollment", [row["id"] for row in plan.new_enrollments], "created")


def enrol_students(transaction: Transaction, roster: Roster, *, dry_run: bool) -> RosterResponse:
    """Import the valid rows and skip the others. With `dry_run`, only report the results."""
    transaction.lock_department("roster")
    valid_rows: dict[int, ValidRow] = {}
    error_codes = dict(roster.error_code_by_line_number)
    for line_number, row in roster.row_by_line_number.items():
        if line_number in error_codes:
            continue
        try:
            valid_rows[line_number] = validate_row(row)
        except RowError as error:
            error_codes[line_number] = error.code

    plan = start_plan(transaction, [row.email for row in valid_rows.values()])
    statuses = {}
    for line_number, valid_row in valid_rows.items():
        try:
            statuses[line_number] = plan.add_row(valid_row)
            valid_row.internship_code = plan.get_internship(valid_row).code
        except RowError as error:
            error_codes[line_number] = error.code
    if not dry_run:
        apply_plan(transaction, plan)

    results = [
        RosterRowResult.model_validate(
            {
                **dict(valid_rows.get(line_number, row)),
                "row_number": row_number,
                "line_number": line_number,
                "status": statuses.get(line_number, "error"),
                "error_code": error_codes.get(line_number),
            }
        )
        for row_number, (line_number, row) in enumerate(roster.row_by_line_number.items(), start=1)
    ]
    return RosterResponse(rows=results, ignored_columns=roster.ignored_columns)
