from sqlalchemy import func, select

from pinard.database import Transaction
from pinard.reviews.schemas import QueueSummary
from pinard.submissions.filters import build_filter_conditions, build_scope_conditions
from pinard.submissions.models import Submission
from pinard.submissions.schemas import SubmissionScope
from pinard.users.roles import require_role


def summarize_queue(transaction: Transaction, scope: SubmissionScope) -> QueueSummary:
    require_role(transaction, "consultant", "head")
    statement = select(
        func.count().label("pending_count"),
        func.min(Submission.submitted_at).label("oldest_submitted_at"),
        *(
            func.count().filter(condition).label(f"{name}_count")
            for name, condition in build_filter_conditions(transaction).items()
        ),
    ).where(Submission.status == "pending", *build_scope_conditions(scope))
    return QueueSummary.model_validate(transaction.session.execute(statement).one())
