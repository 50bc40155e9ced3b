"""The shifts of the demo students, and the reviews that follow them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from random import Random
from typing import Any
from uuid import uuid4

from dev.demo.answers import generate_answers
from dev.demo.client import DemoClient
from dev.demo.forms import DemoInternship
from dev.demo.people import HEAD_EMAIL, STUDENTS, DemoStudent

Upload = dict[str, Any]

CORRECTED_KEY_BY_REASON = {
    "Please check the birth weight.": "birth_weight",
    "Please check the blood pressure against the ward record.": "systolic",
    "The weight does not match the baby’s chart.": "baby_weight",
    "Please check the gestation.": "gestation",
    "Please check the woman’s age.": "age",
}
# Each student's first birth record. Random births can miss the breech goal altogether.
BREECH_SIMULATION_ANSWERS = {"part": "conducted", "simulated": True, "presentation": "breech"}


@dataclass
class InternshipSimulation:
    client: DemoClient
    internship: DemoInternship
    internship_id: str
    random: Random

    def __post_init__(self) -> None:
        query = f"?internship_id={self.internship_id}"
        self.templates = self.client.call(HEAD_EMAIL, "GET", f"/templates{query}")["items"]
        self.breech_trained_emails: set[str] = set()
        self.enrollment_id_by_email = {}
        for student in STUDENTS:
            (enrollment,) = self.client.call(student.email, "GET", f"/enrollments{query}")["items"]
            self.enrollment_id_by_email[student.email] = enrollment["id"]

    def send_uploads(self, student: DemoStudent, uploads: list[Upload]) -> None:
        response = self.client.call(student.email, "POST", "/submissions/batch", {"items": uploads})
        if errors := [result["error"] for result in response["items"] if result["error"]]:
            raise RuntimeError(f"demo uploads were refused: {errors}")

    def upload_shift(self, student: DemoStudent) -> list[Upload]:
        """Upload the internship's most frequent form, followed by random ones."""
        weights = [self.internship.weight_by_form_key[t["preset_key"]] for t in self.templates]
        templates = [
            self.templates[weights.index(max(weights))],
            *self.random.choices(self.templates, weights, k=student.forms_per_shift - 1),
        ]
        day = self.client.now.date()
        uploads = [
            {
                "id": str(uuid4()),
                "enrollment_id": self.enrollment_id_by_email[student.email],
                "template_id": template["id"],
                "template_version": template["version"],
                "revision": 1,
                "started_on": day.isoformat(),
                "values": generate_answers(template, day, self.random),
            }
            for template in templates
        ]
        if (
            templates[0]["preset_key"] == "birth"
            and student.email not in self.breech_trained_emails
        ):
            uploads[0]["values"] |= BREECH_SIMULATION_ANSWERS
            self.breech_trained_emails.add(student.email)
        self.send_uploads(student, uploads)
        return uploads

    def reject_upload(self, student: DemoStudent, upload: Upload) -> str:
        """Return the key of the answer that the reason asks to correct."""
        reason, key = next(
            item for item in CORRECTED_KEY_BY_REASON.items() if item[1] in upload["values"]
        )
        body = {"decision": "reject", "revision": upload["revision"], "reason": reason}
        path = f"/submissions/{upload['id']}/review"
        self.client.call(str(student.consultant_email), "POST", path, body)
        return key

    def resubmit_upload(self, student: DemoStudent, upload: Upload, key: str) -> None:
        upload["revision"] += 1
        upload["values"][key] += 150 if key.endswith("weight") else 2
        upload["values"]["note"] = "Checked against the ward record."
        self.send_uploads(student, [upload])

    def review_shift(self, student: DemoStudent, uploads: list[Upload], age_days: int) -> None:
        """Leave the first form of a recent shift pending, or rejected for the first student."""
        self.client.now += timedelta(hours=self.random.randrange(3, 40))
        if age_days < 6 or self.random.random() < 0.3:
            key = self.reject_upload(student, uploads[0])
            self.client.now += timedelta(hours=5)
            if age_days >= 6 or student is not STUDENTS[0]:
                self.resubmit_upload(student, uploads[0], key)
        self.client.now += timedelta(hours=2)
        approved = uploads[1:] if age_days < 11 else uploads
        items = [{"id": upload["id"], "revision": upload["revision"]} for upload in approved]
        self.client.call(str(student.consultant_email), "POST", "/reviews/batch", {"items": items})

    def simulate_shifts(self, now: datetime) -> None:
        first_age = self.internship.start_age_days - 2
        last_age = max(0, first_age - 66)
        for age_days in range(first_age, last_age - 1, -self.internship.shift_interval_days):
            for student in STUDENTS:
                is_unsupervised = student.consultant_email is None
                if age_days < student.idle_day_count or (is_unsupervised and age_days > 12):
                    continue
                self.client.now = now - timedelta(age_days, minutes=self.random.randrange(240))
                uploads = self.upload_shift(student)
                if not is_unsupervised and age_days >= 3:
                    self.review_shift(student, uploads, age_days)
