import json

import psycopg

SECRET_ANSWER = "confidential answer"


def read_entries(log_path, response):
    entries = [json.loads(line) for line in log_path.read_text().splitlines()]
    return [entry for entry in entries if entry["request_id"] == response.headers["X-Request-Id"]]


def test_request_is_logged_as_json_with_its_id_and_without_its_query(deploy, log_path):
    department = deploy()
    response = department.head.request("GET", "/users?role=head")
    department.client.get("/health")
    (entry,) = read_entries(log_path, response)
    assert (entry["path"], entry["status"]) == ("/users", 200)


def test_unhandled_database_error_is_logged_without_answers(deploy, log_path):
    department = deploy()
    with psycopg.connect(department.environment["DATABASE_URL"]) as connection:
        # The resulting error quotes the whole row in its DETAIL.
        connection.execute("ALTER TABLE submissions ALTER reviewed_at SET NOT NULL")
    upload = department.build_upload()
    upload["values"]["note"] = SECRET_ANSWER
    response = department.put_upload(upload)
    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert read_entries(log_path, response)[0]["exception"]["sqlstate"] == "23502"
    assert SECRET_ANSWER not in log_path.read_text() + response.text
