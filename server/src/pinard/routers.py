"""Every router of the API."""

from pinard import health
from pinard.audit import router as audit
from pinard.auth import router as auth
from pinard.courses import router as courses
from pinard.dashboard import router as dashboard
from pinard.enrollments import router as enrollments
from pinard.events import router as events
from pinard.goals import router as goals
from pinard.internships import router as internships
from pinard.logbook import router as logbook
from pinard.presets import router as presets
from pinard.problem_reports import router as problem_reports
from pinard.redactions import router as redactions
from pinard.reports import router as reports
from pinard.requirements import router as requirements
from pinard.reviews import router as reviews
from pinard.roster import router as roster
from pinard.submissions import router as submissions
from pinard.sync import router as sync
from pinard.templates import router as templates
from pinard.users import router as users

ROUTERS = [
    health.router,
    auth.router,
    users.router,
    courses.router,
    internships.router,
    goals.router,
    templates.router,
    roster.router,
    enrollments.router,
    submissions.router,
    reviews.router,
    sync.router,
    problem_reports.router,
    audit.router,
    dashboard.router,
    reports.router,
    events.router,
    requirements.router,
    presets.router,
    logbook.router,
    redactions.router,
]
