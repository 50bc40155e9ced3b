"""Exports the submissions of one template with their answers, across its versions."""

from collections.abc import Callable, Iterator, Mapping
from typing import Any
from uuid import UUID

from fastapi.responses import StreamingResponse
from sqlalchemy import select, text

from pinard.database import Transaction
from pinard.exports.csv_export import CSV_LOCALES, Cell, CsvLocale, build_csv_response
from pinard.exports.labels import translate_label
from pinard.schemas import Language
from pinard.templates.models import Template, TemplateVersion

FETCH_ROW_COUNT = 1000

# A stored field definition, or a column of a series.
StoredField = Mapping[str, Any]
AnswerConverter = Callable[[Any], Cell]

RECORD_COLUMN_NAMES = [
    *("full_name", "student_number", "status", "started_on", "submitted_at", "is_late"),
    *("reviewer_name", "reviewed_at", "review_comment", "submission_id", "template_version"),
]
SELECT_SUBMISSIONS = text(
    """
    SELECT student.full_name, student.student_number,
        CASE s.status WHEN 'approved' THEN :approved WHEN 'pending' THEN :pending
            ELSE :rejected END,
        s.started_on::text, to_char(s.submitted_at AT TIME ZONE :timezone, 'YYYY-MM-DD HH24:MI'),
        s.is_late, reviewer.full_name,
        to_char(s.reviewed_at AT TIME ZONE :timezone, 'YYYY-MM-DD HH24:MI'), s.review_comment,
        s.id::text, s.template_version, s."values"
    FROM submissions AS s
    JOIN users AS student ON student.id = s.student_id
    LEFT JOIN users AS reviewer ON reviewer.id = s.reviewer_id
    WHERE s.template_id = :template_id AND s.template_version <= :newest_version
    ORDER BY s.submitted_at, s.id
    """
).execution_options(yield_per=FETCH_ROW_COUNT)


def build_heading(field: StoredField) -> str:
    return f"{field['label']} ({field['unit']})" if field.get("unit") else str(field["label"])


def get_column_key(field: StoredField) -> tuple[str, str | None]:
    """A field whose unit has changed gets a column per unit."""
    return field["key"], field.get("unit")


def build_series_converter(field: StoredField, locale: CsvLocale) -> AnswerConverter:
    columns = [
        (column["key"], build_heading(column), build_converter(column, locale))
        for column in field["columns"]
    ]

    def describe_row(row: Mapping[str, Any]) -> str:
        readings = (
            f"{heading}: {locale.format_cell(convert(row[key]))}"
            for key, heading, convert in columns
            if row.get(key) is not None
        )
        return " | ".join([f"{row['date']} {row['time']}", *readings])

    return lambda rows: "\n".join(map(describe_row, rows))


def build_converter(field: StoredField, locale: CsvLocale) -> AnswerConverter:
    labels = field.get("option_labels") or {}
    match field["type"]:
        case "choice":
            return lambda option: labels.get(option, option)
        case "multi_choice":
            return lambda options: " | ".join(labels.get(option, option) for option in options)
        case "series":
            return build_series_converter(field, locale)
    return lambda answer: answer


def export_submissions(
    transaction: Transaction, template_id: UUID, language: Language
) -> StreamingResponse:
    """The columns are the newest version's fields, then those that only older versions have."""
    transaction.get_row(Template, template_id)
    versions = transaction.session.scalars(
        select(TemplateVersion)
        .where(TemplateVersion.template_id == template_id)
        .order_by(TemplateVersion.version.desc())
    ).all()
    heading_by_column: dict[tuple[str, str | None], str] = {}
    for version in versions:
        for field in version.fields:
            heading_by_column.setdefault(get_column_key(field), build_heading(field))
    index_by_column = {column: index for index, column in enumerate(heading_by_column)}
    readers_by_version = {
        version.version: [
            (
                index_by_column[get_column_key(field)],
                field["key"],
                build_converter(field, CSV_LOCALES[language]),
            )
            for field in version.fields
        ]
        for version in versions
    }
    parameters = {
        "template_id": template_id,
        "newest_version": versions[0].version,
        "timezone": transaction.user.department_timezone,
        **{name: translate_label(name, language) for name in ("approved", "pending", "rejected")},
    }

    def iterate_rows() -> Iterator[list[Cell]]:
        for *record, values in transaction.session.execute(SELECT_SUBMISSIONS, parameters):
            answers: list[Cell] = [None] * len(index_by_column)
            for index, key, convert in readers_by_version[record[-1]]:
                if (answer := values.get(key)) is not None:
                    answers[index] = convert(answer)
            yield record + answers

    record_header = [translate_label(name, language) for name in RECORD_COLUMN_NAMES]
    header = [*record_header, *heading_by_column.values()]
    return build_csv_response("forms", header, iterate_rows(), language)
