"""The records and the eight callers of the access matrix."""

from uuid import uuid4

from tests.access.matrix import build_image
from tests.support.department import BIRTH_VALUES, Department

PRIVATE_TEXT = "Confidential"


class Scenario:
    def __init__(self, client, mailer, domain):
        self.client = client
        self.department = department = Department(client, mailer, domain)
        head, owner = department.head, department.student
        deactivated = department.create_staff("Former", role="head")
        head.patch(f"/users/{deactivated.id}", {"active": False})
        self.actors = {
            "anonymous": None,
            "deactivated": deactivated,
            "other_student": department.other_student,
            "other_consultant": department.other_consultant,
            "other_head": Department(client, mailer, f"other.{domain}").head,
            "consultant": department.consultant,
            "owner": owner,
            "head": head,
        }
        self.requirement = head.post("/requirements", {"title": "Births", "target_count": 40})
        head.patch(f"/goals/{department.goal['id']}", {"requirement_id": self.requirement["id"]})
        self.ids = {
            "today": "2027-03-12",
            "head_id": head.id,
            "consultant_id": department.consultant.id,
            "student_id": owner.id,
            "enrollment_id": owner.enrollment_id,
            "course_id": department.course["id"],
            "internship_id": department.internship["id"],
            "internship_code": department.internship["code"],
            "goal_id": department.goal["id"],
            "template_id": department.template["id"],
            "requirement_id": self.requirement["id"],
        }
        self.add_records(owner)

    def add_records(self, student):
        """Give `student` new records, which the following requests address."""
        department = self.department
        values = BIRTH_VALUES | {"note": PRIVATE_TEXT}
        pending, approved = (department.submit(student, values=values) for _ in range(2))
        department.approve(approved, department.head)
        report = student.call(
            "POST",
            "/problem-reports",
            data={"id": str(uuid4()), "category": "other", "text": PRIVATE_TEXT},
            files={"screenshot": ("screenshot.png", build_image())},
        )
        credit = {"requirement_id": self.requirement["id"], "credit_count": 3, "note": PRIVATE_TEXT}
        self.ids |= {
            "submission_id": pending["id"],
            "pending_id": pending["id"],
            "approved_id": approved["id"],
            "report_id": report["id"],
            "credit_id": department.head.post(f"/students/{student.id}/prior-credits", credit)[
                "id"
            ],
        }

    def send(self, caller, request):
        actor = self.actors[caller]
        headers = {"Authorization": f"Bearer {actor.token}"} if actor else {}
        return self.client.request(headers=headers, **request.build_arguments(self.ids))
