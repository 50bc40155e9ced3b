import json
from datetime import date
from pathlib import Path

import pytest

from pinard.templates.fields import FieldDefinition
from pinard.templates.values import find_value_errors, keep_answers

FIELD_CASES = json.loads((Path(__file__).parent / "field_cases.json").read_text(encoding="utf-8"))
TODAY = date.fromisoformat(FIELD_CASES["today"])


@pytest.mark.parametrize("case", FIELD_CASES["cases"])
def test_field_case(case):
    field = FieldDefinition(key="answer", label="Answer", **case["field"])
    value = case["value"] * case["repeat"] if "repeat" in case else case["value"]
    errors = find_value_errors([field], keep_answers({"answer": value}, []), TODAY)
    assert errors.get("answer") == case["error"]


def test_unknown_key_is_an_error():
    assert find_value_errors([], {"extra": 1}, TODAY) == {"extra": "unknown_field"}
