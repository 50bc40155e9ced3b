from concurrent.futures import ThreadPoolExecutor

import pytest


@pytest.mark.parametrize("reason", [None, "", "abcd", "      ", "x" * 501])
def test_rejection_requires_a_reason_of_5_to_500_characters(department, reason):
    response = department.review(department.submit(), "reject", reason=reason)
    assert (response.status_code, list(response.json()["details"]["fields"])) == (422, ["reason"])


def test_student_reads_the_reason_and_the_reviewer(department):
    upload = department.submit()
    department.reject(upload, department.head, "Check the weight.")
    stored = department.student.get(f"/submissions/{upload['id']}")
    assert stored["review_comment"] == "Check the weight."
    assert stored["history"][-1]["actor_name"] == "Nur Aydın"


def test_review_returns_409_for_stale_revision(department):
    upload = department.submit()
    department.put_upload(upload | {"revision": 2})
    assert department.review(upload, "approve").json()["code"] == "revision_conflict"


def test_retry_of_own_decision_succeeds_once(department):
    upload = department.submit()
    department.approve(upload)
    assert [entry["action"] for entry in department.approve(upload)["history"]] == [
        "submitted",
        "approved",
    ]


def test_one_of_two_concurrent_decisions_wins(department):
    upload = department.submit()
    with ThreadPoolExecutor(2) as executor:
        approval = executor.submit(department.review, upload, "approve")
        rejection = executor.submit(
            department.review, upload, "reject", department.head, reason="Duplicate."
        )
    assert sorted([approval.result().status_code, rejection.result().status_code]) == [200, 409]


def test_batch_reports_a_result_per_item(department):
    uploads = [
        department.submit(),
        department.submit(),
        department.submit(department.other_student),
    ]
    department.reject(uploads[1])
    items = [{"id": upload["id"], "revision": 1} for upload in uploads]
    results = department.consultant.post("/reviews/batch", {"items": items})["items"]
    assert [result["status_code"] for result in results] == [200, 409, 403]


def test_head_reverts_an_approval_with_a_reason(department):
    upload = department.submit()
    department.approve(upload)
    stored = department.head.post(f"/submissions/{upload['id']}/revert", {"reason": "Wrong form."})
    assert (stored["status"], stored["history"][-1]["action"]) == ("pending", "reverted")


def revert_approval(department, upload):
    department.approve(upload)
    return department.head.post(f"/submissions/{upload['id']}/revert", {"reason": "Wrong form."})


def test_retried_approval_returns_409_after_a_revert(department):
    upload = department.submit()
    revert_approval(department, upload)
    assert department.review(upload, "approve", reviewed_at=None).status_code == 409


def test_reviewer_who_has_seen_the_revert_can_approve(department):
    upload = department.submit()
    reviewed_at = revert_approval(department, upload)["reviewed_at"]
    assert department.review(upload, "approve", reviewed_at=reviewed_at).status_code == 200


def test_pending_submission_cannot_be_reverted(department):
    path = f"/submissions/{department.submit()['id']}/revert"
    assert department.head.request("POST", path, {"reason": "Wrong form."}).status_code == 409
