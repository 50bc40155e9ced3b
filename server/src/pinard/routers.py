"""Every router of the API."""

from pinard import health
from pinard.auth import router as auth
from pinard.courses import router as courses
from pinard.enrollments import router as enrollments
from pinard.goals import router as goals
from pinard.internships import router as internships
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
]
