from sqlalchemy import select

from pinard.enrollments.models import Enrollment
from pinard.users.models import User

# An enrollment keeps a deactivated consultant, so that reactivating her restores her students.
IS_UNASSIGNED = Enrollment.consultant_id.is_(None) | Enrollment.consultant_id.in_(
    select(User.id).where(~User.active).correlate(None)
)
