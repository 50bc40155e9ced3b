def test_profile_names_the_department(department):
    profile = department.student.get("/me")
    assert (profile["role"], profile["department"]["timezone"]) == ("student", "Europe/Istanbul")


def test_last_active_head_cannot_be_deactivated(department):
    response = department.head.request("PATCH", f"/users/{department.head.id}", {"active": False})
    assert (response.status_code, response.json()["code"]) == (409, "last_head")


def test_email_in_use_returns_409(department):
    body = {"email": "NUR@example.edu", "full_name": "Nur", "role": "consultant"}
    assert department.head.request("POST", "/users", body).json()["code"] == "email_unavailable"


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
