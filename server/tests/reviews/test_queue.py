import pytest


def list_queue_ids(actor, **params):
    return [item["id"] for item in actor.list_items("/submissions", status="pending", **params)]


@pytest.mark.parametrize(
    ("search", "is_found"),
    [("ipek", True), ("ISIK", True), ("ışık birth", True), ("zeynep", False), ("%", False)],
)
def test_search_ignores_case_and_diacritics(department, search, is_found):
    department.submit()
    department.head.patch(f"/users/{department.student.id}", {"full_name": "İpek Işık"})
    assert bool(list_queue_ids(department.consultant, search=search)) == is_found


@pytest.mark.parametrize(("day_count", "expected_count"), [(7, 0), (8, 1)])
def test_overdue_means_more_than_seven_days(department, clock, day_count, expected_count):
    department.submit()
    clock.advance(days=day_count)
    assert len(list_queue_ids(department.consultant, filter="overdue")) == expected_count
    assert department.consultant.get("/reviews/summary")["overdue_count"] == expected_count


def test_head_filters_by_consultant(department):
    assigned = department.submit()
    unassigned = department.submit(department.enrol_student("Ece"))
    consultant_id = department.consultant.id
    assert list_queue_ids(department.head, consultant_id=consultant_id) == [assigned["id"]]
    assert list_queue_ids(department.head, filter="unassigned") == [unassigned["id"]]


def test_summary_counts_only_the_visible_pending_submissions(department):
    upload = department.submit()
    department.reject(upload)
    department.submit(id=upload["id"], revision=2)
    department.approve(department.submit())
    department.submit(department.other_student)
    summary = department.consultant.get("/reviews/summary")
    assert (summary["pending_count"], summary["resubmitted_count"]) == (1, 1)


def test_late_filter_selects_uploads_after_the_end_date(department, clock):
    department.submit()
    department.head.patch(f"/internships/{department.internship['id']}", {"end_date": "2027-03-12"})
    clock.advance(days=1)
    late_upload = department.submit()
    assert list_queue_ids(department.consultant, filter="late") == [late_upload["id"]]


def test_unassigned_filter_selects_the_submissions_of_a_deactivated_consultant(department):
    expected_id = department.submit()["id"]
    department.submit(department.other_student)
    department.head.patch(f"/users/{department.consultant.id}", {"active": False})
    items = department.head.list_items("/submissions", status="pending", filter="unassigned")
    assert [item["id"] for item in items] == [expected_id]
