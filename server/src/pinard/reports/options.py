"""The values that the filters of reports and of the review queue offer."""

from sqlalchemy import and_, or_, select

from pinard.courses.models import Course
from pinard.database import Transaction
from pinard.enrollments.models import Enrollment
from pinard.internships.models import Internship
from pinard.reports.schemas import FilterOptions
from pinard.templates.models import Template, TemplateVersion
from pinard.users.models import User

SELECT_INTERNSHIPS = (
    select(*Internship.__table__.c, Course.term)
    .join(Course, Course.id == Internship.course_id)
    .order_by(Internship.start_date.desc(), Internship.code)
)
SELECT_TEMPLATES = select(Template.id, Template.internship_id, TemplateVersion.title).join(
    TemplateVersion,
    and_(
        TemplateVersion.template_id == Template.id,
        TemplateVersion.version == Template.current_version,
    ),
)
SELECT_CONSULTANTS = select(User.id, User.full_name).where(
    or_(and_(User.role == "consultant", User.active), User.id.in_(select(Enrollment.consultant_id)))
)


def list_filter_options(transaction: Transaction) -> FilterOptions:
    execute = transaction.session.execute
    return FilterOptions.model_validate(
        {
            "internships": execute(SELECT_INTERNSHIPS).all(),
            "templates": execute(SELECT_TEMPLATES).all(),
            "consultants": execute(SELECT_CONSULTANTS).all(),
        }
    )
