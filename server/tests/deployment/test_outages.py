import json
from concurrent.futures import ThreadPoolExecutor

from websockets.sync.client import connect


def test_database_outage_returns_503_and_the_server_recovers(deploy, cluster):
    department = deploy()
    upload = department.build_upload()
    cluster.stop()
    responses = [department.put_upload(upload), department.client.get("/health")]
    assert [(response.status_code, response.json()["code"]) for response in responses] == [
        (503, "database_unavailable")
    ] * 2
    cluster.start()
    assert department.put_upload(upload).status_code == 200


def test_restart_between_requests_causes_no_error(deploy, cluster):
    department = deploy()
    cluster.stop()
    cluster.start()
    assert department.head.request("GET", "/me").status_code == 200


def test_live_updates_resume_after_a_database_restart(deploy, cluster):
    department = deploy()
    upload = department.submit()
    url = department.client.base_url.copy_with(scheme="ws", path="/events")
    with connect(str(url)) as websocket:
        websocket.send(json.dumps({"token": department.student.token}))
        websocket.recv(timeout=30)
        cluster.stop()
        cluster.start()
        # The listener sends a hint when it has reconnected.
        websocket.recv(timeout=30)
        department.approve(upload)
        assert json.loads(websocket.recv(timeout=30)) == {"type": "changed"}


def test_200_concurrent_clients_get_no_error(deploy):
    department = deploy()
    students = [department.enrol_student(f"s{index}", department.consultant) for index in range(10)]

    def run_client(index):
        student = students[index % len(students)]
        upload = department.submit(student)
        student.get("/sync")
        return department.approve(upload)["status"]

    with ThreadPoolExecutor(200) as executor:
        assert list(executor.map(run_client, range(200))) == ["approved"] * 200
