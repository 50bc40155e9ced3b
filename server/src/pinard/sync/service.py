from importlib.metadata import version

from sqlalchemy import text

from pinard.database import Transaction
from pinard.enrollments.schemas import EnrollmentQuery
from pinard.enrollments.service import list_enrollments
from pinard.goals.schemas import GoalQuery
from pinard.goals.service import list_goal_progress
from pinard.internships.service import list_internships
from pinard.problem_reports.service import list_own_problem_reports
from pinard.requirements.totals import list_requirement_progress
from pinard.submissions.queries import load_visible_submissions_json
from pinard.sync.schemas import Snapshot
from pinard.templates.service import list_template_versions
from pinard.users.roles import require_role

SERVER_VERSION = version("pinard")

# Every change to a snapshot writes a row that the student can read in one of these tables.
SNAPSHOT_TABLES = (
    "submissions",
    "templates",
    "goal_rules",
    "goals",
    "enrollments",
    "internships",
    "requirements",
    "prior_credits",
    "problem_reports",
)
# `xmin` is the transaction that last wrote a row. Unlike a timestamp cursor, a hash over all
# rows cannot skip a transaction that commits out of order.
ROW_VERSIONS = " UNION ALL ".join(f"SELECT id, xmin::text FROM {name}" for name in SNAPSHOT_TABLES)
HASH_ROW_VERSIONS = text(
    f"""
    SELECT md5(coalesce(string_agg(id || row_version, ',' ORDER BY id), ''))
    FROM ({ROW_VERSIONS} UNION ALL SELECT id, full_name FROM users) AS rows (id, row_version)
    """
)


def compute_etag(transaction: Transaction) -> str:
    """Call before `build_snapshot_json`: a write between the two then only repeats a download."""
    require_role(transaction, "student")
    row_hash = transaction.session.scalar(HASH_ROW_VERSIONS)
    return f'W/"{SERVER_VERSION}-{transaction.today}-{row_hash}"'


def build_snapshot_json(transaction: Transaction) -> str:
    """Read each list before the lists that it references, so that no reference is missing."""
    submissions_json = load_visible_submissions_json(transaction)
    snapshot = Snapshot(
        submissions=[],
        templates=list_template_versions(transaction),
        goals=list_goal_progress(transaction, GoalQuery(student_id=transaction.user.id)),
        requirements=list_requirement_progress(transaction, transaction.user.id),
        enrollments=list_enrollments(transaction, EnrollmentQuery()),
        internships=list_internships(transaction),
        problem_reports=list_own_problem_reports(transaction),
    )
    # Parsing the submissions only to serialise them again would take most of the request's time.
    return snapshot.model_dump_json().replace(
        '"submissions":[]', f'"submissions":{submissions_json}', 1
    )
