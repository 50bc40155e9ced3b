"""Answers as text, for documents and exports."""

from datetime import date
from typing import Any

from pinard.schemas import Language
from pinard.templates.fields import FieldDefinition, FieldProperties

BOOLEAN_TEXT = {"en": {True: "Yes", False: "No"}, "tr": {True: "Evet", False: "Hayır"}}
DATE_FORMAT = {"en": "%d/%m/%Y", "tr": "%d.%m.%Y"}


def format_date(value: date, language: Language) -> str:
    return value.strftime(DATE_FORMAT[language])


def format_row(field: FieldDefinition, row: dict[str, Any], language: Language) -> str:
    cells = [
        f"{column.label}: {format_answer(column, row[column.key], language)}"
        for column in field.columns or []
        if column.key in row
    ]
    row_date = format_date(date.fromisoformat(row["date"]), language)
    return " · ".join([f"{row_date} {row['time']}", *cells])


def format_answer(field: FieldProperties, value: Any, language: Language) -> str:
    """Format a stored answer, with its unit. A series takes one line per row."""
    match field:
        case FieldDefinition(type="series"):
            return "\n".join(format_row(field, row, language) for row in value)
        case FieldProperties(type="number"):
            number = f"{value:.15g}".replace(".", "," if language == "tr" else ".")
            return f"{number} {field.unit}" if field.unit else number
        case FieldProperties(type="date"):
            return format_date(date.fromisoformat(value), language)
        case FieldProperties(type="checkbox"):
            return BOOLEAN_TEXT[language][value]
        case FieldProperties(type="choice" | "multi_choice"):
            labels = field.option_labels or {}
            options: list[str] = value if isinstance(value, list) else [value]
            return ", ".join(labels.get(option, option) for option in options)
    return str(value)
