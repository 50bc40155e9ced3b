from datetime import date

import pytest
from pydantic import ValidationError

from pinard.templates.fields import FieldDefinition
from pinard.templates.values import find_value_errors

COLUMN = {"key": "cm", "label": "Dilatation", "type": "number", "unit": "cm"}
SERIES = {"key": "rows", "label": "Observations", "type": "series", "columns": [COLUMN]}
ROWS = [{"date": "2027-02-28", "time": "23:30", "cm": 4.5}, {"date": "2027-03-01", "time": "00:30"}]


@pytest.mark.parametrize(
    ("overrides", "error"),
    [
        ({"columns": []}, "columns_missing"),
        ({"columns": [COLUMN, COLUMN]}, "duplicate_key"),
        ({"columns": [COLUMN | {"key": "time"}]}, "reserved_key"),
        ({"columns": [COLUMN | {"type": "series"}]}, "literal_error"),
        ({"type": "text"}, "unexpected_columns"),
    ],
)
def test_invalid_definition_is_refused(overrides, error):
    with pytest.raises(ValidationError) as raised:
        FieldDefinition(**SERIES | overrides)
    assert raised.value.errors()[0]["type"] == error


@pytest.mark.parametrize(
    ("rows", "error"), [(ROWS[:1] * 201, "too_many_rows"), ([ROWS[0] | {"x": 1}], "invalid_row")]
)
def test_invalid_rows_are_refused(rows, error):
    errors = find_value_errors([FieldDefinition(**SERIES)], {"rows": rows}, date(2027, 3, 1))
    assert errors == {"rows": error}


def test_rows_across_midnight_are_stored(department):
    department.update_template(fields=[SERIES])
    upload = department.submit(template_version=2, values={"rows": ROWS})
    assert department.head.get(f"/submissions/{upload['id']}")["values"] == {"rows": ROWS}
