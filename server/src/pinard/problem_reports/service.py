from sqlalchemy import select

from pinard.database import Transaction
from pinard.problem_reports.models import ProblemReport
from pinard.problem_reports.schemas import ProblemReportResponse


def list_own_problem_reports(transaction: Transaction) -> list[ProblemReportResponse]:
    reports = transaction.session.scalars(
        select(ProblemReport)
        .where(ProblemReport.reporter_id == transaction.user.id)
        .order_by(ProblemReport.created_at.desc(), ProblemReport.id)
    )
    return [ProblemReportResponse.model_validate(report) for report in reports]
