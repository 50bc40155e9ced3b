"""Counts from the paper logbooks of the years before the department used Pinard."""

from math import ceil
from random import Random

from dev.demo.client import DemoClient
from dev.demo.people import HEAD_EMAIL, STUDENTS

MIN_CREDITED_TARGET = 20


def record_prior_credit(client: DemoClient) -> None:
    """Credit each student so that her totals come near her `completion_ratio` of each target."""
    random = Random(0)
    report = client.call(HEAD_EMAIL, "GET", "/reports/graduation")
    row_by_name = {row["full_name"]: row for row in report["students"]}
    for student in STUDENTS:
        row = row_by_name[student.full_name]
        for requirement, cell in zip(report["requirements"], row["cells"], strict=True):
            ratio = student.completion_ratio + random.uniform(-0.1, 0.1)
            credit_count = ceil(requirement["target_count"] * ratio) - cell["total_count"]
            is_credited = requirement["target_count"] > MIN_CREDITED_TARGET or ratio > 1
            if student.completion_ratio and is_credited and credit_count > 0:
                body = {
                    "requirement_id": requirement["id"],
                    "credit_count": credit_count,
                    "note": "Paper logbook, years 2 and 3",
                }
                client.call(HEAD_EMAIL, "POST", f"/students/{row['id']}/prior-credits", body)
