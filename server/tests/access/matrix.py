"""A valid request to every route, and who may make it. The benchmarks time the same requests.

Each request addresses the records of one student, the owner. `{name}` stands for an id of her
department, and `{unique}` for a new value. A caller who is not listed must get 401 or 403. A listed
caller who has no right to the owner's records must get a response without them.
"""

import io
import json
import re
from collections.abc import Mapping
from dataclasses import dataclass, field
from functools import cache
from typing import Any
from uuid import uuid4

from PIL import Image

OWNER, HEAD = frozenset({"owner"}), frozenset({"head"})
STUDENTS = OWNER | {"other_student"}
HEADS = HEAD | {"other_head"}
REVIEWERS = HEAD | {"consultant"}
STAFF = HEADS | {"consultant", "other_consultant"}
READERS = OWNER | REVIEWERS
USERS = STUDENTS | STAFF
EVERYONE = USERS | {"anonymous", "deactivated"}


@dataclass(frozen=True)
class RouteRequest:
    method: str
    url: str
    allowed: frozenset[str]
    body: Any = None
    form: dict[str, str] | None = None
    files: dict[str, tuple[str, bytes]] = field(default_factory=dict)
    allowed_status: int | None = None

    def __str__(self) -> str:
        return f"{self.method} {self.url}"

    def build_arguments(self, values: Mapping[str, Any]) -> dict[str, Any]:
        """Return the arguments of `Client.request`, with the placeholders replaced."""
        unique = uuid4()
        values = {**values, "unique": unique.hex, "new_id": unique}
        text = json.dumps({"url": self.url, "json": self.body, "data": self.form})
        arguments = json.loads(re.sub(r"\{(\w+)\}", lambda match: str(values[match[1]]), text))
        return {"method": self.method, "files": self.files or None, **arguments}


@cache
def build_image() -> bytes:
    content = io.BytesIO()
    Image.linear_gradient("L").resize((540, 1170)).save(content, "PNG")
    return content.getvalue()


INTERNSHIP = {
    "course_id": "{course_id}",
    "code": "{unique}",
    "site_name": "Site",
    "unit": "Unit",
    "start_date": "2030-01-01",
    "end_date": "2030-02-01",
}
TEMPLATE = {
    "internship_id": "{internship_id}",
    "title": "Form",
    "fields": [{"key": "note", "label": "Note", "type": "note"}],
    "goal_rules": [{"goal_id": "{goal_id}"}],
}
UPLOAD = {
    "enrollment_id": "{enrollment_id}",
    "template_id": "{template_id}",
    "template_version": 1,
    "revision": 1,
    "started_on": "{today}",
    "values": {"date": "{today}", "part": "conducted"},
}
ROSTER_ROW = {
    "email": "{unique}@example.edu",
    "full_name": "Ece Tan",
    "student_number": "{unique}",
    "internship_code": "{internship_code}",
}
ROSTER_FILE = b"email,full_name,student_number,internship_code\nece@example.edu,Ece,1,EBE-402\n"
GOAL = {"internship_id": "{internship_id}", "title": "Goal", "target_count": 5}
CREDIT = {"requirement_id": "{requirement_id}", "credit_count": 1, "note": "Paper logbook"}
ASSIGNMENT = {"enrollment_ids": ["{enrollment_id}"], "consultant_id": "{consultant_id}"}
TRANSFER = {"from_consultant_id": "{consultant_id}", "to_consultant_id": "{head_id}"}
APPROVAL = {"decision": "approve", "revision": 1}
APPROVALS = {"items": [{"id": "{pending_id}", "revision": 1}]}
REPORT = {"id": "{new_id}", "category": "other", "text": "A problem"}
CONSULTANT = {"email": "{unique}@example.edu", "full_name": "New", "role": "consultant"}
PRESET = {"internship_id": "{internship_id}", "form_keys": []}
UNKNOWN_EMAIL = {"email": "{unique}@example.edu"}

