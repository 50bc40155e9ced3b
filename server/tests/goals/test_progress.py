from datetime import UTC, datetime

import pytest

from tests.support.department import BIRTH_VALUES


def get_progress(department, goal=None):
    goal_id = (goal or department.goal)["id"]
    return next(item for item in department.student.list_items("/goals") if item["id"] == goal_id)


def test_five_approvals_of_twenty_are_25_percent(department):
    for _ in range(5):
        department.approve(department.submit())
    assert get_progress(department)["progress_percent"] == 25


def test_pending_is_counted_separately_and_rejected_not_at_all(department):
    department.submit()
    department.reject(department.submit())
    progress = get_progress(department)
    assert (progress["approved_count"], progress["pending_count"]) == (0, 1)


def test_percentage_is_capped_and_count_is_not(department):
    department.head.patch(f"/goals/{department.goal['id']}", {"target_count": 1})
    for _ in range(2):
        department.approve(department.submit())
    progress = get_progress(department)
    assert (progress["approved_count"], progress["progress_percent"]) == (2, 100)


def test_rule_added_later_counts_earlier_matching_submissions(department):
    department.approve(department.submit())
    department.approve(department.submit(values=BIRTH_VALUES | {"part": "assisted"}))
    goal = department.create_goal("Conducted", 10)
    department.update_template(
        goal_rules=[{"goal_id": goal["id"], "conditions": {"part": "conducted"}}]
    )
    assert get_progress(department, goal)["approved_count"] == 1


def test_removed_rule_stops_counting(department):
    department.approve(department.submit())
    department.update_template(goal_rules=[])
    assert get_progress(department)["approved_count"] == 0


def test_submission_that_matches_two_rules_counts_once(department):
    rules = [
        {"goal_id": department.goal["id"], "conditions": conditions}
        for conditions in ({}, {"part": "conducted"})
    ]
    department.update_template(goal_rules=rules)
    department.approve(department.submit())
    assert get_progress(department)["approved_count"] == 1


@pytest.mark.parametrize(("submission_count", "expected"), [(7, True), (8, False)])
def test_goal_is_behind_under_75_percent_of_schedule(department, submission_count, expected):
    # 32 of 68 days have elapsed: 0.75 * 20 * 32 / 68 = 7.06.
    for _ in range(submission_count):
        department.submit()
    assert get_progress(department)["is_behind_schedule"] is expected


def test_goal_is_not_behind_in_the_first_week(department, clock):
    clock.now = datetime(2027, 2, 14, tzinfo=UTC)
    assert get_progress(department)["is_behind_schedule"] is False


def test_weekly_pace_divides_the_remainder_by_the_weeks_left(department):
    # 20 forms in 36 days.
    assert get_progress(department)["weekly_pace"] == 4
