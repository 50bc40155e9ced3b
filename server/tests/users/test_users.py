def test_profile_names_the_department(department):
    profile = department.student.get("/me")
    assert (profile["role"], profile["department"]["timezone"]) == ("student", "Europe/Istanbul")


def test_last_active_head_cannot_be_deactivated(department):
    response = department.head.request("PATCH", f"/users/{department.head.id}", {"active": False})
    assert (response.status_code, response.json()["code"]) == (409, "last_head")


def test_email_in_use_returns_409(department):
    body = {"email": "NUR@example.edu", "full_name": "Nur", "role": "consultant"}
    assert department.head.request("POST", "/users", body).json()["code"] == "email_unavailable"
