from pinard.enrollments.schemas import EnrollmentResponse
from pinard.goals.schemas import GoalProgressResponse
from pinard.internships.schemas import InternshipResponse
from pinard.problem_reports.schemas import ProblemReportResponse
from pinard.requirements.schemas import RequirementProgress
from pinard.schemas import ResponseModel
from pinard.submissions.schemas import SubmissionResponse
from pinard.templates.schemas import TemplateResponse


class Snapshot(ResponseModel):
    """Everything that a student's screens show."""

    submissions: list[SubmissionResponse]
    templates: list[TemplateResponse]
    goals: list[GoalProgressResponse]
    requirements: list[RequirementProgress]
    enrollments: list[EnrollmentResponse]
    internships: list[InternshipResponse]
    problem_reports: list[ProblemReportResponse]