REQUESTS = [
    RouteRequest("GET", "/health", EVERYONE),
    RouteRequest("POST", "/auth/code", EVERYONE, UNKNOWN_EMAIL),
    RouteRequest(
        "POST", "/auth/verify", EVERYONE, UNKNOWN_EMAIL | {"code": "0"}, allowed_status=400
    ),
    RouteRequest("GET", "/me", USERS),
    RouteRequest("GET", "/sync", STUDENTS),
    RouteRequest("GET", "/users", STAFF),
    RouteRequest("GET", "/courses", USERS),
    RouteRequest("GET", "/internships", USERS),
    RouteRequest("GET", "/enrollments", USERS),
    RouteRequest("GET", "/goals?student_id={student_id}", USERS),
    RouteRequest("GET", "/templates", USERS),
    RouteRequest("GET", "/templates/{template_id}", USERS - {"other_head"}),
    RouteRequest("GET", "/enrol/sample", HEADS),
    RouteRequest("GET", "/submissions", USERS),
    RouteRequest("GET", "/submissions/{submission_id}", READERS),
    RouteRequest("GET", "/reviews/summary", STAFF),
    RouteRequest("GET", "/problem-reports", STUDENTS | HEADS),
    RouteRequest("GET", "/problem-reports/{report_id}", OWNER | HEAD),
    RouteRequest("GET", "/problem-reports/{report_id}/screenshot", OWNER | HEAD),
    RouteRequest("GET", "/audit-events", HEADS),
    RouteRequest("GET", "/dashboard", HEADS),
    RouteRequest("GET", "/reports/filters", STAFF),
    RouteRequest("GET", "/reports/students", STAFF),
    RouteRequest("GET", "/reports/goals?internship_id={internship_id}", STAFF - {"other_head"}),
    RouteRequest(
        "GET", "/reports/weekly-submissions?internship_id={internship_id}", STAFF - {"other_head"}
    ),
    RouteRequest("GET", "/reports/weekly-reviews", STAFF),
    RouteRequest("GET", "/reports/internships", STAFF),
    RouteRequest("GET", "/reports/consultants", HEADS),
    RouteRequest("GET", "/reports/submissions?template_id={template_id}", STAFF - {"other_head"}),
    RouteRequest("GET", "/reports/graduation", HEADS),
    RouteRequest("GET", "/reports/graduation/summary", HEADS),
    RouteRequest("GET", "/requirements", USERS),
    RouteRequest("GET", "/students/{student_id}/requirements", READERS),
    RouteRequest("GET", "/students/{student_id}/prior-credits", READERS),
    RouteRequest("GET", "/students/{student_id}/logbook", OWNER | HEAD),
    RouteRequest("GET", "/presets/midwifery", HEADS),
    RouteRequest("PATCH", "/me", USERS, {"language": "en"}),
    RouteRequest("POST", "/users", HEADS, CONSULTANT),
    RouteRequest("PATCH", "/users/{student_id}", HEAD, {"full_name": "{unique}"}),
    RouteRequest("POST", "/courses", HEADS, {"code": "C", "title": "Course", "term": "Term"}),
    RouteRequest("PATCH", "/courses/{course_id}", HEAD, {"title": "{unique}"}),
    RouteRequest("POST", "/internships", HEAD, INTERNSHIP),
    RouteRequest("PATCH", "/internships/{internship_id}", HEAD, {"unit": "{unique}"}),
    RouteRequest("POST", "/internships/{internship_id}/copy", HEAD, INTERNSHIP),
    RouteRequest("POST", "/goals", HEAD, GOAL),
    RouteRequest("PATCH", "/goals/{goal_id}", HEAD, {"title": "{unique}"}),
    RouteRequest("POST", "/templates", HEAD, TEMPLATE),
    RouteRequest("POST", "/templates/{template_id}/rule-preview", HEAD, {"goal_rules": []}),
    RouteRequest("PUT", "/templates/{template_id}", HEAD, TEMPLATE),
    RouteRequest("PATCH", "/templates/{template_id}", HEAD, {"active": True}),
    RouteRequest("POST", "/enrol", HEADS, {"rows": [ROSTER_ROW]}),
    RouteRequest("POST", "/enrol/csv", HEADS, files={"file": ("roster.csv", ROSTER_FILE)}),
    RouteRequest("PATCH", "/enrollments/{enrollment_id}", HEAD, {"status": "active"}),
    RouteRequest("POST", "/enrollments/assign", HEAD, ASSIGNMENT),
    RouteRequest("PUT", "/submissions/{new_id}", OWNER, UPLOAD),
    RouteRequest("POST", "/submissions/batch", STUDENTS, {"items": [UPLOAD | {"id": "{new_id}"}]}),
    RouteRequest("POST", "/submissions/{pending_id}/review", REVIEWERS, APPROVAL),
    RouteRequest("POST", "/submissions/{approved_id}/revert", HEAD, {"reason": "Wrong form."}),
    RouteRequest("POST", "/submissions/{pending_id}/redactions", HEAD, {"field_key": "note"}),
    RouteRequest("POST", "/reviews/batch", STAFF, APPROVALS),
    RouteRequest(
        "POST",
        "/problem-reports",
        STUDENTS,
        form=REPORT,
        files={"screenshot": ("screenshot.png", build_image())},
    ),
    RouteRequest("PATCH", "/problem-reports/{report_id}", HEAD, {"reply": "{unique}"}),
    RouteRequest("POST", "/requirements", HEADS, {"title": "{unique}", "target_count": 5}),
    RouteRequest("PATCH", "/requirements/{requirement_id}", HEAD, {"title": "{unique}"}),
    RouteRequest("POST", "/students/{student_id}/prior-credits", HEAD, CREDIT),
    RouteRequest("DELETE", "/prior-credits/{credit_id}", HEAD),
    RouteRequest("POST", "/presets/midwifery", HEAD, PRESET),
    # These end what the requests above depend on.
    RouteRequest("POST", "/enrollments/transfer", HEAD, TRANSFER),
    RouteRequest("POST", "/internships/{internship_id}/close", HEAD, {}),
    RouteRequest("POST", "/auth/sign-out", USERS),
]
