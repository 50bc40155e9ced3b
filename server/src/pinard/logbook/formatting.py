from datetime import date
from typing import Any

from pinard.schemas import Language
from pinard.templates.fields import FieldDefinition

DATE_FORMAT = {"en": "%d/%m/%Y", "tr": "%d.%m.%Y"}
MAX_DETAIL_COUNT = 4


def format_date(value: date, language: Language) -> str:
    return value.strftime(DATE_FORMAT[language])


def join_details(*parts: str | None) -> str:
    return " · ".join(part for part in parts if part)


def format_detail(field: FieldDefinition, value: Any, language: Language) -> str | None:
    """Return `None` for a type that is not printed. Free text could identify a patient."""
    match field.type:
        case "time":
            return str(value)
        case "checkbox":
            return field.label if value else None
        case "choice":
            return (field.option_labels or {}).get(value, str(value))
        case "number":
            number = f"{value:.15g}".replace(".", "," if language == "tr" else ".")
            return f"{number} {field.unit}" if field.unit else f"{field.label} {number}"
    return None


def summarize_answers(
    fields: list[FieldDefinition], values: dict[str, Any], language: Language
) -> str:
    listed_fields = [field for field in fields if field.show_in_list and field.key in values]
    details = [format_detail(field, values[field.key], language) for field in listed_fields]
    return join_details(*[detail for detail in details if detail][:MAX_DETAIL_COUNT])
