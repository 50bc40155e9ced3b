import pytest


def get_profile_status(actor):
    return actor.request("GET", "/me").status_code


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer a.b.c"}])
def test_missing_or_malformed_token_returns_401(client, headers):
    response = client.get("/me", headers=headers)
    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


def test_unused_token_expires_after_30_days(department, clock):
    clock.advance(days=30)
    assert get_profile_status(department.head) == 401


def test_use_renews_the_token(department, clock):
    clock.advance(days=20)
    department.head.get("/me")
    clock.advance(days=20)
    assert get_profile_status(department.head) == 200


def test_sign_out_revokes_only_that_token(department):
    second_session = department.sign_in(department.head.email)
    department.head.post("/auth/sign-out")
    assert [get_profile_status(department.head), get_profile_status(second_session)] == [401, 200]


def test_token_stays_revoked_after_reactivation(department):
    for active in (False, True):
        department.head.patch(f"/users/{department.student.id}", {"active": active})
    assert get_profile_status(department.student) == 401


def test_email_change_revokes_the_token(department):
    department.head.patch(f"/users/{department.student.id}", {"email": "new@example.edu"})
    assert get_profile_status(department.student) == 401
