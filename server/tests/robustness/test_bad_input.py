"""No input gives a 5xx. Bodies are sent as ASCII JSON, which can hold NaN and lone surrogates."""

import io
import json
from typing import get_args
from zipfile import ZipFile

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from openpyxl import Workbook

from pinard.templates.fields import FieldDefinition, FieldType
from tests.support.department import BIRTH_VALUES

property_test = settings(
    max_examples=150,
    deadline=None,
    derandomize=True,
    database=None,
    suppress_health_check=list(HealthCheck),
)

texts = st.text(st.characters(), max_size=12) | st.sampled_from(
    ["", " ", "\x00", "\ud800", "a", "b", "2027-03-01", "0000-00-00", "12:30", "=1+1", "%s", ":x"]
)
scalars = st.none() | st.booleans() | st.integers() | st.floats() | st.just(10**400) | texts
json_values = st.recursive(
    scalars,
    lambda children: st.lists(children, max_size=3) | st.dictionaries(texts, children, max_size=3),
    max_leaves=6,
)

ROSTER_TEXT = "email,full_name,student_number,internship_code\nece@example.edu,Ece,1,EBE-402\n"
COLUMNS = [{"key": "a", "label": "A", "type": "number"}, {"key": "b", "label": "B", "type": "text"}]
PROPERTIES_BY_TYPE = {
    "choice": {"options": ["a", "b"]},
    "multi_choice": {"options": ["a", "b"]},
    "series": {"columns": COLUMNS},
}
FIELD_OF_EVERY_TYPE = [
    {"key": name, "label": name, "type": name, **PROPERTIES_BY_TYPE.get(name, {})}
    for name in get_args(FieldType)
]
series_rows = st.lists(
    st.fixed_dictionaries({"time": st.just("12:30")}, optional={"a": json_values, "b": json_values})
)


def send_json(actor, method, path, body):
    headers = {"Content-Type": "application/json"}
    return actor.request(method, path, headers=headers, content=json.dumps(body))


@property_test
@given(st.sampled_from([*get_args(FieldType), "unknown", "\x00"]), json_values | series_rows)
def test_any_answer_is_stored_or_refused_without_failing_its_batch(department, key, value):
    if department.template["version"] == 1:
        department.template = department.update_template(fields=FIELD_OF_EVERY_TYPE)
    items = [
        department.build_upload(template_version=2, values={key: value}),
        department.build_upload(),
    ]
    response = send_json(department.student, "POST", "/submissions/batch", {"items": items})
    assert response.status_code == 200, response.text
    assert [item["status_code"] for item in response.json()["items"]] in ([200, 200], [422, 200])


@property_test
@given(st.dictionaries(st.sampled_from(["revision", "started_on", "values", "x"]), json_values))
def test_any_upload_body_gets_no_5xx(department, changes):
    upload = department.build_upload(values=BIRTH_VALUES) | changes
    path = f"/submissions/{upload.pop('id')}"
    assert send_json(department.student, "PUT", path, upload).status_code in (200, 422)


@property_test
@given(
    st.sampled_from(FIELD_OF_EVERY_TYPE),
    st.dictionaries(st.sampled_from(list(FieldDefinition.model_fields)), json_values, max_size=2),
    st.dictionaries(st.sampled_from(get_args(FieldType)) | texts, json_values, max_size=1),
)
def test_any_template_definition_gets_no_5xx(department, field, changes, conditions):
    rules = [{"goal_id": department.goal["id"], "conditions": conditions}]
    body = department.build_template(fields=[field | changes], goal_rules=rules)
    assert send_json(department.head, "POST", "/templates", body).status_code in (200, 422)


@property_test
@given(st.dictionaries(st.sampled_from(["email", "full_name", "student_number"]), texts))
def test_any_roster_row_gets_no_5xx(department, changes):
    row = {
        "email": "ece@example.edu",
        "full_name": "Ece",
        "student_number": "1",
        "internship_code": "EBE-402",
    }
    response = send_json(department.head, "POST", "/enrol", {"rows": [row | changes]})
    assert response.status_code in (200, 422)


@property_test
@given(texts, texts)
def test_any_sign_in_input_gets_no_5xx(department, local_part, code):
    body = {"email": f"{local_part}@example.edu", "code": code}
    assert send_json(department.head, "POST", "/auth/verify", body).status_code in (400, 422)


def test_deeply_nested_json_gets_no_5xx(department):
    headers = {"Content-Type": "application/json"}
    response = department.head.request("POST", "/courses", headers=headers, content="[" * 100_000)
    assert response.status_code in (400, 422)


def build_workbook():
    workbook = Workbook()
    for line in ROSTER_TEXT.splitlines():
        workbook.active.append(line.split(","))
    content = io.BytesIO()
    workbook.save(content)
    return content.getvalue()


def overwrite_bytes(content, offset, replacement):
    start = offset % len(content)
    return content[:start] + replacement + content[start + len(replacement) :]


def damage_workbook_part(index, offset, replacement):
    """Return a valid archive in which one XML part is damaged."""
    content = io.BytesIO()
    with ZipFile(io.BytesIO(WORKBOOK)) as source, ZipFile(content, "w") as archive:
        names = source.namelist()
        for name in names:
            part = source.read(name)
            is_damaged = name == names[index % len(names)]
            archive.writestr(
                name, overwrite_bytes(part, offset, replacement) if is_damaged else part
            )
    return content.getvalue()


WORKBOOK = build_workbook()
offsets = st.integers(0, 10_000)
roster_files = st.one_of(
    st.binary(max_size=200),
    st.builds(overwrite_bytes, st.just(ROSTER_TEXT.encode()), offsets, st.binary(max_size=8)),
    st.builds(overwrite_bytes, st.just(WORKBOOK), offsets, st.binary(min_size=1, max_size=8)),
    st.builds(damage_workbook_part, offsets, offsets, st.sampled_from([b"9", b"x", b"<", b'"'])),
    st.text(',;"\n\r\t\x00a@', max_size=40).map(lambda rows: (ROSTER_TEXT + rows).encode()),
)


@settings(property_test, max_examples=400)
@given(roster_files)
def test_any_roster_file_gets_no_5xx(department, content):
    files = {"file": ("roster", content)}
    response = department.head.request("POST", "/enrol/csv?dry_run=true", files=files)
    assert response.status_code in (200, 413, 422)
