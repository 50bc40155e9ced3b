from datetime import timedelta


def build_copy_request(department):
    return {
        "course_id": department.course["id"],
        "code": "EBE-502",
        "site_name": "City Hospital",
        "unit": "Labour ward",
        "start_date": "2027-09-06",
        "end_date": "2027-11-12",
    }


def copy_internship(department):
    path = f"/internships/{department.internship['id']}/copy"
    copy_id = department.head.post(path, build_copy_request(department))["id"]
    return [
        department.head.list_items(path, internship_id=copy_id)
        for path in ("/goals", "/templates", "/enrollments")
    ]


def close_internship(department, internship=None, **body):
    path = f"/internships/{(internship or department.internship)['id']}/close"
    return department.head.request("POST", path, body)


def move_end_date(department, end_date):
    path = f"/internships/{department.internship['id']}"
    return department.head.patch(path, {"end_date": end_date.isoformat()})


def list_enrollment_statuses(department):
    return sorted(row["status"] for row in department.head.list_items("/enrollments"))


def withdraw_student(department):
    path = f"/enrollments/{department.student.enrollment_id}"
    department.head.patch(path, {"status": "withdrawn"})


def test_copy_has_the_current_fields_and_rules_that_name_its_own_goals(department):
    conditions = {"part": "conducted"}
    source = department.update_template(
        title="Birth", goal_rules=[{"goal_id": department.goal["id"], "conditions": conditions}]
    )
    (goal,), (template,), _ = copy_internship(department)
    assert (goal["title"], goal["target_count"]) == ("Births", 20)
    assert (template["title"], template["version"]) == ("Birth", 1)
    assert template["fields"] == source["fields"]
    assert template["goal_rules"] == [{"goal_id": goal["id"], "conditions": conditions}]


def test_copy_omits_enrollments_and_deactivated_goals(department):
    department.enrol_student("Ece")
    department.head.patch(f"/goals/{department.goal['id']}", {"active": False})
    goals, (template,), enrollments = copy_internship(department)
    assert (goals, template["goal_rules"], enrollments) == ([], [], [])


def test_close_completes_only_active_enrollments(department):
    department.enrol_student("Ece")
    withdraw_student(department)
    close_internship(department)
    assert list_enrollment_statuses(department) == ["completed", "withdrawn"]


def test_close_sets_is_closed_and_ends_the_internship_today(department, clock):
    internship = close_internship(department).json()
    assert (internship["is_closed"], internship["end_date"]) == (True, clock.now.date().isoformat())


def test_future_end_date_reopens_the_internship_and_its_completed_enrollments(department, clock):
    department.enrol_student("Ece")
    withdraw_student(department)
    close_internship(department)
    assert move_end_date(department, clock.now.date() + timedelta(days=1))["is_closed"] is False
    assert list_enrollment_statuses(department) == ["active", "withdrawn"]


def test_reopening_keeps_an_enrollment_that_was_completed_before_closing(department, clock):
    department.head.patch(
        f"/enrollments/{department.student.enrollment_id}", {"status": "completed"}
    )
    close_internship(department)
    move_end_date(department, clock.now.date() + timedelta(days=1))
    assert list_enrollment_statuses(department) == ["completed"]


def test_reopening_keeps_the_upload_deadline(department, clock):
    close_internship(department)
    reopened = move_end_date(department, clock.now.date() + timedelta(days=20))
    assert reopened["late_upload_until"] == department.internship["late_upload_until"]


def test_reopening_until_the_upload_deadline_adds_a_grace_period(department, clock):
    deadline = clock.now.date() + timedelta(days=14)
    close_internship(department, late_upload_until=deadline.isoformat())
    expected = deadline + timedelta(days=30)
    assert move_end_date(department, deadline)["late_upload_until"] == expected.isoformat()


def test_past_end_date_keeps_the_internship_closed(department, clock):
    close_internship(department)
    assert move_end_date(department, clock.now.date() - timedelta(days=1))["is_closed"] is True


def test_form_started_before_closing_is_accepted_as_late(department, clock):
    upload = department.build_upload(started_on=clock.now.date().isoformat())
    close_internship(department)
    clock.now += timedelta(days=2)
    assert department.put_upload(upload).json()["is_late"] is True


def test_form_is_refused_after_the_deadline_that_closing_sets(department, clock):
    upload = department.build_upload()
    close_internship(department, late_upload_until=clock.now.date().isoformat())
    clock.now += timedelta(days=1)
    assert department.put_upload(upload).json()["code"] == "upload_period_ended"


def test_future_internship_cannot_be_closed(department):
    internship = department.create_internship("EBE-502", "2027-09-06", "2027-11-12")
    assert close_internship(department, internship).json()["code"] == "internship_not_started"
