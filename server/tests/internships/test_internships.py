def patch_internship(department, internship, body):
    return department.head.request("PATCH", f"/internships/{internship['id']}", body)


def test_late_uploads_default_to_30_days(department):
    assert department.internship["late_upload_until"] == "2027-05-16"


def test_moving_end_date_keeps_the_grace_period(department):
    response = patch_internship(department, department.internship, {"end_date": "2027-04-20"})
    assert response.json()["late_upload_until"] == "2027-05-20"


def test_end_before_start_returns_422(department):
    response = patch_internship(department, department.internship, {"end_date": "2027-01-01"})
    assert response.json()["details"]["fields"] == {"end_date": "before_start_date"}


def test_code_is_unique_without_case(department):
    response = patch_internship(department, department.create_internship("B"), {"code": "ebe-402"})
    assert response.json()["code"] == "internship_code_taken"
