"""Validation of answers. `field_cases.json` tests this module and the app's equivalent."""

import re
from collections.abc import Callable, Collection, Mapping, Sequence
from datetime import date
from typing import Any

from pinard.templates.fields import (
    MAX_NUMBER_MAGNITUDE,
    ROW_TIME_FIELDS,
    FieldDefinition,
    FieldProperties,
    FieldType,
)

MAX_LENGTH_BY_TYPE = {"text": 500, "note": 4000}
MAX_ROW_COUNT = 200
NATIONAL_ID_PATTERN = re.compile(
    r"(?<![0-9])[1-9][0-9]{2}( ?)[0-9]{3}\1[0-9]{3}\1[0-9]{2}(?![0-9])"
)
DATE_PATTERN = re.compile(r"[12][0-9]{3}-[0-9]{2}-[0-9]{2}")
TIME_PATTERN = re.compile(r"([01][0-9]|2[0-3]):[0-5][0-9]")
# PostgreSQL's jsonb cannot store NUL or an unpaired surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")

Validator = Callable[[FieldProperties, Any, date], str | None]


def contains_national_id(text: str) -> bool:
    """Detect a Turkish national id: 11 digits, the last two of which are check digits."""
    for match in NATIONAL_ID_PATTERN.finditer(text):
        digits = [int(digit) for digit in match[0].replace(" ", "")]
        tenth_digit = (7 * sum(digits[0:9:2]) + 9 * sum(digits[1:9:2])) % 10
        if digits[9:] == [tenth_digit, sum(digits[:10]) % 10]:
            return True
    return False


def validate_text(field: FieldProperties, value: Any, _: date) -> str | None:
    if not isinstance(value, str) or UNSTORABLE_CHARACTER_PATTERN.search(value):
        return "invalid"
    if len(value) > MAX_LENGTH_BY_TYPE[field.type]:
        return "too_long"
    return "national_id" if contains_national_id(value) else None


def validate_number(field: FieldProperties, value: Any, _: date) -> str | None:
    if type(value) not in (int, float) or not abs(value) <= MAX_NUMBER_MAGNITUDE:
        return "not_a_number"
    if contains_national_id(str(int(value))):
        return "national_id"
    if field.is_integer and value != int(value):
        return "not_an_integer"
    if field.min is not None and value < field.min:
        return "below_min"
    if field.max is not None and value > field.max:
        return "above_max"
    return None


def validate_date(field: FieldProperties, value: Any, today: date) -> str | None:
    if not isinstance(value, str) or not DATE_PATTERN.fullmatch(value):
        return "invalid"
    try:
        parsed_date = date.fromisoformat(value)
    except ValueError:
        return "invalid"
    return "future_date" if parsed_date > today and not field.allow_future_date else None


def validate_time(_: FieldProperties, value: Any, __: date) -> str | None:
    return None if isinstance(value, str) and TIME_PATTERN.fullmatch(value) else "invalid"


def validate_choice(field: FieldProperties, value: Any, _: date) -> str | None:
    return None if value in (field.options or []) else "invalid"


def validate_multi_choice(field: FieldProperties, value: Any, today: date) -> str | None:
    if not isinstance(value, list) or any(validate_choice(field, item, today) for item in value):
        return "invalid"
    return None if len(set(value)) == len(value) else "invalid"


def validate_checkbox(_: FieldProperties, value: Any, __: date) -> str | None:
    return None if isinstance(value, bool) else "invalid"


def validate_series(field: FieldProperties, value: Any, today: date) -> str | None:
    assert isinstance(field, FieldDefinition)
    if not isinstance(value, list) or not all(isinstance(row, dict) for row in value):
        return "invalid"
    if len(value) > MAX_ROW_COUNT:
        return "too_many_rows"
    row_fields = [*ROW_TIME_FIELDS, *(field.columns or [])]
    # Rows are stored as they arrive, so a cell without an answer must be omitted, not blank.
    errors = {
        error for row in value for error in find_value_errors(row_fields, row, today).values()
    }
    if "national_id" in errors:
        return "national_id"
    return "invalid_row" if errors else None


VALIDATOR_BY_TYPE: dict[FieldType, Validator] = {
    "text": validate_text,
    "note": validate_text,
    "number": validate_number,
    "date": validate_date,
    "time": validate_time,
    "choice": validate_choice,
    "multi_choice": validate_multi_choice,
    "checkbox": validate_checkbox,
    "series": validate_series,
}


def is_answered(value: Any) -> bool:
    """`0` and `False` are answers; null, blank text and an empty list are not."""
    if isinstance(value, str):
        return bool(value.strip())
    return value is not None and value != []


def keep_answers(values: Mapping[str, Any], redacted_keys: Collection[str]) -> dict[str, Any]:
    return {
        key: value
        for key, value in values.items()
        if is_answered(value) and key not in redacted_keys
    }


def find_value_errors(
    fields: Sequence[FieldProperties],
    answers: Mapping[str, Any],
    today: date,
    redacted_keys: Collection[str] = (),
) -> dict[str, str]:
    """Return an error code per invalid key of `answers`, the result of `keep_answers`."""
    unknown_keys = sorted(answers.keys() - {field.key for field in fields})
    errors = {ascii(key)[1:-1][:64]: "unknown_field" for key in unknown_keys[:10]}
    for field in fields:
        if field.key in answers:
            if error := VALIDATOR_BY_TYPE[field.type](field, answers[field.key], today):
                errors[field.key] = error
        elif field.required and field.key not in redacted_keys:
            errors[field.key] = "required"
    return errors
