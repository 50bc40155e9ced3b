"""The shifts of the demo students, and the reviews that follow them."""

from datetime import datetime, timedelta
from random import Random
from typing import Any
from uuid import uuid4

from dev.demo.answers import generate_answers
from dev.demo.client import DemoClient
from dev.demo.people import STUDENTS, DemoStudent

REJECTION_REASON = "Please check the values and add the missing detail."


def upload_shift(
    client: DemoClient, student: DemoStudent, internship_id: str, random: Random
) -> list[dict[str, Any]]:
    query = f"?internship_id={internship_id}"
    (enrollment,) = client.call(student.email, "GET", f"/enrollments{query}")["items"]
    templates = client.call(student.email, "GET", f"/templates{query}")["items"]
    uploads = [
        {
            "id": str(uuid4()),
            "enrollment_id": enrollment["id"],
            "template_id": template["id"],
            "template_version": template["version"],
            "revision": 1,
            "started_on": client.now.date().isoformat(),
            "values": generate_answers(template["fields"], client.now.date(), random),
        }
        for template in random.choices(templates, k=student.forms_per_shift)
    ]
    results = client.call(student.email, "POST", "/submissions/batch", {"items": uploads})["items"]
    if errors := [result["error"] for result in results if result["error"]]:
        raise RuntimeError(f"demo uploads were refused: {errors}")
    return uploads


def reject_upload(client: DemoClient, student: DemoStudent, upload: dict[str, Any]) -> None:
    body = {"decision": "reject", "revision": upload["revision"], "reason": REJECTION_REASON}
    client.call(str(student.consultant_email), "POST", f"/submissions/{upload['id']}/review", body)


def resubmit_upload(client: DemoClient, student: DemoStudent, upload: dict[str, Any]) -> None:
    upload["revision"] += 1
    upload["values"]["note"] = "Checked against the ward record."
    client.call(student.email, "POST", "/submissions/batch", {"items": [upload]})


def approve_uploads(
    client: DemoClient, student: DemoStudent, uploads: list[dict[str, Any]]
) -> None:
    items = [{"id": upload["id"], "revision": upload["revision"]} for upload in uploads]
    client.call(str(student.consultant_email), "POST", "/reviews/batch", {"items": items})


def simulate_internship(
    client: DemoClient, internship_id: str, now: datetime, shift_ages: range
) -> None:
    """Add a shift per student for each age in days. Recent shifts are not all reviewed."""
    random = Random(shift_ages.start)
    for age in shift_ages:
        for student in STUDENTS:
            if age < student.idle_day_count:
                continue
            client.now = now - timedelta(days=age, minutes=random.randrange(240))
            uploads = upload_shift(client, student, internship_id, random)
            if student.consultant_email is None or age < 3:
                continue
            client.now += timedelta(hours=random.randrange(3, 40))
            if age < 6 or random.random() < 0.3:
                reject_upload(client, student, uploads[0])
                client.now += timedelta(hours=5)
                if age < 6 and student is STUDENTS[0]:
                    uploads.pop(0)
                else:
                    resubmit_upload(client, student, uploads[0])
            client.now += timedelta(hours=2)
            approve_uploads(client, student, uploads[1:] if age < 11 else uploads)
