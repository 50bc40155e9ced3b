"""Formats answers as CSV cells. Each formatter is chosen once per field, not once per cell."""

from collections.abc import Callable, Mapping, Sequence
from typing import Any

from pinard.exports.csv_export import CsvLocale, escape_formula

# A stored field definition, or a column of a series.
StoredField = Mapping[str, Any]
AnswerFormatter = Callable[[Any], str]
# A field's key and unit, so that a field whose unit has changed has a column per unit.
ColumnKey = tuple[str, str | None]


def build_heading(field: StoredField) -> str:
    return f"{field['label']} ({field['unit']})" if field.get("unit") else str(field["label"])


def get_column_key(field: StoredField) -> ColumnKey:
    return field["key"], field.get("unit")


def build_series_formatter(field: StoredField, locale: CsvLocale) -> AnswerFormatter:
    columns = [
        (column["key"], build_heading(column), build_formatter(column, locale))
        for column in field["columns"]
    ]

    def format_row(row: Mapping[str, Any]) -> str:
        readings = (
            f"{heading}: {format_answer(row[key])}"
            for key, heading, format_answer in columns
            if row.get(key) is not None
        )
        return " | ".join([f"{row['date']} {row['time']}", *readings])

    return lambda rows: "\n".join(map(format_row, rows))


def build_formatter(field: StoredField, locale: CsvLocale) -> AnswerFormatter:
    labels: dict[str, str] = {option: option for option in field.get("options") or []}
    labels |= field.get("option_labels") or {}
    match field["type"]:
        case "number":
            return locale.format_number
        case "checkbox":
            return locale.format_boolean
        case "choice":
            return {option: escape_formula(label) for option, label in labels.items()}.__getitem__
        case "date" | "time":
            return str
        case "multi_choice":
            return lambda options: escape_formula(" | ".join(labels[option] for option in options))
        case "series":
            return build_series_formatter(field, locale)
    return escape_formula


class VersionLayout:
    """Places the answers to one version of a template in the columns of all its versions."""

    def __init__(
        self, fields: Sequence[StoredField], columns: Sequence[ColumnKey], locale: CsvLocale
    ) -> None:
        field_by_column = {get_column_key(field): field for field in fields}
        self._readers: list[tuple[str | None, AnswerFormatter]] = [
            (field["key"], build_formatter(field, locale)) if field else (None, str)
            for field in map(field_by_column.get, columns)
        ]

    def list_cells(self, values: Mapping[str | None, Any]) -> list[str | int | None]:
        return [
            answer
            if (answer := values.get(key)) is None or type(answer) is int
            else format_answer(answer)
            for key, format_answer in self._readers
        ]
