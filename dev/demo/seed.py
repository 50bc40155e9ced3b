"""A demo department, dated relative to today."""

from datetime import datetime, timedelta
from random import Random

from dev.demo.activity import InternshipSimulation
from dev.demo.client import DemoClient
from dev.demo.forms import FINISHED_INTERNSHIP, RUNNING_INTERNSHIP, DemoInternship
from dev.demo.people import CONSULTANT_NAME_BY_EMAIL, HEAD_EMAIL, HEAD_NAME, STUDENTS
from dev.demo.prior_credit import record_prior_credit
from dev.demo.problem_reports import create_problem_reports
from pinard.clock import get_system_time
from pinard.departments.service import DepartmentCreate, create_department
from pinard.settings import Settings

DEMO_LOGINS = {
    "student": STUDENTS[0].email,
    "consultant": STUDENTS[0].consultant_email,
    "head": HEAD_EMAIL,
}


def create_internship(client: DemoClient, internship: DemoInternship, now: datetime) -> str:
    """Create a ten-week internship with its course and forms."""
    start_date = now.date() - timedelta(days=internship.start_age_days)
    term = f"{'Spring' if 2 <= start_date.month <= 7 else 'Autumn'} {start_date.year}"
    course_body = {"code": internship.code[:5], "title": internship.course_title, "term": term}
    body = {
        "course_id": client.call(HEAD_EMAIL, "POST", "/courses", course_body)["id"],
        "code": internship.code,
        "site_name": internship.site_name,
        "unit": internship.unit,
        "start_date": start_date.isoformat(),
        "end_date": (start_date + timedelta(days=69)).isoformat(),
    }
    internship_id: str = client.call(HEAD_EMAIL, "POST", "/internships", body)["id"]
    preset_body = {
        "internship_id": internship_id,
        "form_keys": list(internship.weight_by_form_key),
        "goal_targets": internship.goal_targets,
    }
    client.call(HEAD_EMAIL, "POST", "/presets/midwifery", preset_body)
    return internship_id


def enrol_students(client: DemoClient, internship_code: str, now: datetime) -> None:
    final_year = (now + timedelta(days=180)).year
    rows = [
        {
            "email": student.email,
            "full_name": student.full_name,
            "student_number": f"{417 + index:05d}",
            "internship_code": internship_code,
            "consultant_email": student.consultant_email,
            "graduation_year": final_year if student.completion_ratio else final_year + 1,
        }
        for index, student in enumerate(STUDENTS)
    ]
    client.call(HEAD_EMAIL, "POST", "/enrol", {"rows": rows})


def simulate_internship(client: DemoClient, internship: DemoInternship, now: datetime) -> None:
    client.now = now - timedelta(days=internship.start_age_days + 2)
    internship_id = create_internship(client, internship, now)
    enrol_students(client, internship.code, now)
    simulation = InternshipSimulation(client, internship, internship_id, Random(internship.code))
    simulation.simulate_shifts(now)


def complete_enrollments(client: DemoClient) -> None:
    for enrollment in client.call(HEAD_EMAIL, "GET", "/enrollments")["items"]:
        path = f"/enrollments/{enrollment['id']}"
        client.call(HEAD_EMAIL, "PATCH", path, {"status": "completed"})


def seed_demo_department(settings: Settings) -> None:
    now = get_system_time()
    client = DemoClient(settings, now - timedelta(days=FINISHED_INTERNSHIP.start_age_days + 3))
    department = DepartmentCreate.model_validate(
        {
            "name": "Department of Midwifery",
            "timezone": "Europe/Istanbul",
            "language": "en",
            "head_email": HEAD_EMAIL,
            "head_name": HEAD_NAME,
        }
    )
    create_department(settings.database_url, department, client.now)
    for email, full_name in CONSULTANT_NAME_BY_EMAIL.items():
        body = {"email": email, "full_name": full_name, "role": "consultant"}
        client.call(HEAD_EMAIL, "POST", "/users", body)
    simulate_internship(client, FINISHED_INTERNSHIP, now)
    complete_enrollments(client)
    simulate_internship(client, RUNNING_INTERNSHIP, now)
    client.now = now - timedelta(days=13)
    record_prior_credit(client)
    client.now = now
    create_problem_reports(client)
