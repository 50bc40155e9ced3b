"""A demo department, dated relative to today."""

from datetime import date, timedelta

from dev.demo.activity import simulate_internship
from dev.demo.client import DemoClient
from dev.demo.forms import create_forms
from dev.demo.people import CONSULTANT_NAME_BY_EMAIL, HEAD_EMAIL, HEAD_NAME, STUDENTS
from pinard.clock import get_system_time
from pinard.departments.service import DepartmentCreate, create_department
from pinard.settings import Settings

DEMO_LOGINS = {
    "student": STUDENTS[0].email,
    "consultant": STUDENTS[0].consultant_email,
    "head": HEAD_EMAIL,
}


def create_internship(
    client: DemoClient, code: str, site: tuple[str, str], start_date: date
) -> str:
    """Create a ten-week internship with its course and forms, and enrol every student."""
    term = f"{'Spring' if 2 <= start_date.month <= 7 else 'Autumn'} {start_date.year}"
    course_body = {"code": code[:5], "title": f"Clinical practice: {site[1].lower()}", "term": term}
    course = client.call(HEAD_EMAIL, "POST", "/courses", course_body)
    body = {
        "course_id": course["id"],
        "code": code,
        "site_name": site[0],
        "unit": site[1],
        "start_date": start_date.isoformat(),
        "end_date": (start_date + timedelta(days=69)).isoformat(),
    }
    internship_id: str = client.call(HEAD_EMAIL, "POST", "/internships", body)["id"]
    create_forms(client, internship_id)
    rows = [
        {
            "email": student.email,
            "full_name": student.full_name,
            "student_number": f"{417 + index:05d}",
            "internship_code": code,
            "consultant_email": student.consultant_email,
            "graduation_year": (get_system_time() + timedelta(days=180)).year,
        }
        for index, student in enumerate(STUDENTS)
    ]
    client.call(HEAD_EMAIL, "POST", "/enrol", {"rows": rows})
    return internship_id


def seed_demo_department(settings: Settings) -> None:
    now = get_system_time()
    client = DemoClient(settings, now - timedelta(days=40))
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
    start_date = now.date() - timedelta(days=38)
    internship_id = create_internship(
        client, "EBE-402", ("City Hospital", "Labour ward"), start_date
    )
    simulate_internship(client, internship_id, now, range(36, -1, -4))
