from sqlalchemy import event

from tests.access.matrix import REQUESTS
from tests.access.scenario import Scenario


def count_queries(client, send):
    statements = []

    def record_statement(*arguments):
        statements.append(arguments[2])

    engine = client.app.state.resources.engine
    event.listen(engine, "before_cursor_execute", record_statement)
    send().raise_for_status()
    event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_no_read_makes_more_queries_for_more_rows(client, mailer):
    scenario = Scenario(client, mailer, "example.edu")
    department = scenario.department

    def count_by_route():
        return {
            f"{caller} {request}": count_queries(
                client, lambda caller=caller, request=request: scenario.send(caller, request)
            )
            for request in REQUESTS
            for caller in request.allowed & {"owner", "consultant", "head"}
            if request.method == "GET"
        }

    expected = count_by_route()
    for index in range(3):
        department.create_goal(f"Goal {index}", 5)
        department.update_template()
        department.head.post("/templates", department.build_template())
        department.head.post("/requirements", {"title": f"R{index}", "target_count": 5})
        internship = department.create_internship(f"I{index}")
        department.enrol_student("Elif", department.consultant, internship)
        scenario.add_records(department.enrol_student(f"s{index}", department.consultant))
        scenario.add_records(department.student)
    assert count_by_route() == expected


def test_batches_make_as_many_queries_for_20_items_as_for_2(client, department):
    def count_batch_queries(item_count):
        uploads = [department.build_upload() for _ in range(item_count)]
        approvals = [{"id": upload["id"], "revision": 1} for upload in uploads]
        rows = [
            {
                "email": f"{upload['id']}@example.edu",
                "full_name": "Student",
                "student_number": upload["id"],
                "internship_code": "EBE-402",
            }
            for upload in uploads
        ]
        requests = [
            (department.student, "/submissions/batch", {"items": uploads}),
            (department.consultant, "/reviews/batch", {"items": approvals}),
            (department.head, "/enrol", {"rows": rows}),
        ]
        return [
            count_queries(client, lambda a=actor, p=path, b=body: a.request("POST", p, b))
            for actor, path, body in requests
        ]

    assert count_batch_queries(20) == count_batch_queries(2)
