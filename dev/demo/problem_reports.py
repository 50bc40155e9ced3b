"""Problem reports of the demo students, one in each status."""

from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from PIL import Image, ImageDraw

from dev.demo.client import DemoClient
from dev.demo.people import HEAD_EMAIL, STUDENTS

# Student index, age in days, category, text, and the head's changes.
REPORTS: list[tuple[int, int, str, str, dict[str, str]]] = [
    (
        0,
        9,
        "form_content",
        "The birth record has no option for a water birth.",
        {"status": "closed", "reply": "Thank you. Please write it in the note for now."},
    ),
    (
        4,
        3,
        "placement",
        "Six of us share each night shift, so we rarely get to attend a birth.",
        {"status": "in_progress", "reply": "I am meeting the ward manager on Thursday."},
    ),
    (2, 1, "app_error", "I cannot save a birth weight under 250 g. See the screenshot.", {}),
    (0, 0, "other", "My surname changes next month. Who can correct it in my logbook?", {}),
]


def draw_screenshot() -> bytes:
    image = Image.new("RGB", (720, 540), "whitesmoke")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, 0, 720, 130), "steelblue")
    canvas.text((40, 44), "Birth record", "white", font_size=40)
    canvas.text((40, 190), "Birth weight *", "black", font_size=28)
    canvas.rounded_rectangle((40, 240, 680, 340), 28, "white", "firebrick", 3)
    canvas.text((70, 272), "240", "black", font_size=32)
    canvas.text((40, 360), "Enter 250 or more", "firebrick", font_size=26)
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def create_problem_reports(client: DemoClient) -> None:
    """Create reports dated up to `client.now`, which has the same value afterwards."""
    now = client.now
    for student_index, age_days, category, text, changes in REPORTS:
        client.now = now - timedelta(days=age_days)
        report = client.call(
            STUDENTS[student_index].email,
            "POST",
            "/problem-reports",
            data={"id": str(uuid4()), "category": category, "text": text},
            files={"screenshot": draw_screenshot()} if category == "app_error" else None,
        )
        if changes:
            client.call(HEAD_EMAIL, "PATCH", f"/problem-reports/{report['id']}", changes)
    client.now = now
