import subprocess

import psycopg

from tests.support.cluster import find_program, run_cluster
from tests.support.production import build_environment, run_pinard, run_server

LIST_POLICIES = "SELECT tablename, policyname, roles, cmd FROM pg_policies ORDER BY 1, 2"


def list_policies(database_url):
    with psycopg.connect(database_url) as connection:
        return connection.execute(LIST_POLICIES).fetchall()


def test_dump_restores_into_a_new_cluster_with_data_and_policies(deploy, tmp_path):
    department = deploy()
    source_url = department.environment["DATABASE_URL"]
    upload = department.submit()
    department.approve(upload)
    path = f"/submissions/{upload['id']}"
    expected = department.consultant.get(path)
    consultants = [department.consultant, department.other_consultant]
    dump = tmp_path / "pinard.dump"
    subprocess.run([find_program("pg_dump"), "-Fc", "-f", dump, source_url], check=True)

    with run_cluster() as cluster:
        restored_url = cluster.create_owned_database()
        run_pinard(build_environment(restored_url), "create-roles").check_returncode()
        restore = [find_program("pg_restore"), "--single-transaction", "-d", restored_url, dump]
        subprocess.run(restore, check=True)
        assert list_policies(restored_url) == list_policies(source_url)
        with run_server(build_environment(restored_url), tmp_path / "restored.log") as client:
            for consultant in consultants:
                consultant.client = client
            assert consultants[0].get(path) == expected
            assert consultants[1].request("GET", path).status_code == 403
