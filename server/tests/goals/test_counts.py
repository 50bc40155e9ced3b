from concurrent.futures import ThreadPoolExecutor
from random import Random

from tests.support.department import BIRTH_VALUES
from tests.support.locks import TIMEOUT_SECONDS, wait_until_blocking

RECOUNT = """
    SELECT enrollment_id, goal_ids, count(*) FILTER (WHERE status = 'approved'),
        count(*) FILTER (WHERE status = 'pending'), count(*) FILTER (WHERE status = 'rejected')
    FROM submissions, match_goal_ids(template_id, "values")
    GROUP BY 1, 2 ORDER BY 1, 2
"""
STORED_COUNTS = """
    SELECT enrollment_id, goal_ids, approved_count, pending_count, rejected_count
    FROM submission_counts
    WHERE (approved_count, pending_count, rejected_count) <> (0, 0, 0) ORDER BY 1, 2
"""


def test_stored_counts_equal_a_recount_after_concurrent_changes(department, sql):
    students = [department.student, department.other_student]

    def change_rules(part):
        rules = [{"goal_id": department.goal["id"], "conditions": {"part": part}}]
        department.update_template(goal_rules=rules)

    def run_workflow(seed):
        random = Random(seed)
        student = random.choice(students)
        parts = random.sample(["assisted", "conducted"], 2)
        first, second = (BIRTH_VALUES | {"part": part} for part in parts)
        rejected = department.submit(student, values=first)
        department.reject(rejected, department.head)
        if seed % 5 == 0:
            change_rules(parts[0])
        uploads = [
            department.build_upload(student, values=first),
            rejected | {"revision": 2, "values": second},
        ]
        student.post("/submissions/batch", {"items": uploads})
        approved = random.choice(uploads)
        department.approve(approved, department.head)
        if seed % 3 == 0:
            department.head.post(f"/submissions/{approved['id']}/revert", {"reason": "Wrong form."})

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(run_workflow, range(60)))
    assert sql.execute(STORED_COUNTS).fetchall() == sql.execute(RECOUNT).fetchall()


def test_submission_deleted_by_an_operator_is_no_longer_counted(department, sql):
    department.submit()
    sql.execute("DELETE FROM submissions")
    assert department.student.list_items("/goals")[0]["pending_count"] == 0


def test_upload_during_a_rule_change_is_counted_by_the_new_rules(department, sql):
    upload = department.build_upload()
    with ThreadPoolExecutor(1) as executor, sql.transaction():
        sql.execute("DELETE FROM goal_rules")
        executor.submit(department.put_upload, upload)
        wait_until_blocking(sql)
    assert sql.execute("SELECT goal_ids, pending_count FROM submission_counts").fetchall() == [
        ([], 1)
    ]


def test_rule_change_does_not_block_another_department(department, other_department, sql):
    with ThreadPoolExecutor(1) as executor, sql.transaction():
        sql.execute("DELETE FROM goal_rules WHERE goal_id = %s", [other_department.goal["id"]])
        executor.submit(department.submit).result(timeout=TIMEOUT_SECONDS)
    assert department.student.list_items("/goals")[0]["pending_count"] == 1


def test_rule_change_writes_no_submission(department, sql):
    department.submit()
    row_versions = sql.execute("SELECT xmin FROM submissions").fetchall()
    department.update_template(goal_rules=[])
    assert sql.execute("SELECT xmin FROM submissions").fetchall() == row_versions
