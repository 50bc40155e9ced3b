"""Reads what a logbook prints."""

from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Row, select

from pinard.courses.models import Course
from pinard.database import Transaction
from pinard.enrollments.models import Enrollment
from pinard.goals.models import Goal
from pinard.internships.models import Internship
from pinard.requirements.prior_credits import list_prior_credits
from pinard.requirements.schemas import PriorCreditResponse, RequirementProgress
from pinard.requirements.totals import list_requirement_progress
from pinard.submissions.models import Submission
from pinard.templates.models import Template
from pinard.templates.schemas import TemplateResponse
from pinard.templates.service import list_template_versions
from pinard.users.models import User
from pinard.users.roles import require_role


@dataclass(frozen=True)
class ApprovedForm:
    care_date: date
    # `HH:MM`, or empty without an answer to a time field.
    care_time: str
    template: TemplateResponse
    values: dict[str, Any]
    requirement_ids: set[UUID | None]
    reviewer_name: str
    approval_date: date


@dataclass(frozen=True)
class InternshipRecord:
    code: str
    course_title: str
    site_name: str
    unit: str
    start_date: date
    end_date: date
    status: str
    consultant_name: str | None
    forms: list[ApprovedForm]

    def list_consultant_names(self) -> list[str]:
        """Prefer those who approved the forms, since a later transfer changes `consultant_name`."""
        reviewer_names = list(dict.fromkeys(form.reviewer_name for form in self.forms))
        return reviewer_names or ([self.consultant_name] if self.consultant_name else [])


@dataclass(frozen=True)
class LogbookRecord:
    department_name: str
    student_name: str
    student_number: str | None
    issue_date: date
    time_zone: ZoneInfo
    requirements: list[RequirementProgress]
    prior_credits: list[PriorCreditResponse]
    internships: list[InternshipRecord]


def get_care_date(template: TemplateResponse, submission: Row[*tuple[Any, ...]]) -> date:
    """Return the answer to the first date field that cannot be in the future, or `started_on`."""
    keys = (f.key for f in template.fields if f.type == "date" and not f.allow_future_date)
    answer = submission.answers.get(next(keys, None))
    return date.fromisoformat(answer) if answer else submission.started_on


def get_care_time(template: TemplateResponse, submission: Row[*tuple[Any, ...]]) -> str:
    keys = (field.key for field in template.fields if field.type == "time")
    return str(submission.answers.get(next(keys, None), ""))


def load_approved_forms(
    transaction: Transaction, student_id: UUID, time_zone: ZoneInfo
) -> dict[UUID, list[ApprovedForm]]:
    """Return the forms of each enrollment in order of care date and time."""
    submissions = transaction.session.execute(
        select(
            Submission.enrollment_id,
            Submission.template_id,
            Submission.template_version,
            Submission.values.label("answers"),
            Submission.goal_ids,
            Submission.started_on,
            Submission.reviewed_at,
            User.full_name.label("reviewer_name"),
        )
        .join(User, User.id == Submission.reviewer_id)
        .where(Submission.student_id == student_id, Submission.status == "approved")
        .order_by(Submission.submitted_at, Submission.id)
    ).all()
    template_ids = {submission.template_id for submission in submissions}
    versions = list_template_versions(transaction, Template.id.in_(template_ids))
    template_by_key = {(template.id, template.version): template for template in versions}
    goal_ids = {goal_id for submission in submissions for goal_id in submission.goal_ids}
    goals = transaction.session.scalars(select(Goal).where(Goal.id.in_(goal_ids)))
    requirement_id_by_goal = {goal.id: goal.requirement_id for goal in goals}
    forms: dict[UUID, list[ApprovedForm]] = {}
    for submission in submissions:
        template = template_by_key[submission.template_id, submission.template_version]
        form = ApprovedForm(
            care_date=get_care_date(template, submission),
            care_time=get_care_time(template, submission),
            template=template,
            values=submission.answers,
            requirement_ids={requirement_id_by_goal[goal_id] for goal_id in submission.goal_ids},
            reviewer_name=submission.reviewer_name,
            approval_date=submission.reviewed_at.astimezone(time_zone).date(),
        )
        forms.setdefault(submission.enrollment_id, []).append(form)
    return {
        key: sorted(items, key=lambda form: (form.care_date, form.care_time))
        for key, items in forms.items()
    }


def load_internships(
    transaction: Transaction, student_id: UUID, time_zone: ZoneInfo
) -> list[InternshipRecord]:
    forms = load_approved_forms(transaction, student_id, time_zone)
    rows = transaction.session.execute(
        select(Enrollment, Internship, Course.title, User.full_name)
        .join(Internship, Internship.id == Enrollment.internship_id)
        .join(Course, Course.id == Internship.course_id)
        .outerjoin(User, User.id == Enrollment.consultant_id)
        .where(Enrollment.student_id == student_id)
        .order_by(Internship.start_date, Internship.code)
    )
    return [
        InternshipRecord(
            code=internship.code,
            course_title=course_title,
            site_name=internship.site_name,
            unit=internship.unit,
            start_date=internship.start_date,
            end_date=internship.end_date,
            status=enrollment.status,
            consultant_name=consultant_name,
            forms=forms.get(enrollment.id, []),
        )
        for enrollment, internship, course_title, consultant_name in rows
    ]


def load_logbook_record(transaction: Transaction, student_id: UUID) -> LogbookRecord:
    user = transaction.user
    require_role(transaction, "student", "head")
    requirements = list_requirement_progress(transaction, student_id)
    student = user if user.role == "student" else transaction.get_row(User, student_id)
    time_zone = ZoneInfo(user.department_timezone)
    return LogbookRecord(
        department_name=user.department_name,
        student_name=student.full_name,
        student_number=student.student_number,
        issue_date=transaction.today,
        time_zone=time_zone,
        requirements=requirements,
        prior_credits=list_prior_credits(transaction, student_id),
        internships=load_internships(transaction, student_id, time_zone),
    )
