def test_pending_pages_are_oldest_first(department, clock):
    expected_ids = []
    for _ in range(3):
        expected_ids.append(department.submit()["id"])
        clock.advance(minutes=1)
    first = department.consultant.get("/submissions", status="pending", limit=2)
    second = department.consultant.get(
        "/submissions", status="pending", cursor=first["next_cursor"]
    )
    assert [item["id"] for item in first["items"] + second["items"]] == expected_ids
    assert second["next_cursor"] is None


def test_consultant_lists_only_assigned_students(department):
    upload = department.submit()
    department.submit(department.other_student)
    assert [item["id"] for item in department.consultant.list_items("/submissions")] == [
        upload["id"]
    ]


def test_malformed_cursor_returns_422(department):
    assert department.head.request("GET", "/submissions?cursor=x").status_code == 422


def test_batch_keeps_its_order_in_the_queue(department):
    uploads = [department.build_upload() for _ in range(10)]
    department.student.post("/submissions/batch", {"items": uploads})
    items = department.consultant.list_items("/submissions", status="pending")
    assert [item["id"] for item in items] == [upload["id"] for upload in uploads]
