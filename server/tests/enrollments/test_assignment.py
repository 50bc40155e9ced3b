def list_consultant_names(department):
    return sorted(str(row["consultant_name"]) for row in department.head.list_items("/enrollments"))


def assign_consultant(department, enrollment_ids, consultant_id):
    body = {"enrollment_ids": enrollment_ids, "consultant_id": consultant_id}
    return department.head.request("POST", "/enrollments/assign", body)


def transfer_enrollments(department):
    body = {
        "from_consultant_id": department.consultant.id,
        "to_consultant_id": department.other_consultant.id,
    }
    return department.head.post("/enrollments/transfer", body)["changed_count"]


def test_one_request_assigns_many_students(department):
    ids = [department.student.enrollment_id, department.enrol_student("Ece").enrollment_id]
    assign_consultant(department, ids, department.other_consultant.id)
    assert list_consultant_names(department) == ["Berna", "Berna"]


def test_null_removes_the_consultant(department):
    assign_consultant(department, [department.student.enrollment_id], None)
    assert list_consultant_names(department) == ["None"]


def test_deactivated_consultant_cannot_be_assigned(department):
    consultant_id = department.other_consultant.id
    department.head.patch(f"/users/{consultant_id}", {"active": False})
    assert (
        assign_consultant(department, [department.student.enrollment_id], consultant_id).status_code
        == 422
    )


def test_transfer_moves_only_the_students_of_that_consultant(department):
    department.enrol_student("Ece")
    department.enrol_student("Elif", department.consultant)
    assert transfer_enrollments(department) == 1
    assert list_consultant_names(department) == ["Berna", "None"]


def test_transfer_moves_a_completed_enrollment_only_with_pending_submissions(department):
    department.submit()
    department.enrol_student("Ece", department.consultant)
    department.head.post(f"/internships/{department.internship['id']}/close", {})
    assert transfer_enrollments(department) == 1
    assert len(department.other_consultant.list_items("/submissions")) == 1


def test_student_cannot_be_assigned_as_consultant(department):
    path = f"/enrollments/{department.student.enrollment_id}"
    body = {"consultant_id": department.other_student.id}
    assert department.head.request("PATCH", path, body).status_code == 422


def test_reassignment_moves_access_to_the_new_consultant(department):
    path = f"/submissions/{department.submit()['id']}"
    body = {"consultant_id": department.other_consultant.id}
    department.head.patch(f"/enrollments/{department.student.enrollment_id}", body)
    consultants = [department.consultant, department.other_consultant]
    assert [actor.request("GET", path).status_code for actor in consultants] == [403, 200]
